import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { shiftAt } from '@burger/domain';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../testing/client';
import { runProgram } from '../testing/program';

test(
  'killed at closing time, the demo comes back with its data on the next evening',
  { timeout: 180_000 },
  async () => {
    const settings = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'burger-demo-')) };
    onTestFinished(() => rm(settings.DATA_DIR, { recursive: true }));
    async function start() {
      const program = runProgram(['demo'], settings);
      onTestFinished(async () => void (await program.stop()));
      return { ...program, url: await program.listening() };
    }

    const first = await start();
    const visitor = createClient(first.url);
    const { token } = (await visitor.post('/demo/sign-in', { role: 'customer' })).body;
    await createClient(first.url, token).patch('/me', { name: 'Noura' });
    const branch = (await visitor.get('/branch')).body;
    expect(branch.isOpen).toBe(true);
    const { closesAt, nextOpensAt } = shiftAt(branch, branch.now);
    await visitor.post('/demo/clock', { now: closesAt });
    await first.stop('SIGKILL');

    const second = await start();
    const customer = createClient(second.url, token);
    expect((await customer.get('/me')).body.name).toBe('Noura');
    const reopened = (await customer.get('/branch')).body;
    expect(reopened.isOpen).toBe(true);
    expect(shiftAt(reopened, reopened.now).opensAt).toEqual(nextOpensAt);
    expect((await second.stop()).code).toBe(0);
  },
);
