import { randomUUID } from 'node:crypto';
import type { Locale, Person, Role, UserPatch } from '@burger/domain';
import { eq } from 'drizzle-orm';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { preparedFind, preparedFindAll } from '../platform/database/prepared';
import { rooms } from '../platform/realtime';
import { codeSends, sessions, signInCodes, users } from './tables';

export type Account = typeof users.$inferSelect;

export const asPerson = ({ id, name, phone }: Account): Person => ({ id, name, phone: phone ?? '' });

const selectByIds = preparedFindAll(users, users.id);

export async function findAccounts(
  ctx: Context,
  ids: readonly (string | null)[],
): Promise<Map<string, Account>> {
  const accounts = await selectByIds(
    ctx,
    [...new Set(ids)].filter((id) => id !== null),
  );
  return new Map(accounts.map((account) => [account.id, account]));
}

export const findAccountByPhone = preparedFind(users, users.phone);

export const listAccounts = (ctx: Context, role: Exclude<Role, 'customer'>): Promise<Account[]> =>
  ctx.db.select().from(users).where(eq(users.role, role)).orderBy(users.createdAt);

export async function ensureAccount(
  ctx: Context,
  phone: string,
  details: { locale?: Locale; name?: string } = {},
): Promise<Account> {
  await ctx.db
    .insert(users)
    .values({ id: randomUUID(), phone, ...details, createdAt: isoTime(ctx.clock) })
    .onConflictDoNothing();
  return found(await findAccountByPhone(ctx, phone));
}

const selectLocked = preparedFind(users, users.id, { lock: true });

/**
 * The first lock of every transaction that touches a person's checkouts, orders, stamps or account.
 * After it come, in this order: a group, payments, balances by user id, and the shift's counter.
 */
export async function lockAccount(ctx: Context, id: string): Promise<Account> {
  return found(await selectLocked(ctx, id));
}

/** For the caller's own account, which may have been deleted while the request waited for the lock. */
export async function lockLiveAccount(ctx: Context, id: string): Promise<Account> {
  const account = await lockAccount(ctx, id);
  if (account.deletedAt) throw new Refusal('unauthorised');
  return account;
}

export function updateAccount(ctx: Context, id: string, patch: UserPatch): Promise<Account> {
  return ctx.transaction(async () => {
    const account = await lockLiveAccount(ctx, id);
    await ctx.db
      .update(users)
      .set({ id, ...patch })
      .where(eq(users.id, id));
    return { ...account, ...patch };
  });
}

/** Open sockets sit in the old role's rooms, so they are closed and come back with the new one. */
export async function setRole(ctx: Context, id: string, role: Role): Promise<void> {
  await ctx.db.update(users).set({ role }).where(eq(users.id, id));
  ctx.realtime.disconnect(rooms.user(id));
}

export async function eraseAccount(ctx: Context, { id, phone }: Account): Promise<void> {
  await ctx.db.delete(sessions).where(eq(sessions.userId, id));
  await ctx.db.delete(signInCodes).where(eq(signInCodes.phone, phone ?? ''));
  // The sends still count towards the caps, without the number.
  await ctx.db
    .update(codeSends)
    .set({ phone: '' })
    .where(eq(codeSends.phone, phone ?? ''));
  await ctx.db
    .update(users)
    .set({ phone: null, name: '', pushToken: null, role: 'customer', deletedAt: isoTime(ctx.clock) })
    .where(eq(users.id, id));
  ctx.realtime.disconnect(rooms.user(id));
}
