import {
  idParamsSchema as params,
  offerFieldsSchema,
  offerInputSchema,
  offerSchema,
  okSchema,
} from '@burger/domain/schemas';
import { z } from 'zod';
import { okAfter, type Routes } from '../platform/http';
import { createOffer, deleteOffer, listOffers, updateOffer } from './service';

export const offerRoutes: Routes = (api, ctx) => {
  const response = { 200: offerSchema };

  api.get(
    '/staff/offers',
    {
      schema: {
        summary: 'List every offer, running or not',
        response: { 200: z.object({ offers: z.array(offerSchema) }) },
      },
    },
    async () => ({ offers: await listOffers(ctx) }),
  );

  api.post(
    '/staff/offers',
    { schema: { summary: 'Add an offer', body: offerInputSchema, response } },
    ({ caller, body }) => createOffer(ctx, caller.id, body),
  );

  api.patch(
    '/staff/offers/:id',
    { schema: { summary: 'Change an offer', params, body: offerFieldsSchema.partial(), response } },
    ({ caller, params, body }) => updateOffer(ctx, caller.id, params.id, body),
  );

  api.delete(
    '/staff/offers/:id',
    { schema: { summary: 'Delete an offer', params, response: { 200: okSchema } } },
    ({ params }) => okAfter(deleteOffer(ctx, params.id)),
  );
};
