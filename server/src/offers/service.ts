import { randomUUID } from 'node:crypto';
import { isErrorCode, type Offer, type OfferInput } from '@burger/domain';
import { offerInputSchema } from '@burger/domain/schemas';
import { and, desc, eq, gt } from 'drizzle-orm';
import { publishPhoto } from '../media/service';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { offers } from './tables';

export const listOffers = (ctx: Context): Promise<Offer[]> =>
  ctx.db.select().from(offers).orderBy(desc(offers.seq));

/** Those that run now or will later. */
export const unfinishedOffers = (ctx: Context): Promise<Offer[]> =>
  ctx.db
    .select()
    .from(offers)
    .where(and(eq(offers.active, true), gt(offers.endsAt, isoTime(ctx.clock))))
    .orderBy(desc(offers.seq));

export function createOffer(ctx: Context, staffId: string, input: OfferInput): Promise<Offer> {
  return ctx.transaction(async () => {
    await publishPhoto(ctx, input.photoKey, staffId);
    const [offer] = await ctx.db
      .insert(offers)
      .values({ ...input, id: randomUUID() })
      .returning();
    ctx.realtime.announce('menu:changed');
    return found(offer);
  });
}

/** A change to one field can break a rule that spans two. */
function checkWhole(offer: OfferInput): void {
  const issue = offerInputSchema.safeParse(offer).error?.issues[0];
  if (issue)
    throw new Refusal(
      isErrorCode(issue.message) ? issue.message : 'invalid_input',
      { field: issue.path.join('.') },
      400,
    );
}

export function updateOffer(
  ctx: Context,
  staffId: string,
  id: string,
  patch: Partial<OfferInput>,
): Promise<Offer> {
  return ctx.transaction(async () => {
    const current = found((await ctx.db.select().from(offers).where(eq(offers.id, id)).for('update'))[0]);
    checkWhole({ ...current, ...patch });
    await publishPhoto(ctx, patch.photoKey, staffId);
    const [offer] = await ctx.db
      .update(offers)
      .set({ ...patch, id })
      .where(eq(offers.id, id))
      .returning();
    ctx.realtime.announce('menu:changed');
    return found(offer);
  });
}

export async function deleteOffer(ctx: Context, id: string): Promise<void> {
  found((await ctx.db.delete(offers).where(eq(offers.id, id)).returning())[0]);
  ctx.realtime.announce('menu:changed');
}
