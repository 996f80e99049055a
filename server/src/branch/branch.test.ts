import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/server';
import { branch } from './tables';

test('a new branch takes no orders until it has its names and pin', async () => {
  const { ctx, anonymous, signIn, close } = await startTestServer();
  onTestFinished(close);
  const staff = await signIn('staff');
  await ctx.db.delete(branch);
  ctx.realtime.announce('branch:changed');
  expect((await anonymous.get('/branch')).body).toMatchObject({
    isSetUp: false,
    isPaused: true,
    isOpen: false,
  });

  await staff.patch('/staff/branch', { nameAr: 'برجر', nameEn: 'Burger' });
  expect((await staff.patch('/staff/branch', { isPaused: false })).body.error.code).toBe('branch_not_set_up');

  await staff.patch('/staff/branch', { lat: 24.8, lng: 46.6, isPaused: false });
  expect((await anonymous.get('/branch')).body).toMatchObject({
    nameEn: 'Burger',
    isSetUp: true,
    isOpen: true,
  });
});
