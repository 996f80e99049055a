import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { request } from 'node:https';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { limits } from '@burger/domain';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { newPhone } from '../server/src/testing/client';
import { createTestDatabase } from '../server/src/testing/database';
import { listenAs, openBranch } from '../server/src/testing/first-night';
import { type Person, type ProductionRig, startProductionRig } from '../server/src/testing/production';
import { freePort, startNginx } from './testing/nginx';

let rig: ProductionRig;
let nginx: ReturnType<typeof startNginx>;
let plainUrl: string;
let staff: Person;

type Call = { body?: object; token?: string; from?: string; headers?: Record<string, string> };

/** `fetch` can neither trust one certificate nor choose the address that it calls from. */
async function call(route: string, { body, token, from, headers }: Call = {}) {
  const encoded = body instanceof FormData ? new Response(body) : Response.json(body ?? null);
  const sent = request(`${nginx.url}/api${route}`, {
    ca: nginx.certificate,
    localAddress: from,
    method: body ? 'POST' : 'GET',
    headers: {
      'content-type': encoded.headers.get('content-type')!,
      'idempotency-key': randomUUID(),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  }).end(body && Buffer.from(await encoded.arrayBuffer()));
  const [answer] = await once(sent, 'response');
  return { status: answer.statusCode, headers: answer.headers, body: JSON.parse(await text(answer)) };
}

function upload(bytes: Buffer) {
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(bytes)]), 'photo.png');
  return call('/media', { body, token: staff.token });
}

beforeAll(async () => {
  rig = await startProductionRig(await createTestDatabase());
  const portOf = ({ url }) => Number(new URL(url).port);
  const spare = await rig.addServer();
  const ports = { 80: await freePort(), 443: await freePort(), 3000: portOf(rig), 3001: portOf(spare) };
  nginx = startNginx(ports);
  plainUrl = `http://127.0.0.1:${ports[80]}`;
  staff = await rig.signInStaff();
  const health = () => call('/health').then(({ status }) => status, nginx.output);
  await vi.waitFor(async () => expect(await health()).toBe(200), 20_000);
});

afterAll(() => Promise.all([nginx?.stop(), rig?.close()]));

test('a customer signs in, orders and hears of the acceptance, all over TLS', async () => {
  const { orderPaidBy } = await openBranch(staff);
  const phone = newPhone();
  const sent = await call('/auth/code', { body: { phone } });
  expect(sent.headers['strict-transport-security']).toContain('max-age=');
  const { token } = (await call('/auth/verify', { body: { phone, code: rig.codes.get(phone) } })).body;
  const socket = await listenAs(token, nginx.url, { ca: nginx.certificate });

  const { orderId } = (await call('/checkouts', { body: orderPaidBy(), token })).body;
  await call(`/orders/${orderId}/status`, { body: { status: 'accepted' }, token: staff.token });
  await expect.poll(socket.heard).toContainEqual(['order:status', { orderId, status: 'accepted' }]);
});

test("the server sees the caller's own address, whatever the caller claims", async () => {
  const headers = { 'x-forwarded-for': '203.0.113.9' };
  await call('/auth/code', { body: { phone: newPhone() }, from: '127.0.0.7', headers });
  await expect.poll(rig.server.output).toContain('"ip":"127.0.0.7"');
  expect(rig.server.output()).not.toContain('203.0.113.9');
});

test('a photo of 15 MB gets through, and what is too large is refused by name', async () => {
  const raw = { width: 2280, height: 2280, channels: 3 } as const;
  const noise = await sharp(randomBytes(2280 * 2280 * 3), { raw })
    .png({ compressionLevel: 0 })
    .toBuffer();
  expect((await upload(Buffer.concat([noise], limits.photoBytes))).body).toEqual({ key: expect.any(String) });

  expect((await upload(Buffer.alloc(17 * 1024 * 1024))).body.error.code).toBe('photo_too_large');
  const essay = await call('/auth/code', { body: { phone: '5'.repeat(limits.requestBytes) } });
  expect(essay).toMatchObject({ status: 413, body: { error: { code: 'request_too_large' } } });
});

test("plain HTTP serves the certificate authority's challenge and redirects the rest", async () => {
  const challenges = path.join(nginx.folder, 'acme/.well-known/acme-challenge');
  await mkdir(challenges, { recursive: true });
  await writeFile(path.join(challenges, 'token'), 'proof');
  expect(await (await fetch(`${plainUrl}/.well-known/acme-challenge/token`)).text()).toBe('proof');

  const { headers } = await fetch(`${plainUrl}/orders`, { redirect: 'manual' });
  expect(headers.get('location')).toBe('https://127.0.0.1/orders');
});

test('the spare server takes over, also a POST, once the first has stopped', async () => {
  await rig.server.stop();
  expect((await call('/auth/code', { body: { phone: newPhone() } })).status).toBe(200);
});
