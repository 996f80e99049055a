import type { GroupInput, GroupOrder, Line } from '@burger/domain';
import { api } from './client';

export type GroupStep = 'withdraw' | 'submit' | 'cancel';

export const fetchGroup = (id: string): Promise<GroupOrder> => api.get(`/groups/${encodeURIComponent(id)}`);

export const fetchOpenGroups = async (): Promise<GroupOrder[]> =>
  (await api.get<{ groups: GroupOrder[] }>('/groups')).groups;

export const startGroup = (input: GroupInput): Promise<GroupOrder> => api.post('/groups', input);

export const joinGroup = (code: string): Promise<GroupOrder> => api.post('/groups/join', { code });

export const setGroupLines = (id: string, lines: Line[]): Promise<GroupOrder> =>
  api.put(`/groups/${id}/lines`, {
    lines: lines.map(({ itemId, qty, optionIds, note }) => ({ itemId, qty, optionIds, note })),
  });

export const setGroupFulfilment = (id: string, input: GroupInput): Promise<GroupOrder> =>
  api.patch(`/groups/${id}`, input);

export const takeGroupStep = (id: string, step: GroupStep): Promise<GroupOrder> =>
  api.post(`/groups/${id}/${step}`);

export const removeParticipant = (id: string, participantId: string): Promise<unknown> =>
  api.delete(`/groups/${id}/participants/${participantId}`);
