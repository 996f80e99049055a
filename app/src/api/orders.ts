import type { Order, OrderPage, RatingInput, StatusChange } from '@burger/domain';
import { api } from './client';

export type OrderMove = StatusChange & { id: string };

export const fetchOrders = (cursor?: string): Promise<OrderPage> =>
  api.get('/orders', { params: { cursor } });
export const fetchOrder = (id: string): Promise<Order> => api.get(`/orders/${encodeURIComponent(id)}`);
export const moveOrder = ({ id, ...change }: OrderMove): Promise<Order> =>
  api.post(`/orders/${id}/status`, change);
export const rateOrder = (id: string, rating: RatingInput): Promise<unknown> =>
  api.post(`/orders/${id}/rating`, rating);
