import type {
  Checkout,
  CheckoutRequest,
  KeyOutcome,
  PaymentConfig,
  SavedCard,
  TopUpRequest,
} from '@burger/domain';
import { api } from './client';

export const fetchPaymentConfig = (): Promise<PaymentConfig> => api.get('/payments/config');

export const fetchCards = async (): Promise<SavedCard[]> =>
  (await api.get<{ cards: SavedCard[] }>('/cards')).cards;

export const deleteCard = (id: string): Promise<unknown> => api.delete(`/cards/${id}`);

export const startCheckout = (key: string, request: CheckoutRequest | TopUpRequest): Promise<Checkout> =>
  api.post('cart' in request ? '/checkouts' : '/topups', request, { headers: { 'Idempotency-Key': key } });

export const fetchCheckout = (id: string): Promise<Checkout> => api.get(`/checkouts/${id}`);

export const cancelCheckout = (id: string): Promise<Checkout> => api.post(`/checkouts/${id}/cancel`);

/** What became of an idempotency key. One that never arrived is closed, so it cannot be charged later. */
export const resolveKey = async (key: string): Promise<Checkout | null> =>
  (await api.post<KeyOutcome>('/checkouts/resolve', { key })).checkout;
