import { radius, size, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './Banner';
import { Icon, type IconName } from './Icon';
import { PillButton } from './PillButton';
import { Heading, Text } from './Text';
import { makeStyles } from './theme';

type Props = { icon: IconName; title: string; message?: string; action?: Action };

export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.centre}>
      <View style={styles.emblem}>
        <Icon name={icon} size={size.iconLarge} color="green" />
      </View>
      <Heading align="center">{title}</Heading>
      {message ? (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <PillButton {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  emblem: {
    width: size.emblem,
    height: size.emblem,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  message: { maxWidth: size.form },
  action: { marginTop: space.lg },
}));
