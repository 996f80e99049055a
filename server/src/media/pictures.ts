import { type ChildProcess, fork } from 'node:child_process';
import { limits, longestSide, type PhotoSize, SECOND } from '@burger/domain';
import { Refusal } from '../platform/errors';

export type Renditions = Record<PhotoSize, Buffer>;
type Outcome = Renditions | 'photo_invalid' | 'photo_too_large';

/** The first bytes of JPEG, PNG and WebP, in hex. No other decoder ever sees an upload. */
const acceptedStart = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const LINGER = 2 * SECOND;

let renderer: ChildProcess | undefined;
let dismissal: NodeJS.Timeout | undefined;
let lastInLine: Promise<unknown> = Promise.resolve();

/** Decoders keep the memory that they once needed, so they get a process that ends soon after the last upload. */
async function renderAside(file: Buffer): Promise<Outcome> {
  clearTimeout(dismissal);
  const child = renderer?.connected
    ? renderer
    : fork(new URL('render-process.js', import.meta.url), { execArgv: [], serialization: 'advanced' });
  renderer = child;
  try {
    return await new Promise<Outcome>((resolve, reject) => {
      child.once('message', resolve).once('error', reject);
      // A signal means that this photo crashed its decoder, or took all the memory.
      child.once('exit', (code, signal) =>
        signal ? resolve('photo_invalid') : reject(new Error(`The photo renderer ended with ${code}`)),
      );
      child.send({ file, longestSide, mostPixels: limits.photoPixels });
    });
  } finally {
    for (const event of ['message', 'error', 'exit']) child.removeAllListeners(event);
    dismissal = setTimeout(() => child.connected && child.disconnect(), LINGER);
  }
}

export function refuseUnreadable(): never {
  throw new Refusal('photo_invalid');
}

/** One at a time, which bounds the memory that uploads can take. */
export async function renderUpload(file: Buffer): Promise<Renditions> {
  if (!acceptedStart.test(file.toString('hex', 0, 12))) refuseUnreadable();
  const turn = lastInLine.then(() => renderAside(file));
  lastInLine = turn.catch(() => {});
  const outcome = await turn;
  if (typeof outcome === 'string') throw new Refusal(outcome);
  return outcome;
}
