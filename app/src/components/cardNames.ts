import type { Translator } from '../locales/translator';

const knownBrands = ['mada', 'visa', 'master'] as const;

/** "Visa ending in 1111". A brand that we have no word for keeps the processor's. */
export function cardName(t: Translator['t'], brand: string, lastFour: string): string {
  const known = knownBrands.find((name) => name === brand);
  return t('receipt.cardEnding', { brand: known ? t(`receipt.brands.${known}`) : brand, lastFour });
}
