import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { execFileSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';

const DEBIAN_FOLDER = '/usr/lib/postgresql';
const NOBODY = 65_534;

/** @returns {string | undefined} The folder of PostgreSQL's programs, which Debian keeps off the PATH. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort().reverse() : [];
  const initdb = [
    which.sync('initdb', { nothrow: true }),
    ...versions.map((version) => `${DEBIAN_FOLDER}/${version}/bin/initdb`),
  ].find((file) => file && existsSync(file));
  return initdb ? path.dirname(realpathSync(initdb)) : undefined;
}

/**
 * Starts a throw-away server that listens only on a socket in its own folder.
 * `crash` ends it without a checkpoint, so that `start` has to recover from its log.
 * @param {string} programs
 * @param {{ durable?: boolean }} [options] A durable one waits for the disk at each commit, as a real one does.
 * @returns {{ url: string, crash(): void, start(): void, stop(): void }}
 */
export function startPostgres(programs, { durable = false } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'burger-pg-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (owner) chownSync(folder, NOBODY, NOBODY);

  /** @type {(program: string, ...args: string[]) => void} */
  const call = (program, ...args) =>
    void execFileSync(path.join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...owner });

  call('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  const settings = `-k '${folder}' -p 5432 -c listen_addresses='' -c fsync=${durable} -c max_connections=300`;
  const start = () => call('pg_ctl', '--log=log', '--wait', '-o', settings, 'start');
  const crash = () => call('pg_ctl', '--mode=immediate', 'stop');
  start();

  return {
    url: `postgres://postgres@localhost:5432/postgres?host=${encodeURIComponent(folder)}`,
    crash,
    start,
    stop() {
      if (existsSync(path.join(folder, 'data/postmaster.pid'))) crash();

      rmSync(folder, { recursive: true, force: true });
    },
  };
}
