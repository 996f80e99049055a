// npm runs this after every install in a checkout, and when it packs a git dependency. Only the last needs a build.
import { existsSync, realpathSync, unlinkSync } from 'node:fs';
import path from 'node:path';
import { quit, root, run } from './lib/run.js';

const { npm_config_local_prefix: project = root, npm_config_global_prefix: prefix = '' } = process.env;

/** @param {string} place */
const isThisFolder = (place) => existsSync(place) && realpathSync(place) === realpathSync(root);

/**
 * For `npm install -g GIT-URL`, npm links the package to its temporary clone, unpacks through that link and then
 * deletes the clone. A copy in the link's place is what `--install-links` would have made.
 */
async function replaceLinkToClone() {
  const link = path.join(prefix, 'lib/node_modules/burger-ordering');
  if (!isThisFolder(link)) return;
  unlinkSync(link);
  await run(['npm', 'install', '--global', '--install-links', '--ignore-scripts', '--no-audit', root]);
}

if (!isThisFolder(project)) {
  await import('./build.js');
  if (process.env.npm_config_global) await replaceLinkToClone().catch(quit);
}
