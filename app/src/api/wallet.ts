import type { Wallet } from '@burger/domain';
import { api } from './client';

export const fetchWallet = (cursor?: string): Promise<Wallet> => api.get('/wallet', { params: { cursor } });
