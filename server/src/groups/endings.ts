import { fulfilmentProblems, type Problem, totalsOf } from '@burger/domain';
import { and, eq, lte } from 'drizzle-orm';
import { lockLiveAccount } from '../accounts/service';
import { branchSettings } from '../branch/service';
import { placeOrder } from '../orders/service';
import { updatePayment } from '../payments/service';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { refuseProblems } from '../platform/errors';
import { sweepEach } from '../platform/sweeps';
import {
  announceGroup,
  changeGroup,
  findGroup,
  type Group,
  lockGroup,
  memberOf,
  requireHost,
  updateGroup,
} from './records';
import { refundShare, shareOf } from './shares';
import { groups } from './tables';

async function placeGroupOrder(ctx: Context, group: Group): Promise<string> {
  const { id: groupId, hostId, fulfilment, addressId, members } = group;
  const shares = [];
  for (const member of members) shares.push({ member, ...(await shareOf(ctx, group, member)) });
  const { address, deliveryFee } = await shareOf(ctx, group, memberOf(group, hostId));
  const lines = shares.flatMap(({ member, lines: own }) =>
    own.map((line) => ({ ...line, participantId: member.id, personId: member.userId })),
  );
  const totals = totalsOf(lines, { deliveryFee });

  const facts = { branch: await branchSettings(ctx), now: ctx.clock.now(), address: address ?? undefined };
  refuseProblems([
    ...shares.flatMap(({ member, paid }): Problem[] =>
      paid ? [] : [{ code: 'shares_unpaid', participantId: member.id }],
    ),
    ...shares.flatMap(({ problems }) => problems),
    ...(lines.length === 0 ? [{ code: 'cart_empty' } as const] : []),
    ...fulfilmentProblems({ fulfilment, subtotal: totals.subtotal }, facts),
  ]);

  const guestIds = members.map(({ userId }) => userId).filter((userId) => userId !== hostId);
  return placeOrder(ctx, hostId, {
    ...totals,
    lines,
    groupId,
    guestIds,
    fulfilment,
    addressId,
    address,
    usedStampReward: false,
  });
}

/** Locking and submitting are one step. Doing it again changes nothing. */
export function submitGroup(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.transaction(async () => {
    await lockLiveAccount(ctx, userId);
    if ((await findGroup(ctx, id)).orderId) return;
    await changeGroup(ctx, userId, id, async (group) => {
      requireHost(group, userId);
      const orderId = await placeGroupOrder(ctx, group);
      for (const { paymentId } of group.members)
        if (paymentId) await updatePayment(ctx, paymentId, { orderId });
      await updateGroup(ctx, id, { status: 'submitted', orderId });
    });
  });
}

async function dissolve(
  ctx: Context,
  group: Group,
  status: 'expired' | 'cancelled',
  byId: string | null,
): Promise<void> {
  const inLockOrder = group.members.toSorted((first, second) => (first.userId < second.userId ? -1 : 1));
  for (const member of inLockOrder) await refundShare(ctx, member, byId);
  await updateGroup(ctx, group.id, { status });
}

export const cancelGroup = (ctx: Context, userId: string, id: string): Promise<void> =>
  changeGroup(ctx, userId, id, async (group) => {
    requireHost(group, userId);
    await dissolve(ctx, group, 'cancelled', userId);
  });

export async function sweepGroups(ctx: Context): Promise<void> {
  const overdue = await ctx.db
    .select()
    .from(groups)
    .where(and(eq(groups.status, 'open'), lte(groups.expiresAt, isoTime(ctx.clock))));
  await sweepEach(ctx, overdue, ({ id }) =>
    ctx.transaction(async () => {
      const group = await lockGroup(ctx, id);
      if (group.status !== 'open') return;
      await dissolve(ctx, group, 'expired', null);
      announceGroup(ctx, group);
    }),
  );
}
