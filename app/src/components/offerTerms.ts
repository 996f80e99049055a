import type { Offer } from '@burger/domain';
import type { Translator } from '../locales';

/** "15% off any order", or "10 SAR off orders from 60 SAR". */
export function offerTerms({ type, value, minSubtotalHalalas }: Offer, { t, money }: Translator): string {
  const saving =
    type === 'percent' ? t('menu.percentOff', { value }) : t('menu.amountOff', { amount: money(value) });
  return minSubtotalHalalas > 0
    ? t('menu.offerFrom', { saving, minimum: money(minSubtotalHalalas) })
    : t('menu.offerAny', { saving });
}
