import type { Point, Zone } from '@burger/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { PillButton } from '../../../components/PillButton';
import { PinMap } from '../../../components/PinMap';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { currentPoint } from '../../../device/location';
import { useI18n } from '../../../locales';
import { PlaceSearch } from './PlaceSearch';

/** The branch and a district's centre are only where the pin starts from. */
export type Spot = Point & { kind: 'branch' | 'district' | 'door' };

type Props = { spot: Spot; zone: Zone; onChange: (spot: Spot) => void; onDistrict: (name: string) => void };

export function SpotPicker({ spot, zone, onChange, onDistrict }: Props): ReactNode {
  const { t, name } = useI18n();
  const markDoor = ({ lat, lng }: Point): void => onChange({ lat, lng, kind: 'door' });
  const locate = useMutation({ mutationFn: currentPoint, onSuccess: markDoor });
  return (
    <Column gap="sm">
      <PlaceSearch
        onChoose={(place) => {
          if (!place.approximate) return markDoor(place);
          onChange({ lat: place.lat, lng: place.lng, kind: 'district' });
          onDistrict(name(place));
        }}
      />
      <PinMap point={spot} zone={zone} onChange={markDoor} />
      <Text variant="label" color="muted" aria-live="polite">
        {t(spot.kind === 'district' ? 'delivery.movePinFromCentre' : 'delivery.movePin')}
      </Text>
      <PillButton
        small
        variant="secondary"
        icon="crosshairs-gps"
        label={t('delivery.useMyLocation')}
        loading={locate.isPending}
        onPress={() => locate.mutate()}
      />
      {locate.isError && <Banner tone="warning" message={t('delivery.locationOff')} />}
    </Column>
  );
}
