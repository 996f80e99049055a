import type { Point, Zone } from '@burger/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { PillButton } from '../../../components/PillButton';
import { PinMap } from '../../../components/PinMap';
import { PlaceSearch } from '../../../components/PlaceSearch';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { currentPoint } from '../../../device/location';
import { useI18n } from '../../../locales';

/** The branch and a district's centre are only where the pin starts from. */
export type Spot = Point & { kind: 'branch' | 'district' | 'door' };

type Props = { spot: Spot; zone: Zone; onChange: (spot: Spot) => void; onDistrict: (name: string) => void };

export function SpotPicker({ spot, zone, onChange, onDistrict }: Props): ReactNode {
  const { t, name } = useI18n();
  const locate = useMutation({ mutationFn: currentPoint });
  function mark({ lat, lng }: Point, kind: Spot['kind'] = 'door'): void {
    // Clears a refusal, and keeps a slow fix from moving a pin that was placed by hand meanwhile.
    locate.reset();
    onChange({ lat, lng, kind });
  }
  return (
    <Column gap="sm">
      <PlaceSearch
        onChoose={(place) => {
          mark(place, place.approximate ? 'district' : 'door');
          if (place.approximate) onDistrict(name(place));
        }}
      />
      <PinMap point={spot} zone={zone} onChange={mark} />
      <Text variant="label" color="muted" aria-live="polite">
        {t(spot.kind === 'district' ? 'delivery.movePinFromCentre' : 'delivery.movePin')}
      </Text>
      <PillButton
        small
        variant="secondary"
        icon="crosshairs-gps"
        label={t('delivery.useMyLocation')}
        loading={locate.isPending}
        onPress={() => locate.mutate(undefined, { onSuccess: (point) => mark(point) })}
      />
      {locate.isError && <Banner tone="warning" message={t('delivery.locationOff')} />}
    </Column>
  );
}
