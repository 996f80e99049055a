import type { notices as english } from '../en/notices';
import type { Translation } from '../types';

export const notices: Translation<typeof english> = {
  topic: 'تحديثات الطلب',
  reply: 'رسالة من المطعم',
  due: { pickup: 'المتوقع أن طلبك جاهز الآن.', delivery: 'المتوقع أن طلبك على وصول.' },
};
