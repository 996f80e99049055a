import { opacity, radius, size, space, type ColorName } from '@burger/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'text';

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: Variant;
  small?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  icon?: IconName;
  /** Set at the far end of the button, such as a total. */
  trailing?: string;
};

const ink: Record<Variant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'error',
  text: 'green',
};

export function PillButton({
  label,
  variant = 'primary',
  small,
  loading,
  icon,
  trailing,
  disabled,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = ink[variant];
  const text = { bold: true, color, variant: small ? 'label' : 'body' } as const;
  return (
    <Touchable
      aria-label={trailing ? `${label} ${trailing}` : label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.pill, styles[variant], small && styles.small, disabled && styles.disabled, style]}
      {...rest}
    >
      {loading ? (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={small ? size.iconSmall : size.icon} />
      )}
      <Text {...text} align={trailing ? 'start' : 'center'} style={trailing ? styles.fill : styles.label}>
        {label}
      </Text>
      {trailing ? (
        <Text {...text} style={styles.trailing}>
          {trailing}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    maxWidth: '100%',
    borderRadius: radius.button,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: size.hairline, borderColor: colors.outline },
  danger: { borderWidth: size.hairline, borderColor: colors.error },
  text: { paddingHorizontal: space.md },
  small: { minHeight: size.target, minWidth: size.target, paddingHorizontal: space.lg },
  disabled: { opacity: opacity.disabled },
  trailing: { flexShrink: 0 },
  label: { flexShrink: 1, minWidth: 0 },
  fill: { flex: 1, minWidth: 0 },
}));
