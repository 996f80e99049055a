// Installs the package outside the checkout in each way named, and orders from its demo. Git installs the last commit.
import assert from 'node:assert/strict';
import { accessSync, constants, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Menu } from '@burger/domain';
import { createClient } from '../server/src/testing/client';
import { runProgram } from '../server/src/testing/program';
import { quit, root, run, step } from './lib/run.js';

const gitUrl = `git+${pathToFileURL(path.resolve(root)).href}`;

/** Resolves to the installed program. */
async function install(folder: string, source: string, global: boolean): Promise<string> {
  const quietly = ['--no-audit', '--no-fund', '--prefer-offline', '--loglevel=error'];
  await run(['npm', 'install', ...(global ? ['-g'] : []), '--prefix', folder, ...quietly, source], {
    cwd: folder,
  });
  return path.join(folder, global ? 'bin' : 'node_modules/.bin', 'burger-ordering');
}

const ways: Record<string, (folder: string) => Promise<string>> = {
  async tarball(folder) {
    await run(['npm', 'pack', '--loglevel=error', '--pack-destination', folder]);
    return install(folder, path.join(folder, ...readdirSync(folder)), true);
  },
  git: (folder) => install(folder, gitUrl, false),
  'git-global': (folder) => install(folder, gitUrl, true),
};

async function order(url: string): Promise<void> {
  const visitor = createClient(url);
  const customer = createClient(url, (await visitor.post('/demo/sign-in', { role: 'customer' })).body.token);
  const { items }: Menu = (await visitor.get('/menu')).body;
  const item = items.find(({ optionGroups }) => optionGroups.every(({ min }) => min === 0));
  assert(item, 'The menu has no item without a required choice.');

  const checkout = await customer.post('/checkouts', {
    cart: { lines: [{ itemId: item.id, qty: 1, optionIds: [] }], fulfilment: 'pickup' },
    expectedTotal: item.priceHalalas,
    payment: { method: 'cash' },
  });
  assert.equal((await customer.get(`/orders/${checkout.body.orderId}`)).body.status, 'placed');

  // Each of these needs a file or a package that lies outside the bundled server.
  const pass = (await customer.post('/stamps/pass')).body.url;
  for (const address of ['/', '/api/docs/static/swagger-ui.css', `/api/media/${item.photoKey}`, pass]) {
    assert.equal((await fetch(new URL(address, url))).status, 200, `${address} is not served.`);
  }
}

async function check(name: string): Promise<void> {
  const way = ways[name] ?? quit(new Error(`Choose from: ${Object.keys(ways).join(', ')}.`));
  const folder = mkdtempSync(path.join(tmpdir(), 'burger-install-'));
  try {
    const program = await way(folder);
    accessSync(program, constants.X_OK);
    const demo = runProgram(['demo'], { DATA_DIR: path.join(folder, 'data') }, program);
    await demo.listening().then(order).finally(demo.stop);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

const named = process.argv.slice(2);
for (const name of named.length > 0 ? named : Object.keys(ways)) {
  await step(`Installing from ${name} and ordering`, () => check(name)).catch(quit);
}
