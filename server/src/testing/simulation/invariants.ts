import { isCalledOff, STAMPS_PER_REWARD, sum } from '@burger/domain';
import { expect } from 'vitest';
import { checkouts } from '../../checkout/tables';
import { groups } from '../../groups/tables';
import { orders } from '../../orders/tables';
import { payments, refunds } from '../../payments/tables';
import { stampCardOf } from '../../stamps/service';
import { ENDLESS_STAMPS, type World } from './world';

export async function readBooks({ shop }: World) {
  const tables = Object.entries({ checkouts, groups, orders, payments, refunds });
  const read = tables.map(async ([name, table]) => [name, await shop.ctx.db.select().from(table)]);
  return Object.fromEntries(await Promise.all(read));
}

export function expectNothingUnfinished({ checkouts, groups, orders, payments, refunds }) {
  const byCard = payments.filter(({ method }) => method !== 'cash');
  const waiting = ({ status }) => ['pending', 'open', 'placed'].includes(status);
  expect([...checkouts, ...groups, ...orders, ...byCard, ...refunds].filter(waiting)).toEqual([]);
}

/** An answer that a customer was given still stands, and each order has exactly one cause. */
export function expectAnswersToStand({ told }: World, { checkouts, groups, orders }) {
  const changed = checkouts.filter(({ id, status, orderId }) => {
    const answer = told.get(id);
    return answer && (answer.status !== status || (answer.orderId ?? null) !== orderId);
  });
  expect(changed).toEqual([]);
  expect(checkouts.filter(({ id }) => told.has(id))).toHaveLength(told.size);
  const caused = [...checkouts, ...groups].flatMap(({ orderId }) => orderId ?? []);
  expect(caused.sort()).toEqual(orders.map(({ id }) => id).sort());
}

/** Works each stamp card out again from its owner's orders and refunds alone. */
export async function expectStampsToAddUp({ shop, customers }: World, { orders, payments }) {
  const refundedOf = new Map<string, number>();
  for (const { orderId, refunded } of payments)
    refundedOf.set(orderId, (refundedOf.get(orderId) ?? 0) + refunded);
  const isRefunded = ({ id, total }) => total > 0 && refundedOf.get(id) === total;
  const stampsFrom = (order) => {
    if (isCalledOff(order.status) || isRefunded(order)) return 0;
    return order.usedStampReward ? -STAMPS_PER_REWARD : Number(order.status === 'completed');
  };

  for (const { id, startingStamps } of customers) {
    const own = orders.filter(({ userId }) => userId === id);
    const { stamps, rewardsAvailable } = await stampCardOf(shop.ctx, id);
    const extra = stamps + STAMPS_PER_REWARD * rewardsAvailable - startingStamps - sum(own.map(stampsFrom));
    // A refund cannot take back a stamp whose reward is already spent.
    const forgivable =
      startingStamps === ENDLESS_STAMPS
        ? []
        : own.filter((order) => order.status === 'completed' && isRefunded(order));
    expect(extra, 'stamps that no order explains').toBeGreaterThanOrEqual(0);
    expect(extra, 'stamps that no order explains').toBeLessThanOrEqual(forgivable.length);
  }
}
