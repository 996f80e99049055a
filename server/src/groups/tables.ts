import { type Destination, fulfilments, groupStatuses, type Line, type PricedLine } from '@burger/domain';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';
import { instant, oneOf, sequence } from '../platform/database/columns';

/** What paying fixes. Only the host's share carries an address and a fee. */
export type FrozenShare = { lines: PricedLine[]; address: Destination | null; deliveryFee: number };

export const groups = pgTable(
  'group_orders',
  {
    id: uuid().primaryKey(),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    code: text().notNull().unique(),
    status: text({ enum: groupStatuses }).notNull(),
    fulfilment: text({ enum: fulfilments }).notNull(),
    addressId: uuid(),
    orderId: uuid().references(() => orders.id),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index()
      .on(table.expiresAt)
      .where(sql`${table.status} = 'open'`),
    oneOf('group_orders_status', table.status, groupStatuses),
  ],
);

export const participants = pgTable(
  'participants',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lines: jsonb().$type<Line[]>().notNull().default([]),
    frozen: jsonb().$type<FrozenShare>(),
    paymentId: uuid(),
    /** Rises with every change, so a card payment that was started before one cannot pay for it. */
    revision: integer().notNull().default(0),
  },
  (table) => [unique().on(table.groupId, table.userId), index().on(table.userId)],
);
