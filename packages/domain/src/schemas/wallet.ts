import { z } from 'zod';
import { balanceEntryTypes } from '../vocabulary';
import { halalasSchema, instantSchema, nextCursorShape } from './common';

export const balanceEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(balanceEntryTypes),
  amount: halalasSchema.describe('Negative when it leaves the balance'),
  orderId: z.string().nullable(),
  createdAt: instantSchema,
});
export type BalanceEntry = z.infer<typeof balanceEntrySchema>;

export const stampCardSchema = z.object({
  userId: z.string(),
  stamps: z.int(),
  rewardsAvailable: z.int(),
  passSerial: z.string().nullable(),
});
export type StampCard = z.infer<typeof stampCardSchema>;

export const walletSchema = z.object({
  balanceHalalas: halalasSchema,
  transactions: z.array(balanceEntrySchema),
  stampCard: stampCardSchema,
  ...nextCursorShape,
});
export type Wallet = z.infer<typeof walletSchema>;
