import { randomUUID } from 'node:crypto';
import type { ChatMessage, MessageInput, PageQuery, Thread } from '@burger/domain';
import { chatMessageSchema } from '@burger/domain/schemas';
import { and, desc, eq, inArray, isNull, lt, lte } from 'drizzle-orm';
import { lockAccount, lockLiveAccount } from '../accounts/service';
import { attachPhoto, eraseOrderPhotos } from '../media/service';
import { orderIdsOf, type OrderRow, type Reader } from '../orders/service';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { claimKey } from '../platform/idempotency';
import { pageWindow, toPage } from '../platform/database/paging';
import { rooms } from '../platform/realtime';
import { reachChat } from './access';
import { chatMessages as messages } from './tables';

/** Not the order's room, which its driver can join too. */
const listeners = (order: OrderRow): string[] => [rooms.staff, rooms.user(order.userId)];

async function findMessage(ctx: Context, orderId: string, id: string): Promise<typeof messages.$inferSelect> {
  const rows = await ctx.db
    .select()
    .from(messages)
    .where(and(eq(messages.orderId, orderId), eq(messages.id, id)));
  return found(rows[0]);
}

export async function listMessages(
  ctx: Context,
  reader: Reader,
  orderId: string,
  page: PageQuery,
): Promise<Thread> {
  await reachChat(ctx, reader, orderId);
  const { below, take } = pageWindow(page);
  const latest = await ctx.db
    .select()
    .from(messages)
    .where(and(eq(messages.orderId, orderId), lt(messages.seq, below)))
    .orderBy(desc(messages.seq))
    .limit(take);
  const { rows, nextCursor } = toPage(latest, page);
  return { messages: rows.reverse(), nextCursor };
}

export async function sendMessage(
  ctx: Context,
  sender: Reader,
  orderId: string,
  input: MessageInput,
  key?: string,
): Promise<ChatMessage> {
  const { order, isStaff } = await reachChat(ctx, sender, orderId);
  return ctx.transaction(async () => {
    const { id, isNew } = key
      ? await claimKey(ctx, { userId: sender.id, key }, { orderId, input })
      : { id: randomUUID(), isNew: true };
    if (!isNew) return findMessage(ctx, orderId, id);

    // One message at a time, so that they commit in the order in which they are numbered.
    await (isStaff ? lockAccount : lockLiveAccount)(ctx, order.userId);
    const photoKey = input.photoKey || null;
    if (photoKey) await attachPhoto(ctx, photoKey, sender.id, orderId);
    const [row] = await ctx.db
      .insert(messages)
      .values({
        id,
        orderId,
        senderId: sender.id,
        fromStaff: isStaff,
        body: input.body,
        photoKey,
        createdAt: isoTime(ctx.clock),
      })
      .returning();
    const message = chatMessageSchema.parse(row);
    ctx.realtime.emit(listeners(order), 'chat:message', message);
    return message;
  });
}

/** Marks the other side's messages, up to one that the reader has seen. */
export async function markRead(ctx: Context, reader: Reader, orderId: string, upToId: string): Promise<void> {
  const { order, isStaff } = await reachChat(ctx, reader, orderId);
  const { seq } = await findMessage(ctx, orderId, upToId);
  const marked = await ctx.db
    .update(messages)
    .set({ readAt: isoTime(ctx.clock) })
    .where(
      and(
        eq(messages.orderId, orderId),
        eq(messages.fromStaff, !isStaff),
        isNull(messages.readAt),
        lte(messages.seq, seq),
      ),
    )
    .returning({ id: messages.id });
  if (marked.length > 0) ctx.realtime.emit(listeners(order), 'chat:read', { orderId });
}

/** The staff's replies go too, since they may repeat what the customer wrote. */
export async function eraseChat(ctx: Context, userId: string): Promise<void> {
  const orderIds = await orderIdsOf(ctx, userId);
  await ctx.db.delete(messages).where(inArray(messages.orderId, orderIds));
  await eraseOrderPhotos(ctx, orderIds);
}
