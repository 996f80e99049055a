import { SECOND } from '@burger/domain';
import { useCallback, useEffect, useState } from 'react';
import { onGesture, useKitchenBell } from '../../../device/kitchenBell';

const NEW_ORDER_EVERY = 5 * SECOND;
const SERVER_LOST_EVERY = 20 * SECOND;

/** Rings for as long as an order is unanswered or the server is lost. `blocked` means that it went unheard. */
export function useAlarm(newOrders: number, serverLost: boolean): { ring: () => void; blocked: boolean } {
  const bell = useKitchenBell();
  const [blocked, setBlocked] = useState(false);
  const ring = useCallback(() => {
    bell().then(
      (heard) => setBlocked(!heard),
      () => setBlocked(true),
    );
  }, [bell]);

  const every = serverLost ? SERVER_LOST_EVERY : newOrders > 0 && NEW_ORDER_EVERY;
  useEffect(() => {
    if (!every) return;
    ring();
    const timer = setInterval(ring, every);
    return () => clearInterval(timer);
  }, [every, ring]);
  useEffect(() => (blocked ? onGesture(ring) : undefined), [blocked, ring]);

  return { ring, blocked };
}
