import { type DriverInput, isActive, type Person } from '@burger/domain';
import { asPerson, ensureAccount, findAccounts, lockAccount, setRole } from '../accounts/service';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/errors';
import { rooms } from '../platform/realtime';
import { deliveriesOf } from './lists';
import { announceOrder, lockOrder, updateOrder } from './records';

export function addDriver(ctx: Context, { phone, name }: DriverInput): Promise<Person> {
  return ctx.transaction(async () => {
    const account = await lockAccount(ctx, (await ensureAccount(ctx, phone, { name })).id);
    if (account.role === 'staff') throw new Refusal('role_taken');
    await setRole(ctx, account.id, 'driver');
    return asPerson(account);
  });
}

export function removeDriver(ctx: Context, id: string): Promise<void> {
  return ctx.transaction(async () => {
    if ((await lockAccount(ctx, id)).role !== 'driver') throw new Refusal('not_found');
    if ((await deliveriesOf(ctx, id)).length > 0) throw new Refusal('driver_busy');
    await setRole(ctx, id, 'customer');
  });
}

export function assignDriver(ctx: Context, orderId: string, driverId: string | null): Promise<void> {
  return ctx.transaction(async () => {
    const { order } = await lockOrder(ctx, orderId);
    if (order.fulfilment !== 'delivery' || !isActive(order.status)) throw new Refusal('not_a_delivery');
    if (driverId && (await findAccounts(ctx, [driverId])).get(driverId)?.role !== 'driver')
      throw new Refusal('not_a_driver');

    if (order.driverId && order.driverId !== driverId) {
      ctx.realtime.evict(rooms.user(order.driverId), rooms.order(orderId));
      ctx.realtime.emit([rooms.user(order.driverId)], 'order:status', { orderId, status: order.status });
    }
    announceOrder(ctx, await updateOrder(ctx, order, { driverId, updatedAt: isoTime(ctx.clock) }));
  });
}
