import { SECOND } from '@burger/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchOrder } from '../api/orders';
import { onSocketEvent } from '../api/socket';
import { areNotificationsBlocked, cancelNotification, notify, scheduledKeys } from '../device/notifications';
import { createLocalPush } from '../device/push';
import { useI18n, type Translator } from '../locales';
import { useAppSelector } from '../store';
import { serverNow } from './branch';
import { queryClient } from './client';

export const pushService = createLocalPush((listener) => onSocketEvent('push', listener));

const REMINDER = 'eta:';
const blockedKey = ['notifications-blocked'];

/** Asks the phone for permission while `needed`, unless notifications are switched off. */
export function useNoticePermission(needed: boolean): void {
  const topic = useI18n().t('notices.topic');
  const wanted = useAppSelector((state) => state.settings.notifications);
  useEffect(() => {
    if (needed && wanted)
      pushService
        .register(topic)
        .then(() => queryClient.invalidateQueries({ queryKey: blockedKey }), console.warn);
  }, [needed, wanted, topic]);
}

/** Read again on each return to the app, since it is changed in the phone's settings. */
export function useNotificationsBlocked(): boolean {
  return useQuery({ queryKey: blockedKey, queryFn: areNotificationsBlocked }).data === true;
}

/** A closed app hears nothing, so the phone itself reminds at the promised time, unless the wait ends sooner. */
export async function updateEtaReminder(orderId: string, { t }: Translator): Promise<void> {
  const { eta, status, fulfilment, number } = await fetchOrder(orderId);
  const key = REMINDER + orderId;
  const seconds = eta ? Math.round((Date.parse(eta) - +serverNow()) / SECOND) : 0;
  if (seconds <= 0 || (fulfilment === 'pickup' && status === 'ready')) return cancelNotification(key);
  return notify(
    { key, orderId, title: t('common.orderNumber', { number }), body: t(`notices.due.${fulfilment}`) },
    seconds,
  );
}

/** A missed push may have ended a wait. As a query, this runs on each connection and return to the app. */
export function useEtaReminderReview(): void {
  const i18n = useI18n();
  useQuery({
    queryKey: ['reminders'],
    async queryFn() {
      const keys = (await scheduledKeys()).filter((key) => key.startsWith(REMINDER));
      return Promise.all(keys.map((key) => updateEtaReminder(key.slice(REMINDER.length), i18n)));
    },
  });
}
