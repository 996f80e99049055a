import type { ReactNode } from 'react';
import { useOrders } from '../../queries/orders';
import { PaymentWatcher } from './checkout/PaymentWatcher';
import { ChatNotices } from './notices/ChatNotices';
import { OrderNotices } from './notices/OrderNotices';

/** Mounted above every customer screen: the place for what must run, or show, whichever screen is open. */
export function CustomerWatchers(): ReactNode {
  // Keeps the history on the device for offline use, even if its tab is never opened.
  useOrders();
  return (
    <>
      <PaymentWatcher />
      <OrderNotices />
      <ChatNotices />
    </>
  );
}
