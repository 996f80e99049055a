import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from './theme';

export type TouchableProps = PropsWithChildren<
  Omit<
    PressableProps,
    'style' | 'children' | 'onPress' | 'onLongPress' | 'onPressIn' | 'onPressOut' | 'disabled'
  >
> & { onPress: () => void; disabled?: boolean; style?: StyleProp<ViewStyle> };

/** In a browser only buttons answer the space bar by themselves. */
function spaceBar(onPress: () => void): object {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return { onKeyDown };
}

/** Anything that can be pressed: a button unless given another role, with a ripple. */
export function Touchable({
  children,
  onPress,
  role = 'button',
  disabled,
  ...rest
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      disabled={disabled}
      onPress={() => onPress()}
      {...(Platform.OS === 'web' && role !== 'button' && !disabled && spaceBar(onPress))}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
