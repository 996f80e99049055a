import { randomUUID } from 'node:crypto';
import type { Pay, SavedCard } from '@burger/domain';
import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { sweepEach } from '../platform/sweeps';
import { type ChargeSource, ProcessorRefusal } from './processor';
import { processorOf } from './service';
import { savedCards } from './tables';

const keptBy = (userId: string): ReturnType<typeof and> =>
  and(eq(savedCards.userId, userId), isNull(savedCards.removedAt));

export const listCards = (ctx: Context, userId: string): Promise<SavedCard[]> =>
  ctx.db.select().from(savedCards).where(keptBy(userId)).orderBy(desc(savedCards.seq));

/** Without an id, removes all of them. */
export async function removeCards(ctx: Context, userId: string, id?: string): Promise<void> {
  const removed = await ctx.db
    .update(savedCards)
    .set({ removedAt: isoTime(ctx.clock) })
    .where(and(keptBy(userId), id ? eq(savedCards.id, id) : undefined))
    .returning({ id: savedCards.id });
  if (id) found(removed[0]);
}

export async function sweepRemovedCards(ctx: Context): Promise<void> {
  const removed = await ctx.db.select().from(savedCards).where(isNotNull(savedCards.removedAt));
  await sweepEach(ctx, removed, async ({ id, token }) => {
    await processorOf(ctx).deleteToken(token);
    await ctx.db.delete(savedCards).where(eq(savedCards.id, id));
  });
}

/** A card number sent by mistake is all digits, and is refused before it can go anywhere. */
const isCardToken = (token: unknown): token is string =>
  typeof token === 'string' && /^[a-z][\w-]{5,200}$/i.test(token);

/** A top-up turns a card into spendable balance, so even a saved card is challenged for it. */
export async function chargeSourceOf(
  ctx: Context,
  userId: string,
  pay: Pay,
  isTopUp: boolean,
): Promise<ChargeSource> {
  if (pay.method === 'applepay') {
    if (!pay.token) throw new Refusal('card_required');
    return { kind: 'applepay', token: pay.token };
  }
  if (pay.savedCardId) {
    const [card] = await ctx.db
      .select()
      .from(savedCards)
      .where(and(keptBy(userId), eq(savedCards.id, pay.savedCardId)));
    return { kind: 'token', token: found(card).token, challenge: isTopUp };
  }
  if (!isCardToken(pay.token)) throw new Refusal('card_required');
  const [bound] = await ctx.db.select().from(savedCards).where(eq(savedCards.token, pay.token));
  if (bound && (bound.userId !== userId || bound.removedAt)) throw new Refusal('card_unusable');
  return { kind: 'token', token: pay.token, challenge: true };
}

/** Binds a token that the bank has verified to one person. It replaces an earlier copy of the same card. */
export async function saveCard(ctx: Context, userId: string, token: string): Promise<void> {
  const verified = await processorOf(ctx).fetchToken(token);
  if (!verified?.active) throw new ProcessorRefusal('The card is not verified');
  const { brand, lastFour, month, year } = verified;

  await ctx.transaction(async () => {
    const copies = (await listCards(ctx, userId)).filter(
      (card) =>
        card.brand === brand && card.lastFour === lastFour && card.month === month && card.year === year,
    );
    await ctx.db
      .insert(savedCards)
      .values({ id: randomUUID(), userId, token, brand, lastFour, month, year })
      .onConflictDoNothing();
    const [bound] = await ctx.db.select().from(savedCards).where(eq(savedCards.token, token));
    if (bound?.userId !== userId) throw new ProcessorRefusal('The card belongs to another account');
    for (const copy of copies) if (copy.id !== bound.id) await removeCards(ctx, userId, copy.id);
  });
}
