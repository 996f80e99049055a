import { SECOND } from '@burger/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { checkHealth } from '../api/branch';

const PROBE_EVERY = 3 * SECOND;

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

/** False while the device has no network or the server cannot be reached. */
export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}

/** The API client marks the app online on any answer, so asking is all that it takes to recover. */
function probe(): void {
  if (!onlineManager.isOnline()) checkHealth().catch(() => undefined);
}

/** Tells the queries about the network and the foreground, until the returned function is called. */
export function watchConnection(): () => void {
  // A network that is back does not mean that the server is, so the browser's own events are replaced.
  onlineManager.setEventListener(() => undefined);
  const network = addNetworkStateListener(({ isConnected }) =>
    isConnected === false ? onlineManager.setOnline(false) : probe(),
  );
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const timer = setInterval(probe, PROBE_EVERY);
  return () => {
    network.remove();
    foreground.remove();
    clearInterval(timer);
  };
}
