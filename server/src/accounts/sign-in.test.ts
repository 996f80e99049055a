import { DAY, lifetimes, MINUTE } from '@burger/domain';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { newPhone } from '../testing/client';
import { startTestServer, type TestServer } from '../testing/server';
import { setRole } from './service';
import { signInCodes } from './tables';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const ask = (phone: string) => server.anonymous.post('/auth/code', { phone });
const codeFor = async (phone: string): Promise<string> => (await ask(phone)).body.demoCode;
const verify = (phone: string, code: string) => server.anonymous.post('/auth/verify', { phone, code });
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');
const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });

function connect(token: string) {
  const socket = io(server.url, { auth: { token }, transports: ['websocket'], reconnection: false });
  onTestFinished(() => void socket.close());
  return socket;
}

describe('a code', () => {
  test('has six digits, is stored hashed and works once', async () => {
    const phone = newPhone();
    const code = await codeFor(phone);
    expect(code).toMatch(/^\d{6}$/);
    expect(JSON.stringify(await server.ctx.db.select().from(signInCodes))).not.toContain(`"${code}"`);

    const answers = await Promise.all([verify(phone, code), verify(phone, code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect(answers.find(({ status }) => status === 200)!.body.user).toMatchObject({
      phone,
      name: '',
      role: 'customer',
      balanceHalalas: 0,
    });
  });

  test('lapses after five minutes', async () => {
    const phone = newPhone();
    const code = await codeFor(phone);
    await server.advance(lifetimes.code);
    expect(await verify(phone, code)).toMatchObject(refusal(422, 'code_expired'));
  });

  test('can be sent again after 30 seconds, five times an hour if none is used', async () => {
    const phone = newPhone();
    for (let sent = 0; sent < 5; sent++) {
      expect((await ask(phone)).status).toBe(200);
      expect(await ask(phone)).toMatchObject(refusal(429, 'code_too_soon'));
      await server.advance(lifetimes.codeResend);
    }
    expect(await ask(phone)).toMatchObject(refusal(429, 'code_limit'));
  });

  test('arrives as soon as the gateway is back, however often it failed in that hour', async () => {
    const phone = newPhone();
    for (let tries = 0; tries < 6; tries++) {
      vi.spyOn(server.ctx.codeSender, 'send').mockRejectedValueOnce(new Error('The gateway is down'));
      expect(await ask(phone)).toMatchObject(refusal(503, 'code_not_sent'));
    }
    expect((await verify(phone, await codeFor(phone))).status).toBe(200);
  });

  test('reaches one account however the number is spelled', async () => {
    const ids = new Set();
    for (const phone of ['0561234567', '+966 56 123 4567', '٠٥٦١٢٣٤٥٦٧', '00966561234567', '561234567']) {
      ids.add((await verify(phone, await codeFor(phone))).body.user.id);
    }
    expect(ids.size).toBe(1);
    expect((await ask('12345')).status).toBe(400);
  });
});

test('five wrong tries lock sign-in for 15 minutes, across codes, and signed-in devices stay in', async () => {
  const { phone, get } = await server.signIn();
  const first = await codeFor(phone);
  const national = phone.slice(4);
  for (const spelling of [phone, national, `0${national}`, `00966 ${national}`]) {
    expect(await verify(spelling, otherThan(first))).toMatchObject(refusal(422, 'code_wrong'));
  }
  await server.advance(MINUTE);
  const second = await codeFor(phone);
  expect(await verify(phone, otherThan(second))).toMatchObject(refusal(429, 'sign_in_locked'));
  expect(await verify(phone, second)).toMatchObject(refusal(429, 'sign_in_locked'));
  expect(await ask(phone)).toMatchObject(refusal(429, 'sign_in_locked'));
  expect((await get('/me')).status).toBe(200);

  await server.advance(lifetimes.signInLock);
  expect((await verify(phone, await codeFor(phone))).status).toBe(200);
});

test("new numbers can't use up the day's sends", async () => {
  await server.advance(DAY);
  const { codeCaps } = server.ctx.config;
  const { daily } = codeCaps;
  onTestFinished(() => void (codeCaps.daily = daily));
  codeCaps.daily = 4;

  expect((await ask(newPhone())).status).toBe(200);
  expect((await ask(newPhone())).status).toBe(200);
  expect(await ask(newPhone())).toMatchObject(refusal(429, 'code_limit'));
  expect((await ask((await server.signIn()).phone)).status).toBe(200);
});

describe('a sign-in', () => {
  test('is needed, and a token that was altered is not one', async () => {
    const { token } = await server.signIn();
    expect(await server.anonymous.get('/me')).toMatchObject(refusal(401, 'unauthorised'));
    expect((await server.anonymous.get('/me', undefined, { authorization: `Bearer ${token}x` })).status).toBe(
      401,
    );
    const error = await new Promise((resolve) => connect(`${token}x`).on('connect_error', resolve));
    expect(error).toMatchObject({ message: 'unauthorised' });
  });

  test('lasts 90 days from its last use', async () => {
    const [regular, absent] = [await server.signIn(), await server.signIn()];
    await server.advance(89 * DAY);
    await regular.get('/me');
    await server.advance(DAY);
    expect((await regular.get('/me')).status).toBe(200);
    expect((await absent.get('/me')).status).toBe(401);
  });

  test('ends at once on sign-out, on its socket too', async () => {
    const user = await server.signIn();
    const socket = connect(user.token);
    await expect.poll(() => socket.connected).toBe(true);
    await user.post('/auth/sign-out');
    expect((await user.get('/me')).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test("follows a change of role at once, and can't choose its own", async () => {
    const user = await server.signIn('staff');
    await setRole(server.ctx, user.id, 'customer');
    await user.patch('/me', { role: 'staff' });
    expect((await user.get('/me')).body.role).toBe('customer');
  });
});
