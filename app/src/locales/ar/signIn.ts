import type { signIn as english } from '../en/signIn';
import type { Translation } from '../types';

export const signIn: Translation<typeof english> = {
  tagline: 'من الشواية ليدك، بدون انتظار.',
  otherLanguage: 'English',
  phoneTitle: 'سجّل دخولك واطلب',
  invitedTitle: 'سجّل دخولك وانضم للطلب الجماعي',
  phone: 'رقم الجوال',
  phoneHint: 'بنرسل لك رمز تحقق من 6 أرقام.',
  sendCode: 'إرسال الرمز',
  codeTitle: 'أدخل رمز التحقق',
  codeSent: 'أرسلناه إلى %{phone}',
  code: 'رمز التحقق',
  verify: 'تحقق',
  resend: 'إرسال رمز جديد',
  resendIn: 'رمز جديد بعد %{seconds} ث',
  changePhone: 'تغيير الرقم',
  nameTitle: 'وش نناديك؟',
  name: 'اسمك',
  nameHint: 'نناديك به إذا جهز طلبك.',
};
