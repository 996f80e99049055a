import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { orderLines, orders, ratings } from './tables';

/** The amounts stay; what the customer wrote, and where they live, goes. */
export async function eraseOrderDetails(ctx: Context, userId: string): Promise<void> {
  const own = eq(orders.userId, userId);
  const ids = ctx.db.select({ id: orders.id }).from(orders).where(own);
  await ctx.db
    .update(orders)
    .set({
      addressId: null,
      address: null,
      recipientName: null,
      recipientPhone: null,
      giftNote: null,
      // A later refund must not bring the erased stamp card back.
      stampEffect: 'none',
    })
    .where(own);
  // Asked for together, the two would have every line read.
  for (const lines of [inArray(orderLines.orderId, ids), eq(orderLines.personId, userId)])
    await ctx.db.update(orderLines).set({ note: '' }).where(lines);

  await ctx.db.update(ratings).set({ comment: '' }).where(inArray(ratings.orderId, ids));
}
