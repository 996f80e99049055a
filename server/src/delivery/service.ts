import {
  type DeliveryProgress,
  type DriverLocation,
  isActive,
  type LocationInput,
  type Point,
} from '@burger/domain';
import { and, eq } from 'drizzle-orm';
import { branchSettings } from '../branch/service';
import { findOrders, type OrderRow, reachOrder, type Reader } from '../orders/service';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/errors';
import { rooms } from '../platform/realtime';
import { type Sweep, sweepEach } from '../platform/sweeps';
import { driverLocations } from './tables';

/** A position from before the order last changed may be that of a driver who has since been replaced. */
const isCurrent = (location: DriverLocation, order: OrderRow | undefined): boolean =>
  order?.status === 'out_for_delivery' && location.at >= order.updatedAt;

const seeTheAddress = ['customer', 'driver', 'staff'];

const pointOf = ({ lat, lng }: Point): Point => ({ lat, lng });

export async function shareLocation(
  ctx: Context,
  driver: Reader,
  orderId: string,
  input: LocationInput,
): Promise<DriverLocation> {
  const location = { ...input, orderId, at: isoTime(ctx.clock) };
  const { order, part } = await reachOrder(ctx, driver, orderId);
  if (part !== 'driver') throw new Refusal('forbidden');
  if (order.status !== 'out_for_delivery') throw new Refusal('status_conflict', { status: order.status });

  await ctx.db
    .insert(driverLocations)
    .values(location)
    .onConflictDoUpdate({ target: driverLocations.orderId, set: location });
  ctx.realtime.emit([rooms.order(orderId)], 'driver:location', location);
  return location;
}

export async function deliveryProgress(
  ctx: Context,
  reader: Reader,
  orderId: string,
): Promise<DeliveryProgress> {
  const { order, part } = await reachOrder(ctx, reader, orderId);
  if (!order.address || !isActive(order.status)) return { location: null, route: [] };

  const [latest] = await ctx.db.select().from(driverLocations).where(eq(driverLocations.orderId, orderId));
  const location = latest && isCurrent(latest, order) ? latest : null;
  if (!seeTheAddress.includes(part)) return { location, route: [] };
  return { location, route: [location ?? (await branchSettings(ctx)), order.address].map(pointOf) };
}

export const sweepLocations: Sweep = async (ctx) => {
  const locations = await ctx.db.select().from(driverLocations);
  const orders = await findOrders(
    ctx,
    locations.map(({ orderId }) => orderId),
  );
  const ended = locations.filter(
    (location) =>
      !isCurrent(
        location,
        orders.find(({ id }) => id === location.orderId),
      ),
  );
  await sweepEach(ctx, ended, ({ orderId, at }) =>
    ctx.db
      .delete(driverLocations)
      .where(and(eq(driverLocations.orderId, orderId), eq(driverLocations.at, at))),
  );
};
