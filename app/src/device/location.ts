import { SECOND, type LocationInput, type Point } from '@burger/domain';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

const TASK = 'delivery-location';
const REPORT_EVERY = 5 * SECOND;

/** Once `blocked`, the phone no longer asks, and only its settings can allow location. */
export type LocationFailure = 'failed' | 'blocked';

export type Follower = {
  onMove: (location: LocationInput) => void;
  onFailure: (failure: LocationFailure) => void;
  /** Android shows this for as long as the location is in use. */
  notice: { title: string; body: string };
};

let follower: Follower | undefined;
let reportedAt = 0;
/** Starts and stops take turns, so that a quick stop cannot overtake its start. */
let turn: Promise<unknown> = Promise.resolve();

async function stopUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}

defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  // The system can revive the task after the app was closed, when no delivery is being followed.
  if (!follower) return stopUpdates();
  if (error) return follower.onFailure('failed');
  const latest = data.locations.at(-1);
  // iOS has no interval of its own, and reports every second.
  if (!latest || Math.abs(latest.timestamp - reportedAt) < REPORT_EVERY - SECOND) return;
  reportedAt = latest.timestamp;
  const { latitude, longitude, heading } = latest.coords;
  follower.onMove({ lat: latitude, lng: longitude, heading: Math.max(0, heading ?? 0) });
});

/** Rejects when location is refused or switched off. */
export async function currentPoint(): Promise<Point> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted)
    throw new Error('Location is not allowed');
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  return { lat: coords.latitude, lng: coords.longitude };
}

async function startUpdates(
  { onFailure, notice }: Follower,
  permission: Location.PermissionResponse,
): Promise<void> {
  if (!permission.granted) return onFailure(permission.canAskAgain ? 'failed' : 'blocked');
  // With location switched off, Android would start without complaint and then report nothing.
  if (!(await Location.hasServicesEnabledAsync())) return onFailure('failed');
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    activityType: Location.ActivityType.AutomotiveNavigation,
    timeInterval: REPORT_EVERY,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notice.title,
      notificationBody: notice.body,
      killServiceOnDestroy: true,
    },
  });
}

/**
 * Reports the position until the returned function is called, also while another app is in front. Begun in the
 * foreground and shown in the status bar, this needs only the "while using" permission.
 */
export function followLocation(next: Follower): () => void {
  function start(permission: () => Promise<Location.PermissionResponse>): void {
    turn = turn
      .then(async () => startUpdates(next, await permission()))
      .catch(() => next.onFailure('failed'));
  }
  follower = next;
  start(Location.requestForegroundPermissionsAsync);
  // Android refuses a start from the background, and the driver may be back from Settings. This one must not prompt,
  // as a prompt that closes is itself a return to the foreground.
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') start(Location.getForegroundPermissionsAsync);
  });
  return () => {
    foreground.remove();
    follower = undefined;
    turn = turn.then(stopUpdates).catch(console.warn);
  };
}
