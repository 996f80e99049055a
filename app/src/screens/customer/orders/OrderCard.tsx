import { DAY, isActive, type Order } from '@burger/domain';
import { statusTones } from '@burger/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { PillButton } from '../../../components/PillButton';
import { Column, Row } from '../../../components/Stack';
import { StatusPill, Tag } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useI18n } from '../../../locales';
import { serverNow } from '../../../queries/branch';
import { useUnreadMessages } from '../../../queries/chat';
import { useMe } from '../../../queries/me';
import { RateButton } from './RateButton';
import { ReorderButton } from './ReorderButton';
import { UsualButton } from './UsualButton';

const SHOWN_LINES = 2;

function FirstLines({ order: { lines } }: { order: Order }): ReactNode {
  const { t, name } = useI18n();
  const count = lines.length - SHOWN_LINES;
  return (
    <Column>
      {lines.slice(0, SHOWN_LINES).map((line) => (
        <Text key={line.id} numberOfLines={2}>
          {t('orders.line', { qty: line.qty, name: name(line) })}
        </Text>
      ))}
      {count > 0 && (
        <Text variant="label" color="muted">
          {t('orders.moreLines', { count })}
        </Text>
      )}
    </Column>
  );
}

function UnreadReplies({ orderId }: { orderId: string }): ReactNode {
  const { t } = useI18n();
  const count = useUnreadMessages(orderId).length;
  return (
    count > 0 && (
      <Row>
        <Tag tone="fresh" icon="chat-outline" label={t('chat.unread', { count })} />
      </Row>
    )
  );
}

/** Each chat is a request of its own, so the list asks only about these. */
const isRecent = ({ updatedAt }: Order): boolean => +serverNow() - Date.parse(updatedAt) < DAY;

export function OrderCard({ order }: { order: Order }): ReactNode {
  const { t, money, dateTime } = useI18n();
  const navigation = useNavigation();
  const isOwn = useMe().id === order.userId;
  const open = (): void => navigation.navigate('Tracking', { orderId: order.id });
  return (
    <Card stripe={statusTones[order.status]} testID="order-card">
      <Touchable onPress={open}>
        <Column gap="sm">
          <Row spread wrap>
            <Text variant="heading">{t('common.orderNumber', { number: order.number })}</Text>
            <StatusPill status={order.status} />
          </Row>
          <Text variant="label" color="muted">
            {dateTime(order.createdAt)} · {t(`common.fulfilment.${order.fulfilment}`)}
          </Text>
          <Row gap="md">
            <Column fill>
              <FirstLines order={order} />
            </Column>
            <Text bold>{money(order.total)}</Text>
          </Row>
          {isOwn && isRecent(order) && <UnreadReplies orderId={order.id} />}
        </Column>
      </Touchable>
      <Row style={styles.actions}>
        <Row fill wrap>
          {isActive(order.status) ? (
            <PillButton small label={t('orders.track')} onPress={open} />
          ) : (
            <ReorderButton small order={order} />
          )}
          <RateButton small order={order} />
        </Row>
        <UsualButton order={order} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { alignItems: 'flex-end' } });
