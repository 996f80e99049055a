import { sql } from 'drizzle-orm';
import { type AnyPgColumn, bigserial, check, type CheckBuilder, customType } from 'drizzle-orm/pg-core';

/** A moment, held in code as an ISO string in UTC: that compares correctly and is what the API sends. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value),
});

/** Insertion order, for sorting and cursors: two rows can share a moment. */
export const sequence = (): ReturnType<typeof bigserial<'', 'number'>> => bigserial('', { mode: 'number' });

export const oneOf = (name: string, column: AnyPgColumn, values: readonly string[]): CheckBuilder =>
  check(name, sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`);
