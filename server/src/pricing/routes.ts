import { cartSchema, quoteSchema } from '@burger/domain/schemas';
import type { Routes } from '../platform/http';
import { priceCart } from './service';

export const pricingRoutes: Routes = (api, ctx) => {
  api.post(
    '/quote',
    {
      schema: {
        summary: 'Price a cart and list what stops it being ordered',
        body: cartSchema,
        response: { 200: quoteSchema },
      },
    },
    async ({ caller, body }) => (await priceCart(ctx, caller.id, body)).quote,
  );
};
