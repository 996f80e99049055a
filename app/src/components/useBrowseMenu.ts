import { useNavigation } from '@react-navigation/native';
import { useI18n } from '../locales';
import type { Action } from './Banner';

/** The way back to the menu from any customer screen. */
export function useBrowseMenu(): Action {
  const { t } = useI18n();
  const navigation = useNavigation();
  return {
    label: t('common.browseMenu'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Menu' }, { pop: true }),
  };
}
