import { doublePrecision, pgTable, uuid } from 'drizzle-orm/pg-core';
import { orders } from '../orders/tables';
import { instant } from '../platform/database/columns';

/** Only the latest position, and only while the delivery is under way. */
export const driverLocations = pgTable('driver_locations', {
  orderId: uuid()
    .primaryKey()
    .references(() => orders.id),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  heading: doublePrecision().notNull(),
  at: instant().notNull(),
});
