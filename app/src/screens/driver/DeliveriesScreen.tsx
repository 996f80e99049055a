import { orderStatuses, type Order } from '@burger/domain';
import { space } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Steady } from '../../components/Steady';
import { useI18n } from '../../locales';
import { useDriverOrders } from '../../queries/delivery';
import { DeliveryCard } from './DeliveryCard';

const progress = ({ status }: Order): number => orderStatuses.indexOf(status);

/** What is in the bag, then what waits on the counter, then what is still cooking. */
const furthestAlongFirst = (orders: Order[]): Order[] =>
  [...orders].sort((first, second) => progress(second) - progress(first));

export function DeliveriesScreen(): ReactNode {
  const { t } = useI18n();
  const deliveries = useDriverOrders();
  return (
    <Screen title={t('common.screens.Deliveries')}>
      <QueryState query={deliveries}>
        {(orders) =>
          orders.length === 0 ? (
            <EmptyState icon="moped-outline" title={t('driver.none')} message={t('driver.noneHelp')} />
          ) : (
            <Steady orders={orders} style={styles.cards}>
              {furthestAlongFirst(orders).map((order) => (
                <DeliveryCard key={order.id} order={order} />
              ))}
            </Steady>
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.lg } });
