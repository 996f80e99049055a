import { randomUUID } from 'node:crypto';
import type { ItemInput, ItemPatch, OptionGroupInput } from '@burger/domain';
import { eq, inArray } from 'drizzle-orm';
import { publishPhoto } from '../media/service';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { afterEdit, soldOutMarks } from './availability';
import { lockCategory } from './categories';
import { lastPlace, putInOrder } from './ordering';
import { items, optionGroups, options } from './tables';

type Named = { id?: string; nameAr: string; nameEn: string };

/** Hands out each row once: to the edit with its id, or else, if no edit has that id, to one with its names. */
function claimFrom<Row extends Required<Named>>(
  rows: Row[],
  edits: Named[],
): (edit: Named) => Row | undefined {
  const unclaimed = new Map<string | undefined, Row>(rows.map((row) => [row.id, row]));
  const sentIds = new Set(edits.map(({ id }) => id));
  const namesake = ({ nameAr, nameEn }: Named): Row | undefined =>
    [...unclaimed.values()].find(
      (row) => !sentIds.has(row.id) && row.nameAr === nameAr && row.nameEn === nameEn,
    );
  return (edit) => {
    const row = unclaimed.get(edit.id) ?? namesake(edit);
    unclaimed.delete(row?.id);
    return row;
  };
}

async function replaceOptionGroups(ctx: Context, itemId: string, groups: OptionGroupInput[]): Promise<void> {
  const markElsewhere = await soldOutMarks(ctx);
  const ofItem = eq(optionGroups.itemId, itemId);
  const groupIds = ctx.db.select({ id: optionGroups.id }).from(optionGroups).where(ofItem);
  const claimOption = claimFrom(
    await ctx.db.delete(options).where(inArray(options.groupId, groupIds)).returning(),
    groups.flatMap((group) => group.options),
  );
  const claimGroup = claimFrom(await ctx.db.delete(optionGroups).where(ofItem).returning(), groups);

  for (const [position, { options: choices, ...group }] of groups.entries()) {
    const groupId = claimGroup(group)?.id ?? randomUUID();
    await ctx.db.insert(optionGroups).values({ ...group, id: groupId, itemId, sort: position });
    await ctx.db.insert(options).values(
      choices.map((choice, sort) => {
        const before = claimOption(choice);
        const mark = before ?? markElsewhere({ ...choice, kind: group.kind });
        const availability = afterEdit(mark, choice.available, isoTime(ctx.clock));
        return { ...choice, ...availability, id: before?.id ?? randomUUID(), groupId, sort };
      }),
    );
  }
}

export function createItem(
  ctx: Context,
  staffId: string,
  { optionGroups: groups = [], ...fields }: ItemInput,
): Promise<string> {
  return ctx.transaction(async () => {
    const id = randomUUID();
    await lockCategory(ctx, fields.categoryId);
    await publishPhoto(ctx, fields.photoKey, staffId);
    await ctx.db.insert(items).values({ ...fields, id, sort: lastPlace(items) });
    await replaceOptionGroups(ctx, id, groups);
    ctx.realtime.announce('menu:changed');
    return id;
  });
}

export function updateItem(
  ctx: Context,
  staffId: string,
  id: string,
  { optionGroups: groups, ...fields }: ItemPatch,
): Promise<void> {
  return ctx.transaction(async () => {
    if (fields.categoryId) await lockCategory(ctx, fields.categoryId);
    const before = found((await ctx.db.select().from(items).where(eq(items.id, id)).for('update'))[0]);
    await publishPhoto(ctx, fields.photoKey, staffId);
    const availability = afterEdit(before, fields.available, isoTime(ctx.clock));
    const moved = fields.categoryId !== undefined && fields.categoryId !== before.categoryId;
    await ctx.db
      .update(items)
      .set({ ...fields, ...availability, sort: moved ? lastPlace(items) : before.sort })
      .where(eq(items.id, id));
    if (groups) await replaceOptionGroups(ctx, id, groups);
    ctx.realtime.announce('menu:changed');
  });
}

export async function deleteItem(ctx: Context, id: string): Promise<void> {
  found((await ctx.db.delete(items).where(eq(items.id, id)).returning())[0]);
  ctx.realtime.announce('menu:changed');
}

export const orderItems = (ctx: Context, ids: string[]): Promise<void> => putInOrder(ctx, items, ids);
