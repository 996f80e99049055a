import type { RefundRequest } from '@burger/domain';
import { askProcessor } from '../payments/charges';
import { findRefund, refundPayment, type RefundRow, replaceFailedRefund } from '../payments/refunds';
import { findPayment, paymentsOfOrders } from '../payments/service';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { claimKey, type Key } from '../platform/idempotency';
import { applyRefundAnswer, followRefund, lockOwner, sendRefundsOf } from './card-refunds';
import { lockOrder } from './records';

/** `key.userId` is the member of staff. */
export async function refundOrder(
  ctx: Context,
  key: Key,
  orderId: string,
  request: RefundRequest,
): Promise<RefundRow> {
  const { id, paymentId } = await ctx.transaction(async () => {
    const claim = await claimKey(ctx, key, ['refund', orderId, request]);
    if (!claim.isNew) return findRefund(ctx, claim.id);

    const { order } = await lockOrder(ctx, orderId);
    if ([order.userId, ...order.guestIds].includes(key.userId)) throw new Refusal('own_order');
    const { amount, to, reason, paymentId: chosenId } = request;
    const [payment, another] = (await paymentsOfOrders(ctx, [orderId])).filter(
      (paid) => !chosenId || paid.id === chosenId,
    );
    if (another) throw new Refusal('payment_required');
    if (!payment) throw new Refusal(chosenId ? 'not_found' : 'refund_too_large');

    const refund = await refundPayment(ctx, payment.id, {
      id: claim.id,
      amount,
      to,
      reason,
      cause: 'staff',
      byId: key.userId,
    });
    await followRefund(ctx, orderId);
    return refund;
  });
  await sendRefundsOf(ctx, [paymentId]);
  return findRefund(ctx, id);
}

/** The charge is read once more, since someone may have made up for the refund in the processor's dashboard. */
export async function sendFailedRefundToBalance(
  ctx: Context,
  staffId: string,
  refundId: string,
): Promise<RefundRow> {
  const { paymentId, status, replacedById } = await findRefund(ctx, refundId);
  const { userId, orderId } = found(await findPayment(ctx, paymentId));
  if (userId === staffId) throw new Refusal('own_order');
  if (status === 'failed' && !replacedById) {
    const charge = await askProcessor(ctx, paymentId);
    if (charge === 'unknown' && ctx.processor) throw new Refusal('processor_unavailable');
    if (typeof charge !== 'string') await applyRefundAnswer(ctx, { charge });
  }
  return ctx.transaction(async () => {
    await lockOwner(ctx, userId, orderId);
    const replacement = await replaceFailedRefund(ctx, refundId, staffId);
    await followRefund(ctx, orderId);
    return replacement;
  });
}
