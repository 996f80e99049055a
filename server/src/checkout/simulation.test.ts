import { expect, test } from 'vitest';
import { payments } from '../payments/tables';
import { collectErrors } from '../testing/errors';
import { holdingsThatDiffer } from '../testing/holdings';
import { useRestaurant } from '../testing/ordering';
import { CRASH } from '../testing/simulation/crashing-server';
import {
  expectAnswersToStand,
  expectNothingUnfinished,
  expectStampsToAddUp,
  readBooks,
} from '../testing/simulation/invariants';
import { planRounds } from '../testing/simulation/plans';
import { visit } from '../testing/simulation/visit';
import { createWorld } from '../testing/simulation/world';

const PAYMENTS = Number(process.env.SIMULATED_PAYMENTS ?? 120);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

const { log, errors } = collectErrors();
const shop = useRestaurant({ log });

function tally(rows, field: string) {
  const counts = {};
  for (const row of rows) if (row[field]) counts[row[field]] = (counts[row[field]] ?? 0) + 1;
  return counts;
}

test(
  'every halala that the processor holds belongs to one order or balance, and every stamp to an order',
  { timeout: 120_000 + PAYMENTS * 200 },
  async () => {
    const world = await createWorld(shop);
    for (const { visits, crashAt } of planRounds(SEED)) {
      if ((await shop.ctx.db.$count(payments)) >= PAYMENTS) break;
      world.server.crashAfter(crashAt);
      await world.playRound(visits.map((plan) => () => visit(world, plan)));
    }
    await world.comeToRest();

    const books = await readBooks(world);
    const seen = {
      restarts: world.server.restarts(),
      payments: tally(books.payments, 'method'),
      orders: tally(books.orders, 'status'),
      rewardOrders: books.orders.filter((order) => order.usedStampReward).length,
      groups: tally(books.groups, 'status'),
      failedCheckouts: tally(books.checkouts, 'failureCode'),
      refunds: tally(books.refunds, 'cause'),
    };
    if (process.env.SIMULATED_PAYMENTS) console.log(seen);

    expect(errors.filter((line) => !line.includes(CRASH))).toEqual([]);
    expectNothingUnfinished(books);
    expectAnswersToStand(world, books);
    await expectStampsToAddUp(world, books);
    // The audit that follows each test ties every one of these payments to its order or ledger entry.
    expect(await holdingsThatDiffer(shop.ctx, shop.sandbox.payments())).toEqual([]);

    expect(Math.min(seen.restarts, seen.rewardOrders)).toBeGreaterThan(0);
    expect(Object.keys(seen.groups).sort()).toEqual(['cancelled', 'expired', 'submitted']);
    expect(Object.keys(seen.refunds)).toEqual(
      expect.arrayContaining(['staff', 'rejected', 'group', 'reversal']),
    );
  },
);
