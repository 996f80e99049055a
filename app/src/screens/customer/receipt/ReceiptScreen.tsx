import type { Order } from '@burger/domain';
import type { ReactNode } from 'react';
import { QueryState } from '../../../components/QueryState';
import { ReceiptBody } from '../../../components/ReceiptBody';
import { Screen } from '../../../components/Screen';
import { Column, Row } from '../../../components/Stack';
import { StatusPill } from '../../../components/StatusPill';
import { Heading, Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import type { ScreenProps } from '../../../navigation/routes';
import { useBranch } from '../../../queries/branch';
import { useOrder } from '../../../queries/orders';

function ReceiptHead({ order }: { order: Order }): ReactNode {
  const { t, name, dateTime } = useI18n();
  const branch = useBranch().data;
  return (
    <Column gap="xs">
      <Row spread>
        <Heading>{t('common.orderNumber', { number: order.number })}</Heading>
        <StatusPill status={order.status} />
      </Row>
      {branch && <Text>{name(branch)}</Text>}
      <Text variant="label" color="muted">
        {t(`common.fulfilment.${order.fulfilment}`)} · {dateTime(order.createdAt)}
      </Text>
    </Column>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useI18n();
  const query = useOrder(route.params.orderId);
  return (
    <Screen title={t('common.screens.Receipt')}>
      <QueryState query={query}>
        {(order) => (
          <>
            <ReceiptHead order={order} />
            <ReceiptBody order={order} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
