import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MINUTE } from '@burger/domain';
import { unzipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { useRestaurant } from '../testing/ordering';

const shop = useRestaurant();
const json = (bytes) => JSON.parse(Buffer.from(bytes).toString());

async function download(customer) {
  const response = await fetch((await customer.post('/stamps/pass')).body.url);
  expect(response.headers.get('content-type')).toBe('application/vnd.apple.pkpass');
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

test('openssl verifies the signature, and the manifest covers every file', async () => {
  const { signature, 'manifest.json': manifest, ...files } = await download(await shop.signIn());
  expect(Object.keys(files)).toEqual(
    expect.arrayContaining(['pass.json', 'icon.png', 'icon@2x.png', 'logo.png']),
  );
  expect(json(manifest)).toEqual(
    Object.fromEntries(Object.entries(files).map(([name, bytes]) => [name, hash('sha1', bytes)])),
  );

  const cwd = mkdtempSync(path.join(tmpdir(), 'pass-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  for (const [name, content] of Object.entries({
    signature,
    manifest,
    authority: shop.ctx.config.pass.certificate,
  }))
    writeFileSync(path.join(cwd, name), content);
  const verify =
    'cms -verify -binary -inform DER -in signature -content manifest -CAfile authority -purpose any';
  const openssl = (command: string) => execFileSync('openssl', command.split(' '), { cwd, stdio: 'pipe' });
  expect(json(openssl(verify))).toEqual(json(manifest));
  expect(String(openssl('cms -cmsout -print -inform DER -in signature'))).toContain('signingTime');

  writeFileSync(path.join(cwd, 'manifest'), '{}');
  expect(() => openssl(verify)).toThrow(/verification failure/i);
});

test("the pass has every key that Wallet requires, and the theme's colours in Wallet's form", async () => {
  const customer = await shop.signIn();
  await customer.patch('/me', { locale: 'ar' });
  expect(json((await download(customer))['pass.json'])).toMatchObject({
    formatVersion: 1,
    passTypeIdentifier: expect.stringMatching(/^pass\./),
    teamIdentifier: shop.ctx.config.pass.teamId,
    serialNumber: expect.any(String),
    organizationName: (await customer.get('/branch')).body.nameAr,
    description: 'بطاقة الأختام',
    backgroundColor: 'rgb(255, 252, 245)',
    foregroundColor: 'rgb(34, 40, 27)',
    labelColor: 'rgb(84, 109, 54)',
    storeCard: { primaryFields: [{ key: 'stamps', value: '0 من 10' }] },
  });
});

test('adding it again keeps the serial and refreshes the stamps', async () => {
  const customer = await shop.signIn();
  const { serialNumber } = json((await download(customer))['pass.json']);
  await shop.complete(await shop.order(customer, { method: 'cash' }));
  expect(json((await download(customer))['pass.json'])).toMatchObject({
    serialNumber,
    description: 'Stamp card',
    storeCard: { primaryFields: [{ value: '1 of 10' }] },
  });
});

test('a link that was changed or is five minutes old opens nothing', async () => {
  const { url } = (await (await shop.signIn()).post('/stamps/pass')).body;
  expect((await fetch(url.replace('_en_', '_ar_'))).status).toBe(404);
  await shop.advance(5 * MINUTE);
  expect((await fetch(url)).status).toBe(404);
});
