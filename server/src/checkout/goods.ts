import type { Bill, CheckoutRequest, ErrorCode } from '@burger/domain';
import { destinationSchema } from '@burger/domain/schemas';
import { freezeShare, markSharePaid, shareObstacle, type ShareOnCheckout } from '../groups/shares';
import { type OrderDraft, placeOrder } from '../orders/service';
import type { PaidFor } from '../payments/service';
import type { Context } from '../platform/context';
import { Refusal, refuseProblems } from '../platform/errors';
import { priceCart } from '../pricing/service';
import { holdReward, returnReward } from '../stamps/service';
import { credit } from '../wallet/service';

/** What a checkout buys, frozen when it starts. */
export type Goods =
  | { purpose: 'cart'; draft: OrderDraft }
  | { purpose: 'topup'; amount: number }
  | ({ purpose: 'share' } & ShareOnCheckout);

export const billFor = (goods: Goods): Bill =>
  goods.purpose === 'cart'
    ? { purpose: 'cart', amount: goods.draft.total, fulfilment: goods.draft.fulfilment }
    : goods;

/** The customer pays what they saw, or nothing. */
function checkTotal(total: number, expectedTotal: number): void {
  if (total !== expectedTotal) throw new Refusal('total_changed', { total });
}

/** Prices the cart from the server's own menu, and holds its reward. */
export async function freezeCart(
  ctx: Context,
  userId: string,
  { cart, expectedTotal }: CheckoutRequest,
): Promise<Goods> {
  const { quote, offer, address } = await priceCart(ctx, userId, cart);
  const { problems, ...priced } = quote;
  refuseProblems(problems);
  checkTotal(quote.total, expectedTotal);

  const { fulfilment, recipientName = null, recipientPhone = null, giftNote, useStampReward = false } = cart;
  if (useStampReward) await holdReward(ctx, userId);
  const destination = fulfilment === 'delivery' ? address : undefined;
  return {
    purpose: 'cart',
    draft: {
      ...priced,
      fulfilment,
      addressId: destination?.id ?? null,
      address: destination ? destinationSchema.parse(destination) : null,
      recipientName,
      recipientPhone,
      giftNote: giftNote || null,
      offer: offer ? { titleAr: offer.titleAr, titleEn: offer.titleEn } : null,
      usedStampReward: useStampReward,
    },
  };
}

export async function freezeGroupShare(
  ctx: Context,
  userId: string,
  groupId: string,
  expectedTotal: number,
): Promise<Goods> {
  const share = await freezeShare(ctx, userId, groupId);
  checkTotal(share.amount, expectedTotal);
  return { purpose: 'share', ...share };
}

/** Why money that arrives now can no longer buy these goods. */
export const obstacleTo = async (ctx: Context, goods: Goods): Promise<ErrorCode | null> =>
  goods.purpose === 'share' ? shareObstacle(ctx, goods) : null;

/** Gives the customer what they paid for. */
export async function handOver(
  ctx: Context,
  { id, userId }: { id: string; userId: string },
  goods: Goods,
): Promise<PaidFor> {
  switch (goods.purpose) {
    case 'cart':
      return { orderId: await placeOrder(ctx, userId, goods.draft) };
    case 'share':
      await markSharePaid(ctx, goods, id);
      return { participantId: goods.participantId };
    case 'topup':
      await credit(ctx, { userId, type: 'topup', amount: goods.amount, sourceId: id });
      return {};
  }
}

export async function release(ctx: Context, userId: string, goods: Goods | null): Promise<void> {
  if (goods?.purpose === 'cart' && goods.draft.usedStampReward) await returnReward(ctx, userId);
}
