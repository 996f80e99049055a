// Answers each upload with its renditions, or with the code to refuse it by.
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { renderSizes } from './render.js';

/** @typedef {{ file: Uint8Array, longestSide: Parameters<typeof renderSizes>[1], mostPixels: number, mostMemory: number }} Job */

/** @param {Job} job */
async function render({ file, longestSide, mostPixels, mostMemory }) {
  const { width, height, channels, format, isProgressive } = await sharp(file, {
    limitInputPixels: false,
  }).metadata();
  if (width * height > mostPixels) return 'photo_too_large';
  // These are decoded whole, at up to two bytes a sample. Others pass through a few rows at a time.
  const isHeldWhole = isProgressive || format === 'webp';
  if (isHeldWhole && width * height * channels * 2 > mostMemory) return 'photo_too_heavy';
  return renderSizes(file, longestSide);
}

// If memory runs out all the same, Linux ends this process and not the server or its database.
writeFile('/proc/self/oom_score_adj', '1000').catch(() => {});

// No picture is rendered twice.
sharp.cache(false);

process.on('message', async (/** @type {Job} */ job) => {
  process.send?.(await render(job).catch(() => 'photo_invalid'));
});
