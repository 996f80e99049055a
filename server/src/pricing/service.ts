import { type Address, type Cart, type Offer, type Quote, quoteCart } from '@burger/domain';
import { findAddress } from '../addresses/service';
import { branchSettings } from '../branch/service';
import { currentMenu } from '../menu/service';
import type { Context } from '../platform/context';
import { stampCardOf } from '../stamps/service';

export type PricedCart = { quote: Quote; offer: Offer | undefined; address: Address | undefined };

/** A plain pickup cart is priced from memory, without a query. */
export async function priceCart(ctx: Context, userId: string, cart: Cart): Promise<PricedCart> {
  const { itemsById, offers } = await currentMenu(ctx);
  const branch = await branchSettings(ctx);
  const address =
    cart.fulfilment === 'delivery' && cart.addressId
      ? await findAddress(ctx, userId, cart.addressId)
      : undefined;
  const rewardsAvailable = cart.useStampReward ? (await stampCardOf(ctx, userId)).rewardsAvailable : 0;

  const quote = quoteCart(cart, {
    items: itemsById,
    offers,
    branch,
    now: ctx.clock.now(),
    address,
    rewardsAvailable,
  });
  return { quote, offer: offers.find(({ id }) => id === cart.offerId), address };
}
