import { z } from 'zod';
import { limits } from '../limits';
import { instantSchema, pointSchema, text } from './common';

export const driverLocationSchema = pointSchema.extend({
  orderId: z.string(),
  heading: z.number(),
  at: instantSchema,
});
export type DriverLocation = z.infer<typeof driverLocationSchema>;

export const locationInputSchema = pointSchema.extend({
  heading: z.number().min(0).max(360).default(0).describe('Degrees clockwise from north'),
});
export type LocationInput = z.infer<typeof locationInputSchema>;

export const deliveryProgressSchema = z.object({
  location: driverLocationSchema.nullable().describe('Null unless the order is out for delivery'),
  route: z
    .array(pointSchema)
    .describe("A straight line from the driver, or else the branch, to the door. Empty for a group's guests"),
});
export type DeliveryProgress = z.infer<typeof deliveryProgressSchema>;

export const placeQuerySchema = z.object({
  q: text(limits.pastedPlace)
    .default('')
    .describe('Part of a name, or coordinates. Empty lists every district'),
});

export const placeSchema = pointSchema.extend({
  nameAr: z.string(),
  nameEn: z.string(),
  approximate: z.boolean().describe("A district's rough centre: only a starting point for the pin"),
});
export type Place = z.infer<typeof placeSchema>;

export const placeListSchema = z.object({ places: z.array(placeSchema) });
