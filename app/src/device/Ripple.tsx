import type { ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';
import type { RippleProps } from './rippleProps';

export function Ripple({ children, color, ...rest }: RippleProps): ReactNode {
  return (
    <TouchableRipple borderless rippleColor={color} {...rest}>
      <>{children}</>
    </TouchableRipple>
  );
}
