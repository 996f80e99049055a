import type { Bill, CheckoutRequest } from '@burger/domain';
import { destinationSchema } from '@burger/domain/schemas';
import { type OrderDraft, placeOrder } from '../orders/service';
import type { Context } from '../platform/context';
import { Refusal, refuseProblems } from '../platform/errors';
import { priceCart } from '../pricing/service';
import { holdReward, returnReward } from '../stamps/service';
import { credit } from '../wallet/service';

/** What a checkout buys, frozen when it starts. */
export type Goods = { purpose: 'cart'; draft: OrderDraft } | { purpose: 'topup'; amount: number };

export const billFor = (goods: Goods): Bill =>
  goods.purpose === 'cart'
    ? { purpose: 'cart', amount: goods.draft.total, fulfilment: goods.draft.fulfilment }
    : goods;

/** Prices the cart from the server's own menu, and holds its reward. */
export async function freezeCart(
  ctx: Context,
  userId: string,
  { cart, expectedTotal }: CheckoutRequest,
): Promise<Goods> {
  const { quote, offer, address } = await priceCart(ctx, userId, cart);
  const { problems, ...priced } = quote;
  refuseProblems(problems);
  if (quote.total !== expectedTotal) throw new Refusal('total_changed', { total: quote.total });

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

/** Gives the customer what they paid for. Answers with the order's id, where there is one. */
export async function handOver(
  ctx: Context,
  { id, userId }: { id: string; userId: string },
  goods: Goods,
): Promise<string | null> {
  if (goods.purpose === 'cart') return placeOrder(ctx, userId, goods.draft);
  await credit(ctx, { userId, type: 'topup', amount: goods.amount, sourceId: id });
  return null;
}

export async function release(ctx: Context, userId: string, goods: Goods | null): Promise<void> {
  if (goods?.purpose === 'cart' && goods.draft.usedStampReward) await returnReward(ctx, userId);
}
