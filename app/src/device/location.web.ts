import { SECOND, type Point } from '@burger/domain';
import type { Follower } from './location';

const REPORT_EVERY = 5 * SECOND;
const options = { enableHighAccuracy: true, timeout: 15 * SECOND, maximumAge: SECOND };

const locate = (): Promise<GeolocationPosition> =>
  new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, options));

export async function currentPoint(): Promise<Point> {
  const { coords } = await locate();
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Asks again and again: a watch says nothing while the driver stands still, which would read as a lost signal. */
export function followLocation({ onMove, onFailure }: Follower): () => void {
  let following = true;
  let timer: ReturnType<typeof setTimeout>;
  async function report(): Promise<void> {
    const coords = (await locate().catch(() => undefined))?.coords;
    if (!following) return;
    if (coords) onMove({ lat: coords.latitude, lng: coords.longitude, heading: coords.heading || 0 });
    else onFailure('failed');
    timer = setTimeout(() => void report(), REPORT_EVERY);
  }
  void report();
  return () => {
    following = false;
    clearTimeout(timer);
  };
}
