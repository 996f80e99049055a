import { space } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '../locales';
import { Row } from './Stack';
import { Text } from './Text';

type Props = {
  label: string;
  /** Halalas. A negative amount, such as a discount, is shown in green. */
  amount: number;
  variant?: 'line' | 'total' | 'note';
  testID?: string;
};

const textVariants = { line: 'body', total: 'heading', note: 'caption' } as const;

export function AmountRow({ label, amount, variant = 'line', testID }: Props): ReactNode {
  const { money } = useI18n();
  const textVariant = textVariants[variant];
  const amountColor = variant === 'note' ? 'muted' : 'text';
  return (
    <Row accessible wrap testID={testID} style={styles.row}>
      <Text variant={textVariant} color={variant === 'total' ? 'text' : 'muted'} style={styles.label}>
        {label}
      </Text>
      <Text variant={textVariant} color={amount < 0 ? 'green' : amountColor} style={styles.amount}>
        {money(amount)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.lg, rowGap: 0 },
  // An amount in large text moves to its own line rather than squeeze the label.
  label: { flex: 1, minWidth: '50%' },
  amount: { marginStart: 'auto' },
});
