import type { Favourites } from '@burger/domain';
import { and, desc, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { lockLiveAccount } from '../accounts/service';
import { currentMenu } from '../menu/service';
import { reachOrder, type Reader, showOrdersById } from '../orders/service';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { favourites } from './tables';

type Target = 'itemId' | 'savedOrderId';

export async function listFavourites(ctx: Context, owner: Reader): Promise<Favourites> {
  const rows = await ctx.db
    .select()
    .from(favourites)
    .where(eq(favourites.userId, owner.id))
    .orderBy(desc(favourites.seq));
  const orderIds = rows.flatMap((row) => row.savedOrderId ?? []);
  const orders = await showOrdersById(ctx, owner, orderIds);
  return {
    itemIds: rows.flatMap((row) => row.itemId ?? []),
    usuals: orders.toSorted((one, other) => orderIds.indexOf(one.id) - orderIds.indexOf(other.id)),
  };
}

function save(ctx: Context, userId: string, target: Target, id: string): Promise<void> {
  return ctx.transaction(async () => {
    await lockLiveAccount(ctx, userId);
    await ctx.db
      .insert(favourites)
      .values({ id: randomUUID(), userId, [target]: id, createdAt: isoTime(ctx.clock) })
      .onConflictDoNothing();
  });
}

export async function saveItem(ctx: Context, owner: Reader, itemId: string): Promise<void> {
  found((await currentMenu(ctx)).itemsById.get(itemId));
  await save(ctx, owner.id, 'itemId', itemId);
}

export async function saveUsual(ctx: Context, owner: Reader, orderId: string): Promise<void> {
  const { order, part } = await reachOrder(ctx, owner, orderId);
  // Staff and drivers can reach orders that were never theirs to eat.
  if (order.userId !== owner.id && (part === 'staff' || part === 'driver')) throw new Refusal('forbidden');
  await save(ctx, owner.id, 'savedOrderId', orderId);
}

export async function removeFavourite(
  ctx: Context,
  userId: string,
  target: Target,
  id: string,
): Promise<void> {
  await ctx.db.delete(favourites).where(and(eq(favourites.userId, userId), eq(favourites[target], id)));
}

export async function eraseFavourites(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(favourites).where(eq(favourites.userId, userId));
}
