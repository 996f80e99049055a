import { allergens, optionKinds } from '@burger/domain';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { photos } from '../media/tables';
import { instant, oneOf } from '../platform/database/columns';

const entry = {
  id: uuid().primaryKey(),
  nameAr: text().notNull(),
  nameEn: text().notNull(),
  sort: integer().notNull(),
};
const onSale = {
  priceHalalas: integer().notNull().default(0),
  available: boolean().notNull().default(true),
  soldOutUntil: instant(),
};

export const categories = pgTable('categories', entry);

export const items = pgTable(
  'menu_items',
  {
    ...entry,
    ...onSale,
    categoryId: uuid()
      .notNull()
      .references(() => categories.id),
    descAr: text().notNull().default(''),
    descEn: text().notNull().default(''),
    photoKey: text().references(() => photos.key),
    countsForStamp: boolean().notNull().default(false),
    calories: integer(),
    allergens: text({ enum: allergens }).array().notNull().default([]),
    highSalt: boolean().notNull().default(false),
    caffeineMg: integer(),
    activityMinutes: integer(),
  },
  (table) => [check('menu_items_price', sql`${table.priceHalalas} >= 0`)],
);

export const optionGroups = pgTable(
  'option_groups',
  {
    ...entry,
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    kind: text({ enum: optionKinds }).notNull(),
    min: integer().notNull(),
    max: integer().notNull(),
  },
  (table) => [
    index().on(table.itemId),
    oneOf('option_groups_kind', table.kind, optionKinds),
    check('option_groups_range', sql`${table.min} between 0 and ${table.max}`),
  ],
);

export const options = pgTable(
  'options',
  {
    ...entry,
    ...onSale,
    groupId: uuid()
      .notNull()
      .references(() => optionGroups.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.groupId), check('options_price', sql`${table.priceHalalas} >= 0`)],
);
