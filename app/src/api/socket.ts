import { SECOND, type ClientEvents, type ServerEvents } from '@burger/domain';
import type { Socket } from 'socket.io-client';
import { serverUrl } from './urls';

/** The server's events, and `connection`, which fires when the socket connects or drops. */
export type SocketEvents = ServerEvents & { connection: () => void };
export type SocketEvent = keyof SocketEvents;

type Listener = { event: SocketEvent; handle: (...payload: never[]) => void };

// Listeners and rooms outlive the socket, which loads after the first screen and is replaced at each sign-in.
const listeners = new Set<Listener>();
const roomUsers = new Map<string, number>();
let socket: Socket<ServerEvents, ClientEvents> | undefined;

function announce(event: SocketEvent, payload?: unknown): void {
  for (const listener of [...listeners]) if (listener.event === event) listener.handle(payload as never);
}

function enter(orderId: string): void {
  if (socket?.connected) socket.emit('order:join', { orderId }, () => undefined);
}

export const isSocketConnected = (): boolean => socket?.connected ?? false;

export function onSocketEvent<Event extends SocketEvent>(
  event: Event,
  handle: SocketEvents[Event],
): () => void {
  const listener = { event, handle };
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Stays in the order's room, across reconnections, until the returned function is called. */
export function joinOrderRoom(orderId: string): () => void {
  roomUsers.set(orderId, (roomUsers.get(orderId) ?? 0) + 1);
  enter(orderId);
  return () => {
    const others = (roomUsers.get(orderId) ?? 1) - 1;
    roomUsers.set(orderId, others);
    if (others > 0) return;
    roomUsers.delete(orderId);
    if (socket?.connected) socket.emit('order:leave', { orderId });
  };
}

/** Socket.IO backs off and retries by itself, except after the server has turned it away. */
export function reviveSocket(): void {
  if (socket && !socket.active) socket.connect();
}

export async function openSocket(token: string, closed: AbortSignal): Promise<void> {
  const { io } = await import('socket.io-client');
  if (closed.aborted) return;
  const opened = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: SECOND / 2,
    reconnectionDelayMax: 10 * SECOND,
  });
  socket = opened;
  opened.onAny(announce);
  opened.on('disconnect', () => announce('connection'));
  opened.on('connect', () => {
    for (const orderId of roomUsers.keys()) enter(orderId);
    announce('connection');
  });
  closed.addEventListener('abort', () => {
    socket = undefined;
    opened.disconnect();
  });
}
