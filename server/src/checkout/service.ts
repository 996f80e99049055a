import {
  type Checkout,
  type CheckoutRequest,
  isCardMethod,
  methodProblem,
  type Pay,
  type ShareRequest,
  type TopUpRequest,
} from '@burger/domain';
import { lockLiveAccount } from '../accounts/service';
import { chargeSourceOf } from '../payments/cards';
import { checkCashLimit, checkDeclineLimit, processorOf, recordPayment } from '../payments/service';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { claimKey, closeKey, type Key } from '../platform/idempotency';
import { debit } from '../wallet/service';
import { chargeCard, type ChargePlan, chargeUnderWay } from './charging';
import { billFor, freezeCart, freezeGroupShare, type Goods, handOver } from './goods';
import {
  type CheckoutRow,
  failCheckout,
  failPendingCarts,
  findCheckout,
  insertCheckout,
  showCheckout,
  withCheckout,
} from './records';
import { settle } from './settlement';

/** `returnUrl` is where the bank's page sends the payer back to. */
export type Attempt = Key & { returnUrl: string };
type Opened = { checkout: CheckoutRow; plan?: ChargePlan };

/** Cash, the balance and a total of 0 need no one's answer, so they succeed here. A card leaves the checkout pending. */
async function open(
  ctx: Context,
  id: string,
  { userId, returnUrl }: Attempt,
  goods: Goods,
  pay: Pay,
): Promise<Opened> {
  const bill = billFor(goods);
  const { purpose, amount } = bill;
  const { method } = pay;
  const problem = amount > 0 && methodProblem(method, bill);
  if (problem) throw new Refusal(problem);
  const base = {
    id,
    userId,
    purpose,
    amount,
    actionUrl: null,
    failureCode: null,
    createdAt: isoTime(ctx.clock),
  };

  if (amount > 0 && isCardMethod(method)) {
    processorOf(ctx);
    await checkDeclineLimit(ctx, userId);
    const source = await chargeSourceOf(ctx, userId, pay, purpose === 'topup');
    recordPayment(ctx, { id, userId, method, amount });
    const plan = { source, returnUrl, saveCard: pay.saveCard === true && !pay.savedCardId };
    return { checkout: { ...base, status: 'pending', goods, orderId: null }, plan };
  }

  const paidFor = await handOver(ctx, base, goods);
  const { orderId = null } = paidFor;
  if (amount > 0) {
    if (method === 'cash') await checkCashLimit(ctx, userId);
    else await debit(ctx, { userId, type: 'spend', amount, sourceId: id, orderId });
    recordPayment(ctx, { id, userId, method, amount, ...paidFor });
  }
  return { checkout: { ...base, status: 'succeeded', goods: null, orderId } };
}

async function start(
  ctx: Context,
  attempt: Attempt,
  request: { payment: Pay; groupId?: string },
  freeze: () => Promise<Goods>,
): Promise<Checkout> {
  const { id, opened } = await ctx.transaction(async (): Promise<{ id: string; opened?: Opened }> => {
    const [claim] = await Promise.all([
      claimKey(ctx, attempt, request),
      lockLiveAccount(ctx, attempt.userId),
    ]);
    if (!claim.isNew) return claim;
    const fresh = await open(ctx, claim.id, attempt, await freeze(), request.payment);
    insertCheckout(ctx, fresh.checkout);
    return { id: claim.id, opened: fresh };
  });

  if (!opened) {
    await chargeUnderWay(ctx, id);
    return readCheckout(ctx, attempt.userId, id);
  }
  if (!opened.plan) return showCheckout(opened.checkout);
  await chargeCard(ctx, opened.checkout, opened.plan);
  return showCheckout(found(await findCheckout(ctx, id)));
}

export const checkOutCart = (ctx: Context, attempt: Attempt, request: CheckoutRequest): Promise<Checkout> =>
  start(ctx, attempt, request, async () => {
    await failPendingCarts(ctx, attempt.userId);
    return freezeCart(ctx, attempt.userId, request);
  });

export const topUp = (ctx: Context, attempt: Attempt, request: TopUpRequest): Promise<Checkout> =>
  start(ctx, attempt, request, async () => ({ purpose: 'topup', amount: request.amount }));

export const payShare = (
  ctx: Context,
  attempt: Attempt,
  groupId: string,
  request: ShareRequest,
): Promise<Checkout> =>
  start(ctx, attempt, { ...request, groupId }, () =>
    freezeGroupShare(ctx, attempt.userId, groupId, request.expectedTotal),
  );

export async function readCheckout(ctx: Context, userId: string, id: string): Promise<Checkout> {
  const checkout = await findCheckout(ctx, id);
  if (checkout?.userId !== userId) throw new Refusal('not_found');
  if (checkout.status !== 'pending') return showCheckout(checkout);
  await settle(ctx, id);
  return showCheckout(found(await findCheckout(ctx, id)));
}

/** Money that has already arrived wins over the cancellation. */
export async function cancelCheckout(ctx: Context, userId: string, id: string): Promise<Checkout> {
  await readCheckout(ctx, userId, id);
  await withCheckout(ctx, { id, userId }, (checkout) => failCheckout(ctx, checkout, 'checkout_cancelled'));
  return readCheckout(ctx, userId, id);
}

export async function resolveKey(ctx: Context, key: Key): Promise<Checkout | null> {
  const id = await closeKey(ctx, key);
  return (await findCheckout(ctx, id)) ? readCheckout(ctx, key.userId, id) : null;
}
