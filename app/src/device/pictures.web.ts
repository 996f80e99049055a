import { SECOND } from '@burger/domain';

const LONGEST_WAIT = 2 * SECOND;

/** A picture under another screen has no box, and never loads. */
function isOnScreen(image: HTMLImageElement): boolean {
  const { top, bottom } = image.getBoundingClientRect();
  return bottom > 0 && top < innerHeight;
}

/** Resolves once the pictures on the screen are drawn, or have had their chance. */
export async function picturesShown(): Promise<void> {
  const onScreen = [...document.images].filter(isOnScreen);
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
