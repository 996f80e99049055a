import type { ChatMessage, InboxEntry } from '@burger/domain';
import { nanoid } from '@reduxjs/toolkit';
import {
  focusManager,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { fetchInbox, fetchMessages, markRead, postMessage } from '../api/chat';
import type { ApiError } from '../api/errors';
import { uploadPhoto } from '../api/media';
import type { PickedPhoto } from '../device/photos';
import { queryClient } from './client';
import { useOnline } from './connection';
import { useMe } from './me';
import { useRefreshOn, useSocketEvent } from './socket';

export type Draft = { body: string; photo: PickedPhoto | null };

const chatKey = ['chat'];
const inboxKey = [...chatKey, 'inbox'];
const threadKey = (orderId: string): string[] => [...chatKey, 'thread', orderId];

const refreshChats = (): Promise<void> => queryClient.invalidateQueries({ queryKey: chatKey });

export function useMessages(orderId: string): UseQueryResult<ChatMessage[]> {
  function refreshIfOurs(event: { orderId: string }): void {
    if (event.orderId === orderId) void queryClient.invalidateQueries({ queryKey: threadKey(orderId) });
  }
  useSocketEvent('chat:message', refreshIfOurs);
  useSocketEvent('chat:read', refreshIfOurs);
  return useQuery({ queryKey: threadKey(orderId), queryFn: () => fetchMessages(orderId), staleTime: 0 });
}

/** All staff share one side of a chat. */
export function useIsOurs(): (message: ChatMessage) => boolean {
  const isStaff = useMe().role === 'staff';
  return (message) => message.fromStaff === isStaff;
}

export function useUnreadMessages(orderId: string): ChatMessage[] {
  const isOurs = useIsOurs();
  return useMessages(orderId).data?.filter((message) => !message.readAt && !isOurs(message)) ?? [];
}

export function useMarkRead(orderId: string, isOnScreen: boolean): void {
  const isLooking =
    useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused()) && isOnScreen;
  const lastUnreadId = useUnreadMessages(orderId).at(-1)?.id;
  const online = useOnline();
  const { mutate } = useMutation({
    mutationFn: (upToId: string) => markRead(orderId, upToId),
    onSuccess: refreshChats,
  });
  useEffect(() => {
    if (isLooking && online && lastUnreadId) mutate(lastUnreadId);
  }, [isLooking, online, lastUnreadId, mutate]);
}

type Attempt = Draft & { key: string; photoKey?: string };

/** Sending the same draft again reuses its upload and its key, so a retry can never double it. */
export function useSendMessage(orderId: string): UseMutationResult<void, ApiError, Draft> {
  const unconfirmed = useRef<Attempt>(undefined);
  return useMutation({
    async mutationFn({ body, photo }) {
      const earlier = unconfirmed.current;
      const attempt: Attempt =
        earlier?.body === body && earlier.photo === photo ? earlier : { body, photo, key: nanoid() };
      unconfirmed.current = attempt;
      if (photo) attempt.photoKey ??= await uploadPhoto(photo, () => {});
      await postMessage(orderId, { body, photoKey: attempt.photoKey }, attempt.key);
      unconfirmed.current = undefined;
    },
    onSuccess: refreshChats,
  });
}

export function useInbox(): UseQueryResult<InboxEntry[]> {
  useRefreshOn('chat:message', inboxKey);
  useRefreshOn('chat:read', inboxKey);
  return useQuery({ queryKey: inboxKey, queryFn: fetchInbox });
}

export function useWaitingChatCount(): number {
  return useInbox().data?.filter((chat) => chat.unread > 0).length ?? 0;
}
