import { sql } from 'drizzle-orm';
import { check, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { items } from '../menu/tables';
import { orders } from '../orders/tables';
import { instant, sequence } from '../platform/database/columns';

export const favourites = pgTable(
  'favourites',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    itemId: uuid().references(() => items.id, { onDelete: 'cascade' }),
    savedOrderId: uuid().references(() => orders.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.userId, table.itemId),
    unique().on(table.userId, table.savedOrderId),
    check('favourites_one_thing', sql`(${table.itemId} is null) <> (${table.savedOrderId} is null)`),
  ],
);
