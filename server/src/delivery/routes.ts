import {
  deliveryProgressSchema,
  driverLocationSchema,
  idParamsSchema,
  locationInputSchema,
  placeListSchema,
  placeQuerySchema,
} from '@burger/domain/schemas';
import type { Routes } from '../platform/http';
import { findPlaces } from './places';
import { deliveryProgress, shareLocation } from './service';

export const deliveryRoutes: Routes = (api, ctx) => {
  api.get(
    '/places',
    {
      schema: {
        summary: "Search Riyadh's districts, or read pasted coordinates",
        querystring: placeQuerySchema,
        response: { 200: placeListSchema },
      },
    },
    ({ query }) => ({ places: findPlaces(query.q) }),
  );

  api.get(
    '/orders/:id/location',
    {
      schema: {
        summary: "Read the driver's latest location and the route",
        params: idParamsSchema,
        response: { 200: deliveryProgressSchema },
      },
    },
    ({ caller, params }) => deliveryProgress(ctx, caller, params.id),
  );

  api.post(
    '/orders/:id/location',
    {
      schema: {
        summary: 'Share your location for an order that you are delivering',
        params: idParamsSchema,
        body: locationInputSchema,
        response: { 200: driverLocationSchema },
      },
    },
    ({ caller, params, body }) => shareLocation(ctx, caller, params.id, body),
  );
};
