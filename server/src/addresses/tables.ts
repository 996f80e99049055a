import { doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { sequence } from '../platform/database/columns';

export const addresses = pgTable(
  'addresses',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    label: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    line: text().notNull().default(''),
    building: text().notNull().default(''),
    floor: text().notNull().default(''),
    notes: text().notNull().default(''),
  },
  (table) => [index().on(table.userId)],
);
