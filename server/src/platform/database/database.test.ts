import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { shifts } from '../../orders/tables';
import { openTestDatabase } from '../../testing/database';
import type { Database } from './index';
import { createLog } from '../log';
import { param, prepared } from './prepared';

let database: Database;
beforeAll(async () => void (database = await openTestDatabase(createLog('silent'))));
afterAll(() => database.closeDatabase());

const insert = prepared((db) => db.insert(shifts).values({ date: param('date'), lastNumber: 1 }));
const add = (date: string) => () => insert(database, { date });
const rows = async () => database.db.$count(shifts);

test.each(['sendAhead', 'sendWithCommit'] as const)(
  'a failure in %s undoes the transaction',
  async (send) => {
    const effect = vi.fn();
    const work = database.transaction(async () => {
      database.sendAhead(add('2027-01-01'));
      database.afterCommit(effect);
      database[send](add('2027-01-01'));
      await rows();
    });
    await expect(work).rejects.toMatchObject({ cause: { code: '23505' } });
    expect(await rows()).toBe(0);
    expect(effect).not.toHaveBeenCalled();
  },
);

test('a statement that would leave late is an error, and never runs outside its transaction', async () => {
  const late = () => new Promise(setImmediate).then(add('2027-01-02'));
  await expect(database.transaction(async () => database.sendWithCommit(late))).rejects.toThrow();
  expect(await rows()).toBe(0);
});

test('later statements see a write that was sent ahead', async () => {
  await database.transaction(async () => {
    database.sendAhead(add('2027-01-03'));
    database.sendWithCommit(add('2027-01-04'));
    expect(await rows()).toBe(1);
  });
  expect(await rows()).toBe(2);
});
