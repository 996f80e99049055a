import { refundableAmount, SECOND, sum } from '@burger/domain';
import { isOlderThan, isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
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

/** Records what the processor says has gone back to a card, whoever asked for it. Says whether anything changed. */
export async function recordCardRefunds(ctx: Context, { charge, refused }: RefundAnswer): Promise<boolean> {
  const payment = await lockPayment(ctx, charge.id);
  if (charge.refunded === 0) return refused ? recordRefusal(ctx, payment, refused) : false;

  const toCard = (await refundsOfPayments(ctx, [payment.id])).filter(({ to }) => to === 'original');
  const pending = toCard.find(({ status }) => status === 'pending');
  let unrecorded =
    charge.refunded - sum(toCard.filter(({ status }) => status === 'succeeded').map(({ amount }) => amount));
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
