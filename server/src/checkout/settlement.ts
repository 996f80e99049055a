import { isCardMethod, lifetimes, MINUTE } from '@burger/domain';
import { applyRefundAnswer, sendRefundsOf } from '../orders/service';
import { chargesRefundedUnheard } from '../payments/card-refunds';
import { askProcessor, type ChargeAnswer } from '../payments/charges';
import {
  type Charge,
  NEVER_ARRIVES_AFTER,
  ProcessorRefusal,
  ProcessorUnreachable,
} from '../payments/processor';
import { addRefund } from '../payments/refunds';
import {
  findPayment,
  lockPayment,
  openCardPayments,
  type PaymentRow,
  processorOf,
  updatePayment,
} from '../payments/service';
import { isOlderThan, isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { atMostEvery, sweepEach } from '../platform/sweeps';
import { handOver, obstacleTo } from './goods';
import { type CheckoutRow, failCheckout, findCheckout, updateCheckout, withCheckout } from './records';

/** A charge that the processor has not heard of by now, or only holds, is given up. */
const LOST_AFTER = MINUTE;

/** Money either buys its goods or goes back, in the transaction that records it. */
async function acceptMoney(
  ctx: Context,
  checkout: CheckoutRow,
  payment: PaymentRow,
  charge: Charge,
): Promise<void> {
  const { id, brand, lastFour, amount } = charge;
  const method = payment.method === 'applepay' ? 'applepay' : brand === 'mada' ? 'mada' : 'card';
  const taken = {
    status: 'captured',
    method,
    amount,
    brand,
    lastFour,
    providerRef: id,
    capturedAt: isoTime(ctx.clock),
  } as const;
  const isWhole = amount === checkout.amount && charge.currency === 'SAR' && charge.refunded === 0;

  const { goods } = checkout;
  const obstacle = goods && isWhole ? await obstacleTo(ctx, goods) : 'payment_mismatch';

  if (goods && !obstacle) {
    const paidFor = await handOver(ctx, checkout, goods);
    await updatePayment(ctx, id, { ...taken, ...paidFor });
    await updateCheckout(ctx, id, {
      status: 'succeeded',
      orderId: paidFor.orderId,
      goods: null,
      actionUrl: null,
    });
    return;
  }
  await failCheckout(ctx, checkout, obstacle ?? 'payment_mismatch');
  await updatePayment(ctx, id, taken);
  await addRefund(
    ctx,
    { ...payment, ...taken },
    { amount, to: 'original', cause: 'reversal', status: 'pending' },
  );
}

async function applyAnswer(ctx: Context, checkout: CheckoutRow, answer: ChargeAnswer): Promise<void> {
  const payment = await lockPayment(ctx, checkout.id);
  if (payment.capturedAt || answer === 'unknown') return;

  if (answer === 'missing' || answer.state === 'held') {
    if (isOlderThan(ctx.clock, checkout.createdAt, LOST_AFTER))
      await failCheckout(ctx, checkout, 'processor_unavailable');
    if (answer === 'missing' && isOlderThan(ctx.clock, checkout.createdAt, NEVER_ARRIVES_AFTER))
      await updatePayment(ctx, payment.id, { status: 'failed' });
  } else if (answer.state === 'paid') {
    await acceptMoney(ctx, checkout, payment, answer);
  } else if (answer.state === 'failed') {
    const declineCode = answer.declineCode ?? 'card_declined';
    await failCheckout(ctx, checkout, declineCode);
    await updatePayment(ctx, payment.id, { status: 'failed', declineCode, providerRef: answer.id });
  } else if (checkout.status === 'pending' && checkout.actionUrl !== answer.actionUrl) {
    await updateCheckout(ctx, checkout.id, { actionUrl: answer.actionUrl });
  }
}

/** A checkout, or its payment. */
type Owner = Pick<CheckoutRow, 'id' | 'userId' | 'createdAt'>;

/** A hold buys nothing, so it is voided once its checkout has failed. Until that works, the sweep tries again. */
async function releaseHold(ctx: Context, owner: Owner): Promise<void> {
  if ((await findCheckout(ctx, owner.id))?.status !== 'failed') return;
  try {
    const released = await processorOf(ctx).reverse(owner.id);
    if (released.state !== 'held') await settleWith(ctx, owner, released);
  } catch (err) {
    if (!(err instanceof ProcessorRefusal || err instanceof ProcessorUnreachable)) throw err;
    ctx.log.warn({ err, paymentId: owner.id }, 'hold not released');
  }
}

async function followRefunds(ctx: Context, charge: Charge): Promise<void> {
  if (charge.refunded > 0) await applyRefundAnswer(ctx, { charge });
  await sendRefundsOf(ctx, [charge.id]);
}

export async function settleWith(ctx: Context, owner: Owner, answer: ChargeAnswer): Promise<void> {
  if (isOlderThan(ctx.clock, owner.createdAt, lifetimes.pendingCheckout)) {
    await withCheckout(ctx, owner, (checkout) => failCheckout(ctx, checkout, 'checkout_expired'));
  }
  await withCheckout(ctx, owner, (checkout) => applyAnswer(ctx, checkout, answer));
  if (typeof answer === 'string') return;
  if (answer.state === 'held') await releaseHold(ctx, owner);
  if (answer.state === 'paid') await followRefunds(ctx, answer);
}

/**
 * The one path for the return from 3-D Secure, the webhook and the sweep; whoever comes second changes nothing.
 * Ids that we did not make are ignored. False means that the processor gave no answer.
 */
export async function settle(ctx: Context, id: string): Promise<boolean> {
  const payment = await findPayment(ctx, id);
  if (!payment || !isCardMethod(payment.method)) return true;
  const answer = await askProcessor(ctx, id);
  // Most webhooks tell of money that is already recorded, and need no lock.
  if (!payment.capturedAt) await settleWith(ctx, payment, answer);
  else if (typeof answer !== 'string') await followRefunds(ctx, answer);
  return answer !== 'unknown';
}

export const sweepCheckouts = async (ctx: Context): Promise<void> =>
  sweepEach(ctx, await openCardPayments(ctx), ({ id }) => settle(ctx, id));

/** A refund in the processor's dashboard is announced only by a webhook, which can be lost. */
export const sweepDashboardRefunds = atMostEvery(10 * MINUTE, async (ctx) =>
  sweepEach(ctx, await chargesRefundedUnheard(ctx), (id) => settle(ctx, id)),
);
