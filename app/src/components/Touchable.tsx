import type { ReactNode } from 'react';
import { Ripple } from '../device/Ripple';
import type { RippleProps } from '../device/rippleProps';
import { useTheme } from './theme';

export type TouchableProps = Omit<RippleProps, 'color'>;

/** Anything that can be pressed: a button unless given another role, which shows that it was pressed. */
export function Touchable({ onPress, role = 'button', ...rest }: TouchableProps): ReactNode {
  return <Ripple role={role} color={useTheme().colors.pressed} onPress={() => onPress()} {...rest} />;
}
