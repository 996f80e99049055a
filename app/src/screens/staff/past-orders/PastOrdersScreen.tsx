import { sum, type Order } from '@burger/domain';
import { size, statusTones } from '@burger/theme';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import debounce from 'lodash.debounce';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';

import { inlinePhone } from '../../../components/inlinePhone';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { ShowMore } from '../../../components/ShowMore';
import { Column, Row } from '../../../components/Stack';
import { StatusPill, Tag } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useOrderSearch } from '../../../queries/staff';
import { RatingTag } from '../order/RatingTag';

const TYPING_PAUSE = 300;

function OrderRow({ order }: { order: Order }): ReactNode {
  const { t, money, dateTime } = useI18n();
  const navigation = useNavigation();
  const refunded = sum(order.payments.map((payment) => payment.refunded));
  return (
    <Card
      stripe={statusTones[order.status]}
      onPress={() => navigation.navigate('StaffOrder', { orderId: order.id })}
    >
      <Row wrap gap="md">
        <Text ltr variant="title">{`#${order.number}`}</Text>
        <Column style={styles.who}>
          <Row wrap>
            <Text bold>{order.customer?.name || t('common.roles.customer')}</Text>
            <Text variant="label" color="muted">
              {inlinePhone(order.customer?.phone ?? '')}
            </Text>
          </Row>
          <Text variant="label" color="muted">
            {`${dateTime(order.createdAt)} · ${t(`common.fulfilment.${order.fulfilment}`)}`}
          </Text>
        </Column>
        <Row wrap style={styles.outcome}>
          {order.rating && <RatingTag stars={order.rating.stars} />}
          {refunded > 0 && (
            <Tag tone="warning" label={t('staff.past.refunded', { amount: money(refunded) })} />
          )}
          <StatusPill status={order.status} />
          <Text bold>{money(order.total)}</Text>
        </Row>
      </Row>
    </Card>
  );
}

export function PastOrdersScreen(): ReactNode {
  const { t } = useI18n();
  const [typed, setTyped] = useState('');
  const [sought, setSought] = useState('');
  const [seek] = useState(() => debounce(setSought, TYPING_PAUSE));
  const search = useOrderSearch(sought, useIsFocused());
  const empty = sought ? 'noMatch' : 'empty';
  return (
    <Screen title={t('common.screens.PastOrders')}>
      <SearchField
        label={t('staff.past.search')}
        inputMode="tel"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          seek(text.trim());
        }}
      />
      <QueryState query={search}>
        {(orders) =>
          orders.length === 0 ? (
            <EmptyState
              icon="magnify"
              title={t(`staff.past.${empty}`)}
              message={t(`staff.past.${empty}Help`)}
            />
          ) : (
            <Column gap="sm">
              {orders.map((order) => (
                <OrderRow key={order.id} order={order} />
              ))}
            </Column>
          )
        }
      </QueryState>
      <ShowMore query={search} label={t('common.showMore')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: { flexShrink: 1, marginStart: 'auto', justifyContent: 'flex-end' },
  who: { flexGrow: 1, flexShrink: 1, flexBasis: size.sidebar },
});
