import fastify from 'fastify';
import { expect, test } from 'vitest';
import { appLinkSettings, serveAppLinks } from './app-links';

async function associationFiles(phoneApps) {
  const app = fastify();
  serveAppLinks(app, { phoneApps });
  return {
    apple: await app.inject('/.well-known/apple-app-site-association'),
    android: await app.inject('/.well-known/assetlinks.json'),
  };
}

test('each association file is JSON that names its app', async () => {
  const [upload, store] = ['ab', '0F'].map((byte) => Array(32).fill(byte).join(':'));
  const { apple, android } = await associationFiles({
    iosId: 'ABCDE12345.sa.olaya.burger',
    androidId: 'sa.olaya.burger',
    androidFingerprints: appLinkSettings.ANDROID_APP_SHA256.parse(`${upload}, ${store}`),
  });

  expect(apple.headers['content-type']).toMatch(/^application\/json/);
  expect(apple.json().applinks.details).toEqual([
    { appIDs: ['ABCDE12345.sa.olaya.burger'], components: [{ '/': '/group/*' }] },
  ]);
  expect(android.json()).toMatchObject([
    { target: { package_name: 'sa.olaya.burger', sha256_cert_fingerprints: [upload.toUpperCase(), store] } },
  ]);
});

test('a server that names no app serves neither', async () => {
  const { apple, android } = await associationFiles(undefined);
  expect([apple.statusCode, android.statusCode]).toEqual([404, 404]);
});
