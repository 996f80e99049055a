import { formatMoney, formatRiyadhTime, riyadhWallClock, type Locale } from '@burger/domain';
import { I18n, useMakePlural as pluralRule } from 'i18n-js';
import { ar as arabicPlural } from 'make-plural';
import { ar } from './ar';
import { directionOf, type Direction } from './direction';
import { en } from './en';
import type { en as deferredEnglish } from './en/deferred';
import { isolated } from './isolated';
import type { Paths } from './types';
import { unbroken } from './unbroken';

export type TextKey = Paths<typeof en & typeof deferredEnglish>;

type Instant = Date | string | number;

export type Translator = {
  locale: Locale;
  direction: Direction;
  isRTL: boolean;
  /** `count` chooses the plural form. A value in the other language keeps its own direction. */
  t: (key: TextKey, values?: Record<string, string | number>) => string;
  /** A record's `nameAr` or `nameEn`. */
  name: (record: Record<'nameAr' | 'nameEn', string>) => string;
  /** Any other pair of fields: `localised(item, 'desc')`. */
  localised: <Field extends string>(
    record: Record<`${NoInfer<Field>}${'Ar' | 'En'}`, string>,
    field: Field,
  ) => string;
  money: (halalas: number) => string;
  /** Riyadh's clock and calendar: "6:00 PM", "6 Jan 2027" and both together. */
  time: (instant: Instant) => string;
  date: (instant: Instant) => string;
  dateTime: (instant: Instant) => string;
  /** Words an error code, or anything thrown. */
  errorText: (error: unknown) => string;
};

export const i18n = new I18n({ ar, en });
i18n.pluralization.register('ar', pluralRule({ pluralizer: arabicPlural }));

function errorKey(error: unknown): keyof typeof en.errors {
  const code: unknown = error instanceof Object && 'code' in error ? error.code : error;
  if (typeof code === 'string' && Object.hasOwn(en.errors, code)) return code as keyof typeof en.errors;
  // A bare string is a form rule's message that has no code of its own.
  return typeof error === 'string' ? 'invalid_input' : 'server_error';
}

// A link is left bare, since a chat app would take a mark after it for a part of it.
const otherScript: Record<Locale, RegExp> = { ar: /^(?!\w+:\/\/)[^a-z]*[a-z]/i, en: /[ء-ي]/ };

function createTranslator(locale: Locale): Translator {
  const direction = directionOf(locale);
  const suffix = locale === 'ar' ? 'Ar' : 'En';
  const inSentence = ([name, value]: [string, string | number]): [string, string | number] => [
    name,
    otherScript[locale].test(String(value)) ? isolated(String(value)) : value,
  ];
  const t: Translator['t'] = (key, values = {}) =>
    i18n.t(key, { ...Object.fromEntries(Object.entries(values).map(inSentence)), locale });
  const time = (instant: Instant): string => formatRiyadhTime(instant, locale);
  const date = (instant: Instant): string => {
    const day = riyadhWallClock(instant);
    return `${day.date()} ${t('common.months').split(' ')[day.month()]} ${day.year()}`;
  };
  return {
    locale,
    direction,
    isRTL: direction === 'rtl',
    t,
    name: (record) => record[`name${suffix}`],
    localised: (record, field) => record[`${field}${suffix}`],
    // The marks keep the line right to left and the minus sign before its digits.
    money: (halalas) =>
      unbroken(formatMoney(halalas, locale)).replace(/^-/, locale === 'ar' ? '\u200F\u200E-' : '-'),
    time,
    date,
    dateTime: (instant) => t('common.dateTime', { date: date(instant), time: time(instant) }),
    errorText: (error) => t(`errors.${errorKey(error)}`),
  };
}

export const translators: Record<Locale, Translator> = {
  ar: createTranslator('ar'),
  en: createTranslator('en'),
};
