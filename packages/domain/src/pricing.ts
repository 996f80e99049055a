import type { ErrorCode } from './errors';
import { isInZone } from './geo';
import { closedReason } from './hours';
import { limits } from './limits';
import { chosenOptions, optionProblems } from './options';
import type {
  BranchSettings,
  Cart,
  Line,
  MenuItem,
  Offer,
  Point,
  PricedLine,
  Problem,
  Quote,
  Totals,
} from './schemas';

export type ItemsById = ReadonlyMap<string, MenuItem>;

/** Everything besides the cart that decides its price and whether it can be ordered. */
export type PricingFacts = {
  items: ItemsById;
  offers: readonly Offer[];
  branch: BranchSettings;
  now: Date;
  address?: Point;
  rewardsAvailable: number;
};

export const indexItems = (items: readonly MenuItem[]): ItemsById =>
  new Map(items.map((item) => [item.id, item]));

export const sum = (amounts: readonly number[]): number =>
  amounts.reduce((total, amount) => total + amount, 0);

const divideHalfUp = (dividend: number, divisor: number): number =>
  Math.floor((2 * dividend + divisor) / (2 * divisor));

export const vatInside = (total: number): number => divideHalfUp(total * 15, 115);

export const isOfferRunning = ({ active, startsAt, endsAt }: Offer, now: Date): boolean =>
  active && new Date(startsAt) <= now && now < new Date(endsAt);

/** The same line at the same prices, this many times. */
export const withQuantity = <Priced extends Pick<PricedLine, 'unitPrice' | 'options'>>(
  line: Priced,
  qty: number,
): Priced & Pick<PricedLine, 'qty' | 'lineTotal'> => ({
  ...line,
  qty,
  lineTotal: (line.unitPrice + sum(line.options.map((option) => option.priceHalalas))) * qty,
});

/** An item that has left the menu prices as a nameless 0. */
export function priceLine(
  { itemId, qty, optionIds, note = '' }: Line,
  item: MenuItem | undefined,
): PricedLine {
  const options = item ? chosenOptions(item, optionIds) : [];
  const { nameAr = '', nameEn = '', priceHalalas: unitPrice = 0, countsForStamp = false } = item ?? {};
  return withQuantity({ itemId, optionIds, note, nameAr, nameEn, unitPrice, options, countsForStamp }, qty);
}

export const lineProblems = (lines: readonly Line[], items: ItemsById): Problem[] =>
  lines.flatMap(({ itemId, qty, optionIds }, lineIndex) => {
    const item = items.get(itemId);
    const problems: Problem[] = item?.available
      ? optionProblems(item, optionIds)
      : [{ code: 'item_unavailable' }];
    if (!Number.isInteger(qty) || qty < 1 || qty > limits.quantity)
      problems.push({ code: 'quantity_invalid' });
    return problems.map((problem) => ({ ...problem, lineIndex }));
  });

/** The free meal comes off first, then the offer on what is left. Neither touches the fee. */
export function totalsOf(
  lines: readonly PricedLine[],
  {
    deliveryFee,
    useReward,
    offer,
  }: { deliveryFee: number; useReward?: boolean; offer?: Pick<Offer, 'type' | 'value'> },
): Totals {
  const subtotal = sum(lines.map((line) => line.lineTotal));
  const mealPrices = useReward
    ? lines.filter((line) => line.countsForStamp).map((line) => line.unitPrice)
    : [];
  const rewardDiscount = mealPrices.length > 0 ? Math.min(...mealPrices) : 0;
  const left = subtotal - rewardDiscount;
  const offered = offer?.type === 'percent' ? divideHalfUp(left * offer.value, 100) : (offer?.value ?? 0);
  const discount = rewardDiscount + Math.min(left, offered);
  const total = subtotal - discount + deliveryFee;
  return { subtotal, discount, rewardDiscount, deliveryFee, total, vat: vatInside(total) };
}

type Finding = ErrorCode | false | null | undefined;

const found = (findings: Finding[]): Problem[] => findings.flatMap((code) => (code ? [{ code }] : []));

/** What stops an order of this size, whatever is in it: hours, zone and minimum. */
export function fulfilmentProblems(
  { fulfilment, subtotal }: Pick<Cart, 'fulfilment'> & { subtotal: number },
  { branch, now, address }: Pick<PricingFacts, 'branch' | 'now' | 'address'>,
): Problem[] {
  const delivered = fulfilment === 'delivery';
  return found([
    closedReason(branch, now),
    subtotal > limits.orderTotal && 'order_too_large',
    delivered && (address ? !isInZone(branch, address) && 'outside_zone' : 'address_required'),
    delivered && subtotal < branch.minOrderHalalas && 'below_minimum',
  ]);
}

function offerProblem(offer: Offer | undefined, subtotal: number, now: Date): ErrorCode | null {
  if (!offer || !isOfferRunning(offer, now)) return 'offer_unavailable';
  return subtotal < offer.minSubtotalHalalas ? 'offer_minimum' : null;
}

export function quoteCart(cart: Cart, facts: PricingFacts): Quote {
  const lines = cart.lines.map((line) => priceLine(line, facts.items.get(line.itemId)));
  const subtotal = sum(lines.map((line) => line.lineTotal));
  const offer = facts.offers.find(({ id }) => id === cart.offerId);
  const offerFinding = cart.offerId !== undefined && offerProblem(offer, subtotal, facts.now);
  const hasReward = facts.rewardsAvailable > 0;

  const totals = totalsOf(lines, {
    deliveryFee: cart.fulfilment === 'delivery' ? facts.branch.deliveryFeeHalalas : 0,
    useReward: cart.useStampReward && hasReward,
    offer: offerFinding ? undefined : offer,
  });
  const problems = [
    ...fulfilmentProblems({ fulfilment: cart.fulfilment, subtotal }, facts),
    ...lineProblems(cart.lines, facts.items),
    ...found([
      lines.length === 0 && 'cart_empty',
      lines.length > limits.cartLines && 'too_many_lines',
      offerFinding,
      cart.useStampReward && !hasReward && 'reward_unavailable',
      cart.useStampReward && !lines.some((line) => line.countsForStamp) && 'reward_needs_meal',
      !cart.recipientName !== !cart.recipientPhone && 'recipient_incomplete',
    ]),
  ];
  return { lines, ...totals, problems };
}
