import { space } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '../locales';
import { useOnline } from '../queries/connection';
import { Banner } from './Banner';

/** Screen shows this by itself. */
export function OfflineBanner(): ReactNode {
  const { t } = useI18n();
  if (useOnline()) return null;
  return <Banner tone="warning" icon="wifi-off" message={t('common.offline')} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.page, marginVertical: space.xs } });
