import type { Point } from '@burger/domain';
import type { Camera } from './scene';

export type Pixel = { x: number; y: number };
export type Frame = { width: number; height: number };

export const KM_PER_DEGREE = 111.195;
const CLOSEST_SPAN_KM = 0.2;
const WIDEST_SPAN_KM = 400;
const MARGIN = 1.8;

const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));
const kmPerDegreeEast = (lat: number): number => KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export type Projection = { pixelsPerKm: number; toPixel(point: Point): Pixel; toPoint(pixel: Pixel): Point };

/** Treats the ground as flat, which is close enough across one city. */
export function project(camera: Camera, { width, height }: Frame): Projection {
  const pixelsPerKm = Math.min(width, height) / camera.spanKm;
  const east = kmPerDegreeEast(camera.lat) * pixelsPerKm;
  const north = KM_PER_DEGREE * pixelsPerKm;
  return {
    pixelsPerKm,
    toPixel: ({ lat, lng }) => ({
      x: width / 2 + (lng - camera.lng) * east,
      y: height / 2 - (lat - camera.lat) * north,
    }),
    toPoint: ({ x, y }) => ({
      lat: clamp(camera.lat - (y - height / 2) / north, -90, 90),
      lng: clamp(camera.lng + (x - width / 2) / east, -180, 180),
    }),
  };
}

export const zoomed = (camera: Camera, factor: number): Camera => ({
  ...camera,
  spanKm: clamp(camera.spanKm / factor, CLOSEST_SPAN_KM, WIDEST_SPAN_KM),
});

export function cameraAround(points: Point[], smallestSpanKm = 2): Camera {
  const extent = (values: number[]): [middle: number, length: number] => {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return [(min + max) / 2, max - min];
  };
  const [lat, tall] = extent(points.map((point) => point.lat));
  const [lng, wide] = extent(points.map((point) => point.lng));
  const spanKm = MARGIN * Math.max(tall * KM_PER_DEGREE, wide * kmPerDegreeEast(lat));
  return { lat, lng, spanKm: Math.max(smallestSpanKm, spanKm) };
}
