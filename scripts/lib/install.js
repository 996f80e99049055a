// Runs before anything is installed, so it uses Node's own modules only.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { root, run, step } from './run.js';

/** @param {string} file */
const readJson = (file) => JSON.parse(readFileSync(path.join(root, file), 'utf8'));

function checkNode() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    throw new Error(`This needs Node ${oldest} or later, and you have ${process.versions.node}.`);
  }
}

/** npm writes its record of what it installed last, so an interrupted install has none. */
function isInstalled() {
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(path.join(root, record))) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([place, { version, optional, devOptional }]) =>
      !place.includes('node_modules') ||
      (installed[place] ? installed[place].version === version : optional || devOptional),
  );
}

/** @returns {Promise<void>} */
export async function ensureInstalled() {
  checkNode();
  if (isInstalled()) return;
  await step('Installing packages', () =>
    // An `npm install -g` that led here passes its flag on.
    run(['npm', 'ci', '--global=false', '--include=dev', '--no-audit', '--no-fund', '--loglevel=error']),
  );
}
