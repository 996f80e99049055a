import { sql } from 'drizzle-orm';
import { boolean, check, date, doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';

export const branch = pgTable(
  'branch',
  {
    id: text().primaryKey(),
    nameAr: text().notNull(),
    nameEn: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    openTime: text().notNull(),
    closeTime: text().notNull(),
    isPaused: boolean().notNull(),
    isSetUp: boolean().notNull(),
    deliveryRadiusKm: doublePrecision().notNull(),
    deliveryFeeHalalas: integer().notNull(),
    minOrderHalalas: integer().notNull(),
  },
  (table) => [
    check('branch_single', sql`${table.id} = 'main'`),
    check('branch_amounts', sql`${table.deliveryFeeHalalas} >= 0 and ${table.minOrderHalalas} >= 0`),
    check('branch_paused_until_set_up', sql`${table.isSetUp} or ${table.isPaused}`),
  ],
);

/** Each opening time that has been replaced, with the last shift that opened at it. */
export const pastOpenings = pgTable('past_openings', {
  lastShift: date().primaryKey(),
  openTime: text().notNull(),
});
