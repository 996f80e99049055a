import type {
  Checkout,
  CheckoutRequest,
  KeyOutcome,
  PaymentConfig,
  SavedCard,
  ShareRequest,
  TopUpRequest,
} from '@burger/domain';
import { api, once } from './client';

export const fetchPaymentConfig = (): Promise<PaymentConfig> => api.get('/payments/config');

export const fetchCards = async (): Promise<SavedCard[]> =>
  (await api.get<{ cards: SavedCard[] }>('/cards')).cards;

export const deleteCard = (id: string): Promise<unknown> => api.delete(`/cards/${id}`);

export type PayRequest = CheckoutRequest | TopUpRequest | (ShareRequest & { groupId: string });

function pathFor(request: PayRequest): string {
  if ('groupId' in request) return `/groups/${request.groupId}/payments`;
  return 'cart' in request ? '/checkouts' : '/topups';
}

export const startCheckout = (key: string, request: PayRequest): Promise<Checkout> =>
  api.post(pathFor(request), request, once(key));

export const fetchCheckout = (id: string): Promise<Checkout> => api.get(`/checkouts/${id}`);

export const cancelCheckout = (id: string): Promise<Checkout> => api.post(`/checkouts/${id}/cancel`);

/** What became of an idempotency key. One that never arrived is closed, so it cannot be charged later. */
export const resolveKey = async (key: string): Promise<Checkout | null> =>
  (await api.post<KeyOutcome>('/checkouts/resolve', { key })).checkout;
