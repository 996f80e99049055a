// Redraws the committed files in app/assets. Run by hand: npx tsx scripts/draw-assets.ts
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brand } from '@burger/theme/tokens';
import sharp from 'sharp';

const folder = join(import.meta.dirname, '../app/assets');
const { green, deepGreen, cream, white } = brand;

/** A burger about 640 wide, centred on the origin. The seeds are holes, so it also works in one colour. */
function mark(bun: string, filling: string): string {
  const seed = (x: number, y: number, lean: number): string =>
    `M${x - 22} ${y - lean}a12 12 0 0 1 ${lean} -23l44 ${lean * 2}a12 12 0 0 1 ${-lean} 23z`;
  const seeds = seed(-120, -135, -8) + seed(0, -180, 0) + seed(120, -135, 8);
  return `
    <path fill="${bun}" fill-rule="evenodd"
      d="M-256 -50q-44 0 -40 -44C-282 -214 -160 -280 0 -280S282 -214 296 -94q4 44 -40 44z${seeds}"/>
    <path fill="none" stroke="${filling}" stroke-width="38" stroke-linecap="round"
      d="M-300 4q43 -32 86 0t86 0t85 0t86 0t85 0t86 0t86 0"/>
    <rect fill="${filling}" x="-310" y="60" width="620" height="84" rx="42"/>
    <path fill="${bun}" d="M-264 170H264q30 0 30 30c0 50 -44 80 -100 80H-194c-56 0 -100 -30 -100 -80q0 -30 30 -30z"/>`;
}

const square = (backdrop: string, scale: number, drawing: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${backdrop}<g transform="scale(${scale})">${drawing}</g></svg>`;

const tile = (radius: number): string =>
  `<rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="${deepGreen}"/>`;

const images = [
  { name: 'icon', size: 1024, opaque: true, svg: square(tile(0), 1.05, mark(cream, green)) },
  // Android's launcher masks may cut away all but the middle three fifths.
  { name: 'adaptive-icon', size: 1024, svg: square('', 0.76, mark(cream, green)) },
  { name: 'splash', size: 1024, svg: square(tile(512), 0.95, mark(cream, green)) },
  { name: 'favicon', size: 64, svg: square(tile(220), 1.25, mark(cream, green)) },
  { name: 'notification-icon', size: 96, svg: square('', 1.45, mark(white, white)) },
];

const sampleRate = 16_000;

/** Four rising bell notes, pitched to carry over a kitchen from a tablet's speaker. */
function chime(): Int16Array {
  const notes = [784, 1047, 1319, 1568];
  const seconds = 1.4;
  const bell = (pitch: number, age: number): number => {
    if (age < 0) return 0;
    const phase = 2 * Math.PI * pitch * age;
    const tone = Math.sin(phase) + 0.4 * Math.sin(2 * phase) * Math.exp(-8 * age);
    return tone * Math.min(1, age / 0.004) * Math.exp(-4.5 * age);
  };
  const wave = Array.from({ length: Math.round(seconds * sampleRate) }, (_, index) => {
    const time = index / sampleRate;
    const fadeOut = Math.min(1, (seconds - time) / 0.2);
    return fadeOut * notes.reduce((sum, pitch, order) => sum + bell(pitch, time - order * 0.15), 0);
  });
  const peak = wave.reduce((loudest, sample) => Math.max(loudest, Math.abs(sample)), 0);
  return Int16Array.from(wave, (sample) => (sample / peak) * 30_000);
}

/** Mono 16-bit PCM. */
function wav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, new Uint8Array(samples.buffer)]);
}

await mkdir(folder, { recursive: true });
for (const { name, size, opaque, svg } of images) {
  const image = sharp(Buffer.from(svg)).resize(size);
  await (opaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(join(folder, `${name}.png`));
}
await writeFile(join(folder, 'new-order.wav'), wav(chime()));
