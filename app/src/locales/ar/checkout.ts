import type { checkout as english } from '../en/checkout';
import type { Translation } from '../types';

export const checkout: Translation<typeof english> = {
  payWith: 'طريقة الدفع',
  newCard: 'بطاقة جديدة',
  brands: 'مدى أو فيزا أو ماستركارد',
  cashHelp: 'ادفع عند الاستلام',
  available: 'المتاح %{amount}',
  balanceShort: 'المتاح %{amount}، ما يكفي لهذا الطلب',
  freeMeal: 'استخدم وجبتي المجانية',
  freeMealHelp: 'الوجبة الأقل سعرًا علينا',
  giftFor: 'هدية إلى %{name}',
  nothingToPay: 'ما عليك أي مبلغ لهذا الطلب.',
  placeOrder: 'تأكيد الطلب',
  topUp: 'شحن الرصيد',
  placed: 'تم إرسال طلبك',
  placedHelp: 'طلبك وصل المطبخ.',
  toppedUp: 'تم شحن رصيدك',
  toppedUpHelp: 'أضفنا %{amount} إلى رصيدك.',
  card: {
    number: 'رقم البطاقة',
    expiry: 'تاريخ الانتهاء',
    code: 'رمز الأمان',
    name: 'الاسم على البطاقة',
    save: 'حفظ البطاقة',
    saveHelp: 'تُحفظ عند مزوّد الدفع، ورقمها الكامل ما يوصلنا.',
    testCards: 'للتجربة: عبّئ بطاقة تجريبية',
    test: { approved: 'بطاقة مقبولة', declined: 'بطاقة مرفوضة', insufficient_funds: 'بدون رصيد' },
  },
  bank: {
    title: 'التحقق من البنك',
    cancel: 'إلغاء الدفع',
    verifying: 'لحفظ البطاقة يحجز البنك ريالًا واحدًا ثم يرجعه، وبعدها يتم الدفع.',
  },
  waiting: {
    sending: { title: 'جاري تأكيد الدفع', help: 'ثواني ونخلّص.' },
    slow: { title: 'العملية أخذت وقت أطول من المعتاد', help: 'ما زلنا ننتظر الرد. ما يحتاج تدفع مرة ثانية.' },
    lost: {
      title: 'انقطع الاتصال',
      help: 'بنتحقق من عملية الدفع أول ما يرجع الاتصال. لن يُخصم المبلغ مرتين.',
    },
  },
  simulated: {
    title: 'محاكاة Apple Pay',
    help: 'هذه نسخة تجريبية وليست Apple Pay. لن يُخصم أي مبلغ حقيقي.',
    approve: 'موافقة',
    decline: 'رفض',
  },
};
