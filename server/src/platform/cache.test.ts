import { SECOND } from '@burger/domain';
import { expect, test } from 'vitest';
import { cachedUntil } from './cache';

test('a value in use is renewed once before it lapses, and dropped at an announcement', async () => {
  let [now, revision, loads] = [0, 0, 0];
  const ctx = {
    clock: { now: () => new Date(now) },
    realtime: { revision: () => revision },
    outsideTransaction: (work) => work(),
    inTransaction: () => false,
  };
  const read = cachedUntil('menu:changed', async () => ({ value: ++loads }));
  expect(await read(ctx)).toBe(1);

  now = 9 * SECOND;
  expect(await Promise.all([read(ctx), read(ctx)])).toEqual([1, 1]);
  await expect.poll(() => read(ctx)).toBe(2);
  now = 11 * SECOND;
  expect(await read(ctx)).toBe(2);
  revision += 1;
  expect(await read(ctx)).toBe(3);
  now = 21 * SECOND;
  expect(await read(ctx)).toBe(4);
});
