import type { Order, OrderStatus } from '@burger/domain';
import { radius, size, space } from '@burger/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column } from '../../../components/Stack';
import { Heading, Text } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { useI18n } from '../../../locales';
import { Ticket } from '../ticket/Ticket';

const lanes: { name: 'fresh' | 'cooking' | 'leaving'; statuses: OrderStatus[] }[] = [
  { name: 'fresh', statuses: ['placed'] },
  { name: 'cooking', statuses: ['accepted', 'preparing'] },
  { name: 'leaving', statuses: ['ready', 'out_for_delivery'] },
];

/** Three lanes where there is room for them. Otherwise a grid, in the lanes' order, so new orders come first. */
export function TicketBoard({ orders, inLanes }: { orders: Order[]; inLanes: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  const navigation = useNavigation();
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
      onOpen={() => navigation.navigate('StaffOrder', { orderId: order.id })}
    />
  );
  const cell = [styles.cell, { width: `${100 / columns}%` as const }];

  return (
    <View style={styles.grid}>
      {inLanes && columns === lanes.length
        ? filled.map(({ name, held }) => (
            <Column key={name} gap="md" style={cell}>
              <Heading color="green">{t(`staff.lanes.${name}`)}</Heading>
              {held.map(ticket)}
              {held.length === 0 && (
                <Text color="muted" align="center" style={styles.vacant}>
                  {t('staff.queue.noneHere')}
                </Text>
              )}
            </Column>
          ))
        : filled
            .flatMap(({ held }) => held)
            .map((order) => (
              <View key={order.id} style={cell}>
                {ticket(order)}
              </View>
            ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginHorizontal: -space.md / 2 },
  cell: { paddingHorizontal: space.md / 2 },
  vacant: {
    padding: space.xl,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
