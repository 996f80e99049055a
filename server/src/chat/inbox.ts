import type { InboxEntry } from '@burger/domain';
import { desc, eq, max, sql } from 'drizzle-orm';
import { findAccounts } from '../accounts/service';
import { findOrders } from '../orders/service';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { chatMessages as messages } from './tables';

const INBOX_SIZE = 100;

/** Chats that wait for the staff come first, then the most recent. */
export async function listInbox(ctx: Context): Promise<InboxEntry[]> {
  const threads = ctx.db
    .select({
      lastSeq: max(messages.seq).as('last_seq'),
      unread:
        sql<number>`(count(*) filter (where ${messages.readAt} is null and not ${messages.fromStaff}))::int`.as(
          'unread',
        ),
    })
    .from(messages)
    .groupBy(messages.orderId)
    .as('threads');
  const chats = await ctx.db
    .select({ last: messages, unread: threads.unread })
    .from(threads)
    .innerJoin(messages, eq(messages.seq, threads.lastSeq))
    .orderBy(desc(sql`${threads.unread} > 0`), desc(messages.seq))
    .limit(INBOX_SIZE);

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
