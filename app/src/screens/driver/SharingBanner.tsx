import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { AlertStrip } from '../../components/AlertStrip';
import { useI18n } from '../../locales';
import { useLocationSharing } from './LocationSharing';

export function SharingBanner(): ReactNode {
  const { t } = useI18n();
  const { state, retry } = useLocationSharing();
  if (state === 'idle') return null;
  if (state === 'sharing' || state === 'simulating')
    return <AlertStrip icon="crosshairs-gps" message={t(`driver.${state}`)} />;
  const action =
    state === 'blocked'
      ? { label: t('settings.unblock'), onPress: () => void openSettings() }
      : retry && { label: t('common.retry'), onPress: retry };
  return <AlertStrip tone="warning" message={t('driver.locationOff')} action={action} />;
}
