import { findCaller } from '../accounts/guard';
import type { PrivatePhotoGuard } from '../media/routes';
import { type OrderRow, reachOrder, type Reader } from '../orders/service';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/errors';

/** A chat is between the order's customer and the staff. Its driver has no part in it. */
export async function reachChat(
  ctx: Context,
  reader: Reader,
  orderId: string,
): Promise<{ order: OrderRow; isStaff: boolean }> {
  const { order } = await reachOrder(ctx, reader, orderId);
  const isCustomer = order.userId === reader.id;
  if (!isCustomer && reader.role !== 'staff') throw new Refusal('not_found');
  return { order, isStaff: !isCustomer };
}

export const maySeePrivatePhoto: PrivatePhotoGuard = async (ctx, request, { ownerId, orderId }) => {
  const caller = await findCaller(ctx, request);
  if (!caller) return false;
  return orderId ? Boolean(await reachChat(ctx, caller, orderId)) : ownerId === caller.id;
};
