import { isActive, type ChatMessage, type Order } from '@burger/domain';
import { space, statusTones } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { inlinePhone } from '../../../components/inlinePhone';
import { LinesByPerson } from '../../../components/LinesByPerson';
import { Column, Row } from '../../../components/Stack';
import { StatusPill, Tag } from '../../../components/StatusPill';
import { Heading, Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { DriverRow } from './DriverRow';
import { SoldOutWarning } from './SoldOut';
import { TicketActions } from './TicketActions';
import { TicketLine } from './TicketLine';
import { UnreadMessage } from './UnreadMessage';
import { Waiting } from './Waiting';

function Contact({ name, phone }: { name: string; phone: string | null }): ReactNode {
  return (
    <Row spread wrap>
      <Text bold style={styles.shrinks}>
        {name}
      </Text>
      {phone ? (
        <Text selectable variant="label" color="muted">
          {inlinePhone(phone)}
        </Text>
      ) : null}
    </Row>
  );
}

function Gift({ order: { recipientName, recipientPhone, giftNote } }: { order: Order }): ReactNode {
  const { t } = useI18n();
  if (!recipientName && !giftNote) return null;

  return (
    <Banner
      tone="ready"
      icon="gift-outline"
      title={recipientName ? t('staff.ticket.giftFor', { name: recipientName }) : undefined}
      message={[recipientPhone && inlinePhone(recipientPhone), giftNote].filter(Boolean).join('\n')}
    />
  );
}

function Payment({ order }: { order: Order }): ReactNode {
  const { t, money } = useI18n();
  const cash = order.payments.some(({ method, status }) => method === 'cash' && status === 'pending');
  return (
    <Row>
      <Icon name={cash ? 'cash' : 'check'} tone={cash ? 'warning' : 'success'} />
      <Text bold={cash} tone={cash ? 'warning' : 'success'} style={styles.shrinks}>
        {t(cash ? 'staff.ticket.collect' : 'staff.ticket.paid', { amount: money(order.total) })}
      </Text>
    </Row>
  );
}

type Props = { order: Order; unread?: ChatMessage; onOpen?: () => void };

/** All that the kitchen needs to make an order and move it on. */
export function Ticket({ order, unread, onOpen }: Props): ReactNode {
  const { t } = useI18n();
  const { number, status, fulfilment, customer } = order;
  const active = isActive(status);
  return (
    <Card role="group" aria-label={t('common.orderNumber', { number })} stripe={statusTones[status]}>
      <Row>
        <Heading ltr aria-level={3} variant="display">{`#${number}`}</Heading>
        <Row fill wrap gap="xs">
          <StatusPill status={status} />
          <Tag
            label={t(`common.fulfilment.${fulfilment}`)}
            tone={fulfilment === 'delivery' ? 'info' : 'neutral'}
          />
        </Row>
        {onOpen && (
          <IconButton
            icon="chevron-right"
            label={t('staff.ticket.open', { number })}
            onPress={onOpen}
            style={styles.open}
          />
        )}
      </Row>
      {active && <Waiting order={order} />}
      <Contact name={customer?.name || t('common.roles.customer')} phone={customer?.phone ?? null} />
      {unread && <UnreadMessage message={unread} />}
      {(status === 'placed' || status === 'accepted') && <SoldOutWarning order={order} />}
      <Divider bold />
      <Column gap="md">
        <LinesByPerson lines={order.lines}>{(line) => <TicketLine line={line} />}</LinesByPerson>
      </Column>
      <Gift order={order} />
      {active && <Divider bold />}
      {fulfilment === 'delivery' && <DriverRow order={order} />}
      {active && <Payment order={order} />}
      <TicketActions order={order} />
    </Card>
  );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 }, open: { marginEnd: -space.md } });
