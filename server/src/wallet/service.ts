import { randomUUID } from 'node:crypto';
import type { BalanceEntry, BalanceEntryType, PageQuery } from '@burger/domain';
import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';
import { isoTime } from '../platform/clock';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/errors';
import { pageWindow, toPage } from '../platform/database/paging';
import {
  param,
  prepared,
  preparedFind,
  preparedFindAll,
  preparedInsert,
} from '../platform/database/prepared';
import { rooms } from '../platform/realtime';
import { balanceEntries, balances } from './tables';

/** `amount` is how much moves; its sign comes from the direction. */
type Movement<Type extends BalanceEntryType> = {
  userId: string;
  type: Type;
  amount: number;
  sourceId: string;
  orderId?: string | null;
};

const selectBalance = preparedFind(balances, balances.userId);

const selectBySources = preparedFindAll(balanceEntries, balanceEntries.sourceId);

const insertEntry = preparedInsert(balanceEntries);

const addToBalance = prepared((db) =>
  db
    .insert(balances)
    .values({ userId: param('userId'), halalas: param('amount') })
    .onConflictDoUpdate({
      target: balances.userId,
      set: { halalas: sql`${balances.halalas} + excluded.halalas` },
    }),
);

const takeFromBalance = prepared((db) =>
  db
    .update(balances)
    .set({ halalas: sql`${balances.halalas} - ${param('amount')}` })
    .where(and(eq(balances.userId, param('userId')), gte(balances.halalas, param('amount'))))
    .returning(),
);

const selectEntries = prepared((db) =>
  db
    .select()
    .from(balanceEntries)
    .where(and(eq(balanceEntries.userId, param('userId')), lt(balanceEntries.seq, param('below'))))
    .orderBy(desc(balanceEntries.seq))
    .limit(param('take')),
);

export async function balanceOf(ctx: Context, userId: string): Promise<number> {
  return (await selectBalance(ctx, userId))?.halalas ?? 0;
}

/** Adding nothing locks the row, and makes one to lock where there was none. */
export async function lockBalance(ctx: Context, userId: string): Promise<number> {
  await addToBalance(ctx, { userId, amount: 0 });
  return balanceOf(ctx, userId);
}

function enter(ctx: Context, { orderId = null, ...movement }: Movement<BalanceEntryType>): void {
  insertEntry(ctx, { id: randomUUID(), ...movement, orderId, createdAt: isoTime(ctx.clock) });
  ctx.realtime.emit([rooms.user(movement.userId)], 'wallet:changed');
}

export function credit(ctx: Context, movement: Movement<'topup' | 'refund'>): Promise<void> {
  return ctx.transaction(async () => {
    await addToBalance(ctx, movement);
    enter(ctx, movement);
  });
}

export function debit(ctx: Context, movement: Movement<'spend' | 'returned' | 'forfeit'>): Promise<void> {
  return ctx.transaction(async () => {
    const [covered] = await takeFromBalance(ctx, movement);
    if (!covered) throw new Refusal('balance_too_low');
    enter(ctx, { ...movement, amount: -movement.amount });
  });
}

export async function listEntries(
  ctx: Context,
  userId: string,
  page: PageQuery,
): Promise<{ transactions: BalanceEntry[]; nextCursor: string | null }> {
  const { rows, nextCursor } = toPage(await selectEntries(ctx, { userId, ...pageWindow(page) }), page);
  return { transactions: rows, nextCursor };
}

/** The payments that were credited to a balance. */
export async function topUpsAmong(ctx: Context, paymentIds: string[]): Promise<Set<string>> {
  const topUps = (await selectBySources(ctx, paymentIds)).filter(({ type }) => type === 'topup');
  return new Set(topUps.map(({ sourceId }) => sourceId));
}

/** By refund, what left a balance because that refund put it back on a card. */
export async function takenBackBy(ctx: Context, refundIds: string[]): Promise<Map<string, number>> {
  const returned = (await selectBySources(ctx, refundIds)).filter(({ type }) => type === 'returned');
  return new Map(returned.map(({ sourceId, amount }) => [sourceId, -amount]));
}
