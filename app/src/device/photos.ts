import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export type PickedPhoto = { uri: string };

/** More than any screen shows, and small enough to send over a weak connection. */
const LONGEST_SIDE = 2000;

/** The server cannot read the HEIC that iPhones keep, so every photo leaves as a JPEG. */
async function asJpeg(uri: string): Promise<PickedPhoto> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(1, LONGEST_SIDE / Math.max(original.width, original.height));
  const resized = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.ceil(original.width * scale) })
    .renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  return { uri: saved.uri };
}

/** Null when the user backs out. Rejects with the code `photo_invalid` for a file that is no picture. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  try {
    const asset = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
    return asset ? await asJpeg(asset.uri) : null;
  } catch (cause) {
    throw Object.assign(new Error('The photo could not be read', { cause }), { code: 'photo_invalid' });
  }
}
