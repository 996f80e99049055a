import { netOf, sum, type Takings } from '@burger/domain';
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

function Adjustment({ label, amount }: { label: string; amount: number }): ReactNode {
  return amount !== 0 && <AmountRow variant="note" label={label} amount={amount} />;
}

export function TakingsFigures({ takings }: { takings: Takings }): ReactNode {
  const { t } = useI18n();
  const { methods, topUps } = takings;
  const net = sum(methods.map(netOf));
  return (
    <>
      <Row wrap gap="md">
        <Figure label={t('staff.takings.net')} amount={net} />
        <Figure label={t('staff.takings.inTill')} amount={takings.cashInTill} />
        <Figure label={t('staff.takings.toCollect')} amount={takings.cashToCollect} />
      </Row>
      <Card>
        <Heading>{t('staff.takings.byMethod')}</Heading>
        {methods.map(({ method, count, taken, refundedToOriginal, refundedToBalance, takenFromBalance }) => (
          <Column key={method}>
            <AmountRow label={`${t(`common.method.${method}`)} (${count})`} amount={taken} />
            <Adjustment label={t('staff.takings.toOriginal')} amount={-refundedToOriginal} />
            <Adjustment label={t('staff.takings.toBalance')} amount={-refundedToBalance} />
            <Adjustment label={t('staff.takings.fromBalance')} amount={takenFromBalance} />
          </Column>
        ))}
        <AmountRow variant="total" label={t('staff.takings.net')} amount={net} />
        <AmountRow label={t('staff.takings.topUps', { total: topUps.count })} amount={topUps.taken} />
        <Adjustment label={t('staff.takings.toOriginal')} amount={-topUps.refunded} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexBasis: size.sidebar } });
