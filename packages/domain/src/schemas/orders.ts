import { z } from 'zod';
import { limits } from '../limits';
import { fulfilments, orderStatuses, refundTargets } from '../vocabulary';
import { personSchema } from './accounts';
import { destinationSchema } from './addresses';
import { pricedLineSchema, totalsSchema } from './cart';
import { instantSchema, nextCursorShape, reasonSchema, text, wholeNumber } from './common';
import { paymentSchema, refundSchema } from './payments';

export const orderLineSchema = pricedLineSchema.extend({
  id: z.string(),
  orderId: z.string(),
  nameSnapshot: z.string().describe("The item's name in the reader's language"),
  participantId: z.string().nullable(),
  person: z
    .object({ id: z.string(), name: z.string() })
    .nullable()
    .describe('Whose line it is, in a group order'),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const ratingInputSchema = z.object({
  stars: wholeNumber(1, 5),
  comment: text(limits.ratingComment, 'comment_too_long').optional(),
});
export type RatingInput = z.infer<typeof ratingInputSchema>;

export const ratingSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  stars: z.int(),
  comment: z.string(),
});
export type Rating = z.infer<typeof ratingSchema>;

/** What the reader may not see is null or left out of its list. */
export const orderSchema = totalsSchema.extend({
  id: z.string(),
  number: z.int().describe('Restarts at 1 each shift'),
  userId: z.string(),
  customer: personSchema.nullable(),
  groupId: z.string().nullable(),
  fulfilment: z.enum(fulfilments),
  addressId: z.string().nullable(),
  address: destinationSchema.nullable(),
  status: z.enum(orderStatuses),
  recipientName: z.string().nullable(),
  recipientPhone: z.string().nullable(),
  giftNote: z.string().nullable(),
  offer: z.object({ titleAr: z.string(), titleEn: z.string() }).nullable(),
  usedStampReward: z.boolean(),
  prepMinutes: z.int().nullable(),
  eta: instantSchema.nullable(),
  driverId: z.string().nullable(),
  driver: personSchema.nullable(),
  rejectReason: z.string().nullable().describe('Null on a rejected order that nobody answered in time'),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  lines: z.array(orderLineSchema),
  payments: z.array(paymentSchema),
  refunds: z.array(refundSchema),
  timeline: z.array(
    z.object({ status: z.enum(orderStatuses), at: instantSchema, byId: z.string().nullable() }),
  ),
  rating: ratingSchema.nullable(),
});
export type Order = z.infer<typeof orderSchema>;

export const orderListSchema = z.object({ orders: z.array(orderSchema) });
export const orderPageSchema = orderListSchema.extend(nextCursorShape);
export type OrderPage = z.infer<typeof orderPageSchema>;

export const statusChangeSchema = z.object({
  status: z.enum(orderStatuses),
  prepMinutes: wholeNumber(1, limits.prepMinutes).optional(),
  rejectReason: reasonSchema.optional(),
  refundTo: z.enum(refundTargets).optional(),
});
export type StatusChange = z.infer<typeof statusChangeSchema>;
