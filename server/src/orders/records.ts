import { eq, sql } from 'drizzle-orm';
import { type Account, lockAccount } from '../accounts/service';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { preparedFind, preparedFindAll } from '../platform/database/prepared';
import { rooms } from '../platform/realtime';
import { orders } from './tables';

export type OrderRow = typeof orders.$inferSelect;
export type Reader = Pick<Account, 'id' | 'role' | 'locale'>;

/** Spelt as the index of active orders is. */
export const isUnderWay = sql`${orders.status} not in ('completed', 'rejected', 'cancelled')`;

const selectById = preparedFind(orders, orders.id);

export const findOrders = preparedFindAll(orders, orders.id, orders.seq);

export async function findOrder(ctx: Context, id: string): Promise<OrderRow> {
  return found(await selectById(ctx, id));
}

export type Part = Account['role'] | 'guest';

export function partIn(order: OrderRow, { id, role }: Reader): Part | null {
  if (role === 'staff') return 'staff';
  if (role === 'driver' && order.driverId === id) return 'driver';
  if (order.userId === id) return 'customer';
  return order.guestIds.includes(id) ? 'guest' : null;
}

export async function reachOrder(
  ctx: Context,
  reader: Reader,
  id: string,
): Promise<{ order: OrderRow; part: Part }> {
  const order = await findOrder(ctx, id);
  return { order, part: found(partIn(order, reader)) };
}

/** An order is guarded by its customer's lock, and read again once that is held. */
export async function lockOrder(ctx: Context, id: string): Promise<{ order: OrderRow; customer: Account }> {
  const customer = await lockAccount(ctx, (await findOrder(ctx, id)).userId);
  return { order: await findOrder(ctx, id), customer };
}

export async function updateOrder(
  ctx: Context,
  order: OrderRow,
  change: Partial<OrderRow>,
): Promise<OrderRow> {
  await ctx.db.update(orders).set(change).where(eq(orders.id, order.id));
  return { ...order, ...change };
}

export function announceOrder(
  ctx: Context,
  {
    id,
    userId,
    guestIds = [],
    driverId,
    status,
  }: Pick<OrderRow, 'id' | 'userId' | 'driverId' | 'status'> & { guestIds?: string[] },
): void {
  const people = [userId, guestIds, driverId ?? []].flat().map(rooms.user);
  ctx.realtime.emit([rooms.order(id), rooms.staff, ...people], 'order:status', { orderId: id, status });
}
