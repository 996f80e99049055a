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
 * @param {string} programs
 * @returns {{ url: string, stop(): void }}
 */
export function startPostgres(programs) {
  const folder = mkdtempSync(path.join(tmpdir(), 'burger-pg-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (owner) chownSync(folder, NOBODY, NOBODY);

  /** @type {(program: string, ...args: string[]) => void} */
  const call = (program, ...args) =>
    void execFileSync(path.join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...owner });

  call('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  const settings = `-k '${folder}' -p 5432 -c listen_addresses='' -c fsync=off -c max_connections=300`;
  call('pg_ctl', '--log=log', '--wait', '-o', settings, 'start');

  return {
    url: `postgres://postgres@localhost:5432/postgres?host=${encodeURIComponent(folder)}`,
    stop() {
      call('pg_ctl', '--mode=immediate', 'stop');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
