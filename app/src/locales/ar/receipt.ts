import type { receipt as english } from '../en/receipt';
import type { Translation } from '../types';

export const receipt: Translation<typeof english> = {
  line: '%{count} × %{name}',
  payment: 'الدفع',
  cardEnding: '%{brand} تنتهي بـ %{lastFour}',
  brands: { mada: 'مدى', visa: 'فيزا', master: 'ماستركارد' },
  nothingToPay: 'لا يوجد مبلغ للدفع.',
  status: {
    pending: 'الدفع عند الاستلام',
    authorised: 'محجوز',
    captured: 'مدفوع',
    failed: 'لم يُخصم',
    refunded: 'مسترجع',
  },
  refunds: 'المبالغ المسترجعة',
  refundTo: { balance: 'إلى الرصيد', original: 'إلى وسيلة الدفع الأصلية' },
  refundStatus: { pending: 'قيد الاسترجاع', succeeded: 'تم الاسترجاع', failed: 'تعذر الاسترجاع' },
};
