import { space } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { directionProps } from '../device/direction';

type Props = ViewProps & { gap?: keyof typeof space; fill?: boolean };

/** Children one under another. `fill` takes the room that is left. */
export function Column({ gap, fill, style, ...rest }: Props): ReactNode {
  return <View style={[gap && { gap: space[gap] }, fill && styles.fill, style]} {...rest} />;
}

type RowProps = Props & { wrap?: boolean; spread?: boolean };

/** Children side by side, centred on the line. `spread` pushes them to its ends. */
export function Row({ gap = 'sm', wrap, spread, style, ...rest }: RowProps): ReactNode {
  return (
    <Column gap={gap} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...rest} />
  );
}

/** For what never mirrors: code boxes, phone and card numbers, maps. */
export function LeftToRight({ style, ...rest }: ViewProps): ReactNode {
  const direction = directionProps('ltr');
  return <View {...direction} style={[direction.style, style]} {...rest} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
