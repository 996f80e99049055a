import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { migrationsFolder } from '../paths';

const FIRST_RELEASED = 2;
const ID = `'00000000-0000-4000-8000-000000000001'`;
const AT = `'2027-03-01T16:00:00Z'`;

/** A refunded group order with a chat and a photo, in the columns of the first release. */
const history = `
  insert into users (id, phone, created_at) values (${ID}, '+966551234567', ${AT});
  insert into orders (id, shift_date, number, user_id, group_id, guest_ids, fulfilment, status, subtotal, discount,
    reward_discount, delivery_fee, total, vat, used_stamp_reward, stamp_effect, created_at, updated_at)
  values (${ID}, '2027-03-01', 1, ${ID}, ${ID}, '{}', 'pickup', 'completed', 2500, 0, 0, 0, 2500, 326, false, 'stamp', ${AT}, ${AT});
  insert into order_lines values (${ID}, 0, ${ID}, ${ID}, ${ID}, 'برجر', 'Burger', 2500, 1, '[]', '', 2500, true);
  insert into payments (id, user_id, order_id, method, amount, refunded, status, created_at, captured_at)
  values (${ID}, ${ID}, ${ID}, 'mada', 2500, 500, 'captured', ${AT}, ${AT});
  insert into refunds values (${ID}, 1, ${ID}, 500, 'balance', 'succeeded', 'staff', '', null, null, ${AT});
  insert into balance_entries values (${ID}, 1, ${ID}, 'refund', 500, ${ID}, ${ID}, ${AT});
  insert into balances values (${ID}, 500);
  insert into photos values ('key', ${ID}, 'order', ${ID}, 'list', 'detail', ${AT});
  insert into chat_messages values (${ID}, 1, ${ID}, ${ID}, false, 'مرحبا', 'key', ${AT}, null);`;

async function firstReleasedMigrations() {
  const folder = await mkdtemp(path.join(tmpdir(), 'burger-migrations-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await cp(migrationsFolder, folder, { recursive: true });
  const file = path.join(folder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(file, 'utf8'));
  await writeFile(file, JSON.stringify({ ...journal, entries: journal.entries.slice(0, FIRST_RELEASED) }));
  return { migrationsFolder: folder, total: journal.entries.length };
}

test('a database written by the first release takes every later migration and keeps its rows', async () => {
  const client = await PGlite.create();
  onTestFinished(() => client.close());
  const rowsOf = async (query: string) => (await client.query(query)).rows;
  const released = await firstReleasedMigrations();
  await migrate(drizzle({ client }), released);
  await client.exec(history);
  const tables = history.match(/(?<=insert into )\w+/g)!;
  const contents = () => Promise.all(tables.map((table) => rowsOf(`select * from ${table}`)));
  const before = await contents();

  await migrate(drizzle({ client }), { migrationsFolder });

  expect(await rowsOf('select from drizzle.__drizzle_migrations')).toHaveLength(released.total);
  expect(await contents()).toMatchObject(before);
});
