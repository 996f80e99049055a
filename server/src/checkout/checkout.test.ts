import { HOUR, MINUTE } from '@burger/domain';
import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { createMoyasar } from '../payments/moyasar';
import { answerBank, applePay, useRestaurant, withKey } from '../testing/ordering';

const shop = useRestaurant();
const cash = { method: 'cash' };

async function challenged() {
  const customer = await shop.signIn();
  const checkout = (await customer.post('/checkouts', shop.request(await shop.newCard()))).body;
  return { customer, checkout, read: async () => (await customer.get(`/checkouts/${checkout.id}`)).body };
}

describe('cash and balance', () => {
  test('cash is pending until the order is handed over', async () => {
    const customer = await shop.signIn();
    const orderId = await shop.order(customer, cash, 2);
    expect(await shop.ordersOf(customer)).toMatchObject([
      {
        number: 1,
        status: 'placed',
        total: 5000,
        vat: 652,
        payments: [{ method: 'cash', status: 'pending' }],
      },
    ]);
    await shop.complete(orderId);
    expect((await shop.ordersOf(customer))[0].payments[0].status).toBe('captured');
  });

  test('a different total charges nothing, and leaves the key unused', async () => {
    const customer = await shop.signIn();
    const key = withKey();
    const refused = await customer.post('/checkouts', shop.request(cash, 1, {}, 2400), key);
    expect(refused.body.error).toMatchObject({ code: 'total_changed', total: 2500 });
    expect((await customer.post('/checkouts', shop.request(cash), key)).body.status).toBe('succeeded');
  });

  test('a key gives one order, and is refused with another body', async () => {
    const customer = await shop.signIn();
    const key = withKey();
    const first = await customer.post('/checkouts', shop.request(cash), key);
    expect((await customer.post('/checkouts', shop.request(cash), key)).body).toEqual(first.body);
    expect((await customer.post('/checkouts', shop.request(cash, 2), key)).body.error.code).toBe(
      'idempotency_key_reused',
    );
    expect(
      (await customer.post('/checkouts/resolve', { key: key['idempotency-key'] })).body.checkout,
    ).toEqual(first.body);
    expect(await shop.ordersOf(customer)).toHaveLength(1);
  });

  test('a request that arrives after its key was given up has no effect', async () => {
    const customer = await shop.signIn();
    expect((await customer.post('/checkouts/resolve', { key: 'late' })).body).toEqual({ checkout: null });
    expect((await customer.post('/checkouts', shop.request(cash), withKey('late'))).status).toBe(409);
    expect(await shop.ordersOf(customer)).toEqual([]);
  });

  test('cash is refused for delivery and past five unfinished orders', async () => {
    const customer = await shop.signIn();
    const { lat, lng } = (await customer.get('/branch')).body;
    const addressId = (await customer.post('/addresses', { label: 'Home', lat, lng })).body.id;
    const delivered = await customer.post(
      '/checkouts',
      shop.request(cash, 2, { fulfilment: 'delivery', addressId }, 5900),
    );
    expect(delivered.body.error.code).toBe('cash_pickup_only');
    for (let placed = 0; placed < 5; placed++) await shop.order(customer, cash);
    expect((await customer.post('/checkouts', shop.request(cash))).body.error.code).toBe(
      'too_many_cash_orders',
    );
  });

  test('a balance that is too low places nothing', async () => {
    const customer = await shop.customerWith(2499);
    expect((await customer.post('/checkouts', shop.request({ method: 'balance' }))).body.error.code).toBe(
      'balance_too_low',
    );
    expect(await shop.ordersOf(customer)).toEqual([]);
    expect((await shop.wallet(customer)).balanceHalalas).toBe(2499);
  });

  test.each([
    [999, 'applepay', 'topup_out_of_range'],
    [200_001, 'applepay', 'topup_out_of_range'],
    [5000, 'cash', 'method_not_allowed'],
    [5000, 'balance', 'method_not_allowed'],
  ])('a top-up of %i by %s is refused', async (amount, method, code) => {
    const customer = await shop.signIn();
    expect(
      (await customer.post('/topups', { amount, payment: { ...applePay(), method } })).body.error.code,
    ).toBe(code);
  });
});

describe('cards', () => {
  test('the order exists only once the bank approves', async () => {
    const { customer, checkout, read } = await challenged();
    expect(checkout.status).toBe('pending');
    expect(await shop.ordersOf(customer)).toEqual([]);
    await answerBank(checkout.actionUrl);
    expect((await read()).status).toBe('succeeded');
    expect(await shop.ordersOf(customer)).toMatchObject([
      { payments: [{ method: 'mada', lastFour: '1010', status: 'captured' }] },
    ]);
  });

  test.each(['webhook', 'sweep'])('the %s alone places the order', async (path) => {
    shop.sandbox.holdWebhooks(true);
    const { customer, checkout } = await challenged();
    await answerBank(checkout.actionUrl);
    await (path === 'sweep' ? shop.sweep() : shop.sandbox.deliverWebhooks({ repeat: 3 }));
    expect(await shop.ordersOf(customer)).toHaveLength(1);
  });

  test('a webhook with the wrong secret is refused', async () => {
    const forged = { type: 'payment_paid', secret_token: 'wrong', data: { id: 'x' } };
    expect((await shop.anonymous.post('/payments/webhook', forged)).status).toBe(401);
  });

  test('cancelling after the money arrived keeps the order', async () => {
    shop.sandbox.holdWebhooks(true);
    const { customer, checkout } = await challenged();
    await answerBank(checkout.actionUrl);
    expect((await customer.post(`/checkouts/${checkout.id}/cancel`)).body.status).toBe('succeeded');
  });

  test.each(['cancelled', 'replaced'])('money for a %s checkout goes back, and staff see it', async (how) => {
    const { customer, checkout, read } = await challenged();
    if (how === 'cancelled') await customer.post(`/checkouts/${checkout.id}/cancel`);
    else await shop.order(customer, cash);
    await answerBank(checkout.actionUrl);
    await shop.sweep();
    expect(await read()).toMatchObject({ status: 'failed', failureCode: 'checkout_cancelled' });
    await expect
      .poll(async () => (await shop.staff.get('/staff/takings')).body.refunds.at(-1))
      .toMatchObject({
        paymentId: checkout.id,
        cause: 'reversal',
        status: 'succeeded',
      });
    expect(shop.held(checkout.id)).toBe(0);
  });

  test('a checkout fails at 20 minutes', async () => {
    shop.sandbox.holdWebhooks(true);
    const { checkout, read } = await challenged();
    await answerBank(checkout.actionUrl);
    shop.sandbox.failNext('fetch', 'error');
    await shop.advance(20 * MINUTE);
    expect((await read()).failureCode).toBe('checkout_expired');
    await shop.sweep();
    expect(shop.held(checkout.id)).toBe(0);
  });

  test.each(['drop', 'error'])('a charge survives a processor %s, and is made once', async (fault) => {
    const customer = await shop.signIn();
    const before = shop.sandbox.payments().length;
    shop.sandbox.failNext('charge', fault);
    expect((await customer.post('/checkouts', shop.request(applePay()))).body.status).toBe('succeeded');
    expect(shop.sandbox.payments()).toHaveLength(before + 1);
  });

  test('money that the bank only holds buys nothing, and is let go after a minute', async () => {
    shop.sandbox.holdWebhooks(true);
    shop.sandbox.holdNextPayment();
    const customer = await shop.signIn();
    const { id, status, actionUrl } = (await customer.post('/checkouts', shop.request(applePay()))).body;
    expect([status, actionUrl]).toEqual(['pending', undefined]);

    shop.sandbox.failNext('void', 'error');
    await shop.advance(MINUTE);
    expect((await customer.get(`/checkouts/${id}`)).body.failureCode).toBe('processor_unavailable');
    expect(shop.held(id)).toBe(2500);
    await shop.sweep();
    expect(shop.held(id)).toBe(0);
    expect((await customer.delete('/me')).status).toBe(200);
  });

  test('ten declines rest the cards for an hour', async () => {
    const customer = await shop.signIn();
    const pay = async (result) => (await customer.post('/checkouts', shop.request(applePay(result)))).body;
    for (let tries = 0; tries < 10; tries++) expect((await pay('declined')).status).toBe('failed');
    expect((await pay('approved')).error.code).toBe('too_many_declines');
    await shop.advance(HOUR);
    expect((await pay('approved')).status).toBe('succeeded');
  });

  test("the restaurant's wrong keys are not blamed on the card, nor counted as declines", async () => {
    const customer = await shop.signIn();
    const pay = async () => (await customer.post('/checkouts', shop.request(applePay()))).body;
    const { charge } = createMoyasar({
      ...shop.sandbox.keys,
      baseUrl: shop.sandbox.url,
      secretKey: 'sk_test_old',
    });
    for (let tries = 0; tries < 10; tries++) {
      vi.spyOn(shop.ctx.processor, 'charge').mockImplementationOnce(charge);
      expect(await pay()).toMatchObject({ status: 'failed', failureCode: 'processor_unavailable' });
    }
    expect((await pay()).status).toBe('succeeded');
  });

  test('a saved card is verified, bound to one account, and never shown as a token', async () => {
    const [owner, other] = [await shop.signIn(), await shop.signIn()];
    expect(
      (await owner.post('/checkouts', shop.request(await shop.cardToSave(false)))).body.failureCode,
    ).toBe('card_unusable');
    const card = await shop.cardToSave();
    await owner.post('/checkouts', shop.request(card));
    const { cards } = (await owner.get('/cards')).body;
    expect(cards).toEqual([
      { id: expect.any(String), brand: 'mada', lastFour: '1010', month: 9, year: 2039 },
    ]);

    const saved = { method: 'card', savedCardId: cards[0].id };
    expect((await other.post('/checkouts', shop.request(saved))).status).toBe(404);
    expect((await other.post('/checkouts', shop.request(card))).body.error.code).toBe('card_unusable');
    expect((await owner.post('/checkouts', shop.request(saved))).body.status).toBe('succeeded');
    expect((await owner.post('/topups', { amount: 5000, payment: saved })).body.actionUrl).toBeDefined();
  });

  test('no table holds a card number, and no secret is served', async () => {
    const customer = await shop.signIn();
    const mistaken = await customer.post(
      '/checkouts',
      shop.request({ method: 'card', token: '4201320111111010' }),
    );
    expect(mistaken.body.error.code).toBe('card_required');
    const { rows } = await shop.ctx.db.execute(
      sql`select tablename from pg_tables where schemaname = 'public'`,
    );
    expect(rows.length).toBeGreaterThan(20);
    for (const { tablename } of rows) {
      const table = await shop.ctx.db.execute(sql`select * from ${sql.identifier(tablename)}`);
      expect(JSON.stringify(table.rows)).not.toContain('4201320111111010');
    }
    expect((await shop.anonymous.get('/payments/config')).body).toEqual({
      methods: ['card', 'mada', 'applepay', 'balance', 'cash'],
      processorUrl: shop.sandbox.url,
      publishableKey: shop.sandbox.keys.publishableKey,
    });
  });
});

test('closing stops new orders, but not one whose card was already being paid', async () => {
  await shop.advance(
    Date.parse((await shop.anonymous.get('/branch')).body.nextOpensAt) -
      16 * HOUR -
      MINUTE -
      +shop.clock.now(),
  );
  const { customer, checkout, read } = await challenged();
  await shop.advance(2 * MINUTE);
  expect((await customer.post('/checkouts', shop.request(cash))).body.error.code).toBe('branch_closed');
  await answerBank(checkout.actionUrl);
  expect((await read()).status).toBe('succeeded');

  await shop.advance(16 * HOUR);
  await shop.order(customer, cash);
  expect((await shop.ordersOf(customer))[0].number).toBe(1);
});
