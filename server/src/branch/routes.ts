import { branchPatchSchema, branchSchema } from '@burger/domain/schemas';
import { isPublic, type Routes } from '../platform/http';
import { showBranch, updateBranch } from './service';

export const branchRoutes: Routes = (api, ctx) => {
  const response = { 200: branchSchema };

  api.get(
    '/branch',
    { config: isPublic, schema: { summary: 'Read the branch, whether it is open, and the time', response } },
    (_request, reply) => {
      void reply.header('cache-control', 'no-store');
      return showBranch(ctx);
    },
  );

  api.patch(
    '/staff/branch',
    { schema: { summary: 'Change or pause the branch', body: branchPatchSchema, response } },
    async ({ body }) => {
      await updateBranch(ctx, body);
      return showBranch(ctx);
    },
  );
};
