import { addStamp, removeStamp, type StampCard, type StampCount } from '@burger/domain';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/errors';
import { preparedFind } from '../platform/database/prepared';
import { rooms } from '../platform/realtime';
import { stampCards } from './tables';

const selectCard = preparedFind(stampCards, stampCards.userId);

export async function stampCardOf(ctx: Context, userId: string): Promise<StampCard> {
  return (await selectCard(ctx, userId)) ?? { userId, stamps: 0, rewardsAvailable: 0, passSerial: null };
}

/** The caller holds the account's lock. */
async function changeCard(
  ctx: Context,
  userId: string,
  change: (card: StampCount) => StampCount,
): Promise<void> {
  const { stamps, rewardsAvailable } = change(await stampCardOf(ctx, userId));
  if (rewardsAvailable < 0) throw new Refusal('reward_unavailable');
  await ctx.db
    .insert(stampCards)
    .values({ userId, stamps, rewardsAvailable })
    .onConflictDoUpdate({ target: stampCards.userId, set: { stamps, rewardsAvailable } });
  ctx.realtime.emit([rooms.user(userId)], 'wallet:changed');
}

export const giveStamp = (ctx: Context, userId: string): Promise<void> => changeCard(ctx, userId, addStamp);

export const takeBackStamp = (ctx: Context, userId: string): Promise<void> =>
  changeCard(ctx, userId, removeStamp);

export const holdReward = (ctx: Context, userId: string): Promise<void> =>
  changeCard(ctx, userId, (card) => ({ ...card, rewardsAvailable: card.rewardsAvailable - 1 }));

export const returnReward = (ctx: Context, userId: string): Promise<void> =>
  changeCard(ctx, userId, (card) => ({ ...card, rewardsAvailable: card.rewardsAvailable + 1 }));

export async function eraseStampCard(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(stampCards).where(eq(stampCards.userId, userId));
}
