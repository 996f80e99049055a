import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createClient } from '../testing/client';
import { listenAs, openBranch } from '../testing/first-night';
import { applePay } from '../testing/ordering';
import {
  type Person,
  type ProductionRig,
  startDurablePostgres,
  startProductionRig,
} from '../testing/production';

let postgres: ReturnType<typeof startDurablePostgres>;
let first: ProductionRig;
let second: ProductionRig;
let staff: Person;
let branch: Awaited<ReturnType<typeof openBranch>>;

beforeAll(async () => {
  postgres = startDurablePostgres();
  // Both meet an empty database, and each would migrate it.
  [first, second] = await Promise.all([startProductionRig(postgres.url), startProductionRig(postgres.url)]);
  staff = await second.signInStaff();
  branch = await openBranch(staff);
});

afterAll(async () => {
  await Promise.all([first?.close(), second?.close()]);
  postgres.stop();
});

async function connect() {
  const client = new pg.Client(postgres.url);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Stalls every transaction of this customer until it is released. */
async function holdAccount({ id }: Person) {
  const client = await connect();
  await client.query('begin');
  await client.query('select from users where id = $1 for update', [id]);
  return {
    waiting: async () => (await client.query('select from pg_locks where not granted')).rowCount,
    release: () => client.query('commit'),
  };
}

test("an order placed on one server is accepted on the other, and each tells the other's sockets", async () => {
  const customer = await first.signIn();
  const [phone, board] = await Promise.all([
    listenAs(customer.token, first.url),
    listenAs(staff.token, second.url),
  ]);

  const { orderId } = (await customer.post('/checkouts', branch.orderPaidBy())).body;
  await expect.poll(board.heard).toContainEqual(['order:status', { orderId, status: 'placed' }]);
  await staff.post(`/orders/${orderId}/status`, { status: 'accepted' });
  await expect.poll(phone.heard).toContainEqual(['order:status', { orderId, status: 'accepted' }]);
});

test("a menu change and a pause have left the other server's cache when its sockets hear of them", async () => {
  const customer = await first.signIn();
  const phone = await listenAs(customer.token, first.url);
  await Promise.all([customer.get('/menu'), customer.get('/branch')]);

  await staff.patch(`/staff/items/${branch.itemId}`, { nameEn: 'Najdi Burger' });
  await expect.poll(phone.heard).toContainEqual(['menu:changed']);
  expect((await customer.get('/menu')).body.items[0].nameEn).toBe('Najdi Burger');

  await staff.patch('/staff/branch', { isPaused: true });
  onTestFinished(async () => void (await staff.patch('/staff/branch', { isPaused: false })));
  await expect.poll(phone.heard).toContainEqual(['branch:changed']);
  expect((await customer.post('/checkouts', branch.orderPaidBy())).body.error.code).toBe('branch_paused');
});

test("a sign-out and a change of role close the other server's sockets", async () => {
  const [leaver, driver] = [await first.signIn(), await first.signIn()];
  const sockets = await Promise.all([leaver, driver].map(({ token }) => listenAs(token, first.url)));

  await createClient(second.url, leaver.token).post('/auth/sign-out');
  await staff.post('/staff/drivers', { phone: driver.phone, name: 'Fahad' });
  await expect.poll(() => sockets.some(({ connected }) => connected())).toBe(false);
  expect((await leaver.get('/me')).status).toBe(401);
  expect((await driver.get('/me')).body.role).toBe('driver');
});

test('after a database restart, both servers catch up on what they missed and hear each other again', async () => {
  const customer = await first.signIn();
  const sockets = [await listenAs(customer.token, first.url), await listenAs(staff.token, second.url)];
  await customer.get('/branch');

  postgres.crash();
  expect((await first.anonymous.get('/health')).status).toBe(503);
  postgres.start();
  await (await connect()).query("update branch set name_en = 'Changed unheard'");

  await expect.poll(() => sockets.some(({ connected }) => connected())).toBe(false);
  expect((await customer.get('/branch')).body.nameEn).toBe('Changed unheard');

  const board = await listenAs(staff.token, second.url);
  const { orderId } = (await customer.post('/checkouts', branch.orderPaidBy())).body;
  await expect.poll(board.heard).toContainEqual(['order:status', { orderId, status: 'placed' }]);
});

test('a stopping server finishes the order in flight, and two sweeps at once refund it once', async () => {
  const customer = await first.signIn();
  await customer.post('/topups', { amount: 10_000, payment: applePay() });

  const beforeOrder = await holdAccount(customer);
  const placing = customer.post('/checkouts', branch.orderPaidBy({ method: 'balance' }));
  await expect.poll(beforeOrder.waiting).toBe(1);
  const stopping = Promise.all([first.server.stop(), second.server.stop()]);
  await expect.poll(() => first.anonymous.get('/health').catch(() => 'refused')).toBe('refused');
  await beforeOrder.release();
  const { orderId } = (await placing).body;
  expect(await stopping).toMatchObject([{ code: 0 }, { code: 0 }]);

  // Each server sweeps as it starts, and finds the order unanswered for too long.
  await (
    await connect()
  ).query("update orders set created_at = created_at - interval '1 hour' where id = $1", [orderId]);
  const beforeSweeps = await holdAccount(customer);
  await Promise.all([first.server.start(), second.server.start()]);
  await expect.poll(beforeSweeps.waiting).toBe(2);
  await beforeSweeps.release();

  await expect.poll(async () => (await customer.get(`/orders/${orderId}`)).body.status).toBe('rejected');
  await Promise.all([first.server.stop(), second.server.stop()]);
  const { rows } = await (
    await connect()
  ).query(
    `select (select count(*)::int from order_moves where order_id = $1 and status = 'rejected') as rejections,
      (select halalas from balances where user_id = $2) as balance`,
    [orderId, customer.id],
  );
  expect(rows).toEqual([{ rejections: 1, balance: 10_000 }]);
});
