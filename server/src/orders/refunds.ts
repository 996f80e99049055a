import type { RefundRequest } from '@burger/domain';
import { lockAccount } from '../accounts/service';
import { askProcessor } from '../payments/charges';
import { recordCardRefunds, type RefundAnswer, sendCardRefund } from '../payments/card-refunds';
import { ProcessorUnreachable } from '../payments/processor';
import {
  findRefund,
  pendingRefunds,
  refundPayment,
  type RefundRow,
  refundsOfPayments,
  replaceFailedRefund,
} from '../payments/refunds';
import { findPayment, paymentsOfOrders } from '../payments/service';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { claimKey, type Key } from '../platform/idempotency';
import { sweepEach } from '../platform/sweeps';
import { announceOrder, findOrder, lockOrder } from './records';
import { undoStampEffect } from './stamp-effect';

/** A guest's share of a group order is guarded by the host's lock. */
const lockOwner = (ctx: Context, payerId: string, orderId: string | null): Promise<unknown> =>
  orderId ? lockOrder(ctx, orderId) : lockAccount(ctx, payerId);

async function followRefund(ctx: Context, orderId: string | null): Promise<void> {
  if (!orderId) return;
  const order = await findOrder(ctx, orderId);
  await undoStampEffect(ctx, order);
  announceOrder(ctx, order);
}

export function applyRefundAnswer(ctx: Context, answer: RefundAnswer): Promise<void> {
  return ctx.transaction(async () => {
    const { userId, orderId } = found(await findPayment(ctx, answer.charge.id));
    await lockOwner(ctx, userId, orderId);
    if (await recordCardRefunds(ctx, answer)) await followRefund(ctx, orderId);
  });
}

/** With no answer from the processor the refund stays pending, for the sweep. */
async function send(ctx: Context, refund: RefundRow): Promise<void> {
  try {
    const answer = await sendCardRefund(ctx, refund);
    if (answer) await applyRefundAnswer(ctx, answer);
  } catch (err) {
    if (!(err instanceof ProcessorUnreachable)) throw err;
    ctx.log.warn({ err, refundId: refund.id }, 'refund left pending');
  }
}

export async function sendRefundsOf(ctx: Context, paymentIds: string[]): Promise<void> {
  const pending = (await refundsOfPayments(ctx, paymentIds)).filter(({ status }) => status === 'pending');
  await sweepEach(ctx, pending, (refund) => send(ctx, refund));
}

export const sweepRefunds = async (ctx: Context): Promise<void> =>
  sweepEach(ctx, await pendingRefunds(ctx), (refund) => send(ctx, refund));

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
