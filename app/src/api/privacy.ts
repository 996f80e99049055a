import { api } from './client';

export type Deletion = { forfeitBalance: boolean };

export const deleteAccount = (params: Deletion): Promise<unknown> => api.delete('/me', { params });
