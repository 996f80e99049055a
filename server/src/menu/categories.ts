import { randomUUID } from 'node:crypto';
import type { Category, CategoryInput } from '@burger/domain';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { lastPlace, putInOrder } from './ordering';
import { categories, items } from './tables';

export async function lockCategory(ctx: Context, id: string): Promise<void> {
  found((await ctx.db.select().from(categories).where(eq(categories.id, id)).for('update'))[0]);
}

export async function createCategory(ctx: Context, input: CategoryInput): Promise<Category> {
  const [category] = await ctx.db
    .insert(categories)
    .values({ ...input, id: randomUUID(), sort: lastPlace(categories) })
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

export const orderCategories = (ctx: Context, ids: string[]): Promise<void> =>
  putInOrder(ctx, categories, ids);
