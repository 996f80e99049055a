import { randomUUID } from 'node:crypto';
import { DAY, HOUR, limits, type PhotoSize, type Role } from '@burger/domain';
import { and, eq, gt, inArray, lt, ne, or, type SQL } from 'drizzle-orm';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import type { Sweep } from '../platform/sweeps';
import { type Renditions, renderUpload } from './pictures';
import { photos } from './tables';

export type PhotoAccess = Pick<typeof photos.$inferSelect, 'ownerId' | 'audience' | 'orderId'>;

/** A photo without an owner is public from the start. */
export async function storePhoto(ctx: Context, sizes: Renditions, ownerId: string | null): Promise<string> {
  const key = randomUUID();
  const audience = ownerId ? 'owner' : 'public';
  await ctx.db.insert(photos).values({ key, ownerId, audience, ...sizes, createdAt: isoTime(ctx.clock) });
  return key;
}

export async function uploadPhoto(
  ctx: Context,
  owner: { id: string; role: Role },
  file: Buffer,
): Promise<string> {
  const recent = and(eq(photos.ownerId, owner.id), gt(photos.createdAt, isoTime(ctx.clock, -HOUR)));
  if (owner.role !== 'staff' && (await ctx.db.$count(photos, recent)) >= limits.hourlyPhotos)
    throw new Refusal('too_many_photos');
  return storePhoto(ctx, await renderUpload(file), owner.id);
}

export async function readPhoto(
  ctx: Context,
  key: string,
  size: PhotoSize,
): Promise<PhotoAccess & { bytes: Buffer }> {
  const [photo] = await ctx.db
    .select({
      ownerId: photos.ownerId,
      audience: photos.audience,
      orderId: photos.orderId,
      bytes: photos[size],
    })
    .from(photos)
    .where(eq(photos.key, key));
  return found(photo);
}

/** Only a person's own unused upload gains an audience, so a chat's photo can never reach the menu. */
async function share(
  ctx: Context,
  key: string,
  userId: string,
  { alreadyShared, ...access }: Partial<PhotoAccess> & { alreadyShared: SQL },
): Promise<void> {
  const ownUpload = and(eq(photos.audience, 'owner'), eq(photos.ownerId, userId));
  const [shared] = await ctx.db
    .update(photos)
    .set(access)
    .where(and(eq(photos.key, key), or(ownUpload, alreadyShared)))
    .returning({ key: photos.key });
  if (!shared) throw new Refusal('not_found', { field: 'photoKey' });
}

export async function publishPhoto(
  ctx: Context,
  key: string | null | undefined,
  userId: string,
): Promise<void> {
  if (typeof key !== 'string') return;
  await share(ctx, key, userId, { audience: 'public', alreadyShared: eq(photos.audience, 'public') });
}

export const attachPhoto = (ctx: Context, key: string, userId: string, orderId: string): Promise<void> =>
  share(ctx, key, userId, { audience: 'order', orderId, alreadyShared: eq(photos.orderId, orderId) });

export async function erasePhotos(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(photos).where(and(eq(photos.ownerId, userId), ne(photos.audience, 'public')));
}

export async function eraseOrderPhotos(ctx: Context, orderIds: string[]): Promise<void> {
  await ctx.db.delete(photos).where(inArray(photos.orderId, orderIds));
}

export const sweepUnusedPhotos: Sweep = async (ctx) => {
  await ctx.db
    .delete(photos)
    .where(and(eq(photos.audience, 'owner'), lt(photos.createdAt, isoTime(ctx.clock, -DAY))));
};
