import { type ChosenOption, type Destination, fulfilments, type Order, orderStatuses } from '@burger/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, oneOf, sequence } from '../platform/database/columns';

export const shifts = pgTable('shifts', { date: date().primaryKey(), lastNumber: integer().notNull() });

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    shiftDate: date().notNull(),
    /** 0 only inside the transaction that creates the order. */
    number: integer().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    groupId: uuid(),
    /** The people besides the host who may follow a group's order. */
    guestIds: uuid().array().notNull(),
    fulfilment: text({ enum: fulfilments }).notNull(),
    addressId: uuid(),
    address: jsonb().$type<Destination>(),
    status: text({ enum: orderStatuses }).notNull(),
    recipientName: text(),
    recipientPhone: text(),
    giftNote: text(),
    offer: jsonb().$type<Order['offer']>(),
    subtotal: integer().notNull(),
    discount: integer().notNull(),
    rewardDiscount: integer().notNull(),
    deliveryFee: integer().notNull(),
    total: integer().notNull(),
    vat: integer().notNull(),
    usedStampReward: boolean().notNull(),
    /** What the order does to its customer's stamp card as things stand. */
    stampEffect: text({ enum: ['none', 'stamp', 'reward'] }).notNull(),
    prepMinutes: integer(),
    promisedAt: instant(),
    driverId: uuid().references(() => users.id),
    rejectReason: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.seq),
    index().on(table.userId, table.seq),
    uniqueIndex('orders_number')
      .on(table.number, table.shiftDate)
      .where(sql`${table.number} > 0`),
    uniqueIndex('orders_one_per_group')
      .on(table.groupId)
      .where(sql`${table.groupId} is not null`),
    index('orders_active')
      .on(table.seq)
      .where(sql`${table.status} not in ('completed', 'rejected', 'cancelled')`),
    index('orders_guests')
      .using('gin', table.guestIds)
      .where(sql`${table.groupId} is not null`),
    oneOf('orders_status', table.status, orderStatuses),
    check(
      'orders_total',
      sql`${table.discount} between 0 and ${table.subtotal} and ${table.total} = ${table.subtotal} - ${table.discount} + ${table.deliveryFee}`,
    ),
  ],
);

const orderId = uuid()
  .notNull()
  .references(() => orders.id);

/** No foreign key to the menu: a line keeps its own copy of what was sold. */
export const orderLines = pgTable(
  'order_lines',
  {
    orderId,
    position: integer().notNull(),
    participantId: uuid(),
    personId: uuid().references(() => users.id),
    itemId: uuid().notNull(),
    nameAr: text().notNull(),
    nameEn: text().notNull(),
    unitPrice: integer().notNull(),
    qty: integer().notNull(),
    options: jsonb().$type<ChosenOption[]>().notNull(),
    note: text().notNull(),
    lineTotal: integer().notNull(),
    countsForStamp: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.position] }),
    index()
      .on(table.personId)
      .where(sql`${table.personId} is not null`),

    check(
      'order_lines_amounts',
      sql`${table.qty} between 1 and 20 and ${table.lineTotal} >= ${table.unitPrice} * ${table.qty}`,
    ),
  ],
);

/** Every move after placing. `byId` is null when the server made it. */
export const orderMoves = pgTable(
  'order_moves',
  {
    orderId,
    seq: sequence(),
    status: text({ enum: orderStatuses }).notNull(),
    byId: uuid().references(() => users.id),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.status] })],
);

export const ratings = pgTable(
  'ratings',
  {
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .unique()
      .references(() => orders.id),
    stars: integer().notNull(),
    comment: text().notNull(),
  },
  (table) => [check('ratings_stars', sql`${table.stars} between 1 and 5`)],
);
