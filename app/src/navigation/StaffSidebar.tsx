import { largestText, radius, size, space } from '@burger/theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text, TextLimit } from '../components/Text';
import { makeStyles } from '../components/theme';
import { Touchable } from '../components/Touchable';
import { useI18n } from '../locales';
import { useIsWide } from '../screens/staff/useIsWide';
import { useSidebarBadges } from '../screens/staff/useSidebarBadges';
import { tabIcons } from './options';
import type { StaffTabs } from './routes';

type TabProps = {
  name: keyof StaffTabs;
  chosen: boolean;
  compact: boolean;
  count?: number;
  onPress: () => void;
};

function SidebarTab({ name, chosen, compact, count, onPress }: TabProps): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  const label = t(`common.screens.${name}`);
  const color = chosen ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="tab"
      aria-selected={chosen}
      aria-label={count ? t('common.waiting', { name: label, count }) : label}
      onPress={onPress}
      style={[styles.tab, chosen && styles.chosen]}
    >
      <Icon name={tabIcons[name][chosen ? 1 : 0]} color={color} />
      {!compact && (
        <Text variant="label" bold={chosen} color={color} style={styles.label}>
          {label}
        </Text>
      )}
      {count ? (
        <View style={[styles.badge, compact && styles.cornerBadge]}>
          <Text variant="caption" bold color="onAccent" align="center">
            {count}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

export function StaffSidebar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const compact = !useIsWide();
  const badges = useSidebarBadges();
  const names = state.routeNames as (keyof StaffTabs)[];
  return (
    <View
      style={[styles.sidebar, { width: compact ? size.rail : size.sidebar, paddingBottom: insets.bottom }]}
    >
      <TextLimit value={largestText.bar}>
        <ScrollView>
          <View role="tablist" style={styles.tabs}>
            {names.map((name, index) => (
              <SidebarTab
                key={name}
                name={name}
                chosen={index === state.index}
                compact={compact}
                count={badges[name]}
                onPress={() => navigation.navigate(name)}
              />
            ))}
          </View>
        </ScrollView>
      </TextLimit>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sidebar: { borderEndWidth: size.hairline, borderColor: colors.hairline, backgroundColor: colors.page },
  tabs: { gap: space.xs, padding: space.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.photo,
  },
  chosen: { backgroundColor: colors.primary },
  label: { flex: 1 },
  badge: {
    minWidth: size.iconSmall,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  cornerBadge: { position: 'absolute', top: 0, end: 0 },
}));
