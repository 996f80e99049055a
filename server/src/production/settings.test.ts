import { X509Certificate } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { makePassSigner } from '../demo/pass-signer';
import { readProductionSettings } from './settings';

const complete = {
  DATABASE_URL: 'postgres://localhost/burgers',
  SIGNING_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://order.example/',
  CODE_GATEWAY_URL: 'https://sms.example/send',
};

test('everything that is missing is named at once', () => {
  expect(() => readProductionSettings({ SIGNING_SECRET: ' ', MOYASAR_SECRET_KEY: 'sk_test_1' })).toThrow(
    /DATABASE_URL is not set\s+SIGNING_SECRET is not set\s+PUBLIC_URL is not set\s+CODE_GATEWAY_URL is not set\s+MOYASAR_PUBLISHABLE_KEY is not set\s+MOYASAR_WEBHOOK_SECRET is not set$/,
  );
});

test('four settings are enough, and the server then listens on loopback', () => {
  expect(readProductionSettings(complete)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    PUBLIC_URL: 'https://order.example',
  });
});

test.each([
  ['SIGNING_SECRET', 'hunter2'],
  ['PUBLIC_URL', 'http://order.example'],
  ['PUBLIC_URL', 'https://order.example/app'],
  ['PORT', 'eighty'],
  ['IOS_APP_ID', 'sa.olaya.burger'],
  ['ANDROID_APP_SHA256', 'AB:CD'],
  ['TRUST_PROXY', 'true'],
  ['CODE_GATEWAY_URL', 'http://localhost.example/send'],
  ['CODE_GATEWAY_HEADERS', 'Bearer abc'],
  ['CODE_GATEWAY_BODY', '{"to":"{phone}"}'],
  ['CODE_GATEWAY_BODY', '{"to":"{number}","text":"{message}"}'],
  ['DATABASE_URL', 'postgres://burgers:p#w/1@localhost/burgers'],
  ['MOYASAR_PUBLISHABLE_KEY', 'sk_live_1'],
  ['APPLE_PAY_DOMAIN_FILE', 'no/such/file'],
])('%s=%s is refused by name, without repeating it', (name, value) => {
  const read = () => readProductionSettings({ ...complete, [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow(value);
});

test("the Wallet pass's files are checked before a customer asks for one", () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'burger-pass-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  function saved(name: string, content: string | Buffer) {
    writeFileSync(path.join(folder, name), content);
    return path.join(folder, name);
  }
  const { certificate, key } = makePassSigner();
  const read = (changes = {}) =>
    readProductionSettings({
      ...complete,
      PASS_TYPE_ID: 'pass.example.burger',
      PASS_TEAM_ID: 'TEAM000000',
      PASS_CERTIFICATE_FILE: saved('pass.pem', certificate),
      PASS_KEY_FILE: saved('pass.key', key),
      PASS_APPLE_CERTIFICATE_FILE: saved('apple.pem', certificate),
      ...changes,
    });

  expect(read().PASS_KEY_FILE).toBe(key);
  const asDownloaded = saved('apple.cer', new X509Certificate(certificate).raw);
  expect(() => read({ PASS_APPLE_CERTIFICATE_FILE: asDownloaded })).toThrow(
    'PASS_APPLE_CERTIFICATE_FILE must',
  );
  expect(() => read({ PASS_KEY_FILE: saved('other.key', makePassSigner().key) })).toThrow(
    'PASS_KEY_FILE must',
  );
});
