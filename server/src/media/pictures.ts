import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { limits, longestSide, type PhotoSize, SECOND } from '@burger/domain';
import { Refusal } from '../platform/errors';

export type Renditions = Record<PhotoSize, Buffer>;
type Outcome = Renditions | 'photo_invalid' | 'photo_too_large' | 'photo_too_heavy';

/** The first bytes of JPEG, PNG and WebP, in hex. No other decoder ever sees an upload. */
const acceptedStart = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const LINGER = 2 * SECOND;
const LONGEST_RENDER = 30 * SECOND;
const MEGABYTE = 2 ** 20;
/** Uploads wait their turn in this process's memory. */
const MOST_BYTES_IN_LINE = 4 * limits.photoBytes;

let renderer: ChildProcess | undefined;
let dismissal: NodeJS.Timeout | undefined;
let lastInLine: Promise<unknown> = Promise.resolve();
let bytesInLine = 0;

/** What is free on the machine or in its container, less room for the rest. Small photos always fit. */
const memoryForDecoding = (): number => Math.max(32 * MEGABYTE, process.availableMemory() - 200 * MEGABYTE);

function startRenderer(): ChildProcess {
  const child = fork(new URL('render-process.js', import.meta.url), {
    execArgv: [],
    serialization: 'advanced',
  });
  return child.once('exit', () => renderer === child && (renderer = undefined));
}

/** Decoders keep the memory that they once needed, so they get a process that ends soon after the last upload. */
async function renderAside(file: Buffer): Promise<Outcome> {
  clearTimeout(dismissal);
  const child = (renderer = renderer?.connected ? renderer : startRenderer());
  const deadline = setTimeout(() => child.kill('SIGKILL'), LONGEST_RENDER);
  const done = new AbortController();
  try {
    // Without a callback, a renderer that dies while it is handed the photo would raise an error in this process.
    child.send(
      { file, longestSide, mostPixels: limits.photoPixels, mostMemory: memoryForDecoding() },
      () => {},
    );
    return await Promise.race([
      once(child, 'message', done).then(([outcome]) => outcome),
      once(child, 'exit', done).then(([code, signal]) => {
        if (!signal) throw new Error(`The photo renderer ended with ${code}`);
        // It is killed for want of memory or time. Any other signal is a decoder's crash.
        return signal === 'SIGKILL' ? 'photo_too_heavy' : 'photo_invalid';
      }),
    ]);
  } finally {
    done.abort();
    clearTimeout(deadline);
    dismissal = setTimeout(() => child.connected && child.disconnect(), LINGER);
  }
}

export function refuseUnreadable(): never {
  throw new Refusal('photo_invalid');
}

/** One at a time, which bounds the memory that uploads can take. */
export async function renderUpload(file: Buffer): Promise<Renditions> {
  if (!acceptedStart.test(file.toString('hex', 0, 12))) refuseUnreadable();
  if (bytesInLine + file.length > MOST_BYTES_IN_LINE) throw new Refusal('too_many_photos');
  bytesInLine += file.length;
  const turn = lastInLine.then(() => renderAside(file)).finally(() => (bytesInLine -= file.length));
  lastInLine = turn.catch(() => {});
  const outcome = await turn;
  if (typeof outcome === 'string') throw new Refusal(outcome);
  return outcome;
}
