import { SECOND } from '@burger/domain';
import { onlineManager, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import {
  isSocketConnected,
  joinOrderRoom,
  onSocketEvent,
  openSocket,
  reviveSocket,
  type SocketEvent,
  type SocketEvents,
} from '../api/socket';
import { useAppSelector } from '../store';
import { branchQuery } from './branch';
import { queryClient } from './client';
import { meKey } from './me';
import { menuQuery } from './menu';

const POLL_EVERY = 4 * SECOND;

export function useSocketEvent<Event extends SocketEvent>(event: Event, handler: SocketEvents[Event]): void {
  const handle = useEffectEvent<(...payload: never[]) => void>(handler);
  useEffect(
    () => onSocketEvent(event, ((...payload: never[]) => handle(...payload)) as SocketEvents[Event]),
    [event],
  );
}

/** Refetches the queries under a key whenever the event arrives. */
export function useRefreshOn(event: SocketEvent, queryKey: QueryKey): void {
  useSocketEvent(event, () => void queryClient.invalidateQueries({ queryKey }));
}

export function useOrderRoom(orderId: string | undefined): void {
  useEffect(() => (orderId ? joinOrderRoom(orderId) : undefined), [orderId]);
}

function pollWhileDown(): void {
  if (isSocketConnected() || !onlineManager.isOnline()) return;
  reviveSocket();
  void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
}

/** Mounted once while signed in. Events are only hints, so every connection and every gap is followed by a refetch. */
export function useLiveUpdates(enabled: boolean): void {
  const token = useAppSelector((state) => state.session.token);

  useEffect(() => {
    if (!enabled || !token) return;
    const closing = new AbortController();
    // If its code cannot be fetched, polling carries on in the socket's place.
    openSocket(token, closing.signal).catch(console.warn);
    const timer = setInterval(pollWhileDown, POLL_EVERY);
    return () => {
      closing.abort();
      clearInterval(timer);
    };
  }, [enabled, token]);

  // A drop may mean a changed role, an ended sign-in or a lost server; asking who we are tells which.
  useSocketEvent(
    'connection',
    () => void queryClient.invalidateQueries(isSocketConnected() ? {} : { queryKey: meKey }),
  );
  useRefreshOn('menu:changed', menuQuery.queryKey);
  useRefreshOn('branch:changed', branchQuery.queryKey);
  useRefreshOn('wallet:changed', meKey);
}
