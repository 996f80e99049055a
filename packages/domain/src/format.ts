import type { Locale } from './vocabulary';

/** Riyals as a field shows them: 25 or 25.50. */
export const formatAmount = (halalas: number): string => (halalas / 100).toFixed(halalas % 100 ? 2 : 0);

export function formatMoney(halalas: number, locale: Locale): string {
  const amount = formatAmount(halalas).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  return `${amount} ${locale === 'ar' ? 'ر.س' : 'SAR'}`;
}

/** A stored number as Saudis write it: 055 123 4567. */
export const formatPhone = (phone: string): string =>
  phone.replace(/^\+966(\d{2})(\d{3})(\d{4})$/, '0$1 $2 $3');
