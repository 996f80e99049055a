import type { menu as english } from '../en/menu';
import type { Translation } from '../types';

export const menu: Translation<typeof english> = {
  openUntil: 'مفتوح حتى %{time}',
  hours: 'يوميًا من %{opens} إلى %{closes}',
  closed: 'المطعم مغلق',
  opens: 'نفتح %{time}',
  paused: 'استقبال الطلبات متوقف مؤقتًا',
  pausedHelp: 'جهّز سلتك الآن واطلب فور عودتنا.',
  search: 'ابحث في المنيو',
  categories: 'الأقسام',
  noResults: 'لا توجد نتائج',
  noResultsHelp: 'جرّب كلمة أخرى بالعربية أو الإنجليزية.',
  empty: 'المنيو قيد التجهيز',
  emptyHelp: 'لم نضف أصنافًا بعد. عُد إلينا قريبًا.',
  addNamed: 'أضف %{name}',
  inCart: '%{count} في سلتك',
  viewCart: 'عرض السلة',
  calories: '%{count} سعرة',
  percentOff: 'خصم %{value}%',
  amountOff: 'خصم %{amount}',
  offerFrom: '%{saving} للطلبات من %{minimum}',
  offerAny: '%{saving} على أي طلب',
  useOffer: 'استخدمه',
  offerChosen: 'مفعّل',
};
