import {
  isActive,
  lifetimes,
  type DeliveryProgress,
  type Order,
  type Point,
  type Zone,
  distanceKm,
} from '@burger/domain';
import { useMemo, type ReactNode } from 'react';
import { cameraAround } from '../device/map/projection';
import { useI18n } from '../locales';
import { useBranch, useServerNow } from '../queries/branch';
import { useDeliveryProgress } from '../queries/delivery';
import { useMe } from '../queries/me';
import { MapCard } from './MapCard';
import { Column, Row } from './Stack';
import { Tag } from './StatusPill';

function Whereabouts({
  location,
  door,
}: {
  location?: DeliveryProgress['location'];
  door?: Point;
}): ReactNode {
  const { t } = useI18n();
  const now = useServerNow();
  const isDriver = useMe().role === 'driver';
  if (!location || +now - Date.parse(location.at) > lifetimes.driverLocation)
    return <Tag tone="warning" icon="crosshairs-question" label={t('delivery.locationUpdating')} />;
  const label = door
    ? t(isDriver ? 'delivery.distanceLeft' : 'delivery.driverDistance', {
        km: distanceKm(location, door).toFixed(1),
      })
    : t('delivery.driverOnTheWay');
  return <Tag tone="success" icon="moped-outline" label={label} />;
}

function LiveMap({ order, branch }: { order: Order; branch: Zone }): ReactNode {
  const { t } = useI18n();
  const progress = useDeliveryProgress(order).data;
  const door = order.address ?? undefined;
  const driver = progress?.location ?? undefined;
  // Keyed on the numbers, so that a refetch does not pull the map back from where its reader moved it.
  const { lat, lng, spanKm } = cameraAround([branch, door ?? branch, driver ?? branch]);
  const camera = useMemo(() => ({ lat, lng, spanKm }), [lat, lng, spanKm]);
  return (
    <Column gap="sm">
      <MapCard
        label={t('delivery.deliveryMap')}
        camera={camera}
        zone={branch}
        pin={door}
        driver={driver}
        route={progress?.route}
      />
      {order.status === 'out_for_delivery' && (
        <Row>
          <Whereabouts location={driver} door={door} />
        </Row>
      )}
    </Column>
  );
}

/** The branch, the door and the driver between them. Nothing for a pickup or a finished order. */
export function DeliveryMap({ order }: { order: Order }): ReactNode {
  const branch = useBranch().data;
  if (!branch || order.fulfilment !== 'delivery' || !isActive(order.status)) return null;
  return <LiveMap order={order} branch={branch} />;
}
