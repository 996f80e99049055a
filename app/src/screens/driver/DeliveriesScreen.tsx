import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useI18n } from '../../locales';
import { useDriverOrders } from '../../queries/delivery';
import { DeliveryCard } from './DeliveryCard';
import { SharingBanner } from './SharingBanner';

export function DeliveriesScreen(): ReactNode {
  const { t } = useI18n();
  const deliveries = useDriverOrders();
  return (
    <Screen title={t('common.screens.Deliveries')}>
      <SharingBanner />
      <QueryState query={deliveries}>
        {(orders) =>
          orders.length === 0 ? (
            <EmptyState icon="moped-outline" title={t('driver.none')} message={t('driver.noneHelp')} />
          ) : (
            orders.map((order) => <DeliveryCard key={order.id} order={order} />)
          )
        }
      </QueryState>
    </Screen>
  );
}
