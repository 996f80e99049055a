import type { stamps as english } from '../en/stamps';
import type { Translation } from '../types';

export const stamps: Translation<typeof english> = {
  title: 'بطاقة الأختام',
  addToWallet: 'أضف إلى Apple Wallet',
  demoPass: 'النسخة التجريبية توقّع البطاقة بشهادة ذاتية لا يقبلها الآيفون.',
  progress: '%{stamps} من %{total} أختام',
  toGo: {
    one: 'باقي لك ختم واحد على الوجبة المجانية.',
    two: 'باقي لك ختمان على الوجبة المجانية.',
    few: 'باقي لك %{count} أختام على الوجبة المجانية.',
    many: 'باقي لك %{count} ختمًا على الوجبة المجانية.',
    other: 'باقي لك %{count} ختم على الوجبة المجانية.',
  },
  rewards: {
    one: 'عندك وجبة مجانية. استخدمها عند الدفع.',
    two: 'عندك وجبتان مجانيتان. استخدم واحدة عند الدفع.',
    few: 'عندك %{count} وجبات مجانية. استخدم واحدة عند الدفع.',
    many: 'عندك %{count} وجبة مجانية. استخدم واحدة عند الدفع.',
    other: 'عندك %{count} وجبة مجانية. استخدم واحدة عند الدفع.',
  },
};
