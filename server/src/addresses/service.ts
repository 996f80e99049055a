import { randomUUID } from 'node:crypto';
import { type Address, type AddressInput, isInZone, limits, type Point } from '@burger/domain';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { lockLiveAccount } from '../accounts/service';
import { branchSettings } from '../branch/service';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { addresses } from './tables';

const { id, label, lat, lng, line, building, floor, notes } = addresses;
const shown = { id, userId: addresses.userId, label, lat, lng, line, building, floor, notes };
const noDetails = { line: '', building: '', floor: '', notes: '' };

const ofUser = (userId: string): SQL => eq(addresses.userId, userId);
const own = (userId: string, addressId: string): SQL | undefined =>
  and(ofUser(userId), eq(addresses.id, addressId));

async function refuseOutsideZone(ctx: Context, point: Point): Promise<void> {
  if (!isInZone(await branchSettings(ctx), point)) throw new Refusal('outside_zone');
}

export const listAddresses = (ctx: Context, userId: string): Promise<Address[]> =>
  ctx.db.select(shown).from(addresses).where(ofUser(userId)).orderBy(desc(addresses.seq));

export async function findAddress(
  ctx: Context,
  userId: string,
  addressId: string,
): Promise<Address | undefined> {
  return (await ctx.db.select(shown).from(addresses).where(own(userId, addressId)))[0];
}

export async function addAddress(ctx: Context, userId: string, input: AddressInput): Promise<Address> {
  await refuseOutsideZone(ctx, input);
  return ctx.transaction(async () => {
    await lockLiveAccount(ctx, userId);
    if ((await ctx.db.$count(addresses, ofUser(userId))) >= limits.addresses)
      throw new Refusal('too_many_addresses');
    const [address] = await ctx.db
      .insert(addresses)
      .values({ ...input, id: randomUUID(), userId })
      .returning(shown);
    return found(address);
  });
}

export async function replaceAddress(
  ctx: Context,
  userId: string,
  addressId: string,
  input: AddressInput,
): Promise<Address> {
  await refuseOutsideZone(ctx, input);
  const [address] = await ctx.db
    .update(addresses)
    .set({ ...noDetails, ...input })
    .where(own(userId, addressId))
    .returning(shown);
  return found(address);
}

export async function deleteAddress(ctx: Context, userId: string, addressId: string): Promise<void> {
  found((await ctx.db.delete(addresses).where(own(userId, addressId)).returning())[0]);
}

export async function eraseAddresses(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(addresses).where(ofUser(userId));
}
