import { space } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '../locales';
import { useOnline } from '../queries/connection';
import { useAppSelector } from '../store';
import { Banner } from './Banner';

/** Screen shows this by itself. Staff get a louder warning of their own. */
export function OfflineBanner(): ReactNode {
  const { t } = useI18n();
  const isStaff = useAppSelector((state) => state.session.user?.role === 'staff');
  if (useOnline() || isStaff) return null;
  return <Banner tone="warning" icon="wifi-off" message={t('common.offline')} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.page, marginVertical: space.xs } });
