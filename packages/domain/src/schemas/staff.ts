import { z } from 'zod';
import { paymentMethods } from '../vocabulary';
import { personSchema } from './accounts';
import {
  code,
  halalasSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
  phoneSchema,
  text,
} from './common';
import { refundSchema } from './payments';

export const orderSearchSchema = pageQuerySchema.extend({
  q: text(40).optional().describe('An order number or a phone number'),
});
export type OrderSearch = z.infer<typeof orderSearchSchema>;

export const driverInputSchema = z.object({ phone: phoneSchema, name: nameSchema.optional() });
export type DriverInput = z.infer<typeof driverInputSchema>;
export const driverListSchema = z.object({ drivers: z.array(personSchema) });
export const assignmentSchema = z.object({ driverId: idSchema.nullable() });

export const takingsQuerySchema = z.object({
  date: z.iso.date().regex(/^2/, code('out_of_range')).optional(),
});

const tally = { count: z.int(), taken: halalasSchema };

/** The money that moved from one opening to the next. */
export const takingsSchema = z.object({
  date: z.string().describe('The day on which the shift opened'),
  from: instantSchema,
  to: instantSchema,
  methods: z
    .array(
      z.object({
        method: z.enum(paymentMethods),
        ...tally,
        refundedToOriginal: halalasSchema,
        refundedToBalance: halalasSchema,
        takenFromBalance: halalasSchema.describe('Earlier refunds that have left a balance for the card'),
      }),
    )
    .describe('Payments for orders'),
  topUps: z.object({ ...tally, refunded: halalasSchema }),
  cashInTill: halalasSchema.describe('Cash taken less cash handed back'),
  cashToCollect: halalasSchema,
  refunds: z
    .array(
      refundSchema.extend({
        method: z.enum(paymentMethods),
        orderId: z.string().nullable(),
        orderNumber: z.int().nullable(),
        byName: z.string().nullable(),
      }),
    )
    .describe("The shift's refunds and reversals, and any earlier one that still needs attention"),
});
export type Takings = z.infer<typeof takingsSchema>;
