import { hash, randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { isoTime } from './clock';
import type { Context } from './context';
import { found, Refusal } from './errors';
import { param, prepared } from './database/prepared';
import { idempotencyKeys as keys } from './tables';

export type Key = { userId: string; key: string };

const insertKey = prepared((db) =>
  db
    .insert(keys)
    .values({
      userId: param('userId'),
      key: param('key'),
      fingerprint: param('fingerprint'),
      resultId: param('resultId'),
      createdAt: param('createdAt'),
    })
    .onConflictDoNothing()
    .returning({ resultId: keys.resultId }),
);

/** The insert waits for a copy that is still in its transaction. */
async function take(
  ctx: Context,
  { userId, key }: Key,
  fingerprint: string,
): Promise<{ id: string; isNew: boolean; fingerprint: string }> {
  const [taken] = await insertKey(ctx, {
    userId,
    key,
    fingerprint,
    resultId: randomUUID(),
    createdAt: isoTime(ctx.clock),
  });
  if (taken) return { id: taken.resultId, isNew: true, fingerprint };

  const [earlier] = await ctx.db
    .select()
    .from(keys)
    .where(and(eq(keys.userId, userId), eq(keys.key, key)));
  return { id: found(earlier).resultId, isNew: false, fingerprint: found(earlier).fingerprint };
}

/**
 * Gives the id for what this request creates, the same one for every copy of it.
 * Call it in the transaction that has the effect, so that a refusal leaves the key unused.
 */
export async function claimKey(
  ctx: Context,
  key: Key,
  request: unknown,
): Promise<{ id: string; isNew: boolean }> {
  const fingerprint = hash('sha256', JSON.stringify(request));
  const claim = await take(ctx, key, fingerprint);
  if (claim.fingerprint !== fingerprint) throw new Refusal('idempotency_key_reused');
  return claim;
}

/** The id of what a key created. An unused key is closed, so a request still on its way can never take effect. */
export async function closeKey(ctx: Context, key: Key): Promise<string> {
  return (await take(ctx, key, 'closed')).id;
}
