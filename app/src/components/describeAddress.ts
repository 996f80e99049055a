import type { Destination } from '@burger/domain';
import type { useI18n } from '../locales';
import { isolated } from '../locales/isolated';

/** The street has a line of its own, as it may be typed in the other language. */
export function describeAddress(
  { line, building, floor }: Destination,
  { t }: ReturnType<typeof useI18n>,
): string {
  const inside = [
    building && t('delivery.buildingNamed', { building }),
    floor && t('delivery.floorNamed', { floor }),
  ];
  return [line, inside.filter(Boolean).join(' · ')].filter(Boolean).map(isolated).join('\n');
}
