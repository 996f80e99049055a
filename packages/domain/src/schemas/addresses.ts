import { z } from 'zod';
import { limits } from '../limits';
import { nameSchema, pointShape, text } from './common';

const detail = text(limits.description, 'description_too_long');
const short = text(limits.name, 'name_too_long');

export const addressInputSchema = z.object({
  label: nameSchema,
  ...pointShape,
  line: detail.optional(),
  building: short.optional(),
  floor: short.optional(),
  notes: detail.optional(),
});
export type AddressInput = z.infer<typeof addressInputSchema>;

/** What an order keeps of an address. */
export const destinationSchema = z.object({
  label: z.string(),
  ...pointShape,
  line: z.string(),
  building: z.string(),
  floor: z.string(),
  notes: z.string(),
});
export type Destination = z.infer<typeof destinationSchema>;

export const addressSchema = destinationSchema.extend({ id: z.string(), userId: z.string() });
export type Address = z.infer<typeof addressSchema>;
