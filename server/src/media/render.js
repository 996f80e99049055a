// Plain JavaScript, so that Node can run it as a process of its own from the sources as well as from the build.
import sharp from 'sharp';

/** @typedef {import('@burger/domain').PhotoSize} PhotoSize */

/**
 * Upright WebP in each size. Going through raw pixels decodes once and leaves all metadata behind.
 * @param {Uint8Array} source
 * @param {Record<PhotoSize, number>} longestSide
 * @returns {Promise<Record<PhotoSize, Buffer>>}
 */
export async function renderSizes(source, longestSide) {
  /** @type {(size: PhotoSize) => Parameters<ReturnType<typeof sharp>['resize']>[0]} */
  const fit = (size) => ({
    width: longestSide[size],
    height: longestSide[size],
    fit: 'inside',
    withoutEnlargement: true,
  });
  const { data, info } = await sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(fit('detail'))
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  /** @param {PhotoSize} size */
  const render = (size) => sharp(data, { raw }).resize(fit(size)).webp({ quality: 80, effort: 2 }).toBuffer();
  const [list, detail] = await Promise.all([render('list'), render('detail')]);
  return { list, detail };
}
