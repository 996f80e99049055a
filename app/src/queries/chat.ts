import type { ChatMessage, InboxEntry, Thread } from '@burger/domain';
import { nanoid } from '@reduxjs/toolkit';
import {
  focusManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { fetchInbox, fetchMessages, markRead, postMessage } from '../api/chat';
import { uploadPhoto } from '../api/media';
import type { PickedPhoto } from '../device/photos';
import { store } from '../store';
import { draftLeft, draftSent } from '../store/drafts';
import { queryClient, paged, type Mutation } from './client';
import { useOnline } from './connection';
import { useMe } from './me';
import { useRefreshOn, useSocketEvent } from './socket';

export type Draft = { text: string; photo: PickedPhoto | null };

const chatKey = ['chat'];
const inboxKey = [...chatKey, 'inbox'];
const threadKey = (orderId: string): string[] => [...chatKey, 'thread', orderId];

const refreshChats = (): Promise<void> => queryClient.invalidateQueries({ queryKey: chatKey });

const oldestFirst = ({ pages }: InfiniteData<Thread>): ChatMessage[] =>
  pages.reduce<ChatMessage[]>((later, { messages }) => [...messages, ...later], []);

/** The next page is the one before. */
export function useMessages(orderId: string): UseInfiniteQueryResult<ChatMessage[]> {
  function refreshIfOurs(event: { orderId: string }): void {
    if (event.orderId === orderId) void queryClient.invalidateQueries({ queryKey: threadKey(orderId) });
  }
  useSocketEvent('chat:message', refreshIfOurs);
  useSocketEvent('chat:read', refreshIfOurs);
  return useInfiniteQuery({
    queryKey: threadKey(orderId),
    queryFn: ({ pageParam }) => fetchMessages(orderId, pageParam),
    ...paged,
    select: oldestFirst,
    staleTime: 0,
  });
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

const uploaded = new WeakMap<PickedPhoto, string>();

/** Sending the same draft again reuses its upload and its key, so a retry can never double it. */
export function useSendMessage(orderId: string): Mutation<Draft, void> {
  return useMutation({
    async mutationFn({ text, photo }) {
      if (photo && !uploaded.has(photo)) uploaded.set(photo, await uploadPhoto(photo, () => {}));
      const photoKey = photo ? uploaded.get(photo) : undefined;
      const earlier = store.getState().drafts[orderId]?.unconfirmed;
      const key = earlier?.text === text && earlier.photoKey === photoKey ? earlier.key : nanoid();
      store.dispatch(draftLeft({ orderId, key, text, photoKey }));
      await postMessage(orderId, { body: text, photoKey }, key);
      store.dispatch(draftSent({ orderId, text }));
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
