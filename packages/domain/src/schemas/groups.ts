import { z } from 'zod';
import { parseGroupCode } from '../group-code';
import { fulfilments, groupStatuses } from '../vocabulary';
import { destinationSchema } from './addresses';
import { cartSchema, linesSchema, pricedLineSchema } from './cart';
import { code, halalasSchema, idParamsSchema, idSchema, instantSchema, problemSchema } from './common';

export const groupInputSchema = cartSchema.pick({ fulfilment: true, addressId: true });
export type GroupInput = z.infer<typeof groupInputSchema>;

export const joinGroupSchema = z.object({
  code: z
    .string()
    .overwrite((typed) => parseGroupCode(typed) ?? '')
    .min(1, code('group_code_invalid')),
});
export const groupLinesSchema = z.object({ lines: linesSchema });
export const participantParamsSchema = idParamsSchema.extend({ participantId: idSchema });

export const participantSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  userId: z.string(),
  name: z.string(),
  lines: z.array(pricedLineSchema),
  share: halalasSchema.describe("The person's lines, and for the host also the delivery fee"),
  paid: z.boolean().describe('A share of 0 counts as paid'),
  problems: z.array(problemSchema),
});
export type Participant = z.infer<typeof participantSchema>;

export const groupSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  code: z.string(),
  status: z.enum(groupStatuses),
  expiresAt: instantSchema,
  fulfilment: z.enum(fulfilments),
  addressId: z.string().nullable().describe('For the host only'),
  address: destinationSchema.nullable().describe('For the host only'),
  deliveryFee: halalasSchema,
  orderId: z.string().nullable(),
  participants: z.array(participantSchema),
});
export type GroupOrder = z.infer<typeof groupSchema>;
export const groupListSchema = z.object({ groups: z.array(groupSchema) });
