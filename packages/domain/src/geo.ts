import type { BranchSettings, Point } from './schemas';

export type Zone = Pick<BranchSettings, 'lat' | 'lng' | 'deliveryRadiusKm'>;

const EARTH_RADIUS_KM = 6371;
/** Straight-line speed that allows for Riyadh's street grid and evening traffic. */
const DELIVERY_KM_PER_HOUR = 25;
const HANDOVER_MINUTES = 5;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const isInZone = (zone: Zone, point: Point): boolean =>
  distanceKm(zone, point) <= zone.deliveryRadiusKm;

export const travelMinutes = (from: Point, to: Point): number =>
  HANDOVER_MINUTES + Math.ceil((distanceKm(from, to) / DELIVERY_KM_PER_HOUR) * 60);

/** Degrees clockwise from north, over distances within a city. */
export function bearing(from: Point, to: Point): number {
  const east = (to.lng - from.lng) * Math.cos(radians(from.lat));
  return ((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}
