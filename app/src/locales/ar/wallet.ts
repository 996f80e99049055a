import type { wallet as english } from '../en/wallet';
import type { Translation } from '../types';

export const wallet: Translation<typeof english> = {
  balance: 'رصيدك',
  topUp: 'شحن الرصيد',
  presets: 'مبالغ جاهزة',
  amount: 'المبلغ',
  history: 'سجل العمليات',
  noHistory: 'هنا تظهر عمليات الشحن والاسترجاع والطلبات المدفوعة من رصيدك.',
  entries: {
    topup: 'شحن رصيد',
    spend: 'طلب',
    refund: 'استرجاع',
    returned: 'أُعيد إلى بطاقتك',
    forfeit: 'تنازل عن الرصيد',
  },
  cards: {
    expires: 'تنتهي في %{date}',
    removeTitle: 'إزالة هذه البطاقة؟',
    none: 'ما عندك بطاقات محفوظة',
    noneHelp: 'اختر «حفظ البطاقة» عند الدفع، وتلقاها هنا المرة الجاية.',
  },
};
