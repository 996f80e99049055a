import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Longer than the gap in a double tap. */
const REST = 600;

type Props = ViewProps & { orders: { id: string; status: string }[] };

/** Takes no taps just after orders have moved, when another order's button, or the next step's, is under the finger. */
export function Steady({ orders, style, ...rest }: Props): ReactNode {
  // A new order's buttons ask first, and its arrival must not cost a tap elsewhere.
  const arrangement = orders.flatMap(({ id, status }) => (status === 'placed' ? [] : id + status)).join();
  const [seen, setSeen] = useState(arrangement);
  useEffect(() => {
    if (seen === arrangement) return;
    const timer = setTimeout(() => setSeen(arrangement), REST);
    return () => clearTimeout(timer);
  }, [seen, arrangement]);
  // Unflattening would detach the children, and Android dismisses a detached dialog for good.
  return <View collapsable={false} style={[style, seen !== arrangement && styles.resting]} {...rest} />;
}

const styles = StyleSheet.create({ resting: { pointerEvents: 'box-only' } });
