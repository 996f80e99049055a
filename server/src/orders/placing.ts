import { randomUUID } from 'node:crypto';
import { type PricedLine, shiftAt, type Totals } from '@burger/domain';
import { eq, sql } from 'drizzle-orm';
import { branchSettings } from '../branch/service';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { param, prepared, preparedInsert, preparedInsertAll } from '../platform/database/prepared';
import { announceOrder, type OrderRow } from './records';
import { orderLines, orders, shifts } from './tables';

/** Everything an order keeps, frozen at checkout. */
export type OrderDraft = Totals &
  Pick<OrderRow, 'fulfilment' | 'addressId' | 'address' | 'usedStampReward'> &
  Partial<
    Pick<OrderRow, 'recipientName' | 'recipientPhone' | 'giftNote' | 'offer' | 'groupId' | 'guestIds'>
  > & {
    lines: (PricedLine & { participantId?: string; personId?: string })[];
  };

const insertOrder = preparedInsert(orders);
const insertLines = preparedInsertAll(orderLines);

const giveNumber = prepared((db) => {
  const counter = db.$with('counter').as(
    db
      .insert(shifts)
      .values({ date: param('shiftDate'), lastNumber: 1 })
      .onConflictDoUpdate({ target: shifts.date, set: { lastNumber: sql`${shifts.lastNumber} + 1` } })
      .returning(),
  );
  return db
    .with(counter)
    .update(orders)
    .set({ number: sql`(select last_number from counter)` })
    .where(eq(orders.id, param('id')));
});

/** Runs inside the transaction that confirms the payment. */
export async function placeOrder(
  ctx: Context,
  userId: string,
  { lines, guestIds = [], ...draft }: OrderDraft,
): Promise<string> {
  const now = isoTime(ctx.clock);
  const shiftDate = shiftAt(await branchSettings(ctx), now).date;
  const order = { id: randomUUID(), userId, guestIds, driverId: null, status: 'placed' } as const;
  const stampEffect = draft.usedStampReward ? 'reward' : 'none';

  insertOrder(ctx, {
    ...draft,
    ...order,
    shiftDate,
    number: 0,
    stampEffect,
    createdAt: now,
    updatedAt: now,
  });
  insertLines(
    ctx,
    lines.map((line, position) => ({ ...line, orderId: order.id, position })),
  );

  // Every order wants the shift's counter, so it is held for the commit alone.
  ctx.sendWithCommit(() => giveNumber(ctx, { shiftDate, id: order.id }));
  announceOrder(ctx, order);
  return order.id;
}
