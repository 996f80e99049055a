import type { favourites as english } from '../en/favourites';
import type { Translation } from '../types';

export const favourites: Translation<typeof english> = {
  add: { items: 'أضف للمفضلة', orders: 'احفظه كطلب معتاد' },
  remove: { items: 'إزالة من المفضلة', orders: 'إزالة من طلباتك المعتادة' },
  items: 'أصنافك المفضلة',
  usuals: 'طلباتك المعتادة',
  empty: 'مفضلتك فاضية',
  emptyHelp: 'اضغط القلب على أي صنف أو طلب سابق وتلقاه هنا.',
};
