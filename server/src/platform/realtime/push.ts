import type { PushMessage } from '@burger/domain';
import type { Logger } from 'pino';
import { type Realtime, rooms } from './index';

export type PushService = { send(to: { id: string; pushToken: string | null }, message: PushMessage): void };

/** Logs the event and raises it in the open app. A remote provider would use `pushToken` to reach a closed one. */
export const createLocalPush = (realtime: Realtime, log: Logger): PushService => ({
  send({ id }, message) {
    log.info({ userId: id, orderId: message.orderId, status: message.status }, 'push');
    realtime.emit([rooms.user(id)], 'push', message);
  },
});
