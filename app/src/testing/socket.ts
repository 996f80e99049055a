import type { ServerEvents } from '@burger/domain';
import { act } from '@testing-library/react-native';

type Handler = (...args: unknown[]) => void;

/** Stands in for socket.io-client's socket, and connects at once. */
class FakeSocket {
  connected = false;
  active = true;
  emit = jest.fn();
  onAnyEvent?: Handler;
  private handlers = new Map<string, Handler>();

  on(event: string, handler: Handler) {
    this.handlers.set(event, handler);
  }

  onAny(handler: Handler) {
    this.onAnyEvent = handler;
  }

  connect() {
    this.connected = true;
    this.handlers.get('connect')?.();
  }

  disconnect() {
    this.connected = false;
    this.handlers.get('disconnect')?.();
  }
}

let latest: FakeSocket;

export function connect() {
  const socket = (latest = new FakeSocket());
  void Promise.resolve().then(() => socket.connect());
  return socket;
}

export const currentSocket = () => latest;

export async function serverEmits<Event extends keyof ServerEvents>(
  event: Event,
  ...payload: Parameters<ServerEvents[Event]>
) {
  await act(async () => latest.onAnyEvent?.(event, ...payload));
}
