import { HOUR } from '@burger/domain';
import { expect, test } from 'vitest';
import { answerBank, applePay, useRestaurant } from '../testing/ordering';

const shop = useRestaurant();
const balanceOf = async (person) => (await shop.wallet(person)).balanceHalalas;

async function gather(people, input = { fulfilment: 'pickup' }) {
  const { id, code } = (await people[0].post('/groups', input)).body;
  for (const person of people) {
    await person.post('/groups/join', { code: ` ${code.toLowerCase()} ` });
    await person.put(`/groups/${id}/lines`, { lines: shop.request({}).cart.lines });
  }
  return {
    path: `/groups/${id}`,
    pay: async (person, payment, expectedTotal = 2500) =>
      (await person.post(`/groups/${id}/payments`, { expectedTotal, payment })).body,
  };
}

test('three pay by card, Apple Pay and balance, and get one order', async () => {
  const [host, second, third] = [await shop.signIn(), await shop.signIn(), await shop.customerWith(2500)];
  const { lat, lng } = (await host.get('/branch')).body;
  const addressId = (await host.post('/addresses', { label: 'Home', lat, lng })).body.id;
  const { path, pay } = await gather([host, second, third], { fulfilment: 'delivery', addressId });

  expect((await pay(second, { method: 'cash' })).error.code).toBe('method_not_allowed');
  await pay(second, applePay());
  await pay(third, { method: 'balance' });
  expect((await second.put(`${path}/lines`, { lines: [] })).body.error.code).toBe('share_paid');
  expect((await host.post(`${path}/submit`)).body.error.code).toBe('shares_unpaid');
  await answerBank((await pay(host, await shop.newCard(), 3400)).actionUrl);
  await shop.sweep();
  expect((await second.post(`${path}/submit`)).status).toBe(403);

  const { orderId, address } = (await host.post(`${path}/submit`)).body;
  expect(address.label).toBe('Home');
  expect((await second.get(path)).body.address).toBeNull();
  expect(await shop.ordersOf(second)).toMatchObject([
    { id: orderId, total: 8400, address: null, customer: null, payments: [{ method: 'applepay' }] },
  ]);
  expect((await second.post(`/orders/${orderId}/status`, { status: 'cancelled' })).status).toBe(403);

  await shop.move(orderId, 'rejected', { rejectReason: 'Busy' });
  expect(await Promise.all([host, second, third].map(balanceOf))).toEqual([3400, 2500, 2500]);
});

test('withdrawing, being removed and cancelling each refund the share', async () => {
  const [host, guest] = [await shop.signIn(), await shop.signIn()];
  const { path, pay } = await gather([host, guest]);
  await pay(guest, applePay());
  const { participants } = (await guest.post(`${path}/withdraw`)).body;
  expect(await balanceOf(guest)).toBe(2500);

  await pay(guest, { method: 'balance' });
  await host.delete(`${path}/participants/${participants[1].id}`);
  expect(await balanceOf(guest)).toBe(2500);
  expect((await guest.get(path)).status).toBe(404);

  await pay(host, applePay());
  expect((await host.post(`${path}/cancel`)).body.status).toBe('cancelled');
  expect(await balanceOf(host)).toBe(2500);
});

test.each(['share_changed', 'group_closed'])(
  'a card payment that lands after %s goes back',
  async (failureCode) => {
    shop.sandbox.holdWebhooks(true);
    const host = await shop.signIn();
    const { path, pay } = await gather([host]);
    const { id, actionUrl } = await pay(host, await shop.newCard());
    await (failureCode === 'group_closed'
      ? host.post(`${path}/cancel`)
      : host.put(`${path}/lines`, { lines: [] }));
    await answerBank(actionUrl);
    expect((await host.get(`/checkouts/${id}`)).body.failureCode).toBe(failureCode);
    expect(shop.held(id)).toBe(0);
  },
);

test('after 60 minutes the group expires and paid shares go to the balance', async () => {
  const [host, guest] = [await shop.signIn(), await shop.signIn()];
  const { path, pay } = await gather([host, guest]);
  await pay(guest, applePay());
  await shop.advance(HOUR);
  expect((await guest.get(path)).body.status).toBe('expired');
  expect(await balanceOf(guest)).toBe(2500);
});

test("a share refunded in the processor's dashboard has to be paid again", async () => {
  shop.sandbox.holdWebhooks(true);
  const host = await shop.signIn();
  const { path, pay } = await gather([host]);
  await shop.ctx.processor.refund((await pay(host, applePay())).id, 1000);
  await shop.sandbox.deliverWebhooks();
  expect((await host.post(`${path}/submit`)).body.error.code).toBe('shares_unpaid');
  expect((await pay(host, applePay())).status).toBe('succeeded');
  expect(await balanceOf(host)).toBe(1500);
  expect((await host.post(`${path}/submit`)).body.status).toBe('submitted');
});

test("a history's pages weave a person's own orders with those they joined", async () => {
  const [host, guest] = [await shop.signIn(), await shop.signIn()];
  const newestFirst: string[] = [];
  for (let night = 0; night < 2; night++) {
    newestFirst.unshift(await shop.order(guest, applePay()));
    const { path, pay } = await gather([host, guest]);
    for (const person of [host, guest]) await pay(person, applePay());
    newestFirst.unshift((await host.post(`${path}/submit`)).body.orderId);
  }

  const first = (await guest.get('/orders?limit=3')).body;
  const second = (await guest.get(`/orders?limit=3&cursor=${first.nextCursor}`)).body;
  expect([...first.orders, ...second.orders].map(({ id }) => id)).toEqual(newestFirst);
  expect(second.nextCursor).toBeNull();
});
