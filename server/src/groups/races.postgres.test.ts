import { lifetimes } from '@burger/domain';
import { expect, test } from 'vitest';
import { lockPayment } from '../payments/service';
import { applePay, useRestaurant } from '../testing/ordering';
import { queuedBehind } from '../testing/races';

const shop = useRestaurant();

test.each([
  [['submit', 'expire'], { status: 'submitted', orders: 1, balance: 0 }],
  [['expire', 'submit'], { status: 'expired', orders: 0, balance: 2500 }],
  [['submit', 'withdraw'], { status: 'submitted', orders: 1, balance: 0 }],
  [['withdraw', 'submit'], { status: 'open', orders: 0, balance: 2500 }],
])('of %j at once, the first wins', async (order, outcome) => {
  const host = await shop.signIn();
  const path = `/groups/${(await host.post('/groups', { fulfilment: 'pickup' })).body.id}`;
  await host.put(`${path}/lines`, { lines: shop.request({}).cart.lines });
  const { id } = (await host.post(`${path}/payments`, { expectedTotal: 2500, payment: applePay() })).body;
  await shop.advance(lifetimes.group - 1);

  const calls = order.map(
    (step) => () => (step === 'expire' ? shop.advance(1) : host.post(`${path}/${step}`)),
  );
  await queuedBehind(shop.ctx, () => lockPayment(shop.ctx, id), calls);
  expect({
    status: (await host.get(path)).body.status,
    orders: (await shop.ordersOf(host)).length,
    balance: (await shop.wallet(host)).balanceHalalas,
  }).toEqual(outcome);
});
