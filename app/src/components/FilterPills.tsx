import { opacity, radius, size, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type PillProps = Omit<TouchableProps, 'children'> & { label: string; selected: boolean; icon?: IconName };

export function FilterPill({ label, selected, icon, style, ...rest }: PillProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      style={[styles.pill, selected && styles.selected, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={size.iconSmall} color={color} />}
      <Text variant="label" bold color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; disabled?: boolean }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Wraps onto more lines instead of scrolling sideways. */
  wrap?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** One choice out of a few. */
export function FilterPills<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  wrap,
  style,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const pills = (
    <View role="radiogroup" aria-label={label} style={[styles.group, wrap && styles.wrap, style]}>
      {options.map(({ value: own, ...pill }) => (
        <FilterPill key={own} {...pill} selected={own === value} onPress={() => onChange(own)} />
      ))}
    </View>
  );
  if (wrap) return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {pills}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.target,
    minWidth: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    maxWidth: '100%',
    borderRadius: radius.button,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.chip,
    outlineOffset: -2 * size.hairline,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: opacity.disabled },
}));
