import type { DeliveryProgress, LocationInput, Order } from '@burger/domain';
import { api } from './client';

export const fetchDriverOrders = async (): Promise<Order[]> =>
  (await api.get<{ orders: Order[] }>('/driver/orders')).orders;

export const fetchDeliveryProgress = (orderId: string): Promise<DeliveryProgress> =>
  api.get(`/orders/${orderId}/location`);

export const sendLocation = (orderId: string, location: LocationInput): Promise<unknown> =>
  api.post(`/orders/${orderId}/location`, location);
