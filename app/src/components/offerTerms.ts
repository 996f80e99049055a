import type { Offer } from '@burger/domain';
import type { Translator } from '../locales';

/** "15% off", or "10 SAR off". */
export function offerSaving({ type, value }: Offer, { t, money }: Translator): string {
  return type === 'percent' ? t('menu.percentOff', { value }) : t('menu.amountOff', { amount: money(value) });
}

/** "15% off any order", or "10 SAR off orders from 60 SAR". */
export function offerTerms(offer: Offer, i18n: Translator): string {
  const saving = offerSaving(offer, i18n);
  return offer.minSubtotalHalalas > 0
    ? i18n.t('menu.offerFrom', { saving, minimum: i18n.money(offer.minSubtotalHalalas) })
    : i18n.t('menu.offerAny', { saving });
}
