import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { auditMoney } from '../audit/service';
import { answerBank, applePay, cardToSave, newCard } from '../demo/sandbox/testing/payer';
import { startTestServer } from './server';

export { answerBank, applePay };

export { withKey } from './client';

/** A test server with the steps that ordering tests share. One Classic Burger costs 2500. */
export async function openRestaurant(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  const staff = await server.signIn('staff');
  const { items, offers } = (await server.anonymous.get('/menu')).body;
  const burger = items.find((item) => item.nameEn === 'Classic Burger');
  const cola = burger.optionGroups.find((group) => group.kind === 'drink').options[0];

  const request = (payment, qty = 1, cart = {}, expectedTotal = 2500 * qty) => ({
    cart: { lines: [{ itemId: burger.id, qty, optionIds: [cola.id] }], fulfilment: 'pickup', ...cart },
    expectedTotal,
    payment,
  });

  const move = (orderId, status, more = {}) => staff.post(`/orders/${orderId}/status`, { status, ...more });

  async function complete(orderId) {
    for (const status of ['accepted', 'preparing', 'ready', 'completed'])
      expect((await move(orderId, status)).status).toBe(200);
  }

  const order = async (customer, payment, qty = 1) =>
    (await customer.post('/checkouts', request(payment, qty))).body.orderId;

  return {
    ...server,
    staff,
    burger,
    offers,
    request,
    move,
    complete,
    order,
    newCard: (number?: string) => newCard(server.sandbox, number),
    cardToSave: (verified?: boolean) => cardToSave(server.sandbox, verified),
    async customerWith(amount) {
      const customer = await server.signIn();
      await customer.post('/topups', { amount, payment: applePay() });
      return customer;
    },
    async customerWithReward() {
      const customer = await server.signIn();
      for (let meal = 0; meal < 10; meal++) await complete(await order(customer, { method: 'cash' }));
      return customer;
    },
    wallet: async (customer) => (await customer.get('/wallet')).body,
    ordersOf: async (customer) => (await customer.get('/orders')).body.orders,
    held: (id) => server.sandbox.payments().find((payment) => payment.id === id)?.held,
  };
}

/** One restaurant for a file, whose books must be clean after every test. */
export function useRestaurant(options?: Parameters<typeof startTestServer>[0]) {
  const restaurant = {} as Awaited<ReturnType<typeof openRestaurant>>;
  beforeAll(async () => void Object.assign(restaurant, await openRestaurant(options)));
  afterEach(async () => {
    restaurant.sandbox.clearFaults();
    restaurant.sandbox.holdWebhooks(false);
    expect(await auditMoney(restaurant.ctx)).toEqual([]);
  });
  afterAll(() => restaurant.close());
  return restaurant;
}
