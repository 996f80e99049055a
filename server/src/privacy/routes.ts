import { okSchema } from '@burger/domain/schemas';
import { z } from 'zod';
import { okAfter, type Routes } from '../platform/http';
import { deleteAccount } from './service';

export const privacyRoutes: Routes = (api, ctx) => {
  api.delete(
    '/me',
    {
      schema: {
        summary: 'Delete your account',
        querystring: z.object({
          forfeitHalalas: z.coerce.number().int().min(0).default(0).describe('The balance that you give up'),
        }),
        response: { 200: okSchema },
      },
    },
    ({ caller, query }) => okAfter(deleteAccount(ctx, caller.id, query.forfeitHalalas)),
  );
};
