import { space } from '@burger/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useI18n } from '../locales';
import { EmptyState } from './EmptyState';
import { useTheme } from './theme';

export function Loading(): ReactNode {
  const { colors } = useTheme();
  const { t } = useI18n();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.green}
      style={styles.spinner}
    />
  );
}

type Props<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** Shown in place of the spinner. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** A query's data once there is any, however old; until then its loading or error state. */
export function QueryState<Data>({ query, skeleton = <Loading />, children }: Props<Data>): ReactNode {
  const { t, errorText } = useI18n();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('common.loadFailed')}
      message={errorText(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxl } });
