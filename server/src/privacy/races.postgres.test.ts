import { describe, expect, test } from 'vitest';
import { lockAccount } from '../accounts/service';
import { eraseShares } from '../groups/service';
import { stampCardOf } from '../stamps/service';
import { applePay, useRestaurant } from '../testing/ordering';
import { queuedBehind } from '../testing/races';
import { balanceOf } from '../wallet/service';

const shop = useRestaurant();
const codes = (answers) => answers.map(({ body }) => body.error?.code ?? 'done');

/** Each gives a call that leaves its customer with unfinished business. */
const undertakings = {
  'a cash order': async (customer) => () => customer.post('/checkouts', shop.request({ method: 'cash' })),
  'a balance order': async (customer) => () =>
    customer.post('/checkouts', shop.request({ method: 'balance' })),
  'an Apple Pay order': async (customer) => () => customer.post('/checkouts', shop.request(applePay())),
  async 'a top-up'(customer) {
    const payment = await shop.newCard();
    return () => customer.post('/topups', { amount: 5000, payment });
  },
  'starting a group': async (customer) => () => customer.post('/groups', { fulfilment: 'pickup' }),
  async 'joining a group'(customer) {
    const { code } = (await (await shop.signIn()).post('/groups', { fulfilment: 'pickup' })).body;
    return () => customer.post('/groups/join', { code });
  },
};

describe.each(Object.entries(undertakings))('deleting an account against %s', (_name, prepare) => {
  async function race(inOrder) {
    const customer = await shop.customerWith(2500);
    const calls = inOrder(() => customer.delete('/me?forfeitHalalas=2500'), await prepare(customer));
    return codes(await queuedBehind(shop.ctx, () => lockAccount(shop.ctx, customer.id), calls));
  }

  test('a deletion that comes first leaves nobody to do it', async () => {
    expect(await race((deletion, undertaking) => [deletion, undertaking])).toEqual(['done', 'unauthorised']);
  });

  test('one that comes second is told to wait', async () => {
    expect(await race((deletion, undertaking) => [undertaking, deletion])).toEqual(['done', 'account_busy']);
  });
});

test("a refund of a guest's share never lands on a deleted account", async () => {
  const [host, guest] = [await shop.signIn(), await shop.signIn()];
  const { id, code } = (await host.post('/groups', { fulfilment: 'pickup' })).body;
  await guest.post('/groups/join', { code });
  await guest.put(`/groups/${id}/lines`, { lines: shop.request({}).cart.lines });
  await guest.post(`/groups/${id}/payments`, { expectedTotal: 2500, payment: applePay() });
  const { orderId } = (await host.post(`/groups/${id}/submit`)).body;
  await shop.complete(orderId);

  // The deletion is held up after it has found the balance empty.
  const answers = await queuedBehind(shop.ctx, () => eraseShares(shop.ctx, guest.id), [
    () => guest.delete('/me'),
    () => shop.staff.post(`/orders/${orderId}/refunds`, { amount: 2500, to: 'balance' }),
  ]);
  expect(codes(answers)).toEqual(['done', 'account_deleted']);
  expect(await balanceOf(shop.ctx, guest.id)).toBe(0);
});

test('a message or rating that waits behind a deletion leaves no words behind', async () => {
  const customer = await shop.signIn();
  const orderId = await shop.order(customer, { method: 'cash' });
  await shop.complete(orderId);
  const answers = await queuedBehind(shop.ctx, () => lockAccount(shop.ctx, customer.id), [
    () => customer.delete('/me'),
    () => customer.post(`/orders/${orderId}/messages`, { body: 'I am Nora' }),
    () => customer.post(`/orders/${orderId}/rating`, { stars: 5, comment: 'From Nora' }),
  ]);
  expect(codes(answers)).toEqual(['done', 'unauthorised', 'unauthorised']);
});

test('a refund after the deletion does not bring the stamp card back', async () => {
  const customer = await shop.customerWithReward();
  const request = shop.request(applePay(), 2, { useStampReward: true }, 2500);
  const { orderId } = (await customer.post('/checkouts', request)).body;
  await shop.complete(orderId);
  await customer.delete('/me');
  const refund = await shop.staff.post(`/orders/${orderId}/refunds`, { amount: 2500, to: 'original' });
  expect(refund.body.status).toBe('succeeded');
  expect((await stampCardOf(shop.ctx, customer.id)).rewardsAvailable).toBe(0);
});
