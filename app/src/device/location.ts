import { SECOND, type LocationInput, type Point } from '@burger/domain';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

const TASK = 'delivery-location';
const REPORT_EVERY = 5 * SECOND;

export type Follower = {
  onMove: (location: LocationInput) => void;
  onFailure: () => void;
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
  if (error) return follower.onFailure();
  const latest = data.locations.at(-1);
  // iOS has no interval of its own, and reports every second.
  if (!latest || Math.abs(latest.timestamp - reportedAt) < REPORT_EVERY - SECOND) return;
  reportedAt = latest.timestamp;
  const { latitude, longitude, heading } = latest.coords;
  follower.onMove({ lat: latitude, lng: longitude, heading: Math.max(0, heading ?? 0) });
});

async function requirePermission(): Promise<void> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted)
    throw new Error('Location is not allowed');
}

/** Rejects when location is refused or switched off. */
export async function currentPoint(): Promise<Point> {
  await requirePermission();
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  return { lat: coords.latitude, lng: coords.longitude };
}

/**
 * Reports the position until the returned function is called, also while another app is in front. Begun in the
 * foreground and shown in the status bar, this needs only the "while using" permission.
 */
export function followLocation(next: Follower): () => void {
  follower = next;
  turn = turn
    .then(requirePermission)
    .then(() =>
      Location.startLocationUpdatesAsync(TASK, {
        accuracy: Location.Accuracy.High,
        activityType: Location.ActivityType.AutomotiveNavigation,
        timeInterval: REPORT_EVERY,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: next.notice.title,
          notificationBody: next.notice.body,
          killServiceOnDestroy: true,
        },
      }),
    )
    .catch(next.onFailure);
  return () => {
    follower = undefined;
    turn = turn.then(stopUpdates).catch(console.warn);
  };
}
