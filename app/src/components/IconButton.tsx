import { opacity, radius, size, type ColorName } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** Read out in place of the icon. */
  label: string;
  color?: ColorName;
  fill?: ColorName;
};

export function IconButton({ icon, label, color, fill, style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        rest.disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      <Icon name={icon} color={color ?? (fill === 'primary' ? 'onPrimary' : 'text')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacity.disabled },
});
