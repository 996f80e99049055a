import {
  digitsOnly,
  type Order,
  type OrderPage,
  type OrderSearch,
  type PageQuery,
  parsePhone,
} from '@burger/domain';
import { and, arrayContains, desc, eq, isNotNull, lt, or, type SQL, sql } from 'drizzle-orm';
import { findAccountByPhone } from '../accounts/service';
import type { Context } from '../platform/context';
import { pageWindow, toPage } from '../platform/database/paging';
import { isUnderWay, type OrderRow, type Reader } from './records';
import { orders } from './tables';
import { showOrders } from './views';

/** A page of the orders that meet any of the conditions. Each is read alone, so that each can use its own index. */
async function pageOf(
  ctx: Context,
  reader: Reader,
  page: PageQuery,
  conditions: (SQL | undefined)[],
): Promise<OrderPage> {
  const { below, take } = pageWindow(page);
  const fetched = await Promise.all(
    conditions.map((condition) =>
      ctx.db
        .select()
        .from(orders)
        .where(and(condition, lt(orders.seq, below)))
        .orderBy(desc(orders.seq))
        .limit(take),
    ),
  );
  const newestFirst = fetched.flat().sort((one, other) => other.seq - one.seq);
  const { rows, nextCursor } = toPage(newestFirst, page);
  return { orders: await showOrders(ctx, reader, rows), nextCursor };
}

const hasGuest = (userId: string): SQL | undefined =>
  and(isNotNull(orders.groupId), arrayContains(orders.guestIds, [userId]));

export const ownOrders = (ctx: Context, reader: Reader, page: PageQuery): Promise<OrderPage> =>
  pageOf(ctx, reader, page, [eq(orders.userId, reader.id), hasGuest(reader.id)]);

async function matching(ctx: Context, typed: string): Promise<SQL> {
  const phone = parsePhone(typed);
  const customer = phone && (await findAccountByPhone(ctx, phone));
  if (customer) return eq(orders.userId, customer.id);
  const number = digitsOnly(typed);
  return /^\d{1,6}$/.test(number) ? eq(orders.number, Number(number)) : sql`false`;
}

export const searchOrders = async (ctx: Context, reader: Reader, search: OrderSearch): Promise<OrderPage> =>
  pageOf(ctx, reader, search, [search.q ? await matching(ctx, search.q) : undefined]);

/** Oldest first. */
export const ordersUnderWay = (ctx: Context, condition?: SQL): Promise<OrderRow[]> =>
  ctx.db.select().from(orders).where(and(isUnderWay, condition)).orderBy(orders.seq);

export const kitchenQueue = async (ctx: Context, reader: Reader): Promise<Order[]> =>
  showOrders(ctx, reader, await ordersUnderWay(ctx));

export const deliveriesOf = (ctx: Context, driverId: string): Promise<OrderRow[]> =>
  ordersUnderWay(ctx, eq(orders.driverId, driverId));

export async function hasOrdersUnderWay(ctx: Context, userId: string): Promise<boolean> {
  return (
    (await ordersUnderWay(ctx, or(eq(orders.userId, userId), eq(orders.driverId, userId), hasGuest(userId))))
      .length > 0
  );
}

export async function orderIdsOf(ctx: Context, userId: string): Promise<string[]> {
  const rows = await ctx.db.select({ id: orders.id }).from(orders).where(eq(orders.userId, userId));
  return rows.map(({ id }) => id);
}
