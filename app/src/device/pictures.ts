import { Image } from 'expo-image';

/** A phone fetches no code, so nothing has to make way for pictures. */
export async function picturesShown(): Promise<void> {}

/** Stores a picture for offline use. */
export async function keepPicture(url: string): Promise<void> {
  await Image.prefetch(url, 'disk');
}
