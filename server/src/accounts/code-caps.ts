import { DAY, HOUR } from '@burger/domain';
import { and, eq, gt, not, type SQL, sql } from 'drizzle-orm';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/errors';
import { findAccountByPhone } from './service';
import { codeSends } from './tables';

const UNUSED_PER_NUMBER_HOURLY = 5;
const PER_NUMBER_DAILY = 30;

const countOf = (condition: SQL | undefined): SQL<number> =>
  sql`count(*) filter (where ${condition})`.mapWith(Number);

/** Counts a send, or refuses it. New numbers get half the day's sends, so they cannot shut out existing accounts. */
export async function countSend(ctx: Context, phone: string, address: string): Promise<void> {
  const { perAddressHourly, daily } = ctx.config.codeCaps;
  const toNewNumber = !(await findAccountByPhone(ctx, phone));
  const lastHour = gt(codeSends.sentAt, isoTime(ctx.clock, -HOUR));
  const toNumber = eq(codeSends.phone, phone);

  const [sent] = await ctx.db
    .select({
      all: countOf(sql`true`),
      toNewNumbers: countOf(eq(codeSends.toNewNumber, true)),
      toNumber: countOf(toNumber),
      unused: countOf(and(toNumber, lastHour, not(codeSends.used))),
      fromAddress: countOf(and(eq(codeSends.address, address), lastHour)),
    })
    .from(codeSends)
    .where(gt(codeSends.sentAt, isoTime(ctx.clock, -DAY)));

  const allowed =
    sent &&
    sent.all < daily &&
    (!toNewNumber || sent.toNewNumbers < daily / 2) &&
    // The demo sends nothing, and its shared accounts sign in all day.
    (sent.toNumber < PER_NUMBER_DAILY || ctx.config.mode === 'demo') &&
    sent.unused < UNUSED_PER_NUMBER_HOURLY &&
    sent.fromAddress < perAddressHourly;
  if (!allowed) throw new Refusal('code_limit');
  await ctx.db.insert(codeSends).values({ phone, address, toNewNumber, sentAt: isoTime(ctx.clock) });
}

/** Takes a number's sends, or the one made at `sentAt`, out of its hourly cap. The other caps still count them. */
export async function markSendsUsed(ctx: Context, phone: string, sentAt?: string): Promise<void> {
  await ctx.db
    .update(codeSends)
    .set({ used: true })
    .where(and(eq(codeSends.phone, phone), sentAt ? eq(codeSends.sentAt, sentAt) : not(codeSends.used)));
}
