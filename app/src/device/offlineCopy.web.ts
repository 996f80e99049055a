/** The newest, and those that a page left open may still be running. */
const RELEASES_KEPT = 3;

async function dropOldReleases(): Promise<void> {
  const releases = (await caches.keys()).filter((name) => name.includes('-precache-'));
  await Promise.all(releases.slice(0, -RELEASES_KEPT).map((name) => caches.delete(name)));
}

/** Installs the service worker, which browsers offer only to secure pages. */
export function keepOfflineCopy(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.addEventListener('controllerchange', dropOldReleases);
  // Registering fails while offline, when the installed copy is the one wanted anyway.
  navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}
