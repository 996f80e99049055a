import type { driver as english } from '../en/driver';
import type { Translation } from '../types';

export const driver: Translation<typeof english> = {
  none: 'لا توجد توصيلات حاليًا',
  noneHelp: 'اترك التطبيق مفتوحًا، وستسمع تنبيهًا عندما يسند المطعم إليك طلبًا.',
  assigned: 'توصيلة جديدة',
  ready: 'جاهز للاستلام',
  takenBack: 'الطلب رقم %{number} لم يعد ضمن توصيلاتك. إن كان معك فراجع المطعم.',
  seen: 'تم',
  callNamed: 'اتصال بـ %{name}',
  navigate: 'الاتجاهات',
  cannotOpen: 'لا يوجد تطبيق على هذا الجهاز يفتح ذلك.',
  recipient: 'مستلم الهدية',
  paid: 'مدفوع. لا تحصّل أي مبلغ.',
  notReady: 'الطلب ما زال قيد التحضير.',
  pickedUp: 'استلمت الطلب',
  delivered: 'تم التوصيل',
  deliveredTitle: 'هل سلّمت الطلب رقم %{number}؟',
  deliveredHelp: 'سيكتمل الطلب وتتوقف مشاركة موقعك له.',
  confirmDelivered: 'نعم، سلّمته',
  sharing: 'موقعك ظاهر للعميل والمطعم حتى تسلّم الطلب.',
  sharingTitle: 'التوصيل جارٍ',
  locationOff: 'العميل لا يستطيع تتبّعك. فعّل الموقع واسمح للتطبيق باستخدامه.',
  simulate: 'محاكاة المشوار',
  simulating: 'تتم مشاركة موقع تجريبي.',
};
