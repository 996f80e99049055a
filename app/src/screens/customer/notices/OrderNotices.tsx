import type { PushMessage } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { showToast } from '../../../components/toast';
import {
  cancelAllNotifications,
  notify,
  onNotificationTap,
  type TapTarget,
} from '../../../device/notifications';
import { useI18n } from '../../../locales';
import { wasAskedHere } from '../../../queries/ownMoves';
import { pushService, updateEtaReminder, useEtaReminderReview } from '../../../queries/push';
import { store, useAppSelector } from '../../../store';

/** Reminders outlive the app, but neither the sign-in nor the setting. */
function dropUnwantedReminders(): void {
  const { session, settings } = store.getState();
  if (!session.token || !settings.notifications) cancelAllNotifications().catch(console.warn);
}

/** Turns each push into a notice in the app and one on the phone. A tap on either opens the order. */
export function OrderNotices(): ReactNode {
  const i18n = useI18n();
  const navigation = useNavigation();
  const wanted = useAppSelector((state) => state.settings.notifications);
  const open = ({ orderId, chat }: TapTarget): void =>
    navigation.navigate(chat ? 'Chat' : 'Tracking', { orderId }, { pop: true });

  const onTap = useEffectEvent(open);
  const onMessage = useEffectEvent((message: PushMessage) => {
    const { title, body, orderId, status } = message;
    if (!wasAskedHere(orderId, status))
      showToast({ kind: 'info', title, message: body, onPress: () => open({ orderId }) });
    notify({ key: `status:${orderId}`, title, body, orderId }).catch(console.warn);
    updateEtaReminder(orderId, i18n).catch(console.warn);
  });

  useEtaReminderReview();
  useEffect(() => onNotificationTap((target) => onTap(target)), []);
  useEffect(() => {
    if (!wanted) return;
    const stop = pushService.onMessage((message) => onMessage(message));
    return () => {
      stop();
      dropUnwantedReminders();
    };
  }, [wanted]);
  return null;
}
