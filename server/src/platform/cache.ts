import { SECOND } from '@burger/domain';
import type { Context } from './context';
import type { Topic } from './realtime';

/** Bounds the harm of another server's announcement getting lost. */
const LONGEST_STAY = 10 * SECOND;
/** A value in use is renewed this early, so that a busy server's transactions don't each load it at once. */
const RENEW_AFTER = 8 * SECOND;

type Loaded<T> = {
  value: T;
  /** When the clock alone makes the value wrong, in epoch milliseconds. */
  staleAt?: number;
};
type Entry<T> = { revision: number; renewAt: number; staleAt: number; loading: Promise<T>; ready: boolean };

/** Keeps a value in memory until its topic is announced. */
export function cachedUntil<T>(
  topic: Topic,
  load: (ctx: Context) => Promise<Loaded<T>>,
): (ctx: Context) => Promise<T> {
  const entries = new WeakMap<Context, Entry<T>>();

  function startLoading(ctx: Context): Entry<T> {
    const now = +ctx.clock.now();
    const entry: Entry<T> = {
      revision: ctx.realtime.revision(topic),
      renewAt: now + RENEW_AFTER,
      staleAt: now + LONGEST_STAY,
      ready: false,
      loading: ctx.outsideTransaction(async () => {
        const { value, staleAt = Infinity } = await load(ctx);
        entry.staleAt = Math.min(entry.staleAt, staleAt);
        entry.ready = true;
        return value;
      }),
    };
    entry.loading.catch(() => (entry.staleAt = 0));
    return entry;
  }

  function renew(ctx: Context, kept: Entry<T>): void {
    kept.renewAt = Infinity;
    const next = startLoading(ctx);
    next.loading.then(() => entries.get(ctx) === kept && entries.set(ctx, next)).catch(() => {});
  }

  return (ctx) => {
    const now = +ctx.clock.now();
    const kept = entries.get(ctx);
    const entry =
      kept?.revision === ctx.realtime.revision(topic) && now < kept.staleAt ? kept : startLoading(ctx);
    if (entry !== kept) entries.set(ctx, entry);
    else if (now >= kept.renewAt) renew(ctx, kept);
    // The shared load may be waiting for the very connection that this transaction holds.
    return entry.ready || !ctx.inTransaction() ? entry.loading : load(ctx).then(({ value }) => value);
  };
}
