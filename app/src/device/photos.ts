import { longestSide } from '@burger/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

export type PickedPhoto = { uri: string };

const mayBeTransparent = /png|webp|gif|avif/;

/** No larger than the server keeps it, and never the HEIC of iPhones, which the server cannot read. */
async function forUpload({ uri, mimeType = '' }: ImagePickerAsset): Promise<PickedPhoto> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(1, longestSide.detail / Math.max(original.width, original.height));
  const resized = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.ceil(original.width * scale) })
    .renderAsync();
  // JPEG would turn a transparent background black.
  const format = mayBeTransparent.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await resized.saveAsync({ format, compress: 0.9 });
  return { uri: saved.uri };
}

/** Null when the user backs out. Rejects with the code `photo_invalid` for a file that is no picture. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  try {
    const asset = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
    return asset ? await forUpload(asset) : null;
  } catch (cause) {
    throw Object.assign(new Error('The photo could not be read', { cause }), { code: 'photo_invalid' });
  }
}
