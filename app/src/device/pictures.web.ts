import { SECOND } from '@burger/domain';

const LONGEST_WAIT = 2 * SECOND;

/** Resolves once the pictures on the screen are drawn, or have had their chance. */
export async function picturesShown(): Promise<void> {
  const onScreen = [...document.images].filter((image) => image.getBoundingClientRect().top < innerHeight);
  await Promise.race([
    Promise.allSettled(onScreen.map((image) => image.decode())),
    new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT)),
  ]);
}

/** Stores a picture for offline use: the service worker keeps each one that passes through it. */
export async function keepPicture(url: string): Promise<void> {
  const workers = navigator.serviceWorker;
  if (!workers || (await caches.match(url, { ignoreVary: true }))) return;
  if (!workers.controller)
    await new Promise((resolve) => workers.addEventListener('controllerchange', resolve));
  await (await fetch(url, { priority: 'low' })).blob();
}
