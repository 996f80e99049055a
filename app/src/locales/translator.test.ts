import { ar } from './ar';
import { ar as deferredAr } from './ar/deferred';
import { en } from './en';
import { en as deferredEn } from './en/deferred';
import { translators } from './translator';

test.each([
  [1, 'صنف واحد'],
  [2, 'صنفان'],
  [3, '3 أصناف'],
  [11, '11 صنفًا'],
  [100, '100 صنف'],
])('Arabic counts %i', (count, text) => {
  expect(translators.ar.t('common.items', { count })).toBe(text);
});

test("dates and times are Riyadh's", () => {
  expect(translators.en.dateTime('2026-12-31T21:30:00Z')).toBe('1 Jan 2027, 12:30 AM');
  expect(translators.ar.dateTime('2027-03-28T15:00:00Z')).toBe('28 مارس 2027، 6:00 م');
});

test('whatever is thrown gets words', () => {
  const { errorText } = translators.en;
  expect(errorText({ code: 'outside_zone' })).toBe(en.errors.outside_zone);
  expect(errorText('required')).toBe(en.errors.required);
  expect(errorText('Invalid input: expected string')).toBe(en.errors.invalid_input);
  expect(errorText(new Error('broken'))).toBe(en.errors.server_error);
});

test("a user's text is not read as a pattern", () => {
  expect(translators.en.t('common.removeNamed', { name: '$& %{name}' })).toBe('Remove $& %{name}');
});

/** The values that each text asks for. A plural's forms need not all name the count. */
function placeholders(texts: object, path = ''): string[] {
  return Object.entries(texts).flatMap(([key, text]) => {
    if (typeof text !== 'string') return placeholders(text, `${path}${key}.`);
    const owner = 'one' in texts && 'other' in texts ? path : path + key;
    return (text.match(/%\{(?!count\})\w+\}/g) ?? []).map((name) => `${owner} ${name}`);
  });
}

test('both languages ask for the same values', () => {
  expect(new Set(placeholders({ ...ar, ...deferredAr }))).toEqual(
    new Set(placeholders({ ...en, ...deferredEn })),
  );
});

test('what was typed in the other language keeps its own direction, and a link stays bare', () => {
  const note = (locale, text) => translators[locale].t('cart.note', { note: text });
  expect(note('en', 'بدون ملح!')).toBe('Note: \u2068بدون ملح!\u2069');
  expect(note('ar', '12B')).toContain('\u206812B\u2069');
  expect(note('en', 'No salt!')).toBe('Note: No salt!');
  expect(note('ar', 'https://order.example/group/ABCD2345')).toMatch(/ https:\S+2345$/);
});
