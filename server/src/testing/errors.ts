import { createLog } from '../platform/log';

/** A log that keeps only what went wrong unexpectedly: failed requests and failed sweeps. */
export function collectErrors() {
  const errors: string[] = [];
  return { errors, log: createLog('error', { write: (line) => void errors.push(line) }) };
}
