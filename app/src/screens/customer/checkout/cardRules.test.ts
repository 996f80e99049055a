import { TEST_CARDS } from '@burger/domain';
import { brandOf, cardSchema, formatCardNumber, formatExpiry, nextField } from './cardRules';
import { madaPrefixes } from './madaPrefixes';

const schema = cardSchema(() => new Date('2027-03-31T12:00:00Z'));
const card = { number: '4111 1111 1111 1111', expiry: '03/27', cvc: '123', name: 'Sara Ali' };

test('knows the brand of every test card, and mada by each of its prefixes', () => {
  expect(TEST_CARDS.map(({ number }) => brandOf(number))).toEqual(TEST_CARDS.map(({ brand }) => brand));
  expect(madaPrefixes.filter((prefix) => brandOf(String(prefix).padEnd(16, '0')) !== 'mada')).toEqual([]);
});

test('groups a pasted number, in any digits', () => {
  expect(formatCardNumber('\u200F٤٢٠١-٣٢٠١ ۱۱۱۱1010 ')).toBe('4201 3201 1111 1010');
});

test.each([
  ['830', '08/30'],
  ['1/30', '01/30'],
  ['12 / 2030', '12/30'],
  ['١٢٣٠', '12/30'],
  ['12/203', '12/203'],
  ['12/301', '12/30'],
  ['12/', '12'],
  ['1', '1'],
])('shows the expiry %s as %s', (typed, shown) => expect(formatExpiry(typed)).toBe(shown));

test('takes a card through its last month', () => {
  expect(schema.parse(card)).toEqual({
    number: '4111111111111111',
    month: 3,
    year: 2027,
    cvc: '123',
    name: 'Sara Ali',
  });
});

test.each([
  [{ number: '4111 1111 1111 1112' }, 'card_number_invalid'],
  [{ number: '378282246310005' }, 'card_brand_unsupported'],
  [{ expiry: '02/27' }, 'card_expiry_invalid'],
  [{ expiry: '13/30' }, 'card_expiry_invalid'],
  [{ cvc: '12' }, 'card_code_invalid'],
  [{ name: 'سارة علي' }, 'card_name_invalid'],
])('refuses %o as %s', (change, code) => {
  expect(schema.safeParse({ ...card, ...change }).error?.issues[0]?.message).toBe(code);
});

test('takes a pasted name with its unseen marks and curly apostrophe', () => {
  expect(schema.parse({ ...card, name: '\u200FSa’ad\u00A0 Al-Ali ' }).name).toBe("Sa'ad Al-Ali");
});

test.each([
  ['number', { expiry: '' }, 'expiry'],
  ['number', { expiry: '', number: '4111 1111 1111 111' }, undefined],
  ['number', {}, undefined],
  ['expiry', { cvc: '' }, 'cvc'],
  ['expiry', { cvc: '', expiry: '12/20' }, undefined],
  ['cvc', { name: '' }, 'name'],
] as const)('after the %s of a card with %o, moves to %s', (field, change, next) => {
  expect(nextField({ ...card, ...change }, field, new Date('2027-03-01'))).toBe(next);
});
