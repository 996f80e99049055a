import type { Checkout, ErrorCode } from '@burger/domain';
import { and, eq, sql } from 'drizzle-orm';
import { lockAccount } from '../accounts/service';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { param, prepared, preparedFind, preparedInsert } from '../platform/database/prepared';
import { release } from './goods';
import { checkouts } from './tables';

export type CheckoutRow = typeof checkouts.$inferSelect;

export const insertCheckout = preparedInsert(checkouts);

export const findCheckout = preparedFind(checkouts, checkouts.id);

/** A checkout is guarded by its customer's lock, and read again once that is held. */
export function withCheckout<T>(
  ctx: Context,
  { id, userId }: Pick<CheckoutRow, 'id' | 'userId'>,
  work: (checkout: CheckoutRow) => Promise<T>,
): Promise<T> {
  return ctx.transaction(async () => {
    await lockAccount(ctx, userId);
    return work(found(await findCheckout(ctx, id)));
  });
}

export async function updateCheckout(ctx: Context, id: string, change: Partial<CheckoutRow>): Promise<void> {
  await ctx.db.update(checkouts).set(change).where(eq(checkouts.id, id));
}

/** Does nothing to a checkout that has already ended. */
export async function failCheckout(
  ctx: Context,
  { id, userId, status, goods }: CheckoutRow,
  failureCode: ErrorCode,
): Promise<void> {
  if (status !== 'pending') return;
  await release(ctx, userId, goods);
  await updateCheckout(ctx, id, { status: 'failed', failureCode, goods: null, actionUrl: null });
}

const selectPendingCarts = prepared((db) =>
  db
    .select()
    .from(checkouts)
    .where(
      and(
        eq(checkouts.userId, param('userId')),
        sql`${checkouts.status} = 'pending'`,
        eq(checkouts.purpose, 'cart'),
      ),
    ),
);

export async function failPendingCarts(ctx: Context, userId: string): Promise<void> {
  for (const checkout of await selectPendingCarts(ctx, { userId }))
    await failCheckout(ctx, checkout, 'checkout_cancelled');
}

export const showCheckout = ({
  id,
  purpose,
  status,
  amount,
  orderId,
  actionUrl,
  failureCode,
}: CheckoutRow): Checkout => ({
  id,
  purpose,
  status,
  amount,
  orderId: orderId ?? undefined,
  actionUrl: actionUrl ?? undefined,
  failureCode: failureCode ?? undefined,
});
