import { expect, test } from 'vitest';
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
  ['MOYASAR_PUBLISHABLE_KEY', 'sk_live_1'],
  ['APPLE_PAY_DOMAIN_FILE', 'no/such/file'],
])('%s=%s is refused by name, without repeating it', (name, value) => {
  const read = () => readProductionSettings({ ...complete, [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow(value);
});
