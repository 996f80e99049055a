import { and, eq, gte, isNull, lt, or, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { RefundRow } from './refunds';
import type { PaymentRow } from './service';
import { payments, refunds } from './tables';

type Period = { from: string; to: string };
type RefundOfPayment = { refund: RefundRow; payment: PaymentRow };

export const paymentsTaken = (ctx: Context, { from, to }: Period): Promise<PaymentRow[]> =>
  ctx.db
    .select()
    .from(payments)
    .where(and(gte(payments.capturedAt, from), lt(payments.capturedAt, to)));

export const cashOwed = (ctx: Context): Promise<PaymentRow[]> =>
  ctx.db
    .select()
    .from(payments)
    .where(and(eq(payments.status, 'pending'), eq(payments.method, 'cash')));

/** Pending, or failed with the money still here. */
const unfinished = or(
  eq(refunds.status, 'pending'),
  and(
    eq(refunds.status, 'failed'),
    isNull(refunds.replacedById),
    sql`${payments.refunded} < ${payments.amount}`,
  ),
);

const refundsWhere = (ctx: Context, condition: ReturnType<typeof and>): Promise<RefundOfPayment[]> =>
  ctx.db
    .select({ refund: refunds, payment: payments })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(condition)
    .orderBy(refunds.seq);

export const refundsMadeOrUnfinished = (ctx: Context, { from, to }: Period): Promise<RefundOfPayment[]> =>
  refundsWhere(ctx, or(and(gte(refunds.createdAt, from), lt(refunds.createdAt, to)), unfinished));

export async function hasUnfinishedRefunds(ctx: Context, userId: string): Promise<boolean> {
  return (await refundsWhere(ctx, and(eq(payments.userId, userId), unfinished))).length > 0;
}
