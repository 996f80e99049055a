import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import pg from 'pg';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createClient, newPhone } from '../testing/client';
import { createTestDatabase } from '../testing/database';
import { runProgram } from '../testing/program';

const texts: { authorization?: string; fields: URLSearchParams }[] = [];
let gatewayStatus = 200;
const gateway = createServer(async (request, response) => {
  texts.push({
    authorization: request.headers.authorization,
    fields: new URLSearchParams(await text(request)),
  });
  if (gatewayStatus) response.writeHead(gatewayStatus).end();
  else response.destroy();
});

let folder: string;
let settings: Record<string, string>;
let server: ReturnType<typeof runProgram>;
let url: string;

beforeAll(async () => {
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  folder = await mkdtemp(path.join(tmpdir(), 'burger-serve-'));
  await writeFile(path.join(folder, 'association'), '7B2270');
  settings = {
    DATABASE_URL: await createTestDatabase(),
    SIGNING_SECRET: 's'.repeat(32),
    PUBLIC_URL: 'https://order.example',
    CODE_GATEWAY_URL: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}`,
    CODE_GATEWAY_HEADERS: '{"Authorization":"Bearer gateway-key"}',
    CODE_GATEWAY_FORMAT: 'form',
    APPLE_PAY_DOMAIN_FILE: path.join(folder, 'association'),
  };
  server = runProgram(['serve'], settings);
  url = await server.listening();
});

afterAll(async () => {
  const { code } = await server.stop();
  gateway.close();
  await rm(folder, { recursive: true });
  expect(code).toBe(0);
});

const run = (...args: string[]) => runProgram(args, settings).ended;

async function signIn(phone: string) {
  const sent = await createClient(url).post('/auth/code', { phone, locale: 'en' });
  const code = /\d{6}/.exec(texts.at(-1)!.fields.get('text')!)![0];
  const { token } = (await createClient(url).post('/auth/verify', { phone, code })).body;
  return { sent, code, token, ...createClient(url, token) };
}

test('a code goes only to the gateway, and the log holds no secret', async () => {
  const phone = newPhone();
  const { sent, code, token, get } = await signIn(phone);
  expect(Object.keys(sent.body)).toEqual(['resendAt']);
  expect(texts.at(-1)!.authorization).toBe('Bearer gateway-key');
  expect(texts.at(-1)!.fields.get('to')).toBe(phone);
  expect((await get('/me')).body.phone).toBe(phone);

  await expect.poll(server.output).toContain('/api/auth/verify');
  expect(server.output()).not.toMatch(new RegExp(`\\b${code}\\b|${token}|${phone.slice(4)}|gateway-key`));
});

test('a code that the gateway refused can be asked for again at once', async () => {
  const phone = newPhone();
  gatewayStatus = 500;
  const refused = await createClient(url).post('/auth/code', { phone });
  gatewayStatus = 200;
  expect(refused).toMatchObject({ status: 503, body: { error: { code: 'code_not_sent' } } });
  expect((await signIn(phone)).sent.status).toBe(200);
});

test('the log says why the gateway gave no answer', async () => {
  gatewayStatus = 0;
  await createClient(url).post('/auth/code', { phone: newPhone() });
  gatewayStatus = 200;
  await expect.poll(server.output).toMatch(/The code gateway did not answer: (UND_ERR_SOCKET|ECONNRESET)/);
});

test('a database user who may not create tables is told to own the database', async () => {
  const address = new URL(await createTestDatabase());
  const admin = new pg.Client(address.href);
  await admin.connect();
  address.username = address.pathname.slice(1);
  await admin.query(`create user ${address.username}`).finally(() => admin.end());
  expect(await runProgram(['serve'], { ...settings, DATABASE_URL: address.href }).ended).toEqual({
    code: 1,
    output: "The user in DATABASE_URL may not create tables. Make it the database's owner.\n",
  });
});

test('nothing of the demo is there, and the demo refuses this database', async () => {
  const visitor = createClient(url);
  expect((await visitor.post('/demo/sign-in', { role: 'staff' })).status).toBe(404);
  expect((await visitor.get('/menu')).body.items).toEqual([]);
  expect((await visitor.get('/branch')).body.demo).toBe(false);
  expect(await runProgram(['demo'], { ...settings, DATA_DIR: folder }).ended).toMatchObject({
    code: 1,
    output: expect.stringContaining('This is a production database'),
  });
});

test("adding and removing staff reaches a running server's sockets", async () => {
  expect((await run('staff', 'add', '056', '111', '2222')).code).toBe(0);
  expect((await run('staff', 'list')).output).toBe('056 111 2222\n');
  const { token, get } = await signIn('0561112222');
  expect((await get('/staff/queue')).status).toBe(200);
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false });
  onTestFinished(() => void socket.close());
  await expect.poll(() => socket.connected).toBe(true);

  expect((await run('staff', 'remove', '0561112222')).code).toBe(0);
  expect((await get('/staff/queue')).status).toBe(403);
  await expect.poll(() => socket.connected).toBe(false);
});

test('the audit passes on a new database', async () => {
  expect(await run('audit')).toEqual({ code: 0, output: 'The money adds up.\n' });
});

test("Apple's domain association file is served", async () => {
  const response = await fetch(`${url}/.well-known/apple-developer-merchantid-domain-association`);
  expect(await response.text()).toBe('7B2270');
});
