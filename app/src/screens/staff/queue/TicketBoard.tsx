import type { Order, OrderStatus } from '@burger/domain';
import { largestText, radius, size, space } from '@burger/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Column } from '../../../components/Stack';
import { Heading, Text, TextLimit } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { useI18n } from '../../../locales';
import { useInbox } from '../../../queries/chat';
import { Ticket } from '../ticket/Ticket';

const lanes: { name: 'fresh' | 'cooking' | 'leaving'; statuses: OrderStatus[] }[] = [
  { name: 'fresh', statuses: ['placed'] },
  { name: 'cooking', statuses: ['accepted', 'preparing'] },
  { name: 'leaving', statuses: ['ready', 'out_for_delivery'] },
];

// A tap on a ticket's button counts while the search's keyboard is open.
const scrolling = { keyboardShouldPersistTaps: 'handled' } as const;

/**
 * Three lanes where there is room for them, each scrolling by itself, so that a rush of new orders never hides the
 * ready ones. Otherwise a grid, in the lanes' order, so new orders come first.
 */
export function TicketBoard({ orders, inLanes }: { orders: Order[]; inLanes: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  const navigation = useNavigation();
  const chats = useInbox().data;
  const room = useWindowDimensions().width - size.sidebar;
  const columns = Math.max(1, Math.min(lanes.length, Math.floor(room / size.ticket)));
  const filled = lanes.map(({ name, statuses }) => ({
    name,
    held: orders.filter(({ status }) => statuses.includes(status)),
  }));
  const ticket = (order: Order): ReactNode => (
    <Ticket
      key={order.id}
      order={order}
      unread={chats?.find(({ last, unread }) => unread > 0 && last.orderId === order.id)?.last}
      onOpen={() => navigation.navigate('StaffOrder', { orderId: order.id })}
    />
  );

  if (!inLanes || columns < lanes.length) {
    return (
      <ScrollView {...scrolling} style={styles.bleed} contentContainerStyle={[styles.tickets, styles.grid]}>
        {filled
          .flatMap(({ held }) => held)
          .map((order) => (
            <View key={order.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
              {ticket(order)}
            </View>
          ))}
      </ScrollView>
    );
  }
  return (
    <View style={styles.lanes}>
      {filled.map(({ name, held }) => (
        <Column key={name} fill gap="sm">
          <TextLimit value={largestText.bar}>
            <Heading color="green">{`${t(`staff.lanes.${name}`)} (${held.length})`}</Heading>
          </TextLimit>
          <ScrollView {...scrolling} contentContainerStyle={styles.tickets}>
            {held.map(ticket)}
            {held.length === 0 && (
              <Text color="muted" align="center" style={styles.vacant}>
                {t('staff.queue.noneHere')}
              </Text>
            )}
          </ScrollView>
        </Column>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  lanes: { flex: 1, flexDirection: 'row', gap: space.md },
  tickets: { rowGap: space.md, paddingBottom: space.xl },
  bleed: { marginHorizontal: -space.md / 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { paddingHorizontal: space.md / 2 },
  vacant: {
    padding: space.xl,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
