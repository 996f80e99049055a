import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { indexItems, type PricingFacts, quoteCart, sum, vatInside } from './pricing';
import type { Cart, Line, Offer } from './schemas';
import { branch, evening, group, item, offer } from './testing/samples';

const items = indexItems([
  item('burger', 2500, {
    optionGroups: [
      group('extra', 0, 2, { cheese: 300, egg: 200, bacon: 500, gone: 100 }),
      group('remove', 0, 1, { onion: 0 }),
    ],
  }),
  item('meal', 3200, { optionGroups: [group('drink', 1, 1, { cola: 0, shake: 700 })] }),
  item('fries', 1000, { countsForStamp: false }),
  item('soldOut', 1000, { available: false }),
  ...[2999, 3000, 3500, 4995].map((price) => item(`at${price}`, price)),
]);

const line = (itemId: string, qty = 1, ...optionIds: string[]): Line => ({ itemId, qty, optionIds });
const delivery = { fulfilment: 'delivery' } as const;

function quote(
  lines: Line[],
  { deal, ...cart }: Partial<Cart> & { deal?: Offer } = {},
  facts: Partial<PricingFacts> = {},
) {
  return quoteCart(
    { lines, fulfilment: 'pickup', offerId: deal?.id, ...cart },
    {
      items,
      offers: deal ? [deal] : [],
      branch,
      now: evening,
      address: branch,
      rewardsAvailable: 1,
      ...facts,
    },
  );
}
const problemsOf = (...input: Parameters<typeof quote>) => quote(...input).problems.map(({ code }) => code);

describe('a line', () => {
  test('costs the item and its options, times the quantity', () => {
    expect(quote([line('burger', 2, 'cheese')])).toMatchObject({ total: 5600, vat: 730, problems: [] });
  });

  test('loses an ingredient for free', () => {
    expect(quote([line('burger', 1, 'onion')]).lines).toMatchObject([
      { lineTotal: 2500, options: [{ kind: 'remove', nameEn: 'onion' }] },
    ]);
  });

  test.each([
    ['choice_missing', line('meal')],
    ['too_many_choices', line('meal', 1, 'cola', 'shake')],
    ['too_many_choices', line('burger', 1, 'cheese', 'egg', 'bacon')],
    ['option_repeated', line('burger', 1, 'cheese', 'cheese')],
    ['option_unavailable', line('burger', 1, 'gone')],
    ['option_unavailable', line('burger', 1, 'cola')],
    ['item_unavailable', line('soldOut')],
    ['item_unavailable', line('deleted')],
    ['quantity_invalid', line('fries', 0)],
    ['quantity_invalid', line('fries', 21)],
    ['quantity_invalid', line('fries', 1.5)],
  ])('is flagged with %s: %j', (code, flawed) => {
    expect(quote([line('fries', 20), flawed]).problems).toMatchObject([{ code, lineIndex: 1 }]);
  });
});

describe('the stamp reward', () => {
  const useStampReward = true;

  test('takes off the base price of one of the cheapest eligible items', () => {
    const lines = [line('burger', 2, 'cheese'), line('meal', 1, 'cola'), line('fries')];
    expect(quote(lines, { useStampReward })).toMatchObject({ subtotal: 9800, discount: 2500, total: 7300 });
  });

  test('comes off before the offer', () => {
    expect(
      quote([line('burger'), line('at3500')], { useStampReward, deal: offer('percent', 15) }).discount,
    ).toBe(3025);
  });

  test('needs an eligible line and a reward to spend', () => {
    expect(problemsOf([line('fries')], { useStampReward })).toEqual(['reward_needs_meal']);
    expect(quote([line('burger')], { useStampReward }, { rewardsAvailable: 0 })).toMatchObject({
      discount: 0,
      problems: [{ code: 'reward_unavailable' }],
    });
  });
});

describe('an offer', () => {
  test('rounds half up, once per order', () => {
    expect(quote([line('at4995')], { deal: offer('percent', 10) }).discount).toBe(500);
    expect(quote([line('at4995'), line('at4995')], { deal: offer('percent', 10) }).discount).toBe(999);
  });

  test('never passes the subtotal or touches the fee', () => {
    expect(quote([line('at3000')], { ...delivery, deal: offer('fixed', 5000) })).toMatchObject({
      discount: 3000,
      total: 900,
      problems: [],
    });
    expect(quote([line('at3000')], { deal: offer('percent', 100) })).toMatchObject({
      total: 0,
      vat: 0,
      problems: [],
    });
  });

  test.each([
    ['offer_minimum', { minSubtotalHalalas: 3001 }],
    ['offer_unavailable', { active: false }],
    ['offer_unavailable', { endsAt: evening.toISOString() }],
    ['offer_unavailable', { startsAt: new Date(+evening + 1).toISOString() }],
  ])('gives nothing with %s: %j', (code, terms) => {
    expect(quote([line('at3000')], { deal: offer('fixed', 1000, terms) })).toMatchObject({
      discount: 0,
      problems: [{ code }],
    });
  });

  test('holds from its first moment and at exactly its minimum', () => {
    const deal = offer('fixed', 1000, { minSubtotalHalalas: 3000, startsAt: evening.toISOString() });
    expect(quote([line('at3000')], { deal }).total).toBe(2000);
  });
});

test('delivery needs the minimum before discount, and an address in the zone', () => {
  expect(quote([line('at3000')], delivery)).toMatchObject({ total: 3900, problems: [] });
  expect(quote([line('at3000')], { ...delivery, deal: offer('percent', 50) })).toMatchObject({
    total: 2400,
    problems: [],
  });
  expect(problemsOf([line('at2999')], delivery)).toEqual(['below_minimum']);
  expect(problemsOf([line('at2999')])).toEqual([]);
  expect(problemsOf([line('at3000')], delivery, { address: undefined })).toEqual(['address_required']);
  expect(problemsOf([line('at3000')], delivery, { address: { lat: 24.78, lng: 46.68 } })).toEqual([
    'outside_zone',
  ]);
});

test('VAT is the 15% inside the total', () => {
  expect([5600, 125_500].map(vatInside)).toEqual([730, 16_370]);
});

describe('any cart', () => {
  const seeded = { seed: 2027, numRuns: 300 };
  const anyLine = fc
    .tuple(
      fc.constantFrom('burger', 'fries', 'at2999', 'at4995'),
      fc.integer({ min: 1, max: 20 }),
      fc.subarray(['cheese', 'egg', 'onion']),
    )
    .map(([itemId, qty, options]) => line(itemId, qty, ...(itemId === 'burger' ? options : [])));
  const anyLines = fc.array(anyLine, { minLength: 1, maxLength: 8 });
  const anyChoices = fc.record({
    fulfilment: fc.constantFrom('pickup', 'delivery'),
    useStampReward: fc.boolean(),
    deal: fc.oneof(
      fc.constant(undefined),
      fc.integer({ min: 1, max: 100 }).map((value) => offer('percent', value)),
      fc.integer({ min: 1, max: 100_000 }).map((value) => offer('fixed', value)),
    ),
  });

  test('adds up in whole halalas, and always pays its fee', () => {
    fc.assert(
      fc.property(anyLines, anyChoices, (lines, choices) => {
        const { subtotal, discount, deliveryFee, total, vat, ...rest } = quote(lines, choices);
        expect([discount, total, vat].every((amount) => Number.isInteger(amount) && amount >= 0)).toBe(true);
        expect(subtotal).toBe(sum(rest.lines.map(({ lineTotal }) => lineTotal)));
        expect(total).toBe(subtotal - discount + deliveryFee);
        expect(total).toBeGreaterThanOrEqual(choices.fulfilment === 'delivery' ? 900 : 0);
        expect(Math.abs(vat - (total * 15) / 115)).toBeLessThanOrEqual(0.5);
      }),
      seeded,
    );
  });

  test('costs the same however its lines are split or ordered', () => {
    fc.assert(
      fc.property(anyLines, anyChoices, (lines, choices) => {
        const singles = lines.flatMap((whole) =>
          Array.from({ length: whole.qty }, () => ({ ...whole, qty: 1 })),
        );
        expect(quote(singles.reverse(), choices).total).toBe(quote(lines, choices).total);
      }),
      seeded,
    );
  });
});
