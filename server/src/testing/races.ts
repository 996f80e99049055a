import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import type { Context } from '../platform/context';

const waitingForLocks = (ctx: Context) =>
  ctx.db.$count(sql`pg_stat_activity`, sql`datname = current_database() and wait_event_type = 'Lock'`);

/**
 * Forces a race on PostgreSQL. It takes a lock that the calls need, starts each once the one before it is stuck,
 * and lets go when all are, so that they have passed every check made before the lock and go on in this order.
 */
export async function queuedBehind(
  ctx: Context,
  lock: () => Promise<unknown>,
  calls: (() => Promise<unknown>)[],
) {
  const started = [];
  await ctx.transaction(async () => {
    await lock();
    await ctx.outsideTransaction(async () => {
      for (const call of calls) {
        started.push(call());
        await expect.poll(() => waitingForLocks(ctx)).toBe(started.length);
      }
    });
  });
  return Promise.all(started);
}
