import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useI18n } from '../locales';
import { IconButton } from './IconButton';

/** Goes in the header of each customer tab. */
export function SettingsButton(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="cog-outline"
      fill="chip"
      label={t('common.screens.Settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
