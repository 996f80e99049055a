import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatAmount, formatMoney } from './format';
import { lineSchema } from './schemas';
import { createSearch } from './search';
import { digitsOnly, parseAmount, parsePhone, parseWholeNumber } from './typed-input';

test('Arabic-Indic and Persian digits are digits', () => {
  expect(digitsOnly('٠١٢٣٤ ٥٦٧٨٩-۰۱۲۳۴ ۵۶۷۸۹')).toBe('01234567890123456789');
  expect(parseWholeNumber(' ٢۰ ')).toEqual({ value: 20 });
  expect(parseWholeNumber('2.5')).toEqual({ error: 'number_invalid' });
});

describe('a phone number', () => {
  test.each([
    '0551234567',
    '55 123 4567',
    '+966 55-123-4567',
    '00966551234567',
    '٠٥٥١٢٣٤٥٦٧',
    '۰۵۵۱۲۳۴۵۶۷',
    '+966 (0)55 123 4567',
    '\u202a+966\u00a055\u2011123\u20114567\u202c',
  ])('%j has one spelling', (typed) => expect(parsePhone(typed)).toBe('+966551234567'));

  test.each(['0521234567', '0571234567'])('%s is a mobile', (typed) =>
    expect(parsePhone(typed)).toBe(`+966${typed.slice(1)}`),
  );

  test.each(['', '0112345678', '055123456', '05512345678', '+971551234567', '055123456x'])(
    '%j is refused',
    (typed) => expect(parsePhone(typed)).toBeNull(),
  );
});

describe('an amount', () => {
  test.each([
    ['25', 2500],
    ['25.5', 2550],
    ['25,50', 2550],
    ['٢٥٫٥', 2550],
    ['۲۵', 2500],
    ['19.99', 1999],
    ['.5', 50],
    ['1,250.50', 125_050],
    ['١٬٢٥٠', 125_000],
    [' 25 SAR', 2500],
    ['٢٥ ر.س', 2500],
  ])('%j is %i halalas', (typed, value) => expect(parseAmount(typed)).toEqual({ value }));

  test.each(['1,000', '1.000', '١،٠٠٠'])('%j is ambiguous', (typed) =>
    expect(parseAmount(typed)).toEqual({ error: 'amount_ambiguous' }),
  );

  test.each(['', '.', '-5', '1e3', '2 5', '1.2.3', '25.5055'])('%j is refused', (typed) =>
    expect(parseAmount(typed)).toEqual({ error: 'amount_invalid' }),
  );

  test('reads back as it is shown in a field', () => {
    fc.assert(
      fc.property(fc.nat(10_000_000), (value) => parseAmount(formatAmount(value)).value === value),
      { seed: 2027 },
    );
    expect(formatMoney(125_550, 'en')).toBe('1,255.50 SAR');
  });
});

describe('search', () => {
  const names = {
    burger: ['Jalapeño Burger', 'برجر أصلي'],
    meal: ['Meal', 'وجبة مشوي'],
    iceCream: ['Ice cream', 'آيس كريم'],
  };
  const search = createSearch(Object.entries(names), ([, texts]) => texts);

  test.each([
    ['JALAPENO', 'burger'],
    ['بَرْجَر', 'burger'],
    ['بـــرجر', 'burger'],
    ['اصلي', 'burger'],
    ['إصلي', 'burger'],
    ['burger اصلى', 'burger'],
    ['ايس', 'iceCream'],
    ['وجبه', 'meal'],
    [' مشوى ', 'meal'],
  ])('%j finds %s', (query, key) => expect(search(query).map(([found]) => found)).toEqual([key]));

  test('takes patterns as plain text', () => expect(search('.*')).toEqual([]));
});

test.each(['a', '👨‍👩‍👧‍👦', 'بَّ'])('a note holds 140 of %s', (character) => {
  const fits = (length: number) =>
    lineSchema.safeParse({ itemId: 'x', qty: 1, optionIds: [], note: character.repeat(length) }).success;
  expect([fits(140), fits(141)]).toEqual([true, false]);
});
