import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { SettingsButton } from '../../../components/SettingsButton';
import { useI18n } from '../../../locales';

export function FavouritesScreen(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.screens.Favourites')} actions={<SettingsButton />}>
      <EmptyState
        icon="heart-outline"
        title={t('favourites.emptyTitle')}
        message={t('favourites.emptyMessage')}
        action={{
          label: t('common.browseMenu'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Menu' }),
        }}
      />
    </Screen>
  );
}
