import { z } from 'zod';
import { instantSchema, pointSchema } from './common';

export const driverLocationSchema = pointSchema.extend({
  orderId: z.string(),
  heading: z.number(),
  at: instantSchema,
});
export type DriverLocation = z.infer<typeof driverLocationSchema>;
