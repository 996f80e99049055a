import { DAY, refundableAmount, SECOND, sum } from '@burger/domain';
import { idSchema } from '@burger/domain/schemas';
import { isOlderThan, isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { groupBy } from '../platform/group-by';
import { debit, lockBalance, topUpsAmong } from '../wallet/service';
import { type Charge, NEVER_ARRIVES_AFTER, ProcessorRefusal } from './processor';
import {
  addRefund,
  closeRefund,
  findRefund,
  type RefundRow,
  refundsOfPayments,
  updateRefund,
} from './refunds';
import { lockPayment, type PaymentRow, processorOf } from './service';

/** A try has the refund to itself for this long. */
const RESEND_AFTER = 30 * SECOND;

/** Longer than a server is likely to be down, or a restored backup to be old. */
const LOOK_BACK = 7 * DAY;

/** `unansweredAt` is when an earlier try left, if the processor never answered that one. */
type Try = { refundId: string; sentAt: string; unansweredAt: string | null };

export type RefundAnswer = { charge: Charge; refused?: Try };

/** Null when the refund has ended since it was read, or someone else is sending it. */
function claimTry(ctx: Context, { id, paymentId }: RefundRow): Promise<Try | null> {
  return ctx.transaction(async () => {
    await lockPayment(ctx, paymentId);
    const { status, sentAt: unansweredAt } = await findRefund(ctx, id);
    if (status !== 'pending' || (unansweredAt && !isOlderThan(ctx.clock, unansweredAt, RESEND_AFTER)))
      return null;
    const sentAt = isoTime(ctx.clock);
    await updateRefund(ctx, id, { sentAt });
    return { refundId: id, sentAt, unansweredAt };
  });
}

/**
 * Sends a pending refund, outside any transaction. The processor has no idempotency key for refunds, so the charge
 * is read first, and again after a refusal, which may only mean that an earlier try got through.
 */
export async function sendCardRefund(ctx: Context, refund: RefundRow): Promise<RefundAnswer | null> {
  const { paymentId, amount, cause } = refund;
  const processor = processorOf(ctx);
  const before = await processor.fetchCharge(paymentId);
  if (!before || before.refunded > 0) return before && { charge: before };
  const thisTry = await claimTry(ctx, refund);
  if (!thisTry) return null;
  try {
    return {
      charge: await (cause === 'reversal'
        ? processor.reverse(paymentId)
        : processor.refund(paymentId, amount)),
    };
  } catch (error) {
    if (!(error instanceof ProcessorRefusal)) throw error;
    const charge = await processor.fetchCharge(paymentId);
    return charge && { charge, refused: thisTry };
  }
}

/** A refusal fails a refund only if no other try can still reach the card. Says whether it did. */
async function recordRefusal(ctx: Context, payment: PaymentRow, refused: Try): Promise<boolean> {
  const { refundId, unansweredAt } = refused;
  const { status, sentAt } = await findRefund(ctx, refundId);
  if (status !== 'pending' || sentAt !== refused.sentAt) return false;
  const isFinal = !unansweredAt || isOlderThan(ctx.clock, unansweredAt, NEVER_ARRIVES_AFTER);
  if (isFinal) await closeRefund(ctx, payment, refundId, 'failed');
  else await updateRefund(ctx, refundId, { sentAt: unansweredAt });
  return isFinal;
}

/** Money that is back on its card leaves the balance, as far as it is unspent: a top-up, or an earlier refund. */
async function recordDashboardRefund(ctx: Context, paymentId: string, amount: number): Promise<void> {
  const payment = await lockPayment(ctx, paymentId);
  const { userId, orderId } = payment;
  const isTopUp = (await topUpsAmong(ctx, [paymentId])).has(paymentId);
  const inBalance = isTopUp ? amount : amount - refundableAmount(payment);
  const refund = await addRefund(ctx, payment, {
    amount,
    to: 'original',
    cause: 'dashboard',
    status: 'succeeded',
  });
  const unspent = Math.min(inBalance, await lockBalance(ctx, userId));
  if (unspent > 0)
    await debit(ctx, { userId, type: 'returned', amount: unspent, sourceId: refund.id, orderId });
}

/** How much more the processor has sent back than these refunds of its charge say. */
function unrecordedPart(charge: Charge, refunds: RefundRow[]): number {
  const arrived = refunds.filter(({ to, status }) => to === 'original' && status === 'succeeded');
  return charge.refunded - sum(arrived.map(({ amount }) => amount));
}

/** The ids of charges that were lately refunded without our hearing of it. Some may not be ours. */
export async function chargesRefundedUnheard(ctx: Context): Promise<string[]> {
  const listed = (await ctx.processor?.listRefunded(new Date(isoTime(ctx.clock, -LOOK_BACK)))) ?? [];
  const charges = listed.filter(({ id }) => idSchema.safeParse(id).success);
  const ids = charges.map(({ id }) => id);
  const refundsOf = groupBy(await refundsOfPayments(ctx, ids), ({ paymentId }) => paymentId);
  return charges.filter((charge) => unrecordedPart(charge, refundsOf(charge.id)) > 0).map(({ id }) => id);
}

/** Records what the processor says has gone back to a card, whoever asked for it. Says whether anything changed. */
export async function recordCardRefunds(ctx: Context, { charge, refused }: RefundAnswer): Promise<boolean> {
  const payment = await lockPayment(ctx, charge.id);
  if (charge.refunded === 0) return refused ? recordRefusal(ctx, payment, refused) : false;

  const refunds = await refundsOfPayments(ctx, [payment.id]);
  const pending = refunds.find(({ status }) => status === 'pending');
  let unrecorded = unrecordedPart(charge, refunds);
  if (unrecorded <= 0) return false;

  // A charge takes one refund, so a pending one that isn't this one can never arrive.
  if (pending) {
    const arrived = unrecorded >= pending.amount;
    await closeRefund(ctx, payment, pending.id, arrived ? 'succeeded' : 'failed');
    if (arrived) unrecorded -= pending.amount;
  }
  if (unrecorded > 0) await recordDashboardRefund(ctx, payment.id, unrecorded);
  return true;
}
