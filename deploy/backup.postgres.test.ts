import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { findPostgres } from '../scripts/lib/postgres.js';
import { createClient } from '../server/src/testing/client';
import { createTestDatabase } from '../server/src/testing/database';
import { openBranch } from '../server/src/testing/first-night';
import { applePay } from '../server/src/testing/ordering';
import { uploadPhoto } from '../server/src/testing/photos';
import { startProductionRig } from '../server/src/testing/production';
import { runProgram } from '../server/src/testing/program';

const script = (name: string, DATABASE_URL: string, argument: string) =>
  promisify(execFile)(path.join(import.meta.dirname, name), [argument], {
    env: { DATABASE_URL, PATH: `${findPostgres()}:${process.env.PATH}` },
  });

test('a backup of a running server restores its orders, balances, photos and sign-ins', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'burger-backups-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [liveUrl, newUrl] = [await createTestDatabase(), await createTestDatabase()];
  const live = await startProductionRig(liveUrl);
  onTestFinished(live.close);
  const [staff, customer] = [await live.signInStaff(), await live.signIn()];
  const photoKey = await uploadPhoto(staff);
  const { orderPaidBy } = await openBranch(staff, { photoKey });
  await customer.post('/topups', { amount: 10_000, payment: applePay() });
  const { orderId } = (await customer.post('/checkouts', orderPaidBy({ method: 'balance' }))).body;

  await expect(script('backup.sh', liveUrl.replace('/test_', '/absent_'), folder)).rejects.toThrow(
    'does not exist',
  );
  expect(await readdir(folder)).toEqual([]);
  const file = (await script('backup.sh', liveUrl, folder)).stdout.trim();
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  await expect(script('restore.sh', liveUrl, file)).rejects.toThrow('Restore into a new, empty one');
  await expect(script('restore.sh', newUrl, `${file}.mistyped`)).rejects.toThrow('could not open');
  expect(await runProgram(['audit'], { ...live.settings, DATABASE_URL: newUrl }).ended).toEqual({
    code: 1,
    output: 'The database at DATABASE_URL holds no restaurant.\n',
  });
  await script('restore.sh', newUrl, file);

  const restored = await startProductionRig(newUrl);
  onTestFinished(restored.close);
  const returning = createClient(restored.url, customer.token);
  expect((await returning.get('/orders')).body.orders).toMatchObject([{ id: orderId, total: 2500 }]);
  const photo = await returning.get(`/media/${photoKey}`);
  expect(photo).toEqual({ status: 200, body: (await customer.get(`/media/${photoKey}`)).body });

  await returning.post('/checkouts', orderPaidBy({ method: 'balance' }));
  expect((await returning.get('/wallet')).body.balanceHalalas).toBe(5000);
  expect(await restored.run('audit')).toMatchObject({ code: 0 });
});
