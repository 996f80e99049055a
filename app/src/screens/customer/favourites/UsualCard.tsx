import { linesOf, type Order } from '@burger/domain';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { FavouriteButton } from '../../../components/FavouriteButton';
import { LineChoices } from '../../../components/LineChoices';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useMe } from '../../../queries/me';
import { ReorderButton } from '../orders/ReorderButton';

export function UsualCard({ order }: { order: Order }): ReactNode {
  const { t, name } = useI18n();
  const me = useMe();
  return (
    <Card testID="usual">
      {linesOf(order, me.id).map((line) => (
        <Column key={line.id}>
          <Text bold>{t('orders.line', { qty: line.qty, name: name(line) })}</Text>
          <LineChoices line={line} />
        </Column>
      ))}
      <Row spread>
        <ReorderButton small order={order} />
        <FavouriteButton orderId={order.id} />
      </Row>
    </Card>
  );
}
