import { type AvailabilityInput, type Option, type OptionGroup, shiftAt } from '@burger/domain';
import { eq, getTableColumns, inArray } from 'drizzle-orm';
import { branchSettings } from '../branch/service';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { items, optionGroups, options } from './tables';

export type Availability = { available: boolean; soldOutUntil: string | null };

type NamedOption = Pick<Option, 'nameAr' | 'nameEn'> & Pick<OptionGroup, 'kind'>;

const isSameOption = (first: NamedOption, second: NamedOption): boolean =>
  first.kind === second.kind &&
  (first.nameAr === second.nameAr || first.nameEn.toLowerCase() === second.nameEn.toLowerCase());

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

const optionsWithKinds = (ctx: Context) =>
  ctx.db
    .select({ ...getTableColumns(options), kind: optionGroups.kind })
    .from(options)
    .innerJoin(optionGroups, eq(optionGroups.id, options.groupId));

/** Marks every option of this one's kind and name, on all items. */
export async function setOptionAvailability(
  ctx: Context,
  id: string,
  input: AvailabilityInput,
): Promise<void> {
  const all = await optionsWithKinds(ctx);
  const chosen = found(all.find((option) => option.id === id.toLowerCase()));
  const ids = all.filter((option) => isSameOption(option, chosen)).map((option) => option.id);
  await ctx.db
    .update(options)
    .set(await markOf(ctx, input))
    .where(inArray(options.id, ids));
  ctx.realtime.announce('menu:changed');
}

/** Finds the mark that a new option starts with: a drink that has run out is missing from a new meal too. */
export async function soldOutMarks(ctx: Context): Promise<(option: NamedOption) => Availability | undefined> {
  const marked = await optionsWithKinds(ctx).where(eq(options.available, false));
  return (option) => marked.find((other) => isSameOption(other, option));
}
