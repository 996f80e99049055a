import { z } from 'zod';
import { limits } from '../limits';
import {
  checkoutPurposes,
  outcomes,
  paymentMethods,
  paymentStatuses,
  refundCauses,
  refundTargets,
} from '../vocabulary';
import { cartSchema } from './cart';
import {
  code,
  errorCodeSchema,
  halalasSchema,
  idSchema,
  instantSchema,
  opaqueSchema,
  reasonSchema,
  wholeNumber,
} from './common';

export const idempotencyKeySchema = z
  .string(code('idempotency_key_required'))
  .regex(/^[ -~]{1,200}$/, code('idempotency_key_required'));
export const idempotencyHeadersSchema = z.looseObject({ 'idempotency-key': idempotencyKeySchema });

export const paySchema = z.object({
  method: z.enum(paymentMethods),
  token: opaqueSchema
    .optional()
    .describe("The processor's card token or the Apple Pay token; never a card number"),
  saveCard: z.boolean().optional(),
  savedCardId: idSchema.optional(),
});
export type Pay = z.infer<typeof paySchema>;

export const shareRequestSchema = z.object({
  expectedTotal: halalasSchema.min(0),
  payment: paySchema,
});
export type ShareRequest = z.infer<typeof shareRequestSchema>;

export const checkoutRequestSchema = shareRequestSchema.extend({ cart: cartSchema });
export type CheckoutRequest = z.infer<typeof checkoutRequestSchema>;

export const topUpRequestSchema = z.object({
  amount: wholeNumber(limits.smallestTopUp, limits.largestTopUp, 'topup_out_of_range'),
  payment: paySchema,
});
export type TopUpRequest = z.infer<typeof topUpRequestSchema>;

export const checkoutSchema = z.object({
  id: z.string(),
  purpose: z.enum(checkoutPurposes),
  status: z.enum(outcomes),
  amount: halalasSchema,
  orderId: z.string().optional(),
  actionUrl: z.string().optional().describe('The 3-D Secure page, while it is waiting'),
  failureCode: errorCodeSchema.optional(),
});
export type Checkout = z.infer<typeof checkoutSchema>;

export const keyOutcomeSchema = z.object({ checkout: checkoutSchema.nullable() });
export type KeyOutcome = z.infer<typeof keyOutcomeSchema>;

export const paymentConfigSchema = z.object({
  methods: z.array(z.enum(paymentMethods)),
  processorUrl: z.string().nullable(),
  publishableKey: z.string().nullable(),
});
export type PaymentConfig = z.infer<typeof paymentConfigSchema>;

export const savedCardSchema = z.object({
  id: z.string(),
  brand: z.string(),
  lastFour: z.string(),
  month: z.int(),
  year: z.int(),
});
export type SavedCard = z.infer<typeof savedCardSchema>;

export const paymentSchema = z.object({
  id: z.string(),
  orderId: z.string().nullable(),
  participantId: z.string().nullable(),
  method: z.enum(paymentMethods),
  amount: halalasSchema,
  refunded: halalasSchema.describe('Pending and succeeded refunds together'),
  status: z.enum(paymentStatuses),
  providerRef: z.string().nullable(),
  brand: z.string().nullable(),
  lastFour: z.string().nullable(),
  createdAt: instantSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export const refundSchema = z.object({
  id: z.string(),
  paymentId: z.string(),
  amount: halalasSchema,
  to: z.enum(refundTargets),
  status: z.enum(outcomes),
  cause: z.enum(refundCauses),
  reason: z.string(),
  replacedById: z.string().nullable().describe('The refund to the balance that made up for this failed one'),
  createdAt: instantSchema,
});
export type Refund = z.infer<typeof refundSchema>;

export const refundRequestSchema = z.object({
  amount: wholeNumber(1, limits.orderTotal, 'amount_invalid'),
  to: z.enum(refundTargets),
  paymentId: idSchema.optional(),
  reason: reasonSchema.optional(),
});
export type RefundRequest = z.infer<typeof refundRequestSchema>;
