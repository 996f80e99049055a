import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { inspect } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { applePay, requestFor, startRig } from '../../demo/sandbox/testing/rig';
import { createMoyasar } from './index';
import { declineCodeOf } from './answers';
import { ProcessorLockout, ProcessorRefusal, ProcessorUnreachable } from '../processor';

const keys = { secretKey: 'sk_test_a', publishableKey: 'pk_test_a', webhookSecret: 'shared' };
const patiently = { timeout: 30_000 };

/** An adapter whose every call gets the same answer. */
async function answering(status: number, body: unknown) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const server = createServer((_request, response) => response.writeHead(status).end(text));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return createMoyasar({ ...keys, baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1` });
}

describe.each([
  { fault: 'timeout', done: false, timeoutMs: 1_000 },
  { fault: 'error', done: false, timeoutMs: 30_000 },
  { fault: 'drop', done: true, timeoutMs: 30_000 },
  { fault: 'late', done: true, timeoutMs: 1_000 },
] as const)('$fault', ({ fault, done, timeoutMs }) => {
  test('leaves each outcome unknown, and a retry moves the money once', async () => {
    const { sandbox, processor, adapter, paid, savedCard, held } = await startRig();
    const hasty = adapter({ timeoutMs });
    const [request, earlier, token] = [requestFor(applePay()), await paid(), await savedCard()];
    for (const call of ['charge', 'refund', 'fetch', 'token'] as const) sandbox.failNext(call, fault);

    const calls = [
      hasty.charge(request),
      hasty.refund(earlier.id, 1_000),
      hasty.fetchCharge(earlier.id),
      hasty.fetchToken(token),
    ];
    await Promise.all(calls.map((call) => expect(call).rejects.toThrow(ProcessorUnreachable)));
    await expect.poll(held, patiently).toBe(done ? 8_100 : 4_550);

    sandbox.clearFaults();
    await processor.charge(request);
    expect(held()).toBe(done ? 8_100 : 9_100);
  });
});

test.each(['error', 'drop'] as const)('a reversal gets past a void that ends in %s', async (fault) => {
  const { sandbox, processor, paid, held } = await startRig();
  const { id } = await paid();
  sandbox.failNext('void', fault);
  expect(await processor.reverse(id)).toMatchObject({ refunded: 4_550 });
  expect(held()).toBe(0);
});

test('a reversal is refused only if its void was answered too', async () => {
  const { sandbox, processor, paid } = await startRig();
  const { id } = await paid();
  for (const [fault, outcome] of [
    ['error', ProcessorUnreachable],
    ['refuse', ProcessorRefusal],
  ] as const) {
    sandbox.failNext('void', fault);
    sandbox.failNext('refund', 'refuse');
    await expect(processor.reverse(id)).rejects.toThrow(outcome);
  }
});

describe('odd answers', () => {
  test.each([401, 403, 405])('%i refuses a charge but says nothing of a payment', async (status) => {
    const processor = await answering(status, { type: 'api_error' });
    await expect(processor.charge(requestFor(applePay()))).rejects.toThrow(ProcessorLockout);
    await expect(processor.fetchCharge('a')).rejects.toThrow(ProcessorUnreachable);
    await expect(processor.refund('a', 100)).rejects.toThrow(ProcessorUnreachable);
    await expect(processor.reverse('a')).rejects.toThrow(ProcessorUnreachable);
    await expect(processor.fetchToken('a')).rejects.toThrow(ProcessorUnreachable);
    await expect(processor.deleteToken('a')).rejects.toThrow(ProcessorUnreachable);
  });

  test.each([
    [429, { type: 'rate_limit_error' }],
    [503, ''],
    [404, '<h1>A proxy’s page</h1>'],
    [200, '<h1>Maintenance</h1>'],
    [201, { id: 'a', status: 'paid' }],
  ])('%i %j leaves the outcome unknown', async (status, body) => {
    const processor = await answering(status, body);
    await expect(processor.charge(requestFor(applePay()))).rejects.toThrow(ProcessorUnreachable);
    await expect(processor.fetchCharge('a')).rejects.toThrow(ProcessorUnreachable);
    await expect(processor.refund('a', 100)).rejects.toThrow(ProcessorUnreachable);
  });

  test.each([
    ['captured', 'paid'],
    ['authorized', 'held'],
    ['something_new', 'pending'],
  ])('status %s is %s', async (status, state) => {
    const source = { transaction_url: 'mailto:bank' };
    const processor = await answering(200, {
      id: 'a',
      status,
      amount: 100,
      currency: 'SAR',
      refunded: 0,
      source,
    });
    expect(await processor.fetchCharge('a')).toMatchObject({ state, actionUrl: null, lastFour: null });
  });

  test.each([
    ['DECLINED: STOLEN CARD', 'card_declined'],
    ['TIMED OUT', 'card_declined'],
    ['3DS: The card has expired.', 'card_expired'],
    ['3DS: Invalid card number.', 'card_unusable'],
    ['3DS: request timed out.', 'challenge_unavailable'],
    ['3-D Secure transaction attempt failed (CARD_NOT_ENROLLED)', 'challenge_unavailable'],
    ['3DS: Security failure.', 'challenge_failed'],
    ['Allowed time frame for transaction has been expired', 'challenge_cancelled'],
  ])('"%s" is %s', (message, code) => {
    expect(declineCodeOf(message)).toBe(code);
  });
});

test('errors carry neither key nor token', async () => {
  const { sandbox, processor } = await startRig();
  const token = 'token_private';
  const refused = await processor
    .charge(requestFor({ kind: 'token', token, challenge: true }))
    .catch(inspect);
  sandbox.failNext('token', 'drop');
  const lost = await processor.fetchToken(token).catch(inspect);

  expect(`${refused}${lost}`).toMatch(/400 invalid_request_error.*did not answer/s);
  expect(`${refused}${lost}`).not.toMatch(/token_private|sk_test/);
});

test.each([
  [{ type: 'payment_paid', data: { id: 'a' } }, { chargeId: 'a' }],
  [{ type: 'webhook_verification', data: { verification_code: 123456 } }, { verificationCode: '123456' }],
  [{ type: 'payout_paid', data: { id: 'a' } }, { ignored: true }],
  [{ type: 'payment_paid', data: {} }, null],
  [{ type: 'payment_paid', data: { id: 'a' }, secret_token: 'wrong' }, null],
  [{ type: 'payment_paid', data: { id: 'a' }, secret_token: undefined }, null],
])('webhook %j reads as %j', (body, reading) => {
  const processor = createMoyasar({ ...keys, baseUrl: 'http://127.0.0.1/v1' });
  expect(processor.readWebhook({ secret_token: 'shared', ...body })).toEqual(reading);
});
