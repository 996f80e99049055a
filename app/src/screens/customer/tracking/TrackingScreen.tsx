import { allowedMoves, isActive, isCalledOff, linesOf, type Order } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ChatButton } from '../../../components/ChatButton';
import { DeliveryMap } from '../../../components/DeliveryMap';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useI18n } from '../../../locales';
import type { ScreenProps } from '../../../navigation/routes';
import { useOnline } from '../../../queries/connection';
import { useMe } from '../../../queries/me';
import { useOrder } from '../../../queries/orders';
import { useNoticePermission } from '../../../queries/push';
import { RateButton } from '../orders/RateButton';
import { ReorderButton } from '../orders/ReorderButton';
import { UsualButton } from '../orders/UsualButton';
import { CancelButton } from './CancelButton';
import { MoneyNotes } from './MoneyNotes';
import { OrderContents } from './OrderContents';
import { OrderHeadline } from './OrderHeadline';
import { Timeline } from './Timeline';

function Tracking({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isOwn = useMe().id === order.userId;
  // A group's guest is not shown the door, so their map is empty until the driver sets off.
  const hasMap = isOwn || order.status === 'out_for_delivery';
  // Asked here, where the reason for notifications is plain.
  useNoticePermission(isActive(order.status));
  return (
    <>
      <OrderHeadline order={order} />
      <MoneyNotes order={order} />
      <RateButton order={order} />
      {hasMap && <DeliveryMap order={order} />}
      {isOwn && <ChatButton orderId={order.id} />}
      <Timeline order={order} />
      <OrderContents order={order} />
      {!isCalledOff(order.status) || order.refunds.length > 0 ? (
        <ListRow
          icon="receipt-text-outline"
          label={t('common.screens.Receipt')}
          onPress={() => navigation.navigate('Receipt', { orderId: order.id })}
        />
      ) : null}
    </>
  );
}

function footFor(order: Order, userId: string): ReactNode {
  if (order.userId === userId && allowedMoves(order, 'customer').includes('cancelled'))
    return <CancelButton order={order} />;
  return !isActive(order.status) && linesOf(order, userId).length > 0 && <ReorderButton order={order} />;
}

export function TrackingScreen({ route }: ScreenProps<'Tracking'>): ReactNode {
  const { t } = useI18n();
  const me = useMe();
  const query = useOrder(route.params.orderId);
  const order = query.data;
  const online = useOnline();
  return (
    <Screen
      title={order ? t('common.orderNumber', { number: order.number }) : t('common.screens.Tracking')}
      actions={order && <UsualButton order={order} />}
      foot={order && footFor(order, me.id)}
    >
      {/* Straight after paying, a bare failure would read as an order that did not go through. */}
      {!order && !online && <Banner message={t('orders.stillPlaced')} />}
      <QueryState query={query}>{(loaded) => <Tracking order={loaded} />}</QueryState>
    </Screen>
  );
}
