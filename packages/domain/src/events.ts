import type { ChatMessage, DriverLocation } from './schemas';
import type { OrderStatus } from './vocabulary';

/** Already in the recipient's language. */
export type PushMessage = { title: string; body: string; orderId: string; status: OrderStatus };

/** Hints, sent after commit. A client that misses one catches up by fetching. */
export type ServerEvents = {
  /** Also sent when anything else about the order changes: its driver, refunds or rating. */
  'order:status': (event: { orderId: string; status: OrderStatus }) => void;
  'chat:message': (event: ChatMessage) => void;
  'chat:read': (event: { orderId: string }) => void;
  'driver:location': (event: DriverLocation) => void;
  'group:changed': (event: { groupId: string }) => void;
  'menu:changed': () => void;
  'branch:changed': () => void;
  'wallet:changed': () => void;
  push: (message: PushMessage) => void;
};

export type ClientEvents = {
  'order:join': (request: { orderId: string }, acknowledge: (answer: { ok: boolean }) => void) => void;
  'order:leave': (request: { orderId: string }) => void;
};
