import { isInZone, type Point, type Zone } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { cameraAround } from '../device/map/projection';
import { useI18n } from '../locales';
import { MapCard } from './MapCard';

const NEIGHBOURHOOD_KM = 4;
/** Six decimals are about ten centimetres. */
const rounded = (degrees: number): number => Number(degrees.toFixed(6));

type Props = { point: Point; zone?: Zone; onChange: (point: Point) => void };

/** A pin to drag or tap into place. The map follows a point that was set from elsewhere, such as a search. */
export function PinMap({ point: { lat, lng }, zone, onChange }: Props): ReactNode {
  const { t } = useI18n();
  const [camera, setCamera] = useState({
    lat,
    lng,
    spanKm: zone ? zone.deliveryRadiusKm * 2.2 : NEIGHBOURHOOD_KM,
  });
  const [known, setKnown] = useState({ lat, lng });
  if (!Object.is(known.lat, lat) || !Object.is(known.lng, lng)) {
    setKnown({ lat, lng });
    // A spot outside the zone is shown together with it, which explains the refusal.
    const beside = zone && !isInZone(zone, { lat, lng }) ? [zone] : [];
    setCamera(cameraAround([{ lat, lng }, ...beside], NEIGHBOURHOOD_KM));
  }

  function movePin(to: Point): void {
    const point = { lat: rounded(to.lat), lng: rounded(to.lng) };
    setKnown(point);
    onChange(point);
  }
  return (
    <MapCard
      label={t('delivery.pinMap')}
      camera={camera}
      zone={zone}
      pin={{ lat, lng }}
      onPinMoved={movePin}
    />
  );
}
