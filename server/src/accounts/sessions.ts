import { randomUUID } from 'node:crypto';
import { lifetimes, MINUTE } from '@burger/domain';
import { and, eq, gt, lte } from 'drizzle-orm';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { param, prepared } from '../platform/database/prepared';
import { rooms } from '../platform/realtime';
import { readToken, signToken } from '../platform/signing';
import type { Account } from './service';
import { sessions, users } from './tables';

export type Caller = Account & { sessionId: string };

export async function startSession(ctx: Context, userId: string): Promise<string> {
  const id = randomUUID();
  await ctx.db.insert(sessions).values({ id, userId, lastUsedAt: isoTime(ctx.clock) });
  return signToken(ctx.config, 'session', id);
}

const selectLive = prepared((db) =>
  db
    .select({ account: users, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, param('sessionId')), gt(sessions.lastUsedAt, param('since')))),
);

/** Reads the account on every call, so that a sign-out or a change of role takes effect at once. */
export async function authenticate(ctx: Context, token: string | undefined): Promise<Caller | null> {
  const sessionId = token && readToken(ctx.config, 'session', token);
  if (!sessionId) return null;
  const [session] = await selectLive(ctx, { sessionId, since: isoTime(ctx.clock, -lifetimes.session) });
  if (!session) return null;

  if (session.lastUsedAt < isoTime(ctx.clock, -MINUTE)) {
    await ctx.db
      .update(sessions)
      .set({ lastUsedAt: isoTime(ctx.clock) })
      .where(eq(sessions.id, sessionId));
  }
  return { ...session.account, sessionId };
}

export async function endSession(ctx: Context, sessionId: string): Promise<void> {
  await ctx.db.delete(sessions).where(eq(sessions.id, sessionId));
  ctx.realtime.disconnect(rooms.session(sessionId));
}

export async function sweepSessions(ctx: Context): Promise<void> {
  const lapsed = await ctx.db
    .select()
    .from(sessions)
    .where(lte(sessions.lastUsedAt, isoTime(ctx.clock, -lifetimes.session)));
  for (const { id } of lapsed) await endSession(ctx, id);
}
