import type { Order, Payment, PricedLine, Refund, Totals } from '@burger/domain';
import { size, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useI18n, type Translator } from '../locales';
import { unbroken } from '../locales/unbroken';
import { Card } from './Card';
import { cardName } from './cardNames';
import { LineChoices } from './LineChoices';
import { LinesByPerson } from './LinesByPerson';
import { ListRow } from './ListRow';
import { Column, Row } from './Stack';
import { Heading, Text } from './Text';
import { makeStyles } from './theme';
import { TotalsRows } from './TotalsRows';

export function ReceiptLine({ line }: { line: PricedLine }): ReactNode {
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

/** The totals, ruled off from the lines above them. */
export function BillTotals({ totals }: { totals: Totals }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.ruled}>
      <TotalsRows totals={totals} />
    </View>
  );
}

function paymentName(t: Translator['t'], { method, brand, lastFour }: Payment): string {
  const card = brand && lastFour && cardName(t, brand, lastFour);
  const methodName = t(`common.method.${method}`);
  return card && method === 'applepay' ? `${card} · ${unbroken(methodName)}` : card || methodName;
}

function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { t, money } = useI18n();
  return (
    <ListRow
      label={paymentName(t, payment)}
      description={t(`receipt.status.${payment.status}`)}
      trailing={<Text>{money(payment.amount)}</Text>}
    />
  );
}

function RefundRow({ refund, payment }: { refund: Refund; payment?: Payment }): ReactNode {
  const { t, money, dateTime } = useI18n();
  return (
    <ListRow
      label={
        refund.to === 'original' && payment ? paymentName(t, payment) : t(`receipt.refundTo.${refund.to}`)
      }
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
        <LinesByPerson lines={order.lines}>{(line) => <ReceiptLine line={line} />}</LinesByPerson>
        <BillTotals totals={order} />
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
            <RefundRow
              key={refund.id}
              refund={refund}
              payment={order.payments.find(({ id }) => id === refund.paymentId)}
            />
          ))}
        </Card>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ruled: { paddingTop: space.md, borderTopWidth: size.hairline, borderColor: colors.hairline },
}));
