import type { PropsWithChildren } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

type Replaced = 'style' | 'children' | 'onPress' | 'onLongPress' | 'onPressIn' | 'onPressOut' | 'disabled';

export type RippleProps = PropsWithChildren<Omit<PressableProps, Replaced>> & {
  /** Laid over the content while it is pressed. */
  color: string;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};
