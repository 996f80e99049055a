import type { DriverInput, Order, OrderPage, Person, Refund, RefundRequest, Takings } from '@burger/domain';
import { api, once } from './client';

export type RefundOrder = RefundRequest & { orderId: string; key: string };
export type Assignment = { orderId: string; driverId: string | null };

export const fetchQueue = async (): Promise<Order[]> =>
  (await api.get<{ orders: Order[] }>('/staff/queue')).orders;
export const searchOrders = (q: string, cursor?: string): Promise<OrderPage> =>
  api.get('/staff/orders', { params: { q: q || undefined, cursor } });

export const refundOrder = ({ orderId, key, ...request }: RefundOrder): Promise<Refund> =>
  api.post(`/orders/${orderId}/refunds`, request, once(key));
export const sendRefundToBalance = (id: string): Promise<unknown> =>
  api.post(`/staff/refunds/${id}/to-balance`);
export const fetchTakings = (date?: string): Promise<Takings> =>
  api.get('/staff/takings', { params: { date } });

export const fetchDrivers = async (): Promise<Person[]> =>
  (await api.get<{ drivers: Person[] }>('/staff/drivers')).drivers;
export const addDriver = (driver: DriverInput): Promise<unknown> => api.post('/staff/drivers', driver);
export const removeDriver = (id: string): Promise<unknown> => api.delete(`/staff/drivers/${id}`);
export const assignDriver = ({ orderId, driverId }: Assignment): Promise<Order> =>
  api.put(`/staff/orders/${orderId}/driver`, { driverId });
