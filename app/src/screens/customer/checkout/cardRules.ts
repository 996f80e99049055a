import { digitsOnly, latinDigits } from '@burger/domain';
import validator from 'card-validator';
import { z } from 'zod';
import { madaPrefixes } from './madaPrefixes';

validator.creditCardType.addCard({
  niceType: 'mada',
  type: 'mada',
  patterns: madaPrefixes,
  gaps: [4, 8, 12],
  lengths: [16],
  code: { name: 'CVV', size: 3 },
});

// One prefix lies in a Maestro range, and the earlier type wins a tie.
validator.creditCardType.changeOrder('mada', 0);

export type Brand = 'mada' | 'visa' | 'master';

const brands: Record<string, Brand> = { mada: 'mada', visa: 'visa', mastercard: 'master' };

export const brandOf = (typed: string): Brand | undefined =>
  brands[validator.number(digitsOnly(typed)).card?.type ?? ''];

export const formatCardNumber = (typed: string): string =>
  digitsOnly(typed)
    .slice(0, 19)
    .replace(/(\d{4})(?=\d)/g, '$1 ');

/** "830", "8/30" and an autofilled "08/2030" all become "08/30". */
export function formatExpiry(typed: string): string {
  const digits = digitsOnly(
    latinDigits(typed)
      .trim()
      .replace(/^([2-9]|1(?=\D))/, '0$1'),
  );
  const year = /^(20\d|\d{0,2})/.exec(digits.slice(2).replace(/^20(?=\d\d)/, ''))?.[0];
  return year ? `${digits.slice(0, 2)}/${year}` : digits;
}

export const formatSecurityCode = (typed: string): string => digitsOnly(typed).slice(0, 3);

function parseExpiry(typed: string): { month: number; year: number } {
  const [, month, year] = /^(0[1-9]|1[0-2])\/(\d\d)$/.exec(formatExpiry(typed)) ?? [];
  return { month: Number(month), year: 2000 + Number(year) };
}

export type CardFields = { number: string; expiry: string; cvc: string; name: string };
export type CheckedCard = Omit<CardFields, 'expiry'> & { month: number; year: number };

/** Drops what keyboards and pasting add unseen: direction marks, curly apostrophes and odd spaces. */
const plainName = (typed: string): string =>
  typed
    .replace(/\p{Cf}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

const fieldRules = (now: () => Date) => ({
  number: z
    .string()
    .transform(digitsOnly)
    .refine((number) => validator.number(number).isValid, 'card_number_invalid')
    .refine(brandOf, 'card_brand_unsupported'),
  expiry: z
    .string()
    .transform(parseExpiry)
    .refine(({ month, year }) => Date.UTC(year, month) > now().getTime(), 'card_expiry_invalid'),
  cvc: z
    .string()
    .transform(digitsOnly)
    .refine((code) => validator.cvv(code).isValid, 'card_code_invalid'),
  name: z
    .string()
    .transform(plainName)
    .refine((name) => /^[a-z][a-z.'-]*( [a-z][a-z.'-]*)+$/i.test(name), 'card_name_invalid'),
});

export const cardSchema = (now: () => Date): z.ZodType<CheckedCard, CardFields> =>
  z.object(fieldRules(now)).transform(({ expiry, ...card }) => ({ ...card, ...expiry }));

const following = { number: 'expiry', expiry: 'cvc', cvc: 'name', name: undefined } as const;

/** The field to move on to, once this one is complete and that one still empty. */
export function nextField(
  card: CardFields,
  field: keyof CardFields,
  now: Date,
): keyof CardFields | undefined {
  const next = following[field];
  const complete = fieldRules(() => now)[field].safeParse(card[field]).success;
  return next && complete && !card[next] ? next : undefined;
}
