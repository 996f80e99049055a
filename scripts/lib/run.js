import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

export const expoSettings = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** @typedef {import('node:child_process').SpawnOptions} Options */

/**
 * Runs a program in the project's root, with `env` added to this one's.
 * @param {string[]} command
 * @param {Options} [options]
 * @returns {Promise<boolean>} Whether it succeeded.
 */
export function succeeds([program = '', ...args], options = {}) {
  const env = { ...process.env, ...options.env };
  // On Windows, npm is a batch file.
  const shell = process.platform === 'win32' && /^np[mx]$/.test(program);
  return new Promise((resolve) => {
    spawn(program, args, { cwd: root, stdio: 'inherit', shell, ...options, env })
      .on('error', (error) => {
        if (!options.signal?.aborted) console.error(error.message);
        resolve(false);
      })
      .on('exit', (code) => resolve(code === 0));
  });
}

/**
 * @param {string[]} command
 * @param {Options} [options]
 * @returns {Promise<void>}
 */
export async function run(command, options) {
  if (!(await succeeds(command, options))) throw new Error(`This command failed: ${command.join(' ')}`);
}

/**
 * Says what is under way, and every 15 seconds that it still is.
 * @param {string} title
 * @param {() => Promise<unknown>} work
 * @returns {Promise<void>}
 */
export async function step(title, work) {
  const started = Date.now();
  const seconds = () => Math.round((Date.now() - started) / 1000);
  console.log(`${title}…`);
  const ticker = setInterval(() => console.log(`${title}… ${seconds()} s`), 15_000);
  await work().finally(() => clearInterval(ticker));
  console.log(`${title}: done in ${seconds()} s`);
}

/**
 * @param {Error} error
 * @returns {never}
 */
export function quit(error) {
  console.error(`\n${error.message}`);
  process.exit(1);
}
