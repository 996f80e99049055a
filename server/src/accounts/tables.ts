import { locales, roles, themePreferences } from '@burger/domain';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, oneOf } from '../platform/database/columns';

/** A deleted account keeps its row, emptied, so that money records still add up. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    phone: text().unique(),
    name: text().notNull().default(''),
    locale: text({ enum: locales }).notNull().default('ar'),
    theme: text({ enum: themePreferences }).notNull().default('system'),
    role: text({ enum: roles }).notNull().default('customer'),
    pushToken: text(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    oneOf('users_role', table.role, roles),
    check('users_phone_until_deleted', sql`(${table.phone} is null) = (${table.deletedAt} is not null)`),
    index()
      .on(table.role)
      .where(sql`${table.role} <> 'customer'`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

/** A number's live code and its wrong tries, which outlast any one code. */
export const signInCodes = pgTable('sign_in_codes', {
  phone: text().primaryKey(),
  codeHash: text(),
  sentAt: instant().notNull(),
  wrongTries: integer().notNull().default(0),
  lockedUntil: instant(),
});

export const codeSends = pgTable(
  'code_sends',
  {
    phone: text().notNull(),
    address: text().notNull(),
    toNewNumber: boolean().notNull(),
    used: boolean().notNull().default(false),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.sentAt), index().on(table.phone)],
);
