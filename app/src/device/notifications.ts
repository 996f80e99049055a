import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** What a tap opens: the order, or its chat. */
export type TapTarget = { orderId: string; chat?: boolean };

export type OrderNotification = TapTarget & { key: string; title: string; body: string };

const channelId = 'orders';

// An open app shows its own notice, so the system's goes quietly to the list.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    // Android drops a banner for any notification that makes a sound.
    shouldPlaySound: Platform.OS === 'ios',
    shouldSetBadge: false,
  }),
});

export async function allowNotifications(channelName: string): Promise<boolean> {
  // Android asks for permission only once a channel exists.
  await Notifications.setNotificationChannelAsync(channelId, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function areNotificationsBlocked(): Promise<boolean> {
  // Android 13 says "denied" even before it has been asked.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  return status === 'denied' && !canAskAgain;
}

/** Replaces any notification with the same key. Does nothing without permission. */
export async function notify(
  { key, title, body, ...target }: OrderNotification,
  inSeconds?: number,
): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: { title, body, data: target },
    trigger: inSeconds
      ? { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: inSeconds, channelId }
      : { channelId },
  });
}

export async function scheduledKeys(): Promise<string[]> {
  return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
}

export const cancelNotification = (key: string): Promise<void> =>
  Notifications.cancelScheduledNotificationAsync(key);

/** Also clears those already in the phone's list, which quote an account's orders and chats. */
export async function cancelAllNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Also reports the tap that started the app. */
export function onNotificationTap(listener: (target: TapTarget) => void): () => void {
  function report(response: Notifications.NotificationResponse | null): void {
    const { orderId, chat } = response?.notification.request.content.data ?? {};
    if (typeof orderId !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener({ orderId, chat: chat === true });
  }
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
