import type { PushMessage } from './events';
import type { Order } from './schemas';
import type { Locale, OrderStatus } from './vocabulary';

const bodies: Record<Locale, Record<OrderStatus | 'ready_for_driver', string>> = {
  en: {
    placed: 'We have your order. The kitchen will confirm it shortly.',
    accepted: 'The kitchen has accepted your order.',
    preparing: 'Your order is on the grill.',
    ready: 'Your order is ready to collect.',
    ready_for_driver: 'Your order is ready and waiting for the driver.',
    out_for_delivery: 'Your order is on its way.',
    completed: 'Enjoy your meal!',
    rejected: 'Sorry, we could not take your order. Anything you paid is refunded.',
    cancelled: 'Your order was cancelled. Anything you paid is refunded.',
  },
  ar: {
    placed: 'استلمنا طلبك، وبنأكده لك خلال لحظات.',
    accepted: 'تم قبول طلبك.',
    preparing: 'طلبك على الشواية.',
    ready: 'طلبك جاهز للاستلام.',
    ready_for_driver: 'طلبك جاهز وبانتظار المندوب.',
    out_for_delivery: 'طلبك في الطريق إليك.',
    completed: 'بالعافية!',
    rejected: 'نعتذر، ما قدرنا نقبل طلبك. أي مبلغ دفعته يرجع لك.',
    cancelled: 'تم إلغاء طلبك. أي مبلغ دفعته يرجع لك.',
  },
};

/** Worded here, not in the app, so that a push provider can show it while the app is closed. */
export const statusNotice = (
  { id, number, status, fulfilment }: Pick<Order, 'id' | 'number' | 'status' | 'fulfilment'>,
  locale: Locale,
): PushMessage => ({
  title: locale === 'ar' ? `طلب رقم ${number}` : `Order #${number}`,
  body: bodies[locale][status === 'ready' && fulfilment === 'delivery' ? 'ready_for_driver' : status],
  orderId: id,
  status,
});
