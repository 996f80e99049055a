import { isCalledOff, type Order, type Rating } from '@burger/domain';
import { size } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ChatButton } from '../../../components/ChatButton';
import { DeliveryMap } from '../../../components/DeliveryMap';
import { Door } from '../../../components/Door';
import { QueryState } from '../../../components/QueryState';
import { ReceiptBody } from '../../../components/ReceiptBody';
import { Screen } from '../../../components/Screen';
import { Column, Row } from '../../../components/Stack';
import { Steady } from '../../../components/Steady';
import { Heading, Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { reasonText } from '../../../locales/reasonText';
import type { ScreenProps } from '../../../navigation/routes';
import { useOrder } from '../../../queries/orders';
import { Ticket } from '../ticket/Ticket';
import { OrderRefunds } from './OrderRefunds';
import { RatingTag } from './RatingTag';

function RatingCard({ rating }: { rating: Rating }): ReactNode {
  const { t } = useI18n();
  return (
    <Card>
      <Row spread>
        <Heading>{t('staff.order.rating')}</Heading>
        <RatingTag stars={rating.stars} />
      </Row>
      {rating.comment ? <Text>{rating.comment}</Text> : null}
    </Card>
  );
}

function History({ order }: { order: Order }): ReactNode {
  const { t, time } = useI18n();
  return (
    <Card>
      <Heading>{t('staff.order.history')}</Heading>
      {order.timeline.map(({ status, at }) => (
        <Row key={status} spread>
          <Text>{t(`common.status.${status}`)}</Text>
          <Text color="muted">{time(at)}</Text>
        </Row>
      ))}
    </Card>
  );
}

function OrderDetails({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  return (
    <Row wrap gap="lg" style={styles.columns}>
      <Column gap="lg" style={styles.column}>
        {isCalledOff(order.status) && order.rejectReason ? (
          <Banner tone="warning" title={t('staff.reason')} message={reasonText(order.rejectReason, t)} />
        ) : null}
        <Steady orders={[order]}>
          <Ticket order={order} />
        </Steady>
        {order.customer && <ChatButton orderId={order.id} />}
        {order.address && (
          <Card>
            <Door address={order.address} />
            <DeliveryMap order={order} />
          </Card>
        )}
        {order.rating && <RatingCard rating={order.rating} />}
        <History order={order} />
      </Column>
      <Column gap="lg" style={styles.column}>
        <OrderRefunds order={order} />
        {/* The refunds are listed above, with their reasons. */}
        <ReceiptBody order={{ ...order, refunds: [] }} />
      </Column>
    </Row>
  );
}

export function StaffOrderScreen({ route }: ScreenProps<'StaffOrder'>): ReactNode {
  const { t, dateTime } = useI18n();
  const order = useOrder(route.params.orderId);
  const { data } = order;
  return (
    <Screen
      wide
      title={data ? t('common.orderNumber', { number: data.number }) : t('common.screens.StaffOrder')}
      subtitle={data && dateTime(data.createdAt)}
    >
      <QueryState query={order}>{(loaded) => <OrderDetails order={loaded} />}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: size.form },
});
