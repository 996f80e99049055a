import { limits, longestSide, type PhotoSize } from '@burger/domain';
import sharp from 'sharp';
import { Refusal } from '../platform/errors';

export type Renditions = Record<PhotoSize, Buffer>;

/** The first bytes of JPEG, PNG and WebP, in hex. No other decoder ever sees an upload. */
const acceptedStart = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const fit = (size: PhotoSize) =>
  ({ width: longestSide[size], height: longestSide[size], fit: 'inside', withoutEnlargement: true }) as const;

/** Upright WebP in each size. Going through raw pixels decodes once and leaves all metadata behind. */
export async function renderSizes(source: Buffer): Promise<Renditions> {
  const { data, info } = await sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(fit('detail'))
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  const render = (size: PhotoSize): Promise<Buffer> =>
    sharp(data, { raw }).resize(fit(size)).webp({ quality: 80, effort: 2 }).toBuffer();
  const [list, detail] = await Promise.all([render('list'), render('detail')]);
  return { list, detail };
}

export function refuseUnreadable(): never {
  throw new Refusal('photo_invalid');
}

export async function renderUpload(file: Buffer): Promise<Renditions> {
  if (!acceptedStart.test(file.toString('hex', 0, 12))) refuseUnreadable();
  const { width, height } = await sharp(file, { limitInputPixels: false }).metadata().catch(refuseUnreadable);
  if (width * height > limits.photoPixels) throw new Refusal('photo_too_large');
  return renderSizes(file).catch(refuseUnreadable);
}
