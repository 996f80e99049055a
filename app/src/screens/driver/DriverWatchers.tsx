import type { Order } from '@burger/domain';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { AlertStrip } from '../../components/AlertStrip';
import { showToast } from '../../components/toast';
import { useKitchenBell } from '../../device/kitchenBell';
import { useI18n } from '../../locales';
import { driverOrdersKey, useDriverOrders } from '../../queries/delivery';
import { wasAskedHere } from '../../queries/ownMoves';
import { useRefreshOn } from '../../queries/socket';

const among = (orders: Order[], { id }: Order): Order | undefined => orders.find((order) => order.id === id);

/** Mounted above every driver screen: rings when a delivery is given, is ready or is taken back. */
export function DriverWatchers(): ReactNode {
  const { t } = useI18n();
  const ring = useKitchenBell();
  const orders = useDriverOrders().data;
  const known = useRef<Order[]>(undefined);
  const [takenBack, setTakenBack] = useState<Order[]>([]);
  useRefreshOn('order:status', driverOrdersKey);

  const announce = useEffectEvent((before: Order[], now: Order[]) => {
    const given = now.find((order) => !among(before, order));
    const ready = now.find((order) => order.status === 'ready' && among(before, order)?.status !== 'ready');
    const gone = before.filter((order) => !among(now, order) && !wasAskedHere(order.id, 'completed'));
    const news = given ?? ready;
    if (news) {
      const title = t(given ? 'driver.assigned' : 'driver.ready');
      showToast({ kind: 'info', title, message: t('common.orderNumber', { number: news.number }) });
    }
    setTakenBack((shown) => [...shown.filter((order) => !among(now, order)), ...gone]);
    if (news || gone.length > 0) ring().catch(console.warn);
  });
  useEffect(() => {
    const before = known.current;
    known.current = orders;
    if (before && orders && before !== orders) announce(before, orders);
  }, [orders]);

  return takenBack.map(({ id, number }) => (
    <AlertStrip
      key={id}
      tone="danger"
      message={t('driver.takenBack', { number })}
      action={{
        label: t('driver.seen'),
        onPress: () => setTakenBack((shown) => shown.filter((order) => order.id !== id)),
      }}
    />
  ));
}
