import { currentEta, isCalledOff, MINUTE, statusNotice, type Order } from '@burger/domain';
import { space } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { reasonText } from '../../../locales/reasonText';
import { useServerNow } from '../../../queries/branch';

function Eta({ order }: { order: Order }): ReactNode {
  const { t, time } = useI18n();
  const now = useServerNow();
  const eta = currentEta(order.eta, order.status, now);
  const waitingAtCounter = order.fulfilment === 'pickup' && order.status === 'ready';
  if (!eta || waitingAtCounter) return null;
  const count = Math.round((Date.parse(eta) - +now) / MINUTE);
  return (
    <Column testID="eta">
      <Text variant="display" color="green" align="center">
        {count > 0 ? t('common.minutes', { count }) : t('orders.anyMinute')}
      </Text>
      <Text variant="label" color="muted" align="center">
        {t(`orders.eta.${order.fulfilment}`, { time: time(eta) })}
      </Text>
    </Column>
  );
}

function Reason({ order: { status, rejectReason } }: { order: Order }): ReactNode {
  const { t } = useI18n();
  if (rejectReason)
    return <Text align="center">{t('orders.reason', { reason: reasonText(rejectReason, t) })}</Text>;
  return status === 'rejected' && <Text align="center">{t('orders.unanswered')}</Text>;
}

export function OrderHeadline({ order }: { order: Order }): ReactNode {
  const { t, locale } = useI18n();
  const { status } = order;
  return (
    <Card tile style={styles.tile}>
      <Row testID="order-status">
        <StatusPill status={status} />
      </Row>
      <Text variant="heading" align="center" aria-live="polite">
        {isCalledOff(status) ? t(`orders.calledOff.${status}`) : statusNotice(order, locale).body}
      </Text>
      <Eta order={order} />
      <Reason order={order} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: space.md, paddingVertical: space.xl },
});
