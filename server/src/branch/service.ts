import { type Branch, type BranchPatch, type BranchSettings, closedReason, shiftAt } from '@burger/domain';
import type { Context } from '../platform/context';
import { cachedUntil } from '../platform/cache';
import { found, Refusal } from '../platform/errors';
import { keepOpening } from './openings';
import { branch } from './tables';

type StoredBranch = BranchSettings & { id: string; isSetUp: boolean };

const newBranch: StoredBranch = {
  id: 'main',
  nameAr: 'مطعم البرجر',
  nameEn: 'Burger restaurant',
  lat: 24.7136,
  lng: 46.6753,
  openTime: '18:00',
  closeTime: '02:00',
  isPaused: true,
  isSetUp: false,
  deliveryRadiusKm: 8,
  deliveryFeeHalalas: 900,
  minOrderHalalas: 3000,
};

const setUpFields = ['nameAr', 'nameEn', 'lat', 'lng'] as const;

export const branchSettings = cachedUntil<StoredBranch>('branch:changed', async (ctx) => ({
  value: (await ctx.db.select().from(branch))[0] ?? newBranch,
}));

export async function showBranch(ctx: Context): Promise<Branch> {
  const settings = await branchSettings(ctx);
  const now = ctx.clock.now();
  return {
    ...settings,
    timezone: 'Asia/Riyadh',
    isOpen: closedReason(settings, now) === null,
    nextOpensAt: shiftAt(settings, now).nextOpensAt.toISOString(),
    now: now.toISOString(),
    demo: ctx.config.mode === 'demo',
  };
}

export function updateBranch(ctx: Context, patch: BranchPatch): Promise<void> {
  return ctx.transaction(async () => {
    await ctx.db.insert(branch).values(newBranch).onConflictDoNothing();
    const current = found((await ctx.db.select().from(branch).for('update'))[0]);
    const isSetUp =
      current.isSetUp || setUpFields.every((field) => field in patch || current[field] !== newBranch[field]);
    if (!isSetUp && patch.isPaused === false) throw new Refusal('branch_not_set_up');

    if (patch.openTime && patch.openTime !== current.openTime) await keepOpening(ctx, current);
    await ctx.db.update(branch).set({ ...patch, isSetUp });
    ctx.realtime.announce('branch:changed');
  });
}
