import type { Order } from '@burger/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { wasAskedHere } from '../../../queries/ownMoves';
import { fetchOutcome, useQueue } from '../../../queries/staff';

const isNews = ({ id, status, rejectReason }: Order): boolean =>
  status === 'cancelled' ? !wasAskedHere(id, status) : status === 'rejected' && rejectReason === null;

/**
 * Orders cancelled elsewhere, or rejected for want of an answer, until each is dismissed.
 * They are found by comparing queues, so one that went while the socket was down is noticed too.
 */
export function useCalledOffOrders(onNews: () => void): {
  orders: Order[];
  dismiss: (seen: Order[]) => void;
} {
  const queue = useQueue().data;
  const earlier = useRef<Order[]>([]);
  const [orders, setOrders] = useState<Order[]>([]);
  const report = useEffectEvent((order: Order) => {
    if (!isNews(order)) return;
    setOrders((shown) => [...shown, order]);
    onNews();
  });

  useEffect(() => {
    if (!queue) return;
    const gone = earlier.current.filter(({ id }) => !queue.some((order) => order.id === id));
    earlier.current = queue;
    for (const { id } of gone) fetchOutcome(id).then((order) => report(order), console.warn);
  }, [queue]);

  return { orders, dismiss: (seen) => setOrders((shown) => shown.filter((order) => !seen.includes(order))) };
}
