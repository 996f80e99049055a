import type { Destination } from '@burger/domain';
import type { useI18n } from '../locales';

/** The street, building and floor on one line. */
export function describeAddress(
  { line, building, floor }: Destination,
  { t }: ReturnType<typeof useI18n>,
): string {
  return [
    line,
    building && t('delivery.buildingNamed', { building }),
    floor && t('delivery.floorNamed', { floor }),
  ]
    .filter(Boolean)
    .join(' · ');
}
