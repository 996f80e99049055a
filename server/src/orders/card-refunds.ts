import { lockAccount } from '../accounts/service';
import { recordCardRefunds, type RefundAnswer, sendCardRefund } from '../payments/card-refunds';
import { ProcessorUnreachable } from '../payments/processor';
import { pendingRefunds, type RefundRow, refundsOfPayments } from '../payments/refunds';
import { findPayment } from '../payments/service';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { sweepEach } from '../platform/sweeps';
import { announceOrder, findOrder, lockOrder } from './records';
import { undoStampEffect } from './stamp-effect';

/** A guest's share of a group order is guarded by the host's lock. */
export const lockOwner = (ctx: Context, payerId: string, orderId: string | null): Promise<unknown> =>
  orderId ? lockOrder(ctx, orderId) : lockAccount(ctx, payerId);

export async function followRefund(ctx: Context, orderId: string | null): Promise<void> {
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
