import { inArray, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { categories, items } from './tables';

type Ordered = typeof categories | typeof items;

export const lastPlace = (table: Ordered): SQL => sql`(select coalesce(max(sort) + 1, 0) from ${table})`;

/** Rows that are left out, such as one just added on another tablet, follow the others. */
export function putInOrder(ctx: Context, table: Ordered, ids: string[]): Promise<void> {
  return ctx.transaction(async () => {
    const rows = await ctx.db
      .select({ id: table.id, sort: table.sort })
      .from(table)
      .orderBy(table.id)
      .for('update');
    const existing = rows.sort((a, b) => a.sort - b.sort).map(({ id }) => id);
    const ordered = [...new Set([...ids, ...existing])];
    await ctx.db
      .update(table)
      .set({ sort: sql`array_position(${sql.param(ordered)}::uuid[], ${table.id}) - 1` })
      .where(inArray(table.id, existing));
    ctx.realtime.announce('menu:changed');
  });
}
