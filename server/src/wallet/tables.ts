import { balanceEntryTypes } from '@burger/domain';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, oneOf, sequence } from '../platform/database/columns';

export const balances = pgTable(
  'balances',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    halalas: integer().notNull(),
  },
  (table) => [check('balances_not_negative', sql`${table.halalas} >= 0`)],
);

/** The ledger. A trigger refuses any edit. */
export const balanceEntries = pgTable(
  'balance_entries',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: balanceEntryTypes }).notNull(),
    amount: integer().notNull(),
    orderId: uuid(),
    /** The payment or refund behind the entry, which can therefore be entered only once. */
    sourceId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.seq),
    unique().on(table.sourceId, table.type),
    oneOf('balance_entries_type', table.type, balanceEntryTypes),
    check(
      'balance_entries_sign',
      sql`sign(${table.amount}) = case when ${table.type} in ('topup', 'refund') then 1 else -1 end`,
    ),
  ],
);
