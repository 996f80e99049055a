import { indexItems, quoteCart, type Cart, type ItemsById, type Quote } from '@burger/domain';
import { useMemo } from 'react';
import { useAppSelector } from '../store';
import { useAddresses } from './addresses';
import { useBranch, useServerNow } from './branch';
import { useMenu } from './menu';
import { useWallet } from './wallet';

function useItemsById(): ItemsById {
  const items = useMenu().data?.items;
  return useMemo(() => indexItems(items ?? []), [items]);
}

/** The cart as the server takes it, priced by the server's own rules. Undefined until the menu and branch are known. */
export function useCartQuote(): { cart: Cart; quote: Quote } | undefined {
  const { lines, fulfilment, addressId, offerId, useStampReward, gift } = useAppSelector(
    (state) => state.cart,
  );
  const menu = useMenu().data;
  const branch = useBranch().data;
  const items = useItemsById();
  const now = useServerNow();
  const address = useAddresses().data?.find(({ id }) => id === addressId);
  const rewardsAvailable = useWallet().data?.stampCard.rewardsAvailable ?? 0;
  if (!menu || !branch) return undefined;

  // A free meal that can no longer be used is dropped, rather than left to block the order.
  const canUseReward = rewardsAvailable > 0 && lines.some(({ itemId }) => items.get(itemId)?.countsForStamp);
  const cart: Cart = {
    lines: lines.map(({ itemId, qty, optionIds, note }) => ({ itemId, qty, optionIds, note })),
    fulfilment,
    addressId: fulfilment === 'delivery' ? address?.id : undefined,
    offerId,
    useStampReward: useStampReward && canUseReward,
    ...gift,
  };
  return {
    cart,
    quote: quoteCart(cart, { items, offers: menu.offers, branch, now, address, rewardsAvailable }),
  };
}
