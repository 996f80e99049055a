import {
  allowedMoves,
  DEFAULT_PREP_MINUTES,
  isCalledOff,
  lifetimes,
  promisedAt,
  type Role,
  type StatusChange,
  statusNotice,
  travelMinutes,
} from '@burger/domain';
import { and, eq, lte } from 'drizzle-orm';
import { type Account, findAccounts } from '../accounts/service';
import { branchSettings } from '../branch/service';
import { refundWhatIsLeft } from '../payments/refunds';
import { closeCashPayment, paymentsOfOrders } from '../payments/service';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { sweepEach } from '../platform/sweeps';
import { ordersUnderWay } from './lists';
import { announceOrder, lockOrder, type OrderRow, partIn, type Reader, updateOrder } from './records';
import { sendRefundsOf } from './card-refunds';
import { stampCompletedOrder, undoStampEffect } from './stamp-effect';
import { orderMoves, orders } from './tables';

const everMadeBy: Record<Exclude<Role, 'staff'>, StatusChange['status'][]> = {
  customer: ['cancelled'],
  driver: ['out_for_delivery', 'completed'],
};

async function promiseOf(
  ctx: Context,
  { address }: OrderRow,
  prepMinutes = DEFAULT_PREP_MINUTES,
): Promise<Partial<OrderRow>> {
  const travel = address ? travelMinutes(await branchSettings(ctx), address) : 0;
  return { prepMinutes, promisedAt: promisedAt(ctx.clock.now(), prepMinutes, travel).toISOString() };
}

async function applyMove(
  ctx: Context,
  locked: { order: OrderRow; customer: Account },
  change: StatusChange,
  byId: string | null,
): Promise<void> {
  const { status, prepMinutes, rejectReason, refundTo = 'balance' } = change;
  const now = isoTime(ctx.clock);
  const order = await updateOrder(ctx, locked.order, {
    status,
    updatedAt: now,
    ...(status === 'accepted' && (await promiseOf(ctx, locked.order, prepMinutes))),
    ...(isCalledOff(status) && { rejectReason: rejectReason || null }),
  });
  await ctx.db.insert(orderMoves).values({ orderId: order.id, status, byId, at: now });

  if (status === 'completed') {
    await closeCashPayment(ctx, order.id, true);
    await stampCompletedOrder(ctx, order);
  }
  if (isCalledOff(status)) {
    await closeCashPayment(ctx, order.id, false);
    for (const { id } of await paymentsOfOrders(ctx, [order.id])) {
      await refundWhatIsLeft(ctx, id, { to: refundTo, cause: status, reason: rejectReason, byId });
    }
    await undoStampEffect(ctx, order);
  }
  announceOrder(ctx, order);
  const guests = order.groupId ? (await findAccounts(ctx, order.guestIds)).values() : [];
  for (const person of [locked.customer, ...guests])
    ctx.afterCommit(() => ctx.push.send(person, statusNotice(order, person.locale)));
}

/** The change as this person may make it. Calling off one's own order is always done as its customer. */
function permitted(order: OrderRow, mover: Reader, change: StatusChange): StatusChange {
  const { status, rejectReason } = change;
  const callsOffOwn = isCalledOff(status) && [order.userId, ...order.guestIds].includes(mover.id);
  const ownPart = order.userId === mover.id ? 'customer' : 'guest';
  const part = callsOffOwn ? ownPart : found(partIn(order, mover));

  if (part === 'guest') throw new Refusal('forbidden');
  if (!allowedMoves(order, part).includes(status)) {
    if (callsOffOwn && mover.role === 'staff') throw new Refusal('own_order');
    if (part !== 'staff' && !everMadeBy[part].includes(status)) throw new Refusal('forbidden');
    throw new Refusal('status_conflict', { status: order.status });
  }
  if (part !== 'staff') return { status };
  if (isCalledOff(status) && !rejectReason) throw new Refusal('reason_required');
  return change;
}

export async function moveOrder(
  ctx: Context,
  mover: Reader,
  id: string,
  change: StatusChange,
): Promise<void> {
  await ctx.transaction(async () => {
    const locked = await lockOrder(ctx, id);
    await applyMove(ctx, locked, permitted(locked.order, mover, change), mover.id);
  });
  if (change.refundTo === 'original')
    await sendRefundsOf(
      ctx,
      (await paymentsOfOrders(ctx, [id])).map((payment) => payment.id),
    );
}

/** Nobody's money waits on an empty kitchen. */
export async function sweepUnansweredOrders(ctx: Context): Promise<void> {
  const overdue = and(
    eq(orders.status, 'placed'),
    lte(orders.createdAt, isoTime(ctx.clock, -lifetimes.unansweredOrder)),
  );
  await sweepEach(ctx, await ordersUnderWay(ctx, overdue), ({ id }) =>
    ctx.transaction(async () => {
      const locked = await lockOrder(ctx, id);
      if (locked.order.status === 'placed') await applyMove(ctx, locked, { status: 'rejected' }, null);
    }),
  );
}
