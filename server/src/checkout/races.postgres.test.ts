import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { stampCards } from '../stamps/tables';
import { answerBank, applePay, useRestaurant, withKey } from '../testing/ordering';
import { queuedBehind } from '../testing/races';

const shop = useRestaurant();
const atOnce = (copies, call) => Promise.all(Array.from({ length: copies }, call));
const accepted = (answers) => answers.filter(({ status }) => status === 200);

test('20 copies of one checkout give one charge and one order', async () => {
  const customer = await shop.signIn();
  const [request, key] = [shop.request(applePay()), withKey()];
  const answers = await atOnce(20, () => customer.post('/checkouts', request, key));
  const orders = await shop.ordersOf(customer);
  expect(orders).toHaveLength(1);
  expect(answers.map(({ body }) => body.orderId)).toEqual(Array(20).fill(orders[0].id));
  expect(shop.sandbox.payments()).toHaveLength(1);
});

test('return, webhook and sweep together give one order', async () => {
  shop.sandbox.holdWebhooks(true);
  const customer = await shop.signIn();
  const checkout = (await customer.post('/checkouts', shop.request(await shop.newCard()))).body;
  await answerBank(checkout.actionUrl);
  await Promise.all([
    atOnce(5, () => customer.get(`/checkouts/${checkout.id}`)),
    shop.sandbox.deliverWebhooks({ repeat: 5 }),
    shop.sweep(),
  ]);
  expect(await shop.ordersOf(customer)).toHaveLength(1);
});

test('two orders cannot spend one balance', async () => {
  const customer = await shop.customerWith(10_000);
  expect(
    accepted(await atOnce(8, () => customer.post('/checkouts', shop.request({ method: 'balance' }, 3)))),
  ).toHaveLength(1);
  expect((await shop.wallet(customer)).balanceHalalas).toBe(2500);
});

test('two checkouts cannot spend one reward', async () => {
  const customer = await shop.customerWithReward();
  const request = shop.request({ method: 'cash' }, 1, { useStampReward: true }, 0);
  const spend = () => customer.post('/checkouts', request);
  const lockCard = () =>
    shop.ctx.db.select().from(stampCards).where(eq(stampCards.userId, customer.id)).for('update');
  const answers = await queuedBehind(shop.ctx, lockCard, [spend, spend]);
  expect(answers.map(({ body }) => body.status ?? body.error.code)).toEqual([
    'succeeded',
    'reward_unavailable',
  ]);
});

test('cards tried at once stop at the limit on declines', async () => {
  const customer = await shop.signIn();
  const tryCard = () => customer.post('/topups', { amount: 1000, payment: applePay('declined') });
  expect(accepted(await atOnce(15, tryCard))).toHaveLength(10);
});

test('simultaneous refunds cannot pass what was paid', async () => {
  const customer = await shop.signIn();
  const orderId = await shop.order(customer, applePay());
  const answers = await atOnce(12, (_, copy) =>
    shop.staff.post(`/orders/${orderId}/refunds`, { amount: 1000, to: copy % 2 ? 'balance' : 'original' }),
  );
  expect(accepted(answers)).toHaveLength(2);
});

test('of a cancel and an accept, one wins and the other is told', async () => {
  const customer = await shop.signIn();
  for (let round = 0; round < 5; round++) {
    const orderId = await shop.order(customer, applePay());
    const answers = await Promise.all([
      shop.move(orderId, 'accepted'),
      customer.post(`/orders/${orderId}/status`, { status: 'cancelled' }),
    ]);
    const [won, lost] = answers.sort((first, second) => first.status - second.status);
    expect(lost.body.error).toMatchObject({ code: 'status_conflict', status: won.body.status });
  }
});

test('orders placed at once get consecutive numbers', async () => {
  const customers = await atOnce(12, () => shop.signIn());
  await Promise.all(customers.map((customer) => shop.order(customer, { method: 'cash' })));
  const numbers = (await shop.staff.get('/staff/orders?limit=100')).body.orders.map(({ number }) => number);
  expect(numbers.sort((first, second) => first - second)).toEqual(numbers.map((_, index) => index + 1));
});
