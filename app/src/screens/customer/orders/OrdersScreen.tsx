import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';
import { SettingsButton } from '../../../components/SettingsButton';
import { useI18n } from '../../../locales';

export function OrdersScreen(): ReactNode {
  const { t } = useI18n();
  return <Screen title={t('common.screens.Orders')} actions={<SettingsButton />} />;
}
