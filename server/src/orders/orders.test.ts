import { DAY, HOUR, MINUTE } from '@burger/domain';
import { describe, expect, test } from 'vitest';
import { answerBank, applePay, useRestaurant, withKey } from '../testing/ordering';

const shop = useRestaurant();
const cash = { method: 'cash' };
const refund = (orderId, amount, to, key?) =>
  shop.staff.post(`/orders/${orderId}/refunds`, { amount, to, reason: 'Cold' }, key);
const read = async (orderId) => (await shop.staff.get(`/orders/${orderId}`)).body;

async function placed(payment) {
  const customer = await shop.signIn();
  return { customer, orderId: await shop.order(customer, payment) };
}

test("takings count the till after the shift's refunds", async () => {
  const { orderId } = await placed(cash);
  await shop.complete(orderId);
  await refund(orderId, 500, 'original');
  await placed(cash);
  await placed(applePay());
  await shop.customerWith(5000);
  const takings = (await shop.staff.get('/staff/takings')).body;
  expect(takings).toMatchObject({ cashInTill: 2000, cashToCollect: 2500, topUps: { count: 1, taken: 5000 } });
  expect(takings.methods.find(({ method }) => method === 'applepay')).toMatchObject({
    count: 1,
    taken: 2500,
  });
  expect(takings.refunds).toMatchObject([{ orderNumber: 1, amount: 500, reason: 'Cold' }]);
});

test('a new opening time moves only the shifts that have yet to open', async () => {
  const takings = async (date = '') =>
    (await shop.staff.get(`/staff/takings${date && `?date=${date}`}`)).body;
  await shop.complete((await placed(cash)).orderId);
  const tonight = await takings();

  for (const [openTime, moved] of [
    ['21:00', 3],
    ['12:00', -6],
    ['18:00', 0],
  ] as const) {
    await shop.staff.patch('/staff/branch', { openTime });
    const to = new Date(Date.parse(tonight.to) + moved * HOUR).toISOString();
    expect([await takings(), await takings(tonight.date)]).toEqual([
      { ...tonight, to },
      { ...tonight, to },
    ]);
    expect((await takings(to.slice(0, 10))).from).toBe(to);
  }
});

describe('moves', () => {
  test('each person makes only their own, and a late one is told the status', async () => {
    const { customer, orderId } = await placed(cash);
    const move = (status) => customer.post(`/orders/${orderId}/status`, { status });
    expect((await move('accepted')).status).toBe(403);
    expect((await shop.move(orderId, 'ready')).status).toBe(409);
    expect((await shop.move(orderId, 'rejected')).body.error.code).toBe('reason_required');

    const accepted = (await shop.move(orderId, 'accepted', { prepMinutes: 10 })).body;
    expect(Date.parse(accepted.eta)).toBe(+shop.clock.now() + 10 * MINUTE);
    expect(accepted.timeline.at(-1)).toMatchObject({ status: 'accepted', byId: shop.staff.id });
    expect((await move('cancelled')).body.error).toMatchObject({
      code: 'status_conflict',
      status: 'accepted',
    });
  });

  test('rejection refunds to the balance at once', async () => {
    const customer = await shop.customerWith(10_000);
    await shop.move(await shop.order(customer, { method: 'balance' }), 'rejected', {
      rejectReason: 'No buns',
    });
    const { balanceHalalas, transactions } = await shop.wallet(customer);
    expect(balanceHalalas).toBe(10_000);
    expect(transactions.map(({ type, amount }) => [type, amount])).toEqual([
      ['refund', 2500],
      ['spend', -2500],
      ['topup', 10_000],
    ]);
  });

  test('a no-show captures no cash and earns no stamp', async () => {
    const { customer, orderId } = await placed(cash);
    await shop.move(orderId, 'accepted');
    expect((await shop.move(orderId, 'cancelled', { rejectReason: 'No-show' })).body.payments[0].status).toBe(
      'failed',
    );
    expect(await shop.wallet(customer)).toMatchObject({ balanceHalalas: 0, stampCard: { stamps: 0 } });
  });

  test('an order unanswered for 15 minutes is rejected and refunded', async () => {
    const { customer, orderId } = await placed(applePay());
    await shop.advance(15 * MINUTE - 1);
    await shop.sweep();
    expect((await read(orderId)).status).toBe('placed');
    await shop.advance(1);
    await shop.sweep();
    expect((await read(orderId)).status).toBe('rejected');
    expect((await shop.wallet(customer)).balanceHalalas).toBe(2500);
  });
});

describe('refunds', () => {
  test('a card takes one refund, and the rest goes to the balance', async () => {
    const { customer, orderId } = await placed(applePay());
    const key = withKey();
    expect((await refund(orderId, 99, 'original')).body.error.code).toBe('card_refund_unavailable');
    const first = (await refund(orderId, 1000, 'original', key)).body;
    expect(first.status).toBe('succeeded');
    expect((await refund(orderId, 1000, 'original', key)).body.id).toBe(first.id);
    expect((await refund(orderId, 500, 'original')).body.error.code).toBe('card_refund_unavailable');
    expect((await refund(orderId, 1501, 'balance')).body.error.code).toBe('refund_too_large');

    await shop.move(orderId, 'rejected', { rejectReason: 'Closed', refundTo: 'original' });
    expect(shop.held(first.paymentId)).toBe(1500);
    expect((await shop.wallet(customer)).balanceHalalas).toBe(1500);
  });

  test.each(['error', 'drop'])('a processor %s leaves a refund pending until the sweep', async (fault) => {
    shop.sandbox.holdWebhooks(true);
    const { orderId } = await placed(applePay());
    shop.sandbox.failNext('refund', fault);
    const { status, paymentId } = (await refund(orderId, 1000, 'original')).body;
    expect(status).toBe('pending');
    await shop.advance(MINUTE);
    expect((await read(orderId)).refunds).toMatchObject([{ status: 'succeeded' }]);
    expect(shop.held(paymentId)).toBe(1500);
  });

  test("a refund in the processor's dashboard is recorded, and one that it blocked can go to the balance", async () => {
    shop.sandbox.holdWebhooks(true);
    const { customer, orderId } = await placed(applePay());
    await shop.ctx.processor.refund((await read(orderId)).payments[0].id, 300);
    const blocked = (await refund(orderId, 1000, 'original')).body;
    expect((await read(orderId)).refunds).toMatchObject([
      { status: 'failed' },
      { cause: 'dashboard', amount: 300 },
    ]);
    await shop.staff.post(`/staff/refunds/${blocked.id}/to-balance`);
    await shop.staff.post(`/staff/refunds/${blocked.id}/to-balance`);
    expect((await shop.wallet(customer)).balanceHalalas).toBe(1000);
  });

  test('a top-up refunded in the dashboard leaves the balance', async () => {
    shop.sandbox.holdWebhooks(true);
    const customer = await shop.customerWith(5000);
    await shop.ctx.processor.refund(shop.sandbox.payments().at(-1).id, 5000);
    await shop.sandbox.deliverWebhooks({ repeat: 2 });
    expect((await shop.wallet(customer)).balanceHalalas).toBe(0);
    expect((await shop.staff.get('/staff/takings')).body.topUps.refunded).toBe(5000);
  });

  test('staff cannot refund their own order', async () => {
    const orderId = await shop.order(shop.staff, applePay());
    await shop.move(orderId, 'accepted');
    expect((await refund(orderId, 100, 'balance')).body.error.code).toBe('own_order');
    expect((await shop.move(orderId, 'cancelled', { rejectReason: 'Mine' })).body.error.code).toBe(
      'own_order',
    );
  });
});

test('the tenth stamp is a reward, which comes back unless it is eaten', async () => {
  const customer = await shop.customerWithReward();
  const card = async () => (await shop.wallet(customer)).stampCard;
  const redeem = async (payment, qty) =>
    (
      await customer.post(
        '/checkouts',
        shop.request(payment, qty, { useStampReward: true }, 2500 * (qty - 1)),
      )
    ).body;
  expect(await card()).toMatchObject({ stamps: 0, rewardsAvailable: 1 });

  expect((await redeem(applePay('declined'), 2)).status).toBe('failed');
  const free = await redeem({ method: 'card' }, 1);
  expect((await read(free.orderId)).payments).toEqual([]);
  await customer.post(`/orders/${free.orderId}/status`, { status: 'cancelled' });

  const { orderId } = await redeem(cash, 2);
  await shop.complete(orderId);
  expect(await card()).toMatchObject({ stamps: 0, rewardsAvailable: 0 });
  await refund(orderId, 2500, 'original');
  await refund((await shop.ordersOf(customer)).at(-1).id, 2500, 'original');
  expect(await card()).toMatchObject({ stamps: 9, rewardsAvailable: 0 });
});

test('history is paged, newest first', async () => {
  const { customer, orderId } = await placed(cash);
  const newer = await shop.order(customer, cash);
  const first = (await customer.get('/orders?limit=1')).body;
  expect(first.orders[0].id).toBe(newer);
  expect((await customer.get(`/orders?limit=1&cursor=${first.nextCursor}`)).body).toMatchObject({
    orders: [{ id: orderId }],
    nextCursor: null,
  });
});

test('deleting an account waits for its orders, names its balance, and keeps the amounts', async () => {
  const customer = await shop.customerWith(5000);
  const gift = { recipientName: 'Nora', recipientPhone: '٠٥٥١٢٣٤٥٦٧', giftNote: 'Enjoy' };
  const { orderId } = (await customer.post('/checkouts', shop.request(cash, 1, gift))).body;
  expect((await read(orderId)).recipientPhone).toBe('+966551234567');
  expect((await customer.delete('/me')).body.error.code).toBe('account_busy');
  await shop.complete(orderId);
  expect((await customer.delete('/me')).body.error).toMatchObject({
    code: 'balance_remains',
    balanceHalalas: 5000,
  });
  await shop.staff.post(`/orders/${orderId}/refunds`, { amount: 500, to: 'balance', reason: 'Cold' });
  expect((await customer.delete('/me?forfeitHalalas=5000')).body.error).toMatchObject({
    code: 'balance_remains',
    balanceHalalas: 5500,
  });
  expect((await customer.delete('/me?forfeitHalalas=5500')).status).toBe(200);
  expect((await customer.get('/me')).status).toBe(401);
  expect(await read(orderId)).toMatchObject({
    total: 2500,
    customer: null,
    recipientPhone: null,
    giftNote: null,
  });
});

test('an order is rated once, within 7 days of completion', async () => {
  const { customer, orderId } = await placed(cash);
  const late = await shop.order(customer, cash);
  const rate = async (id) => (await customer.post(`/orders/${id}/rating`, { stars: 4 })).body;
  expect((await rate(orderId)).error.code).toBe('rating_closed');
  await shop.complete(orderId);
  await shop.complete(late);
  expect((await rate(orderId)).stars).toBe(4);
  expect((await rate(orderId)).error.code).toBe('already_rated');
  await shop.advance(7 * DAY + 1);
  expect((await rate(late)).error.code).toBe('rating_closed');
});

test('a failed refund that staff made again by hand is not paid a second time', async () => {
  await shop.staff.patch('/staff/branch', { openTime: '18:00', closeTime: '18:00' });
  shop.sandbox.holdWebhooks(true);
  const { customer, orderId } = await placed(applePay());
  await shop.ctx.processor.refund((await read(orderId)).payments[0].id, 300);
  const failed = (await refund(orderId, 1000, 'original')).body;
  await refund(orderId, 1000, 'balance');
  await shop.staff.post(`/staff/refunds/${failed.id}/to-balance`);
  expect((await shop.wallet(customer)).balanceHalalas).toBe(1000);
});

test('what a part refund in the dashboard leaves of a reversal can go to the balance', async () => {
  shop.sandbox.holdWebhooks(true);
  const customer = await shop.signIn();
  const { id, actionUrl } = (await customer.post('/checkouts', shop.request(await shop.newCard()))).body;
  await answerBank(actionUrl);
  await shop.ctx.processor.refund(id, 1000);
  await shop.sweep();
  const failed = (await shop.staff.get('/staff/takings')).body.refunds.findLast(
    ({ cause }) => cause === 'reversal',
  );
  await shop.staff.post(`/staff/refunds/${failed.id}/to-balance`);
  expect((await shop.wallet(customer)).balanceHalalas).toBe(1500);
});
