/** Installs the service worker, which browsers offer only to secure pages. */
export function keepOfflineCopy(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Registering fails while offline, when the installed copy is the one wanted anyway.
  navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}
