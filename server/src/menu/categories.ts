import { randomUUID } from 'node:crypto';
import type { Category, CategoryInput } from '@burger/domain';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { categories, items } from './tables';

export async function lockCategory(ctx: Context, id: string): Promise<void> {
  found((await ctx.db.select().from(categories).where(eq(categories.id, id)).for('update'))[0]);
}

export async function createCategory(ctx: Context, input: CategoryInput): Promise<Category> {
  const sort = sql`(select coalesce(max(sort) + 1, 0) from ${categories})`;
  const [category] = await ctx.db
    .insert(categories)
    .values({ ...input, id: randomUUID(), sort })
    .returning();
  ctx.realtime.announce('menu:changed');
  return found(category);
}

export async function renameCategory(
  ctx: Context,
  id: string,
  patch: Partial<CategoryInput>,
): Promise<Category> {
  const [category] = await ctx.db
    .update(categories)
    .set({ ...patch, id })
    .where(eq(categories.id, id))
    .returning();
  ctx.realtime.announce('menu:changed');
  return found(category);
}

export function deleteCategory(ctx: Context, id: string): Promise<void> {
  return ctx.transaction(async () => {
    await lockCategory(ctx, id);
    if ((await ctx.db.$count(items, eq(items.categoryId, id))) > 0) throw new Refusal('category_not_empty');
    await ctx.db.delete(categories).where(eq(categories.id, id));
    ctx.realtime.announce('menu:changed');
  });
}

/** Categories that are left out, such as one just added on another tablet, follow the others. */
export function orderCategories(ctx: Context, ids: string[]): Promise<void> {
  return ctx.transaction(async () => {
    const current = await ctx.db.select().from(categories).orderBy(categories.id).for('update');
    const existing = current.sort((a, b) => a.sort - b.sort).map(({ id }) => id);
    const ordered = new Set([...ids.filter((id) => existing.includes(id)), ...existing]);
    for (const [sort, id] of [...ordered].entries())
      await ctx.db.update(categories).set({ sort }).where(eq(categories.id, id));
    ctx.realtime.announce('menu:changed');
  });
}
