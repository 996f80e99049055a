import type { ReactNode } from 'react';
import { Screen } from '../../../components/Screen';
import { useI18n } from '../../../locales';

export function CartScreen(): ReactNode {
  const { t } = useI18n();
  return <Screen title={t('common.screens.Cart')} />;
}
