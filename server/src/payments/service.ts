import { cardMethods, HOUR, limits, MINUTE, type PaymentConfig, paymentMethods } from '@burger/domain';
import { and, count, eq, gt, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import {
  param,
  prepared,
  preparedFind,
  preparedFindAll,
  preparedInsert,
} from '../platform/database/prepared';
import type { Processor } from './processor';
import { payments } from './tables';

export type PaymentRow = typeof payments.$inferSelect;

/** Neither is set for a top-up. */
export type PaidFor = { orderId?: string; participantId?: string };

// Written into the statement, so that a prepared plan can use the index of pending payments.
const isPending = sql`${payments.status} = 'pending'`;
const isOpenCard = and(isPending, inArray(payments.method, [...cardMethods]));

export const paymentConfig = ({ processor }: Context): PaymentConfig =>
  processor
    ? { methods: [...paymentMethods], ...processor.publicConfig }
    : { methods: ['balance', 'cash'], processorUrl: null, publishableKey: null };

export function processorOf({ processor }: Context): Processor {
  if (!processor) throw new Refusal('cards_unavailable');
  return processor;
}

const insertPayment = preparedInsert(payments);

/** The balance is taken on the spot; cash and cards are pending until the money is in hand. */
export function recordPayment(
  ctx: Context,
  payment: Pick<PaymentRow, 'id' | 'userId' | 'method' | 'amount'> & PaidFor,
): void {
  const now = isoTime(ctx.clock);
  const taken = payment.method === 'balance';
  insertPayment(ctx, {
    ...payment,
    refunded: 0,
    status: taken ? 'captured' : 'pending',
    createdAt: now,
    capturedAt: taken ? now : null,
  });
}

export async function updatePayment(ctx: Context, id: string, change: Partial<PaymentRow>): Promise<void> {
  await ctx.db.update(payments).set(change).where(eq(payments.id, id));
}

const selectLocked = preparedFind(payments, payments.id, { lock: true });

export const findPayment = preparedFind(payments, payments.id);

export async function lockPayment(ctx: Context, id: string): Promise<PaymentRow> {
  return found(await selectLocked(ctx, id));
}

/** By payer, which is the order in which balances are locked. */
export const paymentsOfOrders = preparedFindAll(payments, payments.orderId, payments.userId);

export async function closeCashPayment(ctx: Context, orderId: string, collected: boolean): Promise<void> {
  await ctx.db
    .update(payments)
    .set(collected ? { status: 'captured', capturedAt: isoTime(ctx.clock) } : { status: 'failed' })
    .where(and(eq(payments.orderId, orderId), eq(payments.method, 'cash'), isPending));
}

/** Card payments on which the processor has not said its last word. */
export const openCardPayments = (ctx: Context): Promise<PaymentRow[]> =>
  ctx.db.select().from(payments).where(isOpenCard);

export async function hasOpenPayments(ctx: Context, userId: string): Promise<boolean> {
  return (await ctx.db.$count(payments, and(eq(payments.userId, userId), isPending))) > 0;
}

const countUnpaidCash = prepared((db) =>
  db
    .select({ unpaid: count() })
    .from(payments)
    .where(and(eq(payments.userId, param('userId')), eq(payments.method, 'cash'), isPending)),
);

export async function checkCashLimit(ctx: Context, userId: string): Promise<void> {
  const [cash] = await countUnpaidCash(ctx, { userId });
  if (found(cash).unpaid >= limits.unfinishedCashOrders) throw new Refusal('too_many_cash_orders');
}

/** Charges that were just sent count until they are answered, or many sent at once would all pass. */
export async function checkDeclineLimit(ctx: Context, userId: string): Promise<void> {
  const declined = and(isNotNull(payments.declineCode), ne(payments.declineCode, 'challenge_cancelled'));
  const justSent = and(isOpenCard, gt(payments.createdAt, isoTime(ctx.clock, -MINUTE)));
  const recent = and(eq(payments.userId, userId), gt(payments.createdAt, isoTime(ctx.clock, -HOUR)));
  if ((await ctx.db.$count(payments, and(recent, or(declined, justSent)))) >= limits.hourlyDeclines)
    throw new Refusal('too_many_declines');
}
