import type { KeyboardEvent, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableStateCallbackType } from 'react-native';
import type { RippleProps } from './rippleProps';

/** Only buttons answer the space bar by themselves. */
function spaceBar(onPress: () => void): object {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return { onKeyDown };
}

/** A plain tint: Paper's ripple lays the page out at each press, and brings its themes into the first load. */
export function Ripple({ children, color, style, ...rest }: RippleProps): ReactNode {
  const { role, disabled, onPress } = rest;
  return (
    <Pressable
      style={[styles.clipped, style]}
      {...(role !== 'button' && !disabled && spaceBar(onPress))}
      {...rest}
    >
      {({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => (
        <>
          {children}
          {(pressed || hovered) && !disabled && (
            <View style={[styles.tint, { backgroundColor: color }, !pressed && styles.faint]} />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  tint: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  faint: { opacity: 0.5 },
});
