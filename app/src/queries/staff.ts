import { MINUTE, type DriverInput, type Order, type Person, type Refund, type Takings } from '@burger/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchOrder } from '../api/orders';
import * as staff from '../api/staff';
import { paged, queryClient, type Mutation } from './client';
import { orderKey, ordersKey } from './orders';
import { useRefreshOn } from './socket';

const boardKey = [...ordersKey, 'board'];
const driversKey = ['drivers'];

const refresh = (queryKey: readonly string[]) => (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey });

/** Mounted once: keeps the queue, the past orders and the takings in step with every other tablet. */
export function useLiveBoard(): void {
  useRefreshOn('order:status', boardKey);
}

/** Unfinished orders, oldest first. It is also fetched each minute, since a missed event would be a missed order. */
export function useQueue(): UseQueryResult<Order[]> {
  return useQuery({
    queryKey: [...boardKey, 'queue'],
    queryFn: staff.fetchQueue,
    refetchInterval: MINUTE,
    refetchIntervalInBackground: true,
  });
}

/** What became of an order that has left the queue. */
export const fetchOutcome = (id: string): Promise<Order> =>
  queryClient.fetchQuery({ queryKey: orderKey(id), queryFn: () => fetchOrder(id), retry: 5 });

export function useOrderSearch(q: string, enabled: boolean): UseInfiniteQueryResult<Order[]> {
  return useInfiniteQuery({
    queryKey: [...boardKey, 'search', q],
    queryFn: ({ pageParam }) => staff.searchOrders(q, pageParam),
    ...paged,
    select: ({ pages }) => pages.flatMap((page) => page.orders),
    placeholderData: keepPreviousData,
    enabled,
  });
}

/** Without a date, the current shift. */
export function useTakings(date: string | undefined, enabled: boolean): UseQueryResult<Takings> {
  return useQuery({
    queryKey: [...boardKey, 'takings', date],
    queryFn: () => staff.fetchTakings(date),
    refetchInterval: MINUTE,
    enabled,
  });
}

export function useRefundOrder(): Mutation<staff.RefundOrder, Refund> {
  return useMutation({ mutationFn: staff.refundOrder, onSettled: refresh(ordersKey) });
}

export function useSendRefundToBalance(): Mutation<string> {
  return useMutation({ mutationFn: staff.sendRefundToBalance, onSettled: refresh(ordersKey) });
}

export function useDrivers(): UseQueryResult<Person[]> {
  return useQuery({ queryKey: driversKey, queryFn: staff.fetchDrivers });
}

export function useAddDriver(): Mutation<DriverInput> {
  return useMutation({ mutationFn: staff.addDriver, onSuccess: refresh(driversKey) });
}

export function useRemoveDriver(): Mutation<string> {
  return useMutation({ mutationFn: staff.removeDriver, onSettled: refresh(driversKey) });
}

export function useAssignDriver(): Mutation<staff.Assignment, Order> {
  return useMutation({ mutationFn: staff.assignDriver, onSettled: refresh(ordersKey) });
}
