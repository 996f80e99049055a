import type * as Phone from './notifications';

// expo-notifications cannot show anything in a browser, where the in-app notice is the only one.
export const allowNotifications: typeof Phone.allowNotifications = async () => false;
export const areNotificationsBlocked: typeof Phone.areNotificationsBlocked = async () => false;
export const notify: typeof Phone.notify = async () => undefined;
export const scheduledKeys: typeof Phone.scheduledKeys = async () => [];
export const cancelNotification: typeof Phone.cancelNotification = async () => undefined;
export const cancelAllNotifications: typeof Phone.cancelAllNotifications = async () => undefined;
export const onNotificationTap: typeof Phone.onNotificationTap = () => () => undefined;
