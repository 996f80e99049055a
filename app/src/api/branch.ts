import type { Branch } from '@burger/domain';
import { api } from './client';

export const fetchBranch = (): Promise<Branch> => api.get('/branch');
export const checkHealth = (): Promise<unknown> => api.get('/health');
