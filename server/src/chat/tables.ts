import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';
import { instant, sequence } from '../platform/database/columns';

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    fromStaff: boolean().notNull(),
    body: text().notNull(),
    photoKey: text(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index().on(table.orderId, table.seq),
    index().on(table.seq),
    index('chat_unread_by_staff')
      .on(table.orderId)
      .where(sql`${table.readAt} is null and not ${table.fromStaff}`),
  ],
);
