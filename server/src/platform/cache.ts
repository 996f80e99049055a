import { SECOND } from '@burger/domain';
import type { Context } from './context';
import type { Topic } from './realtime';

/** Bounds the harm of another server's announcement getting lost. */
const LONGEST_STAY = 10 * SECOND;

type Loaded<T> = {
  value: T;
  /** When the clock alone makes the value wrong, in epoch milliseconds. */ staleAt?: number;
};
type Entry<T> = { revision: number; staleAt: number; loading: Promise<T>; ready: boolean };

/** Keeps a value in memory until its topic is announced. */
export function cachedUntil<T>(
  topic: Topic,
  load: (ctx: Context) => Promise<Loaded<T>>,
): (ctx: Context) => Promise<T> {
  const entries = new WeakMap<Context, Entry<T>>();

  function refresh(ctx: Context): Entry<T> {
    const entry: Entry<T> = {
      revision: ctx.realtime.revision(topic),
      staleAt: +ctx.clock.now() + LONGEST_STAY,
      ready: false,
      loading: ctx.outsideTransaction(async () => {
        const { value, staleAt = Infinity } = await load(ctx);
        entry.staleAt = Math.min(entry.staleAt, staleAt);
        entry.ready = true;
        return value;
      }),
    };
    entry.loading.catch(() => (entry.staleAt = 0));
    entries.set(ctx, entry);
    return entry;
  }

  return async (ctx) => {
    const kept = entries.get(ctx);
    const entry =
      kept?.revision === ctx.realtime.revision(topic) && +ctx.clock.now() < kept.staleAt
        ? kept
        : refresh(ctx);
    // The shared load may be waiting for the very connection that this transaction holds.
    return entry.ready || !ctx.inTransaction() ? entry.loading : (await load(ctx)).value;
  };
}
