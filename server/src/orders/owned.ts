import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { orders } from './tables';

export async function orderIdsOf(ctx: Context, userId: string): Promise<string[]> {
  const rows = await ctx.db.select({ id: orders.id }).from(orders).where(eq(orders.userId, userId));
  return rows.map(({ id }) => id);
}
