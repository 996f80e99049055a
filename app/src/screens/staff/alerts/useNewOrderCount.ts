import { useQueue } from '../../../queries/staff';

/** How many orders are waiting to be accepted or rejected. */
export function useNewOrderCount(): number {
  return useQueue().data?.filter((order) => order.status === 'placed').length ?? 0;
}
