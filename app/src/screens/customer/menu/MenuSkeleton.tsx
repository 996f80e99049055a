import { radius, size, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton } from '../../../components/Skeleton';
import { Column, Row } from '../../../components/Stack';
import { useI18n } from '../../../locales';
import { ROW_PHOTO } from './ItemRow';

const blanks = [0, 1, 2, 3];

export function MenuSkeleton(): ReactNode {
  const { t } = useI18n();
  return (
    <Column fill gap="lg" role="progressbar" aria-label={t('common.loading')} style={styles.page}>
      <Skeleton height={2 * size.emblem} radius={radius.card} />
      <Row>
        {blanks.map((blank) => (
          <Skeleton key={blank} width={size.emblem} height={size.target} radius={radius.pill} />
        ))}
      </Row>
      {blanks.map((blank) => (
        <Row key={blank} gap="md">
          <Skeleton width={ROW_PHOTO} height={ROW_PHOTO} radius={radius.photo} />
          <Column fill gap="md">
            <Skeleton width="60%" />
            <Skeleton />
            <Skeleton width="30%" />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ page: { padding: space.page, overflow: 'hidden' } });
