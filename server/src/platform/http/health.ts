import { okSchema } from '@burger/domain/schemas';
import { sql } from 'drizzle-orm';
import { Refusal } from '../errors';
import { isPublic, type Routes } from './index';

export const healthRoutes: Routes = (api, ctx) => {
  api.get(
    '/health',
    { config: isPublic, schema: { summary: 'Check that the database answers', response: { 200: okSchema } } },
    async () => {
      await ctx.db.execute(sql`select 1`).catch(() => {
        throw new Refusal('server_error', { message: 'The database does not answer.' }, 503);
      });
      return { ok: true } as const;
    },
  );
};
