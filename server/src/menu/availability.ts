import { type AvailabilityInput, shiftAt } from '@burger/domain';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { branchSettings } from '../branch/service';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { items, optionGroups, options } from './tables';

export type Availability = { available: boolean; soldOutUntil: string | null };

const onSale: Availability = { available: true, soldOutUntil: null };

/** A sold-out mark with an end lapses by itself. */
export const availabilityAt = ({ available, soldOutUntil }: Availability, now: string): Availability =>
  soldOutUntil !== null && soldOutUntil <= now ? onSale : { available, soldOutUntil };

/** An edit that leaves the switch alone keeps the mark's end too. */
export function afterEdit(
  before: Availability | undefined,
  available: boolean | undefined,
  now: string,
): Availability {
  const current = availabilityAt(before ?? onSale, now);
  return available === undefined || available === current.available
    ? current
    : { available, soldOutUntil: null };
}

async function markOf(
  ctx: Context,
  { available, untilNextOpening }: AvailabilityInput,
): Promise<Availability> {
  if (available || !untilNextOpening) return { available, soldOutUntil: null };
  const { nextOpensAt } = shiftAt(await branchSettings(ctx), ctx.clock.now());
  return { available, soldOutUntil: nextOpensAt.toISOString() };
}

export async function setItemAvailability(ctx: Context, id: string, input: AvailabilityInput): Promise<void> {
  const mark = await markOf(ctx, input);
  found((await ctx.db.update(items).set(mark).where(eq(items.id, id)).returning())[0]);
  ctx.realtime.announce('menu:changed');
}

/** Marks every option of this one's kind and name, on all items. */
export async function setOptionAvailability(
  ctx: Context,
  id: string,
  input: AvailabilityInput,
): Promise<void> {
  const [option] = await ctx.db
    .select({ nameAr: options.nameAr, nameEn: options.nameEn, kind: optionGroups.kind })
    .from(options)
    .innerJoin(optionGroups, eq(optionGroups.id, options.groupId))
    .where(eq(options.id, id));
  const { nameAr, nameEn, kind } = found(option);
  const groupsOfKind = ctx.db
    .select({ id: optionGroups.id })
    .from(optionGroups)
    .where(eq(optionGroups.kind, kind));
  const sameName = or(eq(options.nameAr, nameAr), sql`lower(${options.nameEn}) = lower(${nameEn})`);
  await ctx.db
    .update(options)
    .set(await markOf(ctx, input))
    .where(and(inArray(options.groupId, groupsOfKind), sameName));
  ctx.realtime.announce('menu:changed');
}
