import { ensureServerBuilt, ensureWebBuilt } from './lib/build.js';
import { ensureInstalled } from './lib/install.js';
import { quit } from './lib/run.js';

await ensureInstalled().then(ensureServerBuilt).then(ensureWebBuilt).catch(quit);
