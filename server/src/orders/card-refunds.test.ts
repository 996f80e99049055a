import { HOUR, MINUTE } from '@burger/domain';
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

const refund = async () =>
  (await shop.staff.post(`/orders/${orderId}/refunds`, { amount: 1000, to: 'original', reason: 'Cold' }))
    .body;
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
