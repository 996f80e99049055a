import {
  closedReason,
  type ErrorCode,
  fulfilmentProblems,
  lineProblems,
  priceLine,
  type Problem,
  sum,
} from '@burger/domain';
import { destinationSchema } from '@burger/domain/schemas';
import { findAddress } from '../addresses/service';
import { branchSettings } from '../branch/service';
import { currentMenu } from '../menu/service';
import { refundWhatIsLeft } from '../payments/refunds';
import { findPayment } from '../payments/service';
import type { Context } from '../platform/context';
import { Refusal, refuseProblems } from '../platform/errors';
import {
  announceGroup,
  changeGroup,
  findGroup,
  type Group,
  isOpen,
  lockGroup,
  type Member,
  updateMember,
} from './records';
import type { FrozenShare } from './tables';

export type Share = FrozenShare & { amount: number; paid: boolean; problems: Problem[] };
export type ShareOnCheckout = {
  groupId: string;
  participantId: string;
  revision: number;
  amount: number;
  frozen: FrozenShare;
};

async function priceShare(ctx: Context, group: Group, member: Member): Promise<FrozenShare> {
  const { itemsById } = await currentMenu(ctx);
  const lines = member.lines.map((line) => priceLine(line, itemsById.get(line.itemId)));
  if (member.userId !== group.hostId || group.fulfilment !== 'delivery')
    return { lines, address: null, deliveryFee: 0 };

  const address = group.addressId && (await findAddress(ctx, group.hostId, group.addressId));
  return {
    lines,
    address: address ? destinationSchema.parse(address) : null,
    deliveryFee: (await branchSettings(ctx)).deliveryFeeHalalas,
  };
}

/** At the prices that were paid, or until then at today's. */
export async function shareOf(ctx: Context, group: Group, member: Member): Promise<Share> {
  const priced = member.frozen ?? (await priceShare(ctx, group, member));
  const amount = sum(priced.lines.map(({ lineTotal }) => lineTotal)) + priced.deliveryFee;
  // A refund in the processor's dashboard leaves the share unpaid.
  const refunded = member.paymentId && (await findPayment(ctx, member.paymentId))?.refunded;
  const problems = lineProblems(member.lines, (await currentMenu(ctx)).itemsById);
  return {
    ...priced,
    amount,
    paid: amount === 0 || (member.frozen !== null && !refunded),
    problems: problems.map((problem) => ({ ...problem, participantId: member.id })),
  };
}

export function freezeShare(ctx: Context, userId: string, groupId: string): Promise<ShareOnCheckout> {
  return changeGroup(ctx, userId, groupId, async (group, member) => {
    const { amount, paid, problems, ...frozen } = await shareOf(ctx, group, member);
    if (member.frozen && paid) throw new Refusal('share_paid');
    // A share that the processor's dashboard refunded in part gives back the rest before it is paid again.
    const { revision } = member.frozen ? await refundShare(ctx, member, userId) : member;
    const facts = {
      branch: await branchSettings(ctx),
      now: ctx.clock.now(),
      address: frozen.address ?? undefined,
    };
    const closed = closedReason(facts.branch, facts.now);
    if (closed) throw new Refusal(closed);
    // The minimum is for the whole order, so it waits for the submit.
    const unreachable =
      userId === group.hostId
        ? fulfilmentProblems({ fulfilment: group.fulfilment, subtotal: amount }, facts)
        : [];
    refuseProblems([...problems, ...unreachable.filter(({ code }) => code !== 'below_minimum')]);
    return { groupId, participantId: member.id, revision, amount, frozen };
  });
}

/** Why money that arrives now cannot pay this share. It takes the group's lock, so the answer holds. */
export async function shareObstacle(
  ctx: Context,
  { groupId, participantId, revision }: ShareOnCheckout,
): Promise<ErrorCode | null> {
  const group = await lockGroup(ctx, groupId);
  if (!isOpen(ctx, group)) return 'group_closed';
  return group.members.some((member) => member.id === participantId && member.revision === revision)
    ? null
    : 'share_changed';
}

export async function markSharePaid(
  ctx: Context,
  { groupId, participantId, amount, frozen }: ShareOnCheckout,
  paymentId: string,
): Promise<void> {
  await updateMember(ctx, participantId, { frozen, paymentId: amount > 0 ? paymentId : null });
  announceGroup(ctx, await findGroup(ctx, groupId));
}

export async function refundShare(
  ctx: Context,
  { id, paymentId }: Member,
  byId: string | null,
): Promise<Member> {
  if (paymentId) await refundWhatIsLeft(ctx, paymentId, { to: 'balance', cause: 'group', byId });
  return updateMember(ctx, id, { frozen: null, paymentId: null });
}
