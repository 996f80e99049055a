import type { PushMessage } from '@burger/domain';
import { allowNotifications } from './notifications';

export type PushService = {
  /** Asks for permission, and answers whether it was given. `topic` names the notifications in the phone's settings. */
  register(topic: string): Promise<boolean>;
  /** Returns the function that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
};

/** Hears the server only while the app runs. Reaching a closed app takes a remote provider in this one's place. */
export const createLocalPush = (onServerPush: PushService['onMessage']): PushService => ({
  register: allowNotifications,
  onMessage: (listener) =>
    onServerPush((message) => {
      if (__DEV__) console.info('push', message.orderId, message.status);
      listener(message);
    }),
});
