import type { InboxEntry } from '@burger/domain';
import { and, count, desc, eq, gt, inArray, notExists, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { findAccounts } from '../accounts/service';
import { findOrders } from '../orders/service';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { chatMessages as messages } from './tables';

const INBOX_SIZE = 100;

const later = alias(messages, 'later');

/** Spelt as its index is. */
const awaitsStaff = sql`${messages.readAt} is null and not ${messages.fromStaff}`;

/** The last message of each chat, newest first. Reading stops once the inbox is full. */
function lastMessages(ctx: Context, chats?: SQL): Promise<(typeof messages.$inferSelect)[]> {
  const followUps = ctx.db
    .select({ id: later.id })
    .from(later)
    .where(and(eq(later.orderId, messages.orderId), gt(later.seq, messages.seq)));
  return ctx.db
    .select()
    .from(messages)
    .where(and(chats, notExists(followUps)))
    .orderBy(desc(messages.seq))
    .limit(INBOX_SIZE);
}

/** Chats that wait for the staff come first, then the most recent. */
export async function listInbox(ctx: Context): Promise<InboxEntry[]> {
  const counts = await ctx.db
    .select({ orderId: messages.orderId, unread: count() })
    .from(messages)
    .where(awaitsStaff)
    .groupBy(messages.orderId);
  const unreadIn = new Map(counts.map(({ orderId, unread }) => [orderId, unread]));
  const [waiting, recent] = await Promise.all([
    lastMessages(ctx, inArray(messages.orderId, [...unreadIn.keys()])),
    lastMessages(ctx),
  ]);
  const chats = [...waiting, ...recent.filter(({ orderId }) => !unreadIn.has(orderId))]
    .slice(0, INBOX_SIZE)
    .map((last) => ({ last, unread: unreadIn.get(last.orderId) ?? 0 }));

  const orders = await findOrders(
    ctx,
    chats.map(({ last }) => last.orderId),
  );
  const customers = await findAccounts(
    ctx,
    orders.map(({ userId }) => userId),
  );
  return chats.map((chat) => {
    const { number, userId } = found(orders.find(({ id }) => id === chat.last.orderId));
    return { ...chat, orderNumber: number, customerName: customers.get(userId)?.name ?? '' };
  });
}
