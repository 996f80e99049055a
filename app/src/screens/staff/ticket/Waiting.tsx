import { MINUTE, type Order } from '@burger/domain';
import { size } from '@burger/theme';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useServerNow } from '../../../queries/branch';

const ANSWER_WITHIN_MINUTES = 5;

/** When the kitchen promised to finish. Unlike the order's ETA, it has no travel time and can be in the past. */
function readyBy({ status, timeline, prepMinutes }: Order): number | undefined {
  const accepted = timeline.find((step) => step.status === 'accepted');
  const cooking = status === 'accepted' || status === 'preparing';
  return cooking && accepted && prepMinutes ? Date.parse(accepted.at) + prepMinutes * MINUTE : undefined;
}

export function Waiting({ order }: { order: Order }): ReactNode {
  const { t, time } = useI18n();
  const now = +useServerNow();
  const minutes = Math.floor((now - Date.parse(order.createdAt)) / MINUTE);
  const due = readyBy(order);
  const late = due ? now > due : order.status === 'placed' && minutes >= ANSWER_WITHIN_MINUTES;
  const look = { variant: 'label', bold: late, color: late ? 'error' : 'muted' } as const;
  return (
    <Row spread wrap>
      <Row gap="xs">
        <Icon
          name={late ? 'clock-alert-outline' : 'clock-outline'}
          size={size.iconSmall}
          color={look.color}
        />
        <Text {...look}>
          {minutes < 1 ? t('staff.ticket.justNow') : t('staff.ticket.waiting', { minutes })}
        </Text>
      </Row>
      {due ? (
        <Text {...look}>{t(late ? 'staff.ticket.wasDue' : 'staff.ticket.due', { time: time(due) })}</Text>
      ) : null}
    </Row>
  );
}
