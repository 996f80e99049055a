import { lifetimes, MINUTE } from './limits';
import type { Order } from './schemas';
import { activeStatuses, type Fulfilment, type OrderStatus, type Role } from './vocabulary';

type Progress = { status: OrderStatus; fulfilment: Fulfilment };

export const DEFAULT_PREP_MINUTES = 15;

export const isActive = (status: OrderStatus): boolean => activeStatuses.some((active) => active === status);

export const isCalledOff = (status: OrderStatus): status is 'rejected' | 'cancelled' =>
  status === 'rejected' || status === 'cancelled';

/** The steps of an order that goes well. */
export const statusPath = (fulfilment: Fulfilment): OrderStatus[] => [
  ...activeStatuses.filter((status) => fulfilment === 'delivery' || status !== 'out_for_delivery'),
  'completed',
];

export function nextStatus({ status, fulfilment }: Progress): OrderStatus | undefined {
  const path = statusPath(fulfilment);
  return isActive(status) ? path[path.indexOf(status) + 1] : undefined;
}

/** `role` is the person's part in this order: its customer, its driver, or staff. */
export function allowedMoves(order: Progress, role: Role): OrderStatus[] {
  const next = nextStatus(order);
  if (!next) return [];
  switch (role) {
    case 'customer':
      return order.status === 'placed' ? ['cancelled'] : [];
    case 'driver':
      return next === 'out_for_delivery' || order.status === 'out_for_delivery' ? [next] : [];
    case 'staff':
      return order.status === 'placed' ? [next, 'rejected', 'cancelled'] : [next, 'cancelled'];
  }
}

export const promisedAt = (acceptedAt: Date, prepMinutes: number, travelMinutes: number): Date =>
  new Date(+acceptedAt + (prepMinutes + travelMinutes) * MINUTE);

/** A late order is due "now", never in the past. */
export const currentEta = (promised: string | null, status: OrderStatus, now: Date): string | null =>
  promised && isActive(status) ? new Date(Math.max(Date.parse(promised), +now)).toISOString() : null;

export const isRatingOpen = ({ status, timeline }: Pick<Order, 'status' | 'timeline'>, now: Date): boolean =>
  status === 'completed' &&
  timeline.some((step) => step.status === 'completed' && +now - Date.parse(step.at) <= lifetimes.rating);
