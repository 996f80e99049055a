import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { ensureWebBuilt } from './build.js';
import { ensureChromium } from './chromium.js';
import { findNginx } from './nginx.js';
import { findPostgres, startPostgres } from './postgres.js';
import { expoSettings, root, succeeds } from './run.js';

/** @typedef {{ passed: number, failed: number, skipped: number, note?: string }} Tally */

const report = path.join(root, '.cache/report.json');
const workers = `--maxWorkers=${Math.min(availableParallelism(), 4)}`;

/** These tests never touch the database that is under test, so one run of them is enough. */
const withoutPostgres = ['demo/{sample-menu,sandbox}/**', 'demo/start.test.ts', 'payments/moyasar/**'];

/** @type {(command: string[], options?: import('./run.js').Options) => Promise<Tally>} */
async function check(command, options) {
  const passed = Number(await succeeds(command, options));
  return { passed, failed: 1 - passed, skipped: 0 };
}

/**
 * Reads the runner's report. A runner that fails outside any test still counts as a failure.
 * @param {string[]} command
 * @param {import('./run.js').Options} [options]
 * @returns {Promise<Tally>}
 */
async function suite(command, options) {
  mkdirSync(path.dirname(report), { recursive: true });
  rmSync(report, { force: true });
  const ok = await succeeds(command, options);
  if (!existsSync(report)) return { passed: 0, failed: 1, skipped: 0, note: 'no report' };

  // Playwright writes `stats`. Vitest's report has the shape of Jest's.
  const { stats, numPassedTests, numFailedTests, numPendingTests, numTodoTests } = JSON.parse(
    readFileSync(report, 'utf8'),
  );
  const tally = stats
    ? { passed: stats.expected, failed: stats.unexpected + stats.flaky, skipped: stats.skipped }
    : { passed: numPassedTests, failed: numFailedTests, skipped: numPendingTests + numTodoTests };
  return { ...tally, failed: Math.max(tally.failed, ok ? 0 : 1) };
}

/** @type {(filters: string[], databaseUrl: string) => Promise<Tally>} */
const vitest = (filters, databaseUrl) =>
  suite(
    [
      'npx',
      'vitest',
      'run',
      ...filters,
      workers,
      '--reporter=default',
      '--reporter=json',
      `--outputFile=${report}`,
    ],
    {
      env: { TEST_DATABASE_URL: databaseUrl },
    },
  );

/** @type {(program: string) => Tally} */
const without = (program) => ({ passed: 0, failed: 0, skipped: 1, note: `${program} is not installed` });

/** @type {(filters: string[]) => Promise<Tally>} */
async function vitestOnPostgres(filters) {
  const programs = findPostgres();
  if (!programs) return without('PostgreSQL');
  const { url, stop } = startPostgres(programs);
  process.once('exit', stop);
  return vitest(filters, url);
}

/** @type {Record<string, () => Promise<Tally>>} */
export const stages = {
  format: () => check(['npx', 'prettier', '--check', '.', '--log-level=warn']),
  lint: () => check(['npm', 'run', '--silent', 'lint']),
  imports: () => check(['npm', 'run', '--silent', 'imports']),
  types: () => check(['npm', 'run', '--silent', 'types']),
  server: () => vitest([], ''),
  postgres: () =>
    vitestOnPostgres([
      'server/',
      'deploy/backup',
      ...withoutPostgres.map((files) => `--exclude=server/src/${files}`),
    ]),
  nginx: async () => (findNginx() ? vitestOnPostgres(['deploy/nginx']) : without('nginx')),
  app: () =>
    suite(['npx', 'jest', workers, '--json', `--outputFile=${report}`], { cwd: path.join(root, 'app') }),
  async browser() {
    await ensureChromium();
    await ensureWebBuilt();
    return suite(['npx', 'playwright', 'test', '--reporter=list,json'], {
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
    });
  },
};

/** @type {typeof stages} */
export const ciStages = {
  package: () => check(['npm', 'run', '--silent', 'check:install', 'tarball']),
  // Hermes's compiler does not run on Arm Linux, and the bundles prove the imports without it.
  phones: () =>
    check(
      ['npx', 'expo', 'export', '--platform=ios', '--platform=android', '--no-bytecode', '--output-dir=dist'],
      {
        cwd: path.join(root, 'app'),
        env: expoSettings,
      },
    ),
};
