import { SECOND } from '@burger/domain';
import type { Context } from './context';

/** Timed work over a domain's own rows. It must be safe to run twice, and on two servers at once. */
export type Sweep = (ctx: Context) => Promise<void>;

const PAUSE = 20 * SECOND;

/** One row that fails does not hold up the rest. */
export async function sweepEach<Row>(
  ctx: Context,
  rows: Row[],
  work: (row: Row) => Promise<unknown>,
): Promise<void> {
  for (const row of rows) await work(row).catch((err: unknown) => ctx.log.error({ err }, 'sweep failed'));
}

/** For a sweep that asks an outside service even when nothing is waiting. */
export function atMostEvery(pause: number, sweep: Sweep): Sweep {
  const ranAt = new WeakMap<Context, number>();
  return async (ctx) => {
    const now = +ctx.clock.now();
    if (now < (ranAt.get(ctx) ?? 0) + pause) return;
    ranAt.set(ctx, now);
    await sweep(ctx);
  };
}

export type Sweeper = { runAll(): Promise<void>; start(): void; stop(): Promise<void> };

/** Each sweep keeps its own pace, so a slow processor delays no expiry. */
export function createSweeper(ctx: Context, sweeps: Sweep[]): Sweeper {
  const lanes = sweeps.map((sweep) => ({ sweep, last: Promise.resolve(), waiting: 0 }));
  let timer: NodeJS.Timeout | undefined;

  function run(lane: (typeof lanes)[number]): Promise<void> {
    lane.waiting += 1;
    lane.last = lane.last.then(() => sweepEach(ctx, [ctx], lane.sweep)).finally(() => (lane.waiting -= 1));
    return lane.last;
  }
  const runIdle = (): void => lanes.filter((lane) => lane.waiting === 0).forEach(run);

  return {
    async runAll() {
      for (const lane of lanes) await run(lane);
    },
    start() {
      runIdle();
      timer = setInterval(runIdle, PAUSE);
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(lanes.map((lane) => lane.last));
    },
  };
}
