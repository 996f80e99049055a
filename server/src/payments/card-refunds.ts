import { sum } from '@burger/domain';
import type { Context } from '../platform/context';
import { debit, lockBalance, wasCredited } from '../wallet/service';
import { type Charge, ProcessorRefusal } from './processor';
import { addRefund, closeRefund, type RefundRow, refundsOfPayments } from './refunds';
import { lockPayment, processorOf } from './service';

export type RefundAnswer = { charge: Charge; refusedId?: string };

/**
 * Sends a pending refund, outside any transaction. The processor has no idempotency key for refunds, so the charge
 * is read first, and again after a refusal, which may only mean that an earlier try got through.
 */
export async function sendCardRefund(
  ctx: Context,
  { id, paymentId, amount, cause }: RefundRow,
): Promise<RefundAnswer | null> {
  const processor = processorOf(ctx);
  const before = await processor.fetchCharge(paymentId);
  if (!before || before.refunded > 0) return before && { charge: before, refusedId: id };
  try {
    return {
      charge: await (cause === 'reversal'
        ? processor.reverse(paymentId)
        : processor.refund(paymentId, amount)),
    };
  } catch (error) {
    if (!(error instanceof ProcessorRefusal)) throw error;
    const charge = await processor.fetchCharge(paymentId);
    return charge && { charge, refusedId: id };
  }
}

/** Records what the processor says has gone back to a card, whoever asked for it. Says whether anything changed. */
export async function recordCardRefunds(ctx: Context, { charge, refusedId }: RefundAnswer): Promise<boolean> {
  const payment = await lockPayment(ctx, charge.id);
  const toCard = (await refundsOfPayments(ctx, [payment.id])).filter(({ to }) => to === 'original');
  const pending = toCard.find(({ status }) => status === 'pending');
  let unrecorded =
    charge.refunded - sum(toCard.filter(({ status }) => status === 'succeeded').map(({ amount }) => amount));
  if (unrecorded <= 0 && (!pending || pending.id !== refusedId)) return false;

  if (pending) {
    const arrived = unrecorded >= pending.amount;
    await closeRefund(ctx, payment, pending.id, arrived ? 'succeeded' : 'failed');
    if (arrived) unrecorded -= pending.amount;
  }
  if (unrecorded > 0) {
    const refund = await addRefund(ctx, payment, {
      amount: unrecorded,
      to: 'original',
      cause: 'dashboard',
      status: 'succeeded',
    });
    // A top-up that went back to its card leaves the balance too, as far as it is unspent.
    const amount = (await wasCredited(ctx, payment.id))
      ? Math.min(unrecorded, await lockBalance(ctx, payment.userId))
      : 0;
    if (amount > 0)
      await debit(ctx, { userId: payment.userId, type: 'returned', amount, sourceId: refund.id });
  }
  return true;
}
