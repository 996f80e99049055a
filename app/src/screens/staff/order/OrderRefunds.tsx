import { refundableAmount, type Order, type Payment } from '@burger/domain';
import { size } from '@burger/theme';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { PillButton } from '../../../components/PillButton';
import { Column, Row } from '../../../components/Stack';
import { Heading, Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { payerName } from '../refunds/payerName';
import { RefundDialog } from '../refunds/RefundDialog';
import { RefundRow } from '../refunds/RefundRow';

type RefundableProps = { payment: Payment; payer?: string; onRefund: () => void };

function Refundable({ payment, payer, onRefund }: RefundableProps): ReactNode {
  const { t, money } = useI18n();
  const left = t('staff.refund.left', { amount: money(refundableAmount(payment)) });
  return (
    <Row wrap>
      <Column style={styles.share}>
        {payer && <Text bold>{payer}</Text>}
        <Text color="muted">{`${left} · ${t(`common.method.${payment.method}`)}`}</Text>
      </Column>
      <PillButton
        small
        variant="secondary"
        icon="cash-refund"
        label={t('staff.refund.action')}
        aria-label={payer ? t('staff.refund.named', { name: payer }) : t('staff.refund.action')}
        onPress={onRefund}
      />
    </Row>
  );
}

export function OrderRefunds({ order }: { order: Order }): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const [paymentId, setPaymentId] = useState<string>();
  const paymentById = (id?: string) => order.payments.find((payment) => payment.id === id);
  const refundable = order.payments.filter((payment) => refundableAmount(payment) > 0);
  const chosen = paymentById(paymentId);
  return (
    <Card>
      <Heading>{t('staff.refund.heading')}</Heading>
      {order.refunds.map((refund) => {
        const payment = paymentById(refund.paymentId);
        const payer = payerName(order, payment, i18n);
        return <RefundRow key={refund.id} refund={refund} method={payment?.method} payer={payer} />;
      })}
      {refundable.map((payment) => (
        <Refundable
          key={payment.id}
          payment={payment}
          payer={payerName(order, payment, i18n)}
          onRefund={() => setPaymentId(payment.id)}
        />
      ))}
      {refundable.length === 0 && <Text color="muted">{t('staff.refund.nothing')}</Text>}
      {chosen && <RefundDialog order={order} payment={chosen} onClose={() => setPaymentId(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, flexShrink: 1, flexBasis: size.sidebar } });
