import { offerTypes } from '@burger/domain';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { photos } from '../media/tables';
import { instant, sequence } from '../platform/database/columns';

export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey(),
    seq: sequence(),
    titleAr: text().notNull(),
    titleEn: text().notNull(),
    photoKey: text().references(() => photos.key),
    type: text({ enum: offerTypes }).notNull(),
    value: integer().notNull(),
    minSubtotalHalalas: integer().notNull().default(0),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    check('offers_value', sql`${table.value} > 0 and (${table.type} = 'fixed' or ${table.value} <= 100)`),
    check('offers_dates', sql`${table.startsAt} < ${table.endsAt}`),
  ],
);
