import { once } from 'node:events';
import { appendFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ProcessorRefusal, ProcessorUnreachable } from '../../payments/processor';
import { answerBank, APPROVED_CARD, applePay, requestFor, startRig } from './testing/rig';

const patiently = { timeout: 30_000 };

async function newStateFile() {
  const folder = await mkdtemp(join(tmpdir(), 'sandbox-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return join(folder, 'state.jsonl');
}

/** A webhook endpoint that answers with the given statuses in turn, then with 200. */
async function startReceiver(...statuses: number[]) {
  const received: unknown[] = [];
  const server = createServer(async (request, response) => {
    received.push(await json(request));
    response.writeHead(statuses.shift() ?? 200).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { received, webhookUrl: () => `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

describe('the API', () => {
  test.each([
    { name: 'Sara' },
    { name: 'سارة علي' },
    { number: '4111111111111112' },
    { year: 2026 },
    { month: 13 },
    { cvc: '12' },
    { callback_url: undefined },
  ])('names the field at fault in %j', async (changes) => {
    const { status, body } = await (await startRig()).tokenise(changes);
    expect([status, body.type]).toEqual([400, 'validation_error']);
    expect(Object.keys(body.errors)).toEqual(Object.keys(changes));
  });

  test('tells the kinds of key apart', async () => {
    const { post, paid, tokenise } = await startRig();
    expect((await tokenise({}, 'pk_test_other')).status).toBe(401);
    expect((await post(`/v1/payments/${(await paid()).id}/refund`, {})).status).toBe(403);
  });

  test('opens an Apple Pay session for its own key only', async () => {
    const { post, sandbox } = await startRig();
    const merchant = {
      validation_url: 'http://127.0.0.1/',
      display_name: 'Burgers',
      domain_name: 'localhost',
    };
    const open = (key: string) => post('/v1/applepay/initiate', { ...merchant, publishable_api_key: key });
    expect((await open(sandbox.keys.publishableKey)).body).toMatchObject({ domainName: 'localhost' });
    expect((await open('pk_test_other')).status).toBe(401);
  });

  test('takes faults over HTTP, one call each', async () => {
    const { post, paid } = await startRig();
    expect((await post('/sandbox/faults', { call: 'charge', fault: 'fire' })).status).toBe(400);
    await post('/sandbox/faults', { call: 'charge', fault: 'error' });
    await expect(paid()).rejects.toThrow(ProcessorUnreachable);
    expect(await paid()).toMatchObject({ state: 'paid' });
  });

  test("shows a description as text on the bank's page", async () => {
    const { processor, newCard } = await startRig();
    const { actionUrl } = await processor.charge(
      requestFor(await newCard(), { description: '<b>Lunch</b>' }),
    );
    const page = await (await fetch(actionUrl!)).text();
    expect(page).toContain('45.50 SAR');
    expect(page).toContain('&#60;b&#62;Lunch');
  });
});

describe('webhooks', () => {
  test('go out by themselves, and again until accepted', async () => {
    const { received, webhookUrl } = await startReceiver(500);
    const { processor, paid } = await startRig({ webhookUrl });
    const { id } = await paid();
    await expect.poll(() => received.length, patiently).toBe(2);
    expect(received.map(processor.readWebhook)).toEqual([{ chargeId: id }, { chargeId: id }]);
  });

  test('can be held, then sent in copies', async () => {
    const { received, webhookUrl } = await startReceiver();
    const { sandbox, processor, paid } = await startRig({ webhookUrl });
    sandbox.holdWebhooks(true);
    await processor.reverse((await paid()).id);
    expect(received).toEqual([]);

    await sandbox.deliverWebhooks({ repeat: 2 });
    await sandbox.deliverWebhooks();
    const types = ['payment_paid', 'payment_paid', 'payment_voided', 'payment_voided'];
    expect(received).toMatchObject(types.map((type) => ({ type })));
  });
});

describe('the state file', () => {
  test('keeps keys, cards, payments and unsent webhooks through a torn write', async () => {
    const { received, webhookUrl } = await startReceiver();
    const stateFile = await newStateFile();
    const first = await startRig({ stateFile, webhookUrl });
    first.sandbox.holdWebhooks(true);
    const [token, spent] = [await first.savedCard(), applePay()];
    await first.processor.charge(requestFor(spent));
    const pending = await first.processor.charge(requestFor(await first.newCard()));
    await first.sandbox.close();
    await appendFile(stateFile, '["payments","half a li');

    const second = await startRig({ stateFile, webhookUrl });
    expect(second.sandbox.keys).toEqual(first.sandbox.keys);
    await expect.poll(() => received.length, patiently).toBe(1);
    await answerBank((await second.processor.fetchCharge(pending.id))!.actionUrl);
    expect(await second.processor.fetchToken(token)).toMatchObject({ active: true });
    await expect(second.processor.charge(requestFor(spent))).rejects.toThrow(ProcessorRefusal);
    await second.sandbox.close();

    expect((await startRig({ stateFile })).held()).toBe(9_100);
    expect(await readFile(stateFile, 'utf8')).not.toContain(APPROVED_CARD);
  });

  test('brings back the same port while it is free', async () => {
    const stateFile = await newStateFile();
    const first = await startRig({ stateFile });
    await first.sandbox.close();
    const second = await startRig({ stateFile });
    const third = await startRig({ stateFile });

    expect(second.sandbox.url).toBe(first.sandbox.url);
    expect(await third.paid()).toMatchObject({ state: 'paid' });
    expect(third.sandbox.url).not.toBe(first.sandbox.url);
  });
});
