import { z } from 'zod';
import { limits } from '../limits';
import { code, instantSchema, namesShape, pointShape, wholeNumber } from './common';

const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, code('time_invalid'));

export const branchSettingsSchema = z.object({
  ...namesShape,
  ...pointShape,
  openTime: timeOfDay,
  closeTime: timeOfDay,
  isPaused: z.boolean(),
  deliveryRadiusKm: z.number().min(0.1, code('out_of_range')).max(100, code('out_of_range')),
  deliveryFeeHalalas: wholeNumber(0, limits.price, 'price_out_of_range'),
  minOrderHalalas: wholeNumber(0, limits.price, 'price_out_of_range'),
});
export type BranchSettings = z.infer<typeof branchSettingsSchema>;

export const branchPatchSchema = branchSettingsSchema.partial();
export type BranchPatch = z.infer<typeof branchPatchSchema>;

export const branchSchema = branchSettingsSchema.extend({
  id: z.string(),
  timezone: z.literal('Asia/Riyadh'),
  isSetUp: z.boolean().describe('Staff have set the names and the pin'),
  isOpen: z.boolean().describe('Within opening hours and not paused'),
  nextOpensAt: instantSchema,
  now: instantSchema,
  demo: z.boolean(),
});
export type Branch = z.infer<typeof branchSchema>;
