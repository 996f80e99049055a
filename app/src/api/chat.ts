import type { ChatMessage, Inbox, InboxEntry, MessageInput, Thread } from '@burger/domain';
import { api, once } from './client';

const threadUrl = (orderId: string): string => `/orders/${encodeURIComponent(orderId)}/messages`;

export const fetchMessages = (orderId: string, cursor?: string): Promise<Thread> =>
  api.get(threadUrl(orderId), { params: { cursor } });

export const postMessage = (orderId: string, message: MessageInput, key: string): Promise<ChatMessage> =>
  api.post(threadUrl(orderId), message, once(key));

export const markRead = (orderId: string, upToId: string): Promise<unknown> =>
  api.post(`${threadUrl(orderId)}/read`, { upToId });

export const fetchInbox = async (): Promise<InboxEntry[]> => (await api.get<Inbox>('/staff/chats')).chats;
