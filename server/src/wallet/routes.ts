import { pageQuerySchema, walletSchema } from '@burger/domain/schemas';
import type { Routes } from '../platform/http';
import { stampCardOf } from '../stamps/service';
import { balanceOf, listEntries } from './service';

export const walletRoutes: Routes = (api, ctx) => {
  api.get(
    '/wallet',
    {
      schema: {
        summary: 'Read your balance, its entries and your stamp card',
        querystring: pageQuerySchema,
        response: { 200: walletSchema },
      },
    },
    async ({ caller, query }) => {
      const [balanceHalalas, entries, stampCard] = await Promise.all([
        balanceOf(ctx, caller.id),
        listEntries(ctx, caller.id, query),
        stampCardOf(ctx, caller.id),
      ]);
      return { balanceHalalas, ...entries, stampCard };
    },
  );
};
