import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../platform/database/columns';

/** An upload is its owner's alone until it is put on the menu or sent in an order's chat. */
export const photos = pgTable(
  'photos',
  {
    key: text().primaryKey(),
    ownerId: uuid(),
    audience: text({ enum: ['owner', 'public', 'order'] }).notNull(),
    orderId: uuid(),
    list: bytes().notNull(),
    detail: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.createdAt),
    index()
      .on(table.orderId)
      .where(sql`${table.orderId} is not null`),
    index('photos_unused')
      .on(table.createdAt)
      .where(sql`${table.audience} = 'owner'`),
  ],
);
