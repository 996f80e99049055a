import { MINUTE, type Order } from '@burger/domain';
import { size } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import type { Translator } from '../../../locales/translator';
import { useServerNow } from '../../../queries/branch';

const ANSWER_WITHIN_MINUTES = 5;
const LONGEST_COUNT_MINUTES = 180;

/** When the kitchen promised to finish. Unlike the order's ETA, it has no travel time and can be in the past. */
function readyBy({ status, timeline, prepMinutes }: Order): number | undefined {
  const accepted = timeline.find((step) => step.status === 'accepted');
  const cooking = status === 'accepted' || status === 'preparing';
  return cooking && accepted && prepMinutes ? Date.parse(accepted.at) + prepMinutes * MINUTE : undefined;
}

/** Numbers restart each shift, so an order left over from an earlier one is told apart by its date. */
function waitText({ createdAt }: Order, minutes: number, { t, dateTime }: Translator): string {
  if (minutes > LONGEST_COUNT_MINUTES) return dateTime(createdAt);
  return minutes < 1 ? t('staff.ticket.justNow') : t('staff.ticket.waiting', { minutes });
}

export function Waiting({ order }: { order: Order }): ReactNode {
  const i18n = useI18n();
  const { t, time } = i18n;
  const now = +useServerNow();
  const minutes = Math.floor((now - Date.parse(order.createdAt)) / MINUTE);
  const due = readyBy(order);
  const late = due ? now > due : order.status === 'placed' && minutes >= ANSWER_WITHIN_MINUTES;
  const look = { variant: 'label', bold: late, color: late ? 'error' : 'muted' } as const;
  return (
    <Row spread wrap>
      <Row gap="xs" style={styles.shrinks}>
        <Icon
          name={late ? 'clock-alert-outline' : 'clock-outline'}
          size={size.iconSmall}
          color={look.color}
        />
        <Text {...look} style={styles.shrinks}>
          {waitText(order, minutes, i18n)}
        </Text>
      </Row>
      {due ? (
        <Text {...look}>{t(late ? 'staff.ticket.wasDue' : 'staff.ticket.due', { time: time(due) })}</Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });
