import type { GroupOrder } from '@burger/domain';
import { findAccounts } from '../accounts/service';
import type { Context } from '../platform/context';
import { findGroup, memberOf, openGroupIdsOf } from './records';
import { shareOf } from './shares';

export async function showGroup(ctx: Context, userId: string, id: string): Promise<GroupOrder> {
  const group = await findGroup(ctx, id);
  const isHost = memberOf(group, userId).userId === group.hostId;
  const accounts = await findAccounts(
    ctx,
    group.members.map((member) => member.userId),
  );
  const { address, deliveryFee } = await shareOf(ctx, group, memberOf(group, group.hostId));

  const people = group.members.map(async (member) => {
    const { lines, amount, paid, problems } = await shareOf(ctx, group, member);
    return {
      id: member.id,
      groupId: group.id,
      userId: member.userId,
      name: accounts.get(member.userId)?.name ?? '',
      lines,
      share: amount,
      paid,
      problems,
    };
  });
  return {
    ...group,
    deliveryFee,
    addressId: isHost ? group.addressId : null,
    address: isHost ? address : null,
    participants: await Promise.all(people),
  };
}

export async function openGroupsOf(ctx: Context, userId: string): Promise<GroupOrder[]> {
  return Promise.all((await openGroupIdsOf(ctx, userId)).map((id) => showGroup(ctx, userId, id)));
}
