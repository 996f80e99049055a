import { randomInt, randomUUID } from 'node:crypto';
import {
  GROUP_CODE_ALPHABET,
  GROUP_CODE_LENGTH,
  type GroupInput,
  isInZone,
  lifetimes,
  limits,
  type Line,
} from '@burger/domain';
import { eq } from 'drizzle-orm';
import { lockLiveAccount } from '../accounts/service';
import { findAddress } from '../addresses/service';
import { branchSettings } from '../branch/service';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import {
  announceGroup,
  changeGroup,
  isOpen,
  lockGroup,
  openGroupIdsOf,
  requireHost,
  updateGroup,
  updateMember,
} from './records';
import { refundShare } from './shares';
import { groups, participants } from './tables';

const newCode = (): string =>
  Array.from(
    { length: GROUP_CODE_LENGTH },
    () => GROUP_CODE_ALPHABET[randomInt(GROUP_CODE_ALPHABET.length)],
  ).join('');

async function checkedFulfilment(
  ctx: Context,
  hostId: string,
  { fulfilment, addressId }: GroupInput,
): Promise<Pick<GroupInput, 'fulfilment'> & { addressId: string | null }> {
  if (fulfilment === 'pickup') return { fulfilment, addressId: null };
  const address = addressId && (await findAddress(ctx, hostId, addressId));
  if (!address) throw new Refusal('address_required');
  if (!isInZone(await branchSettings(ctx), address)) throw new Refusal('outside_zone');
  return { fulfilment, addressId: address.id };
}

export function startGroup(ctx: Context, hostId: string, input: GroupInput): Promise<string> {
  return ctx.transaction(async () => {
    await lockLiveAccount(ctx, hostId);
    const id = randomUUID();
    const expiresAt = isoTime(ctx.clock, lifetimes.group);
    await ctx.db.insert(groups).values({
      id,
      hostId,
      code: newCode(),
      status: 'open',
      expiresAt,
      ...(await checkedFulfilment(ctx, hostId, input)),
    });
    await ctx.db.insert(participants).values({ id: randomUUID(), groupId: id, userId: hostId });
    return id;
  });
}

export function joinGroup(ctx: Context, userId: string, code: string): Promise<string> {
  return ctx.transaction(async () => {
    await lockLiveAccount(ctx, userId);
    const [coded] = await ctx.db.select().from(groups).where(eq(groups.code, code));
    const group = await lockGroup(ctx, found(coded).id);
    if (group.members.some((member) => member.userId === userId)) return group.id;
    if (!isOpen(ctx, group)) throw new Refusal('group_closed');
    if (group.members.length >= limits.groupPeople) throw new Refusal('group_full');
    await ctx.db.insert(participants).values({ id: randomUUID(), groupId: group.id, userId });
    announceGroup(ctx, group);
    return group.id;
  });
}

export const setLines = (ctx: Context, userId: string, id: string, lines: Line[]): Promise<void> =>
  changeGroup(ctx, userId, id, async (_group, member) => {
    if (member.frozen) throw new Refusal('share_paid');
    await updateMember(ctx, member.id, { lines });
  });

export const setFulfilment = (ctx: Context, userId: string, id: string, input: GroupInput): Promise<void> =>
  changeGroup(ctx, userId, id, async (group, member) => {
    requireHost(group, userId);
    if (member.frozen) throw new Refusal('share_paid');
    await updateGroup(ctx, id, await checkedFulfilment(ctx, userId, input));
    await updateMember(ctx, member.id, {});
  });

export const withdrawPayment = (ctx: Context, userId: string, id: string): Promise<void> =>
  changeGroup(ctx, userId, id, async (_group, member) => void (await refundShare(ctx, member, userId)));

/** A guest may leave, and the host may remove any guest. */
export const removeParticipant = (
  ctx: Context,
  userId: string,
  id: string,
  participantId: string,
): Promise<void> =>
  changeGroup(ctx, userId, id, async (group) => {
    const leaving = found(group.members.find((member) => member.id === participantId));
    if (leaving.userId === group.hostId) throw new Refusal('forbidden');
    if (leaving.userId !== userId) requireHost(group, userId);
    await refundShare(ctx, leaving, userId);
    await ctx.db.delete(participants).where(eq(participants.id, participantId));
  });

export const isInOpenGroup = async (ctx: Context, userId: string): Promise<boolean> =>
  (await openGroupIdsOf(ctx, userId)).length > 0;

export async function eraseShares(ctx: Context, userId: string): Promise<void> {
  await ctx.db.update(participants).set({ lines: [], frozen: null }).where(eq(participants.userId, userId));
}
