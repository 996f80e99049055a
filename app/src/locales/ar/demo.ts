import type { demo as english } from '../en/demo';
import type { Translation } from '../types';

export const demo: Translation<typeof english> = {
  title: 'نسخة تجريبية',
  bar: 'تجريبي · %{time} بالرياض',
  controls: 'التحكم',
  about: 'كل شيء هنا للتجربة: الطلبات والمبالغ غير حقيقية.',
  clock: 'تقديم الساعة',
  clockHelp: 'الساعة الآن %{time} في النسخة التجريبية، وتتقدم فقط.',
  beforeClosing: 'قبل الإغلاق بقليل',
  closed: 'بعد الإغلاق',
  nextOpening: 'موعد الفتح القادم',
  openBeside: 'فتح في تبويب جديد',
  tryAs: 'أو جرّب التطبيق بحساب',
  code: 'رمز التجربة: %{code}',
  useCode: 'تعبئة',
};
