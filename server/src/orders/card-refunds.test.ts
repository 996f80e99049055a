import { HOUR, isStillOwed, MINUTE, netOf, sum } from '@burger/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ProcessorRefusal, ProcessorUnreachable } from '../payments/processor';
import { applePay, useRestaurant } from '../testing/ordering';
import { sweepRefunds } from './card-refunds';

const shop = useRestaurant();
let customer, orderId: string;

beforeEach(async () => {
  shop.sandbox.holdWebhooks(true);
  customer = await shop.signIn();
  orderId = await shop.order(customer, applePay());
  await shop.complete(orderId);
});
afterEach(() => vi.restoreAllMocks());

const refund = async (amount = 1000, to = 'original') =>
  (await shop.staff.post(`/orders/${orderId}/refunds`, { amount, to, reason: 'Cold' })).body;
const refunds = async () => (await shop.staff.get(`/orders/${orderId}`)).body.refunds;
const toBalance = ({ id }) => shop.staff.post(`/staff/refunds/${id}/to-balance`);
const balance = async () => (await shop.wallet(customer)).balanceHalalas;

/** Lets something else happen while the next such call is on its way to the processor. */
function during(call: 'refund' | 'fetchCharge', meanwhile: () => Promise<unknown>) {
  const send = shop.ctx.processor[call];
  return vi.spyOn(shop.ctx.processor, call).mockImplementationOnce(async (...request) => {
    await meanwhile();
    return send(...request);
  });
}

test('the sweep leaves alone a refund that its request is sending', async () => {
  const sent = during('refund', shop.sweep);
  expect((await refund()).status).toBe('succeeded');
  expect(sent).toHaveBeenCalledOnce();
});

test('a refusal does not fail a refund whose earlier try then arrives', async () => {
  shop.sandbox.failNext('refund', 'error');
  shop.sandbox.failNext('refund', 'refuse');
  const pending = await refund();
  await shop.advance(MINUTE);
  expect((await toBalance(pending)).status).toBe(422);

  await shop.ctx.processor.refund(pending.paymentId, 1000);
  await shop.sweep();
  expect(await refunds()).toMatchObject([{ status: 'succeeded', cause: 'staff' }]);
  expect(await balance()).toBe(0);
});

test('a slow refusal does not fail a refund whose later try may still arrive, until two hours pass', async () => {
  vi.spyOn(shop.ctx.processor, 'refund')
    .mockImplementationOnce(async () => {
      await shop.advance(MINUTE);
      throw new ProcessorRefusal();
    })
    .mockRejectedValueOnce(new ProcessorUnreachable())
    .mockRejectedValue(new ProcessorRefusal());
  expect((await refund()).status).toBe('pending');
  await shop.advance(HOUR);
  expect(await refunds()).toMatchObject([{ status: 'pending' }]);
  await shop.advance(HOUR);
  expect(await refunds()).toMatchObject([{ status: 'failed' }]);
});

test('a slow sweep does not send a refund that has since gone to the balance', async () => {
  shop.sandbox.failNext('fetch', 'error');
  const pending = await refund();
  during('fetchCharge', async () => {
    shop.sandbox.failNext('refund', 'refuse');
    await sweepRefunds(shop.ctx);
    await toBalance(pending);
    await shop.advance(MINUTE);
  });
  await sweepRefunds(shop.ctx);
  expect([await balance(), shop.held(pending.paymentId)]).toEqual([1000, 2500]);
});

test('a failed refund that was made again in the dashboard does not go to the balance too', async () => {
  shop.sandbox.failNext('refund', 'refuse');
  const failed = await refund();
  await shop.ctx.processor.refund(failed.paymentId, 1000);

  shop.sandbox.failNext('fetch', 'error');
  expect((await toBalance(failed)).body.error.code).toBe('processor_unavailable');
  expect((await toBalance(failed)).body.cause).toBe('dashboard');
  expect(await balance()).toBe(0);
});

async function refundInDashboard(amount: number) {
  const { payments } = (await shop.staff.get(`/orders/${orderId}`)).body;
  await shop.ctx.processor.refund(payments[0].id, amount);
  await shop.sandbox.deliverWebhooks({ repeat: 2 });
}

test('a dashboard refund or void whose webhook is lost is recorded once, however many there are', async () => {
  const { payments } = (await shop.staff.get(`/orders/${orderId}`)).body;
  await shop.ctx.processor.refund(payments[0].id, 1000);
  // More than a page of the processor's list.
  for (let made = 0; made < 42; made++) {
    const { id } = (await customer.post('/topups', { amount: 1000, payment: applePay() })).body;
    if (made > 0) await shop.ctx.processor.reverse(id);
  }
  expect([await refunds(), await balance()]).toEqual([[], 42_000]);

  for (let sweeps = 0; sweeps < 2; sweeps++) {
    await shop.advance(10 * MINUTE);
    expect(await refunds()).toMatchObject([{ amount: 1000, cause: 'dashboard', status: 'succeeded' }]);
    expect(await balance()).toBe(1000);
  }
});

async function netSales() {
  const { methods } = (await shop.staff.get('/staff/takings')).body;
  return sum(methods.map(netOf));
}

test.each([
  { credited: 2500, toCard: 2500, kept: 0, lost: 2500 },
  { credited: 2000, toCard: 1000, kept: 1500, lost: 2500 },
  { credited: 1000, toCard: 1000, kept: 1000, lost: 2000 },
])(
  'of $credited refunded to the balance, $kept stays after $toCard more in the dashboard',
  async ({ credited, toCard, kept, lost }) => {
    const before = await netSales();
    await refund(credited, 'balance');
    await refundInDashboard(toCard);
    expect([await balance(), before - (await netSales())]).toEqual([kept, lost]);
  },
);

test.each([
  { later: [1500], owed: false },
  { later: [600, 400], owed: false },
  { later: [600, 399], owed: true },
])('after $later to the balance, a failed refund of 1000 is owed: $owed', async ({ later, owed }) => {
  shop.sandbox.failNext('refund', 'refuse');
  await refund();
  for (const amount of later) await refund(amount, 'balance');
  expect((await refunds()).some(isStillOwed)).toBe(owed);
});
