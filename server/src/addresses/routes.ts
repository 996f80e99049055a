import {
  addressInputSchema as body,
  addressSchema,
  idParamsSchema as params,
  okSchema,
} from '@burger/domain/schemas';
import { z } from 'zod';
import { okAfter, type Routes } from '../platform/http';
import { addAddress, deleteAddress, listAddresses, replaceAddress } from './service';

export const addressRoutes: Routes = (api, ctx) => {
  const response = { 200: addressSchema };

  api.get(
    '/addresses',
    {
      schema: {
        summary: 'List your addresses, newest first',
        response: { 200: z.object({ addresses: z.array(addressSchema) }) },
      },
    },
    async ({ caller }) => ({ addresses: await listAddresses(ctx, caller.id) }),
  );

  api.post(
    '/addresses',
    { schema: { summary: 'Save an address inside the delivery zone', body, response } },
    ({ caller, body }) => addAddress(ctx, caller.id, body),
  );

  api.put(
    '/addresses/:id',
    { schema: { summary: 'Replace an address', params, body, response } },
    ({ caller, params, body }) => replaceAddress(ctx, caller.id, params.id, body),
  );

  api.delete(
    '/addresses/:id',
    { schema: { summary: 'Delete an address', params, response: { 200: okSchema } } },
    ({ caller, params }) => okAfter(deleteAddress(ctx, caller.id, params.id)),
  );
};
