import type { Order } from '@burger/domain';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { showToast } from '../../components/toast';
import { useKitchenBell } from '../../device/kitchenBell';
import { useI18n } from '../../locales';
import { driverOrdersKey, useDriverOrders } from '../../queries/delivery';
import { useRefreshOn } from '../../queries/socket';

/** Mounted above every driver screen: keeps the deliveries fresh, and announces each new one. */
export function DriverWatchers(): ReactNode {
  const { t } = useI18n();
  const ring = useKitchenBell();
  const orders = useDriverOrders().data;
  const known = useRef<Order[]>(undefined);
  useRefreshOn('order:status', driverOrdersKey);

  const announce = useEffectEvent(({ number }: Order) => {
    showToast({ kind: 'info', title: t('driver.assigned'), message: t('common.orderNumber', { number }) });
    void ring();
  });
  useEffect(() => {
    const before = known.current;
    known.current = orders;
    const added = before && orders?.find((order) => !before.some(({ id }) => id === order.id));
    if (added) announce(added);
  }, [orders]);
  return null;
}
