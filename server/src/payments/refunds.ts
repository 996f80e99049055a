import { randomUUID } from 'node:crypto';
import { canRefundToOriginal, isCardMethod, isStillOwed, refundableAmount, sum } from '@burger/domain';
import { eq } from 'drizzle-orm';
import { findAccounts } from '../accounts/service';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { preparedFind, preparedFindAll } from '../platform/database/prepared';
import { credit, lockBalance } from '../wallet/service';
import { lockPayment, type PaymentRow, updatePayment } from './service';
import { refunds } from './tables';

export type RefundRow = typeof refunds.$inferSelect;
type NewRefund = Pick<RefundRow, 'amount' | 'to' | 'cause'> &
  Partial<Pick<RefundRow, 'id' | 'reason' | 'byId'>> & { replaces?: string };

const selectById = preparedFind(refunds, refunds.id);

export const refundsOfPayments = preparedFindAll(refunds, refunds.paymentId, refunds.seq);

export async function findRefund(ctx: Context, id: string): Promise<RefundRow> {
  return found(await selectById(ctx, id));
}

export const pendingRefunds = (ctx: Context): Promise<RefundRow[]> =>
  ctx.db.select().from(refunds).where(eq(refunds.status, 'pending'));

/** Brings a locked payment in line with its refunds. Only the processor's dashboard can refund past the amount. */
async function tallyRefunds(ctx: Context, { id, amount }: PaymentRow): Promise<void> {
  const all = await refundsOfPayments(ctx, [id]);
  const total = (...statuses: RefundRow['status'][]): number =>
    sum(all.filter(({ status }) => statuses.includes(status)).map((refund) => refund.amount));
  await updatePayment(ctx, id, {
    refunded: Math.min(amount, total('pending', 'succeeded')),
    status: total('succeeded') >= amount ? 'refunded' : 'captured',
  });
}

export async function updateRefund(ctx: Context, id: string, change: Partial<RefundRow>): Promise<void> {
  await ctx.db.update(refunds).set(change).where(eq(refunds.id, id));
}

/** A failed refund that later ones add up to, leaving out those that stand in for another. */
function madeUpFor(all: RefundRow[]): RefundRow | undefined {
  const spare = all.filter(
    ({ id, status }) => status !== 'failed' && !all.some(({ replacedById }) => replacedById === id),
  );
  const givenSince = (failed: RefundRow): number =>
    sum(spare.filter(({ seq }) => seq > failed.seq).map(({ amount }) => amount));
  return all.find((refund) => isStillOwed(refund) && givenSince(refund) >= refund.amount);
}

export async function addRefund(
  ctx: Context,
  payment: PaymentRow,
  refund: NewRefund & Pick<RefundRow, 'status'>,
): Promise<RefundRow> {
  const { id = randomUUID(), reason = '', replaces } = refund;
  const [added] = await ctx.db
    .insert(refunds)
    .values({ ...refund, id, reason, paymentId: payment.id, createdAt: isoTime(ctx.clock) })
    .returning();
  const replacedId = replaces ?? madeUpFor(await refundsOfPayments(ctx, [payment.id]))?.id;
  if (replacedId) await updateRefund(ctx, replacedId, { replacedById: id });
  await tallyRefunds(ctx, payment);
  return found(added);
}

export async function closeRefund(
  ctx: Context,
  payment: PaymentRow,
  id: string,
  status: 'succeeded' | 'failed',
): Promise<void> {
  await updateRefund(ctx, id, { status });
  await tallyRefunds(ctx, payment);
}

/** A refund to a card stays pending until it is sent, after commit. Any other is done here. */
export async function refundPayment(ctx: Context, paymentId: string, request: NewRefund): Promise<RefundRow> {
  const payment = await lockPayment(ctx, paymentId);
  const { userId, orderId, method } = payment;
  const { amount } = request;
  const to = method === 'balance' ? 'balance' : request.to;
  if (amount > refundableAmount(payment)) throw new Refusal('refund_too_large');

  if (to === 'original') {
    if (!canRefundToOriginal(payment, await refundsOfPayments(ctx, [paymentId]), amount))
      throw new Refusal('card_refund_unavailable');
    return addRefund(ctx, payment, { ...request, status: isCardMethod(method) ? 'pending' : 'succeeded' });
  }
  // Deleting an account takes the same lock, so this check still holds at the credit.
  await lockBalance(ctx, userId);
  if ((await findAccounts(ctx, [userId])).get(userId)?.deletedAt) throw new Refusal('account_deleted');
  const refund = await addRefund(ctx, payment, { ...request, to, status: 'succeeded' });
  await credit(ctx, { userId, type: 'refund', amount, sourceId: refund.id, orderId });
  return refund;
}

/** What a card cannot take goes to the balance, so calling an order off never fails on its refund. */
export async function refundWhatIsLeft(
  ctx: Context,
  paymentId: string,
  request: Omit<NewRefund, 'amount'>,
): Promise<void> {
  const payment = await lockPayment(ctx, paymentId);
  const amount = refundableAmount(payment);
  if (amount === 0) return;
  const possible = canRefundToOriginal(payment, await refundsOfPayments(ctx, [paymentId]), amount);
  await refundPayment(ctx, paymentId, { ...request, amount, to: possible ? request.to : 'balance' });
}

/** Doing it twice gives the first result again. */
export async function replaceFailedRefund(ctx: Context, id: string, byId: string): Promise<RefundRow> {
  const { paymentId, status, replacedById, amount, cause, reason } = await findRefund(ctx, id);
  if (replacedById) return findRefund(ctx, replacedById);
  if (status !== 'failed') throw new Refusal('refund_too_large');
  const left = refundableAmount(await lockPayment(ctx, paymentId));
  if (left === 0) throw new Refusal('refund_too_large');
  const request = { amount: Math.min(amount, left), to: 'balance', cause, reason, byId } as const;
  return refundPayment(ctx, paymentId, { ...request, replaces: id });
}
