import { cp, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { root } from '../scripts/lib/run.js';
import { type Demo, expect, test } from './testing';
import { payerOf } from './testing/payer';
import { openProcessor } from './testing/processor';

/** The first twelve digits of each card that is typed below, however they are grouped. */
const cardNumber = /4201\D{0,3}32(01|12)\D{0,3}(1111|3441)/;

/** Every row of every table, from a copy, since the running demo holds its own folder. */
async function readTables(demo: Demo, copy: string) {
  await cp(path.join(demo.folder, 'database'), copy, { recursive: true });
  const database = await PGlite.create(copy);
  const { rows } = await database.query<{ name: string }>(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname !~ '^(pg_|information)'",
  );
  const tables = {};
  for (const { name } of rows) tables[name] = (await database.query(`select * from ${name}`)).rows;
  await database.close();
  return tables;
}

async function readWebBuild() {
  const entries = await readdir(path.join(root, 'dist/web'), { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile() && /\.(js|json|html|map)$/.test(entry.name));
  return (await Promise.all(files.map((file) => readFile(path.join(file.parentPath, file.name))))).join();
}

test('no card number reaches our server or stays on the device, and no secret reaches the app', async ({
  demo,
  openAs,
}, testInfo) => {
  const customer = await demo.signIn();
  const { keys } = await openProcessor(demo);
  const page = await openAs(customer, { path: '/api/health' });
  const sara = payerOf(page, customer, 'en');

  const toUs: string[] = [];
  const toProcessor: string[] = [];
  const answers: string[] = [];
  const printed: string[] = [];
  page.on('console', (message) => printed.push(message.text()));
  page.on('request', (request) =>
    (request.url().startsWith(demo.url) ? toUs : toProcessor).push(
      JSON.stringify([request.url(), request.headers(), request.postData()]),
    ),
  );
  page.on('websocket', (socket) => {
    socket.on('framesent', ({ payload }) => toUs.push(String(payload)));
    socket.on('framereceived', ({ payload }) => answers.push(String(payload)));
  });
  await page.route(/\/api\/(?!media)/, async (route) => {
    const response = await route.fetch();
    answers.push(JSON.stringify(response.headers()), await response.text());
    await route.fulfill({ response });
  });

  await page.goto('/');
  await sara.reachCheckout();
  await sara.payByTestCard('declined');
  await sara.answerBank('Approve');
  await sara.sees('errors.card_declined');
  await page.getByRole('checkbox', { name: sara.t('checkout.card.save') }).click();
  await sara.payByTestCard('approved');
  await sara.answerBank('Approve');
  await expect(page.frameLocator('iframe').getByText('Food order')).toBeVisible();
  const keptWhilePaying = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await sara.answerBank('Approve');
  await sara.tracksOrder(1);
  await page.unrouteAll({ behavior: 'wait' });
  answers.push(JSON.stringify((await customer.get('/cards')).body));

  const kept = keptWhilePaying + JSON.stringify(await page.context().storageState({ indexedDB: true }));
  const tables = await readTables(demo, testInfo.outputPath('database'));
  const [{ token: savedToken }] = tables['public.saved_cards'].filter((card) => card.user_id === customer.id);
  const [{ demo_secret: signingSecret }] = tables['public.installation'];

  // Each search is first shown to be looking at the right thing.
  expect(toProcessor.join()).toMatch(cardNumber);
  expect(toUs.join()).toContain(savedToken);
  expect(answers.join()).toContain(keys.publishableKey);
  expect(kept).toContain('actionUrl');

  const places = { toUs, tables, log: demo.log(), kept, printed };
  for (const [name, place] of Object.entries(places))
    expect(cardNumber.test(JSON.stringify(place)), `a card number in ${name}`).toBe(false);

  const received = answers.join() + kept + (await readWebBuild());
  const secrets = { secretKey: keys.secretKey, webhookSecret: keys.webhookSecret, signingSecret, savedToken };
  for (const [name, secret] of Object.entries(secrets))
    expect(received.includes(secret), `${name} in the app`).toBe(false);
  expect(/sk_(test|live)_\w/.test(received), 'a secret key in the app').toBe(false);
});
