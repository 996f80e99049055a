import type { Order, OrderPage, RatingInput } from '@burger/domain';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchOrder, fetchOrders, moveOrder, rateOrder, type OrderMove } from '../api/orders';
import { persisted, queryClient, paged, type Mutation } from './client';
import { useRefreshOn, useSocketEvent } from './socket';

export const ordersKey = ['orders'];
const historyKey = [...ordersKey, 'history'];
export const orderKey = (id: string): string[] => [...ordersKey, 'one', id];

const refreshOrders = (): Promise<void> => queryClient.invalidateQueries({ queryKey: ordersKey });
const flatten = (history: InfiniteData<OrderPage>): Order[] => history.pages.flatMap((page) => page.orders);

function findInHistory(id: string): Order | undefined {
  const history = queryClient.getQueryData<InfiniteData<OrderPage>>(historyKey);
  return history && flatten(history).find((order) => order.id === id);
}

/** One order, kept live. It starts from the history's copy, so it opens at once and offline too. */
export function useOrder(id: string): UseQueryResult<Order> {
  useSocketEvent('order:status', ({ orderId }) => {
    if (orderId === id) void queryClient.invalidateQueries({ queryKey: orderKey(id) });
  });
  return useQuery({
    queryKey: orderKey(id),
    queryFn: () => fetchOrder(id),
    initialData: () => findInHistory(id),
    initialDataUpdatedAt: 0,
  });
}

/** The customer's own orders, newest first. */
export function useOrders(): UseInfiniteQueryResult<Order[]> {
  useRefreshOn('order:status', historyKey);
  return useInfiniteQuery({
    queryKey: historyKey,
    queryFn: ({ pageParam }) => fetchOrders(pageParam),
    ...paged,
    select: flatten,
    ...persisted,
  });
}

/** A refused move refreshes too: it usually means that someone else moved the order first. */
export function useMoveOrder(): Mutation<OrderMove, Order> {
  return useMutation({ mutationFn: moveOrder, onSettled: refreshOrders });
}

export function useRateOrder(id: string): Mutation<RatingInput> {
  return useMutation({
    mutationFn: (rating) => rateOrder(id, rating),
    onSettled: () => void refreshOrders(),
  });
}
