import { HOUR, MINUTE, sum } from '@burger/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMoyasar } from '../payments/moyasar';
import { payments, refunds } from '../payments/tables';
import { answerBank, applePay, useRestaurant, withKey } from '../testing/ordering';

const PAYMENTS = Number(process.env.SIMULATED_PAYMENTS ?? 120);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const CROWD = 6;

const shop = useRestaurant();

const visit = fc.record({
  customer: fc.nat(3),
  buys: fc.constantFrom('cart', 'cart', 'topup'),
  method: fc.constantFrom('card', 'card', 'applepay', 'applepay', 'declined', 'balance', 'cash'),
  qty: fc.constantFrom(1, 2, 3),
  copies: fc.constantFrom(1, 1, 3),
  faultyCall: fc.constantFrom('charge', 'fetch', 'refund', 'void'),
  fault: fc.constantFrom(
    null,
    null,
    null,
    null,
    null,
    null,
    'timeout',
    'error',
    'drop',
    'late',
    'crash before',
    'crash after',
  ),
  atBank: fc.constantFrom('approves', 'approves', 'fails', 'walks away', 'cancels, then approves'),
  ending: fc.constantFrom('completed', 'cancelled', 'rejected', 'refunded', 'ignored'),
  refundTo: fc.constantFrom('balance', 'original'),
});

/** The server keeps nothing of a payment in memory, so a restart is its work stopping dead around a call. */
function crashingProcessor(crashes: string[]) {
  const adapter = createMoyasar({ baseUrl: shop.sandbox.url, ...shop.sandbox.keys, timeoutMs: 400 });
  const crashing =
    (call) =>
    async (...request) => {
      const crash = crashes.shift();
      const answer = crash === 'crash before' ? null : await call(...request);
      if (crash) throw new Error('The server stopped here');
      return answer;
    };
  return {
    ...adapter,
    charge: crashing(adapter.charge),
    refund: crashing(adapter.refund),
    reverse: crashing(adapter.reverse),
  };
}

async function pay(customer, { buys, method, qty, copies, atBank }) {
  const payment =
    method === 'card'
      ? await shop.newCard()
      : ['balance', 'cash'].includes(method)
        ? { method }
        : applePay(method === 'declined' ? method : 'approved');
  const [path, body] =
    buys === 'cart'
      ? ['/checkouts', shop.request(payment, qty)]
      : ['/topups', { amount: 3000 * qty, payment }];
  const key = withKey();
  const answers = await Promise.all(Array.from({ length: copies }, () => customer.post(path, body, key)));
  const checkouts = answers.filter(({ status }) => status === 200).map((answer) => answer.body);
  expect(new Set(checkouts.map(({ id }) => id)).size).toBeLessThanOrEqual(1);

  const [checkout] = checkouts;
  if (!checkout?.actionUrl || atBank === 'walks away') return checkout?.orderId;
  if (atBank === 'cancels, then approves') await customer.post(`/checkouts/${checkout.id}/cancel`);
  await answerBank(checkout.actionUrl, atBank === 'fails' ? 'AUTHENTICATION_REJECTED' : 'AUTHENTICATED');
  const [returned] = await Promise.all([1, 2].map(() => customer.get(`/checkouts/${checkout.id}`)));
  return returned.body.orderId;
}

async function finish(customer, orderId, { ending, refundTo }) {
  const refund = () => shop.staff.post(`/orders/${orderId}/refunds`, { amount: 1500, to: refundTo });
  if (ending === 'completed') await shop.complete(orderId);
  if (ending === 'cancelled')
    await Promise.all([customer.post(`/orders/${orderId}/status`, { status: ending }), refund()]);
  if (ending === 'rejected')
    await Promise.all([shop.move(orderId, ending, { rejectReason: 'Busy', refundTo }), refund()]);
  if (ending === 'refunded') await Promise.all([refund(), refund(), refund()]);
}

test(
  'every halala that the processor holds belongs to one order or balance',
  { timeout: 120_000 + PAYMENTS * 200 },
  async () => {
    const crashes: string[] = [];
    shop.ctx.processor = crashingProcessor(crashes);
    shop.sandbox.holdWebhooks(true);
    await shop.staff.patch('/staff/branch', { openTime: '18:00', closeTime: '18:00' });
    const customers = await Promise.all([0, 1, 2, 3].map(() => shop.signIn()));
    const visits = fc.sample(visit, { seed: SEED, numRuns: PAYMENTS * 4, unbiased: true });

    while ((await shop.ctx.db.$count(payments)) < PAYMENTS && visits.length > 0) {
      await Promise.all(
        visits.splice(0, CROWD).map(async (plan) => {
          if (plan.fault?.startsWith('crash')) crashes.push(plan.fault);
          else if (plan.fault) shop.sandbox.failNext(plan.faultyCall, plan.fault);
          const orderId = await pay(customers[plan.customer], plan);
          if (orderId) await finish(customers[plan.customer], orderId, plan);
        }),
      );
      await shop.advance(4 * MINUTE);
      await Promise.all([shop.sandbox.deliverWebhooks({ repeat: 2 }), shop.sweep()]);
    }

    crashes.length = 0;
    shop.sandbox.clearFaults();
    shop.ctx.processor = createMoyasar({ baseUrl: shop.sandbox.url, ...shop.sandbox.keys });
    await shop.advance(3 * HOUR);
    await shop.sandbox.deliverWebhooks();
    await shop.sweep();

    const recorded = await shop.ctx.db.select().from(payments);
    const refunded = await shop.ctx.db.select().from(refunds);
    expect(recorded.length).toBeGreaterThanOrEqual(PAYMENTS);
    expect([...recorded, ...refunded].filter(({ status }) => status === 'pending')).toEqual([]);
    expect(new Set(refunded.map(({ cause }) => cause))).toEqual(
      new Set(['staff', 'rejected', 'cancelled', 'reversal']),
    );

    // The audit that follows each test ties every one of these payments to its order or ledger entry.
    const backOnCard = (id) =>
      sum(
        refunded
          .filter(
            (refund) => refund.paymentId === id && refund.to === 'original' && refund.status === 'succeeded',
          )
          .map(({ amount }) => amount),
      );
    const holdings = (pairs) => Object.fromEntries(pairs.filter(([, held]) => held !== 0));
    expect(holdings(shop.sandbox.payments().map(({ id, held }) => [id, held]))).toEqual(
      holdings(
        recorded
          .filter(({ providerRef, capturedAt }) => providerRef && capturedAt)
          .map(({ id, amount }) => [id, amount - backOnCard(id)]),
      ),
    );
  },
);
