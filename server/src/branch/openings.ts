import { DAY, fromRiyadhTime, type Hours, riyadhWallClock } from '@burger/domain';
import type { Context } from '../platform/context';
import { pastOpenings } from './tables';

type ShiftPeriod = { date: string; from: string; to: string };

const riyadhDate = (instant: number): string => riyadhWallClock(instant).format('YYYY-MM-DD');

/** From a shift's opening to the next one's, by the hours that held then. Without a date, the shift that opened last. */
export async function shiftPeriod(ctx: Context, hours: Hours, wanted?: string): Promise<ShiftPeriod> {
  const past = await ctx.db.select().from(pastOpenings).orderBy(pastOpenings.lastShift);
  const openingOn = (day: string): Date =>
    fromRiyadhTime(day, (past.find(({ lastShift }) => day <= lastShift) ?? hours).openTime);

  const now = +ctx.clock.now();
  const date = wanted ?? riyadhDate(+openingOn(riyadhDate(now)) <= now ? now : now - DAY);
  const from = openingOn(date);
  return { date, from: from.toISOString(), to: openingOn(riyadhDate(+from + DAY)).toISOString() };
}

/** Called as the opening time changes, so that the shifts so far keep their takings. */
export async function keepOpening(ctx: Context, hours: Hours): Promise<void> {
  const { date } = await shiftPeriod(ctx, hours);
  await ctx.db
    .insert(pastOpenings)
    .values({ lastShift: date, openTime: hours.openTime })
    .onConflictDoNothing();
}
