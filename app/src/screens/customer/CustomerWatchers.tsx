import type { ReactNode } from 'react';
import { PaymentWatcher } from './checkout/PaymentWatcher';
import { ChatNotices } from './notices/ChatNotices';
import { OrderNotices } from './notices/OrderNotices';

/** Mounted above every customer screen: the place for what must run, or show, whichever screen is open. */
export function CustomerWatchers(): ReactNode {
  return (
    <>
      <PaymentWatcher />
      <OrderNotices />
      <ChatNotices />
    </>
  );
}
