import {
  idempotencyHeadersSchema,
  idParamsSchema,
  orderListSchema,
  orderPageSchema,
  orderSchema,
  pageQuerySchema,
  ratingInputSchema,
  ratingSchema,
  refundRequestSchema,
  refundSchema,
  statusChangeSchema,
} from '@burger/domain/schemas';
import type { Routes } from '../platform/http';
import { deliveriesOf, ownOrders } from './lists';
import { moveOrder } from './moves';
import { rateOrder } from './ratings';
import { refundOrder } from './staff-refunds';
import { serveOrderRooms } from './sockets';
import { showOrder, showOrders } from './views';

export const orderRoutes: Routes = (api, ctx) => {
  serveOrderRooms(ctx);

  api.get(
    '/orders',
    {
      schema: {
        summary: 'List your orders, newest first',
        querystring: pageQuerySchema,
        response: { 200: orderPageSchema },
      },
    },
    ({ caller, query }) => ownOrders(ctx, caller, query),
  );

  api.get(
    '/orders/:id',
    { schema: { summary: 'Read an order', params: idParamsSchema, response: { 200: orderSchema } } },
    ({ caller, params }) => showOrder(ctx, caller, params.id),
  );

  api.post(
    '/orders/:id/status',
    {
      schema: {
        summary: 'Move an order on, or call it off',
        params: idParamsSchema,
        body: statusChangeSchema,
        response: { 200: orderSchema },
      },
    },
    async ({ caller, params, body }) => {
      await moveOrder(ctx, caller, params.id, body);
      return showOrder(ctx, caller, params.id);
    },
  );

  api.post(
    '/orders/:id/refunds',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Refund an order in full or in part',
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: refundRequestSchema,
        response: { 200: refundSchema },
      },
    },
    ({ caller, params, headers, body }) =>
      refundOrder(ctx, { userId: caller.id, key: headers['idempotency-key'] }, params.id, body),
  );

  api.post(
    '/orders/:id/rating',
    {
      schema: {
        summary: 'Rate a completed order',
        params: idParamsSchema,
        body: ratingInputSchema,
        response: { 200: ratingSchema },
      },
    },
    ({ caller, params, body }) => rateOrder(ctx, caller, params.id, body),
  );

  api.get(
    '/driver/orders',
    {
      config: { access: 'driver' },
      schema: { summary: 'List your deliveries under way', response: { 200: orderListSchema } },
    },
    async ({ caller }) => ({ orders: await showOrders(ctx, caller, await deliveriesOf(ctx, caller.id)) }),
  );
};
