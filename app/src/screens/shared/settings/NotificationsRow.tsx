import { openSettings } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { SwitchRow } from '../../../components/ChoiceRows';
import { useI18n } from '../../../locales';
import { useNoticePermission, useNotificationsBlocked } from '../../../queries/push';
import { useAppDispatch, useAppSelector } from '../../../store';
import { settingsChanged } from '../../../store/settings';

export function NotificationsRow(): ReactNode {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const wanted = useAppSelector((state) => state.settings.notifications);
  const blocked = useNotificationsBlocked();
  const [touched, setTouched] = useState(false);
  useNoticePermission(touched);

  function change(notifications: boolean): void {
    setTouched(true);
    dispatch(settingsChanged({ notifications }));
  }

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        label={t('settings.notifications')}
        description={t('settings.notificationsHelp')}
        checked={wanted}
        onChange={change}
      />
      {wanted && blocked && (
        <Banner
          tone="warning"
          message={t('settings.blocked')}
          action={{ label: t('settings.unblock'), onPress: () => void openSettings() }}
        />
      )}
    </>
  );
}
