import type { Order, Payment, PricedLine, Refund } from '@burger/domain';
import type { ReactNode } from 'react';
import { useI18n } from '../locales';
import { Card } from './Card';
import { cardName } from './cardNames';
import { LineChoices } from './LineChoices';
import { ListRow } from './ListRow';
import { Column, Row } from './Stack';
import { Heading, Text } from './Text';
import { TotalsRows } from './TotalsRows';

function ReceiptLine({ line }: { line: PricedLine }): ReactNode {
  const { t, name, money } = useI18n();
  return (
    <Column>
      <Row gap="lg">
        <Column fill>
          <Text>{t('receipt.line', { count: line.qty, name: name(line) })}</Text>
        </Column>
        <Text>{money(line.lineTotal)}</Text>
      </Row>
      <LineChoices line={line} />
    </Column>
  );
}

function PaymentRow({
  payment: { method, brand, lastFour, status, amount },
}: {
  payment: Payment;
}): ReactNode {
  const { t, money } = useI18n();
  const card = brand && lastFour && cardName(t, brand, lastFour);
  const methodName = t(`common.method.${method}`);
  const label = card && method === 'applepay' ? `${methodName} · ${card}` : card || methodName;
  return (
    <ListRow
      label={label}
      description={t(`receipt.status.${status}`)}
      trailing={<Text>{money(amount)}</Text>}
    />
  );
}

function RefundRow({ refund }: { refund: Refund }): ReactNode {
  const { t, money, dateTime } = useI18n();
  return (
    <ListRow
      label={t(`receipt.refundTo.${refund.to}`)}
      description={`${t(`receipt.refundStatus.${refund.status}`)} · ${dateTime(refund.createdAt)}`}
      trailing={<Text color={refund.status === 'failed' ? 'muted' : 'green'}>{money(refund.amount)}</Text>}
    />
  );
}

/** An order's lines, totals, payments and refunds. */
export function ReceiptBody({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  return (
    <Column gap="lg">
      <Card>
        {order.lines.map((line) => (
          <ReceiptLine key={line.id} line={line} />
        ))}
      </Card>
      <Card>
        <TotalsRows totals={order} />
      </Card>
      <Card>
        <Heading>{t('receipt.payment')}</Heading>
        {order.total === 0 && <Text color="muted">{t('receipt.nothingToPay')}</Text>}
        {order.payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </Card>
      {order.refunds.length > 0 && (
        <Card>
          <Heading>{t('receipt.refunds')}</Heading>
          {order.refunds.map((refund) => (
            <RefundRow key={refund.id} refund={refund} />
          ))}
        </Card>
      )}
    </Column>
  );
}
