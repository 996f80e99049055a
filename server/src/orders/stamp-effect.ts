import { isCalledOff, sum } from '@burger/domain';
import { and, eq } from 'drizzle-orm';
import { paymentsOfOrders } from '../payments/service';
import type { Context } from '../platform/context';
import { giveStamp, returnReward, takeBackStamp } from '../stamps/service';
import { type OrderRow, updateOrder } from './records';
import { orderLines } from './tables';

async function isUndone(ctx: Context, { id, status, total }: OrderRow): Promise<boolean> {
  if (isCalledOff(status)) return true;
  return total > 0 && sum((await paymentsOfOrders(ctx, [id])).map(({ refunded }) => refunded)) >= total;
}

/** Once an order is called off or refunded in full, its stamp goes and its reward comes back, each only once. */
export async function undoStampEffect(ctx: Context, order: OrderRow): Promise<void> {
  if (order.stampEffect === 'none' || !(await isUndone(ctx, order))) return;
  await (order.stampEffect === 'stamp' ? takeBackStamp : returnReward)(ctx, order.userId);
  await updateOrder(ctx, order, { stampEffect: 'none' });
}

export async function stampCompletedOrder(ctx: Context, order: OrderRow): Promise<void> {
  const meals = await ctx.db.$count(
    orderLines,
    and(eq(orderLines.orderId, order.id), eq(orderLines.countsForStamp, true)),
  );
  if (order.usedStampReward || meals === 0 || (await isUndone(ctx, order))) return;
  await giveStamp(ctx, order.userId);
  await updateOrder(ctx, order, { stampEffect: 'stamp' });
}
