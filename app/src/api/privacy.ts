import { api } from './client';

export type Deletion = { forfeitHalalas: number };

export const deleteAccount = (params: Deletion): Promise<unknown> => api.delete('/me', { params });
