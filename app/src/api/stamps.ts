import { api } from './client';

export const fetchPassOffer = (): Promise<{ available: boolean }> => api.get('/stamps/pass');

export const createPassLink = (): Promise<{ url: string }> => api.post('/stamps/pass');
