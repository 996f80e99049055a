import type { KeyboardEvent, PropsWithChildren, ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from './theme';

type Replaced = 'style' | 'children' | 'onPress' | 'onLongPress' | 'onPressIn' | 'onPressOut' | 'disabled';

export type TouchableProps = PropsWithChildren<Omit<PressableProps, Replaced>> & {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** In a browser, only buttons answer the space bar by themselves. */
function spaceBar(onPress: () => void): object {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return { onKeyDown };
}

/** Anything that can be pressed: a button unless given another role, which shows that it was pressed. */
export function Touchable({ onPress, role = 'button', children, ...rest }: TouchableProps): ReactNode {
  const { pressed: color } = useTheme().colors;
  const ripple = { borderless: true, role, rippleColor: color, onPress: () => onPress(), ...rest };
  if (Platform.OS !== 'web')
    return (
      <TouchableRipple {...ripple}>
        <>{children}</>
      </TouchableRipple>
    );
  return (
    <TouchableRipple
      {...(role !== 'button' && !rest.disabled && spaceBar(onPress))}
      {...ripple}
      style={[styles.clear, rest.style]}
    >
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && (
            <View style={[styles.tint, { backgroundColor: color }, !pressed && styles.faint]} />
          )}
        </>
      )}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // Paper shows hover as a background, which a filled button hides, so the tint does it for all.
  clear: { backgroundColor: 'transparent' },
  tint: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  faint: { opacity: 0.5 },
});
