import { randomUUID } from 'node:crypto';
import { isRatingOpen, type Rating, type RatingInput } from '@burger/domain';
import { lockLiveAccount } from '../accounts/service';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/errors';
import { announceOrder, type Reader } from './records';
import { ratings } from './tables';
import { showOrder } from './views';

export function rateOrder(
  ctx: Context,
  reader: Reader,
  orderId: string,
  { stars, comment = '' }: RatingInput,
): Promise<Rating> {
  return ctx.transaction(async () => {
    await lockLiveAccount(ctx, reader.id);
    const order = await showOrder(ctx, reader, orderId);
    if (order.userId !== reader.id) throw new Refusal('forbidden');
    if (!isRatingOpen(order, ctx.clock.now())) throw new Refusal('rating_closed');

    const [rating] = await ctx.db
      .insert(ratings)
      .values({ id: randomUUID(), orderId, stars, comment })
      .onConflictDoNothing()
      .returning();
    if (!rating) throw new Refusal('already_rated');
    announceOrder(ctx, order);
    return rating;
  });
}
