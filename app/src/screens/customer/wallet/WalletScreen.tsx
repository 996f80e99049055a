import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { SettingsButton } from '../../../components/SettingsButton';
import { useI18n } from '../../../locales';

export function WalletScreen(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.screens.Wallet')} actions={<SettingsButton />}>
      <EmptyState
        icon="wallet-outline"
        title={t('wallet.emptyTitle')}
        message={t('wallet.emptyMessage')}
        action={{
          label: t('common.browseMenu'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Menu' }),
        }}
      />
    </Screen>
  );
}
