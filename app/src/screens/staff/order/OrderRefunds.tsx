import { refundableAmount, type Order, type Payment } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { PillButton } from '../../../components/PillButton';
import { Column, Row } from '../../../components/Stack';
import { Heading, Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { RefundDialog } from '../refunds/RefundDialog';
import { RefundRow } from '../refunds/RefundRow';

/** In a group's order, whose payment this is. */
function Payer({ order, payment: { participantId } }: { order: Order; payment: Payment }): ReactNode {
  if (!participantId) return null;
  // A host who paid only the delivery fee has no line.
  const line = order.lines.find((candidate) => candidate.participantId === participantId);
  return <Text bold>{(line ? line.person : order.customer)?.name}</Text>;
}

export function OrderRefunds({ order }: { order: Order }): ReactNode {
  const { t, money } = useI18n();
  const [paymentId, setPaymentId] = useState<string>();
  const paymentById = (id?: string) => order.payments.find((payment) => payment.id === id);
  const refundable = order.payments.filter((payment) => refundableAmount(payment) > 0);
  const chosen = paymentById(paymentId);
  return (
    <Card>
      <Heading>{t('staff.refund.heading')}</Heading>
      {order.refunds.map((refund) => (
        <RefundRow key={refund.id} refund={refund} method={paymentById(refund.paymentId)?.method} />
      ))}
      {refundable.map((payment) => (
        <Row key={payment.id}>
          <Column fill>
            <Payer order={order} payment={payment} />
            <Text color="muted">
              {`${t(`common.method.${payment.method}`)} · ${t('staff.refund.left', { amount: money(refundableAmount(payment)) })}`}
            </Text>
          </Column>
          <PillButton
            small
            variant="secondary"
            icon="cash-refund"
            label={t('staff.refund.action')}
            onPress={() => setPaymentId(payment.id)}
          />
        </Row>
      ))}
      {refundable.length === 0 && <Text color="muted">{t('staff.refund.nothing')}</Text>}
      {chosen && <RefundDialog order={order} payment={chosen} onClose={() => setPaymentId(undefined)} />}
    </Card>
  );
}
