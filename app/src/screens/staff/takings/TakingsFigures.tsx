import { sum, type Takings } from '@burger/domain';
import { size } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../../components/AmountRow';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { Heading, Text } from '../../../components/Text';
import { useI18n } from '../../../locales';

function Figure({ label, amount }: { label: string; amount: number }): ReactNode {
  const { money } = useI18n();
  return (
    <Card role="group" aria-label={label} style={styles.figure}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="display">{money(amount)}</Text>
    </Card>
  );
}

export function TakingsFigures({ takings }: { takings: Takings }): ReactNode {
  const { t } = useI18n();
  const { methods, topUps } = takings;
  const net = sum(methods.map((row) => row.taken - row.refundedToOriginal - row.refundedToBalance));
  return (
    <>
      <Row wrap gap="md">
        <Figure label={t('staff.takings.net')} amount={net} />
        <Figure label={t('staff.takings.inTill')} amount={takings.cashInTill} />
        <Figure label={t('staff.takings.toCollect')} amount={takings.cashToCollect} />
      </Row>
      <Card>
        <Heading>{t('staff.takings.byMethod')}</Heading>
        {methods.map(({ method, count, taken, refundedToOriginal, refundedToBalance }) => (
          <Column key={method}>
            <AmountRow label={`${t(`common.method.${method}`)} (${count})`} amount={taken} />
            {refundedToOriginal > 0 && (
              <AmountRow variant="note" label={t('staff.takings.toOriginal')} amount={-refundedToOriginal} />
            )}
            {refundedToBalance > 0 && (
              <AmountRow variant="note" label={t('staff.takings.toBalance')} amount={-refundedToBalance} />
            )}
          </Column>
        ))}
        <AmountRow variant="total" label={t('staff.takings.net')} amount={net} />
        <AmountRow label={t('staff.takings.topUps', { total: topUps.count })} amount={topUps.taken} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexBasis: size.sidebar } });
