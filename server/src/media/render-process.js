// Answers each upload with its renditions, or with the code to refuse it by.
import sharp from 'sharp';
import { renderSizes } from './render.js';

/** @typedef {{ file: Uint8Array, longestSide: Parameters<typeof renderSizes>[1], mostPixels: number }} Job */

/** @param {Job} job */
async function render({ file, longestSide, mostPixels }) {
  const { width, height } = await sharp(file, { limitInputPixels: false }).metadata();
  return width * height > mostPixels ? 'photo_too_large' : renderSizes(file, longestSide);
}

// No picture is rendered twice.
sharp.cache(false);

process.on('message', async (/** @type {Job} */ job) => {
  process.send?.(await render(job).catch(() => 'photo_invalid'));
});
