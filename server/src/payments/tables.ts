import { outcomes, paymentMethods, paymentStatuses, refundCauses, refundTargets } from '@burger/domain';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, oneOf, sequence } from '../platform/database/columns';

/** A card payment's id is also its id at the processor, saved before the charge is sent. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orderId: uuid(),
    participantId: uuid(),
    method: text({ enum: paymentMethods }).notNull(),
    amount: integer().notNull(),
    refunded: integer().notNull(),
    status: text({ enum: paymentStatuses }).notNull(),
    providerRef: text(),
    brand: text(),
    lastFour: text(),
    declineCode: text(),
    createdAt: instant().notNull(),
    capturedAt: instant(),
  },
  (table) => [
    index().on(table.orderId),
    index().on(table.userId, table.createdAt),
    index()
      .on(table.capturedAt)
      .where(sql`${table.capturedAt} is not null`),
    index('payments_pending')
      .on(table.userId, table.method)
      .where(sql`${table.status} = 'pending'`),
    oneOf('payments_method', table.method, paymentMethods),
    oneOf('payments_status', table.status, paymentStatuses),
    check('payments_amounts', sql`${table.amount} > 0 and ${table.refunded} between 0 and ${table.amount}`),
  ],
);

export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    amount: integer().notNull(),
    to: text({ enum: refundTargets }).notNull(),
    status: text({ enum: outcomes }).notNull(),
    cause: text({ enum: refundCauses }).notNull(),
    reason: text().notNull(),
    byId: uuid().references(() => users.id),
    replacedById: uuid(),
    /** When the processor was last asked for it, leaving out tries that it refused. */
    sentAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.paymentId),
    index().on(table.createdAt),
    index('refunds_failed')
      .on(table.paymentId)
      .where(sql`${table.status} = 'failed'`),
    uniqueIndex('refunds_one_pending')
      .on(table.paymentId)
      .where(sql`${table.status} = 'pending'`),
    oneOf('refunds_status', table.status, outcomes),
    check('refunds_amount', sql`${table.amount} > 0`),
  ],
);

export const savedCards = pgTable(
  'saved_cards',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    token: text().notNull().unique(),
    brand: text().notNull(),
    lastFour: text().notNull(),
    month: integer().notNull(),
    year: integer().notNull(),
    /** Hidden from then on; the row goes once the processor has forgotten the token. */
    removedAt: instant(),
  },
  (table) => [index().on(table.userId)],
);
