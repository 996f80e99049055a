import { checkoutPurposes, type ErrorCode, outcomes } from '@burger/domain';
import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { orders } from '../orders/tables';
import { instant, oneOf } from '../platform/database/columns';
import type { Goods } from './goods';

/** A checkout and its payment share one id. A total of 0 has no payment. */
export const checkouts = pgTable(
  'checkouts',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    purpose: text({ enum: checkoutPurposes }).notNull(),
    status: text({ enum: outcomes }).notNull(),
    amount: integer().notNull(),
    /** What is being bought, at its frozen prices. Kept only while pending. */
    goods: jsonb().$type<Goods>(),
    orderId: uuid().references(() => orders.id),
    actionUrl: text(),
    failureCode: text().$type<ErrorCode>(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('checkouts_pending')
      .on(table.userId)
      .where(sql`${table.status} = 'pending'`),
    oneOf('checkouts_status', table.status, outcomes),
    check('checkouts_failure', sql`(${table.status} = 'failed') = (${table.failureCode} is not null)`),
  ],
);
