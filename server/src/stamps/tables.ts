import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

export const stampCards = pgTable(
  'stamp_cards',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    stamps: integer().notNull().default(0),
    rewardsAvailable: integer().notNull().default(0),
    passSerial: text().unique(),
  },
  (table) => [
    check('stamp_cards_range', sql`${table.stamps} between 0 and 9 and ${table.rewardsAvailable} >= 0`),
  ],
);
