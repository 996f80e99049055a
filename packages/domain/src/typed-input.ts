import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { ErrorCode } from './errors';

export type Parsed<T> = { value: T; error?: undefined } | { value?: undefined; error: ErrorCode };

/** Both the Arabic-Indic and the Persian digits start at a multiple of 16. */
export const latinDigits = (typed: string): string =>
  typed.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));

export const digitsOnly = (typed: string): string => latinDigits(typed).replace(/\D/g, '');

export const countCharacters = (text: string): number => countGraphemes(text);

/** Drops control characters and broken surrogates, which nobody means and the database cannot hold. Invisible marks alone are no text. */
export const cleanText = (typed: string): string =>
  typed
    .replace(/[\p{Cc}\p{Cs}]/gu, (character) => ('\n\t'.includes(character) ? character : ''))
    .replace(/^[\s\p{Cf}]+$/u, '')
    .trim();

/** Contacts and Arabic keyboards wrap numbers in invisible direction marks. */
const visibleNumber = (typed: string): string =>
  latinDigits(typed.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .trim();

/** A Saudi mobile number in its one stored spelling, +9665XXXXXXXX. */
export function parsePhone(typed: string): string | null {
  const compact = visibleNumber(typed).replace(/[\s\p{Pd}().]/gu, '');
  const national = /^(?:(?:\+|00)?966)?0?(5\d{8})$/.exec(compact)?.[1];
  return national ? `+966${national}` : null;
}

/** Riyals as typed, in halalas. */
export function parseAmount(typed: string): Parsed<number> {
  const amount = visibleNumber(typed)
    .replace(/^(sar|sr|ر\.?س\.?|ریال|ريال)|(sar|sr|ر\.?س\.?|ریال|ريال)$/i, '')
    .trim()
    .replace(/٬(?=\d{3}(\D|$))/g, '')
    .replace(/٫/g, '.')
    .replace(/،/g, ',');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(amount)) return { error: 'amount_ambiguous' };

  const ungrouped = /^\d{1,3}(,\d{3})+\.\d*$/.test(amount) ? amount.replace(/,/g, '') : amount;
  const [, riyals = '', halalas = ''] = /^(\d{0,9})(?:[.,](\d{0,2}))?$/.exec(ungrouped) ?? [];
  if (!riyals && !halalas) return { error: 'amount_invalid' };
  return { value: Number(riyals) * 100 + Number(halalas.padEnd(2, '0')) };
}

export function parseWholeNumber(typed: string): Parsed<number> {
  const number = visibleNumber(typed);
  return /^\d{1,9}$/.test(number) ? { value: Number(number) } : { error: 'number_invalid' };
}

/** A time of day as HH:mm, from 18:00, 1800, 18.00 or 6:00 PM. */
export function parseTimeOfDay(typed: string): Parsed<string> {
  const [, hour, minutes = '00', half] =
    /^(\d{1,2})(?:[:.,٫]?([0-5]\d))?\s*(am|pm|ص|م)?$/.exec(visibleNumber(typed).toLowerCase()) ?? [];
  if (!hour || Number(hour) > (half ? 12 : 24)) return { error: 'time_invalid' };
  const afternoon = half === 'pm' || half === 'م' ? 12 : 0;
  const hours = (Number(hour) % (half ? 12 : 24)) + afternoon;
  return { value: `${String(hours).padStart(2, '0')}:${minutes}` };
}
