import { lifetimes } from '@burger/domain';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { payments } from '../payments/tables';
import { applePay, useRestaurant } from '../testing/ordering';
import { queuedBehind } from '../testing/races';

const shop = useRestaurant();

async function paidGroup() {
  const host = await shop.signIn();
  const path = `/groups/${(await host.post('/groups', { fulfilment: 'pickup' })).body.id}`;
  await host.put(`${path}/lines`, { lines: shop.request({}).cart.lines });
  const { id } = (await host.post(`${path}/payments`, { expectedTotal: 2500, payment: applePay() })).body;
  const lockPayment = () =>
    shop.ctx.db.select().from(payments).where(eq(payments.id, id)).for('no key update');
  return { host, path, paymentId: id, race: (calls) => queuedBehind(shop.ctx, lockPayment, calls) };
}

test.each([
  [['submit', 'expire'], { status: 'submitted', orders: 1, balance: 0 }],
  [['expire', 'submit'], { status: 'expired', orders: 0, balance: 2500 }],
  [['submit', 'withdraw'], { status: 'submitted', orders: 1, balance: 0 }],
  [['withdraw', 'submit'], { status: 'open', orders: 0, balance: 2500 }],
])('of %j at once, the first wins', async (order, outcome) => {
  const { host, path, race } = await paidGroup();
  await shop.advance(lifetimes.group - 1);
  await race(order.map((step) => () => (step === 'expire' ? shop.advance(1) : host.post(`${path}/${step}`))));
  expect({
    status: (await host.get(path)).body.status,
    orders: (await shop.ordersOf(host)).length,
    balance: (await shop.wallet(host)).balanceHalalas,
  }).toEqual(outcome);
});

test("a withdrawal gives back only what a refund in the processor's dashboard has just left", async () => {
  shop.sandbox.holdWebhooks(true);
  const { host, path, paymentId, race } = await paidGroup();
  await shop.sandbox.deliverWebhooks();
  await shop.ctx.processor.refund(paymentId, 1000);
  await race([() => shop.sandbox.deliverWebhooks(), () => host.post(`${path}/withdraw`)]);
  expect((await shop.wallet(host)).balanceHalalas).toBe(1500);
});
