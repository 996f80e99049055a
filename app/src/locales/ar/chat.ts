import type { chat as english } from '../en/chat';
import type { Translation } from '../types';

export const chat: Translation<typeof english> = {
  unread: {
    one: 'رسالة جديدة',
    two: 'رسالتان جديدتان',
    few: '%{count} رسائل جديدة',
    many: '%{count} رسالة جديدة',
    other: '%{count} رسالة جديدة',
  },
  empty: 'ما فيه رسائل للحين',
  emptyForCustomer: 'اسأل المطعم عن أي شيء يخص طلبك.',
  emptyForStaff: 'راسل العميل بخصوص هذا الطلب.',
  message: 'رسالتك',
  earlier: 'عرض الرسائل الأقدم',
  send: 'إرسال',
  addPhoto: 'إضافة صورة',
  removePhoto: 'إزالة الصورة',
  photo: 'صورة',
  sent: 'أُرسلت',
  read: 'قُرئت',
  inboxEmpty: 'ما فيه محادثات للحين',
  inboxEmptyHelp: 'إذا راسلك عميل عن طلبه، تظهر المحادثة هنا.',
  ourReply: 'أنت: %{text}',
};
