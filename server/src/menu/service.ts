import { indexItems, isOfferRunning, type ItemsById, type Menu } from '@burger/domain';
import { unfinishedOffers } from '../offers/service';
import { cachedUntil } from '../platform/cache';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { groupBy } from '../platform/group-by';
import type { Sweep } from '../platform/sweeps';
import { type Availability, availabilityAt } from './availability';
import { categories, items, optionGroups, options } from './tables';

export type CurrentMenu = Menu & {
  itemsById: ItemsById;
  /** When an offer next starts or ends, or a sold-out mark lapses, in epoch milliseconds. */
  changesAt: number;
};

async function loadMenu(ctx: Context): Promise<CurrentMenu> {
  const now = isoTime(ctx.clock);
  const categoryRows = await ctx.db.select().from(categories).orderBy(categories.sort, categories.id);
  const itemRows = await ctx.db.select().from(items).orderBy(items.sort, items.id);
  const groupRows = await ctx.db.select().from(optionGroups).orderBy(optionGroups.sort);
  const optionRows = await ctx.db.select().from(options).orderBy(options.sort);
  const offers = await unfinishedOffers(ctx);

  const asOfNow = <Row extends Availability>(row: Row): Row => ({ ...row, ...availabilityAt(row, now) });
  const itemsOf = groupBy(itemRows.map(asOfNow), (item) => item.categoryId);
  const groupsOf = groupBy(groupRows, (group) => group.itemId);
  const optionsOf = groupBy(optionRows.map(asOfNow), (option) => option.groupId);
  const menuItems = categoryRows
    .flatMap((category) => itemsOf(category.id))
    .map((item) => ({
      ...item,
      optionGroups: groupsOf(item.id).map((group) => ({ ...group, options: optionsOf(group.id) })),
    }));

  const comingChanges = [
    ...offers.flatMap((offer) => [offer.startsAt, offer.endsAt]),
    ...[...itemRows, ...optionRows].map((row) => row.soldOutUntil),
  ].flatMap((moment) => (moment && moment > now ? Date.parse(moment) : []));

  return {
    categories: categoryRows,
    items: menuItems,
    offers: offers.filter((offer) => isOfferRunning(offer, new Date(now))),
    itemsById: indexItems(menuItems),
    changesAt: Math.min(...comingChanges),
  };
}

const nextChange = new WeakMap<Context, number>();

export const currentMenu = cachedUntil('menu:changed', async (ctx) => {
  const value = await loadMenu(ctx);
  nextChange.set(ctx, Math.min(value.changesAt, nextChange.get(ctx) ?? Infinity));
  return { value, staleAt: value.changesAt };
});

/** Tells open apps when the clock alone has changed the menu. */
export const sweepMenu: Sweep = async (ctx) => {
  if (+ctx.clock.now() < (nextChange.get(ctx) ?? Infinity)) return;
  nextChange.delete(ctx);
  ctx.realtime.announce('menu:changed');
};
