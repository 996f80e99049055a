import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  check,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, instant } from './database/columns';

/** One row, written when the database is created. */
export const installation = pgTable(
  'installation',
  {
    only: boolean().primaryKey().default(true),
    mode: text({ enum: ['demo', 'production'] }).notNull(),
    demoSecret: text(),
    demoClockOffset: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [check('installation_single', sql`${table.only}`)],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    resultId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

/** Socket.IO's Postgres adapter passes large events through this table, in the shape that it prescribes. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});
