import {
  assignmentSchema,
  driverInputSchema,
  driverListSchema,
  idParamsSchema,
  okSchema,
  orderListSchema,
  orderPageSchema,
  orderSchema,
  orderSearchSchema,
  personSchema,
  refundSchema,
  takingsQuerySchema,
  takingsSchema,
} from '@burger/domain/schemas';
import { asPerson, listAccounts } from '../accounts/service';
import { okAfter, type Routes } from '../platform/http';
import { addDriver, assignDriver, removeDriver } from './drivers';
import { kitchenQueue, searchOrders } from './lists';
import { sendFailedRefundToBalance } from './staff-refunds';
import { takingsOf } from './takings';
import { showOrder } from './views';

export const staffOrderRoutes: Routes = (api, ctx) => {
  api.get(
    '/staff/queue',
    { schema: { summary: 'List the orders under way, oldest first', response: { 200: orderListSchema } } },
    async ({ caller }) => ({ orders: await kitchenQueue(ctx, caller) }),
  );

  api.get(
    '/staff/orders',
    {
      schema: { summary: 'Find orders', querystring: orderSearchSchema, response: { 200: orderPageSchema } },
    },
    ({ caller, query }) => searchOrders(ctx, caller, query),
  );

  api.get(
    '/staff/takings',
    {
      schema: {
        summary: "Read a shift's takings",
        querystring: takingsQuerySchema,
        response: { 200: takingsSchema },
      },
    },
    ({ query }) => takingsOf(ctx, query.date),
  );

  api.post(
    '/staff/refunds/:id/to-balance',
    {
      schema: {
        summary: 'Send a failed card refund to the balance',
        params: idParamsSchema,
        response: { 200: refundSchema },
      },
    },
    ({ caller, params }) => sendFailedRefundToBalance(ctx, caller.id, params.id),
  );

  api.put(
    '/staff/orders/:id/driver',
    {
      schema: {
        summary: "Assign or change a delivery's driver",
        params: idParamsSchema,
        body: assignmentSchema,
        response: { 200: orderSchema },
      },
    },
    async ({ caller, params, body }) => {
      await assignDriver(ctx, params.id, body.driverId);
      return showOrder(ctx, caller, params.id);
    },
  );

  api.get(
    '/staff/drivers',
    { schema: { summary: 'List the drivers', response: { 200: driverListSchema } } },
    async () => ({ drivers: (await listAccounts(ctx, 'driver')).map(asPerson) }),
  );

  api.post(
    '/staff/drivers',
    { schema: { summary: 'Add a driver', body: driverInputSchema, response: { 200: personSchema } } },
    ({ body }) => addDriver(ctx, body),
  );

  api.delete(
    '/staff/drivers/:id',
    { schema: { summary: 'Remove a driver', params: idParamsSchema, response: { 200: okSchema } } },
    ({ params }) => okAfter(removeDriver(ctx, params.id)),
  );
};
