import type { ReactNode } from 'react';
import { Tag } from '../../../components/StatusPill';
import { useI18n } from '../../../locales';

export function RatingTag({ stars }: { stars: number }): ReactNode {
  const { t } = useI18n();
  return (
    <Tag icon="star" tone={stars > 3 ? 'success' : 'warning'} label={t('staff.order.stars', { stars })} />
  );
}
