import { and, eq, sql } from 'drizzle-orm';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { preparedFind, preparedFindAll } from '../platform/database/prepared';
import { rooms } from '../platform/realtime';
import { groups, participants } from './tables';

export type Member = typeof participants.$inferSelect;
type GroupRow = typeof groups.$inferSelect;
export type Group = GroupRow & { members: Member[] };

const selectById = preparedFind(groups, groups.id);
const selectLocked = preparedFind(groups, groups.id, { lock: true });
const selectMembers = preparedFindAll(participants, participants.groupId, participants.seq);

async function withMembers(ctx: Context, group: GroupRow): Promise<Group> {
  return { ...group, members: await selectMembers(ctx, [group.id]) };
}

export const findGroup = async (ctx: Context, id: string): Promise<Group> =>
  withMembers(ctx, found(await selectById(ctx, id)));

export const lockGroup = async (ctx: Context, id: string): Promise<Group> =>
  withMembers(ctx, found(await selectLocked(ctx, id)));

export async function openGroupIdsOf(ctx: Context, userId: string): Promise<string[]> {
  const open = await ctx.db
    .select({ id: groups.id })
    .from(participants)
    .innerJoin(groups, eq(groups.id, participants.groupId))
    .where(and(eq(participants.userId, userId), eq(groups.status, 'open')))
    .orderBy(participants.seq);
  return open.map(({ id }) => id);
}

export const isOpen = (ctx: Context, { status, expiresAt }: Group): boolean =>
  status === 'open' && expiresAt > isoTime(ctx.clock);

export const memberOf = (group: Group, userId: string): Member =>
  found(group.members.find((member) => member.userId === userId));

export function announceGroup(ctx: Context, { id, members }: Group): void {
  ctx.realtime.emit(
    members.map(({ userId }) => rooms.user(userId)),
    'group:changed',
    { groupId: id },
  );
}

/** Runs a member's change under the group's lock, and tells everyone afterwards. */
export function changeGroup<T>(
  ctx: Context,
  userId: string,
  id: string,
  change: (group: Group, member: Member) => Promise<T>,
): Promise<T> {
  return ctx.transaction(async () => {
    const group = await lockGroup(ctx, id);
    const member = memberOf(group, userId);
    if (!isOpen(ctx, group)) throw new Refusal('group_closed');
    announceGroup(ctx, group);
    return change(group, member);
  });
}

export function requireHost(group: Group, userId: string): void {
  if (group.hostId !== userId) throw new Refusal('forbidden');
}

export async function updateGroup(ctx: Context, id: string, change: Partial<GroupRow>): Promise<void> {
  await ctx.db.update(groups).set(change).where(eq(groups.id, id));
}

export async function updateMember(ctx: Context, id: string, change: Partial<Member>): Promise<Member> {
  const [updated] = await ctx.db
    .update(participants)
    .set({ ...change, revision: sql`${participants.revision} + 1` })
    .where(eq(participants.id, id))
    .returning();
  return found(updated);
}
