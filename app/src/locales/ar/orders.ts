import type { orders as english } from '../en/orders';
import type { Translation } from '../types';

export const orders: Translation<typeof english> = {
empty: 'ما عندك طلبات للحين', emptyHelp: 'طلباتك تظهر هنا، تتابعها أو تطلبها مرة ثانية.',
track: 'تتبّع الطلب', progress: 'مراحل الطلب', line: '%{qty} × %{name}',
moreLines: { one: 'وصنف آخر', two: 'وصنفان آخران', few: 'و%{count} أصناف أخرى', many: 'و%{count} صنفًا آخر', other: 'و%{count} صنف آخر' },
anyMinute: 'خلال لحظات', eta: { pickup: 'يجهز الساعة %{time} تقريبًا', delivery: 'يوصلك الساعة %{time} تقريبًا' },
calledOff: { rejected: 'نعتذر، ما قدرنا نقبل هذا الطلب.', cancelled: 'تم إلغاء هذا الطلب.' },
reason: 'السبب: %{reason}', unanswered: 'المطبخ ما أكّد الطلب في الوقت المحدد.',
cashDue: 'ادفع %{amount} نقدًا عند الاستلام.',
refunded: { balance: 'رجع %{amount} إلى رصيدك.', original: 'رجع لك %{amount} بنفس طريقة الدفع.' },
giftFor: 'إلى %{name}',
cancel: { action: 'إلغاء الطلب', title: 'تبي تلغي الطلب؟', refund: 'المبلغ اللي دفعته (%{amount}) يرجع فورًا إلى رصيدك في التطبيق، وتستخدمه في طلب ثاني.', free: 'ما دفعت شيء، وما راح يُحسب عليك أي مبلغ.', confirm: 'نعم، ألغِ الطلب', keep: 'تراجع', failed: 'ما تم إلغاء طلبك' },
reorder: { action: 'أعد الطلب', title: 'سلتك فيها أصناف', question: 'نضيف هذا الطلب عليها، أو نستبدلها به؟', add: 'أضف للسلة', replace: 'استبدل السلة' },
rating: { action: 'قيّم الطلب', title: 'كيف كان طلبك؟', stars: { one: 'نجمة واحدة', two: 'نجمتان', few: '%{count} نجوم', many: '%{count} نجمة', other: '%{count} نجمة' }, given: 'تقييمك %{stars} من 5', comment: 'تعليقك (اختياري)', send: 'أرسل التقييم', thanks: 'شكرًا على تقييمك' },
};
