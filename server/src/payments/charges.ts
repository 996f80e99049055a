import type { Context } from '../platform/context';
import { type Charge, ProcessorUnreachable } from './processor';

/** `missing` is the processor's word that it has no such charge; `unknown` is no word at all. */
export type ChargeAnswer = Charge | 'missing' | 'unknown';

export async function askProcessor(ctx: Context, id: string): Promise<ChargeAnswer> {
  try {
    return ctx.processor ? ((await ctx.processor.fetchCharge(id)) ?? 'missing') : 'unknown';
  } catch (err) {
    if (!(err instanceof ProcessorUnreachable)) throw err;
    ctx.log.warn({ err, paymentId: id }, 'processor did not answer');
    return 'unknown';
  }
}
