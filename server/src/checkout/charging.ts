import { saveCard } from '../payments/cards';
import { askProcessor, type ChargeAnswer } from '../payments/charges';
import {
  type ChargeRequest,
  type ChargeSource,
  ProcessorLockout,
  ProcessorRefusal,
  ProcessorUnreachable,
} from '../payments/processor';
import { processorOf, updatePayment } from '../payments/service';
import type { Context } from '../platform/context';
import { type CheckoutRow, failCheckout, withCheckout } from './records';
import { settleWith } from './settlement';

export type ChargePlan = { source: ChargeSource; saveCard: boolean; returnUrl: string };

async function sendOnce(ctx: Context, request: ChargeRequest): Promise<ChargeAnswer> {
  try {
    return await processorOf(ctx).charge(request);
  } catch (error) {
    if (!(error instanceof ProcessorUnreachable)) throw error;
    return askProcessor(ctx, request.id);
  }
}

async function sendCharge(ctx: Context, checkout: CheckoutRow, plan: ChargePlan): Promise<void> {
  const { id, userId, amount, purpose } = checkout;
  const { source, returnUrl } = plan;
  const request = {
    id,
    amount,
    source,
    returnUrl,
    description: purpose === 'topup' ? 'Balance top-up' : 'Food order',
  };
  let mayHaveArrived = false;
  try {
    if (plan.saveCard && source.kind === 'token') await saveCard(ctx, userId, source.token);
    let answer = await sendOnce(ctx, request);
    if (answer === 'missing') {
      mayHaveArrived = true;
      answer = await sendOnce(ctx, request);
    }
    await settleWith(ctx, checkout, answer);
  } catch (err) {
    if (!(err instanceof ProcessorRefusal || err instanceof ProcessorUnreachable)) throw err;
    const declineCode =
      err instanceof ProcessorUnreachable || err instanceof ProcessorLockout ? null : 'card_unusable';
    ctx.log.warn({ err, paymentId: id }, 'card not charged');
    await withCheckout(ctx, checkout, async (current) => {
      await failCheckout(ctx, current, declineCode ?? 'processor_unavailable');
      // A first try that is still on its way keeps the payment open for the sweep.
      if (!mayHaveArrived) await updatePayment(ctx, id, { status: 'failed', declineCode });
    });
  }
}

/** The charges that each server is sending now, which copies of the same request wait for. */
const underWay = new WeakMap<Context, Map<string, Promise<void>>>();

export const chargeUnderWay = async (ctx: Context, id: string): Promise<void> => underWay.get(ctx)?.get(id);

/** Runs after the checkout is committed, so a crash at any point leaves the sweep something to find. */
export function chargeCard(ctx: Context, checkout: CheckoutRow, plan: ChargePlan): Promise<void> {
  const charges = underWay.get(ctx) ?? new Map<string, Promise<void>>();
  const sent = sendCharge(ctx, checkout, plan).finally(() => charges.delete(checkout.id));
  underWay.set(ctx, charges.set(checkout.id, sent));
  return sent;
}
