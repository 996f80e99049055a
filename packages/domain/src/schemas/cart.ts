import { z } from 'zod';
import { limits } from '../limits';
import { cleanText } from '../typed-input';
import { fulfilments, optionKinds } from '../vocabulary';
import {
  code,
  halalasSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  problemSchema,
  text,
  wholeNumber,
} from './common';

/** Any short string: one that the menu does not know is flagged on its line. */
const menuId = z.string().max(64).overwrite(cleanText);

export const lineSchema = z.object({
  itemId: menuId,
  qty: wholeNumber(1, limits.quantity, 'quantity_invalid'),
  optionIds: z.array(menuId).max(limits.optionGroups * limits.groupOptions, code('too_many_choices')),
  note: text(limits.lineNote, 'note_too_long').optional(),
});
export type Line = z.infer<typeof lineSchema>;
export const linesSchema = z.array(lineSchema).max(limits.cartLines, code('too_many_lines'));

export const giftSchema = z.object({
  recipientName: nameSchema,
  recipientPhone: phoneSchema,
  giftNote: text(limits.giftNote, 'gift_note_too_long'),
});
export type Gift = z.infer<typeof giftSchema>;

export const cartSchema = z.object({
  lines: linesSchema,
  fulfilment: z.enum(fulfilments),
  addressId: idSchema.optional(),
  offerId: menuId.optional(),
  useStampReward: z.boolean().optional(),
  ...giftSchema.partial().shape,
});
export type Cart = z.infer<typeof cartSchema>;

export const chosenOptionSchema = z.object({
  id: z.string(),
  kind: z.enum(optionKinds),
  nameAr: z.string(),
  nameEn: z.string(),
  priceHalalas: halalasSchema,
});
export type ChosenOption = z.infer<typeof chosenOptionSchema>;

/** A line with its own copy of names and prices. `unitPrice` is the item's price before options. */
export const pricedLineSchema = z.object({
  itemId: z.string(),
  qty: z.int(),
  optionIds: z.array(z.string()),
  note: z.string(),
  nameAr: z.string(),
  nameEn: z.string(),
  unitPrice: halalasSchema,
  options: z.array(chosenOptionSchema),
  lineTotal: halalasSchema,
  countsForStamp: z.boolean(),
});
export type PricedLine = z.infer<typeof pricedLineSchema>;

export const totalsSchema = z.object({
  subtotal: halalasSchema,
  discount: halalasSchema.describe('The free meal and the offer together'),
  rewardDiscount: halalasSchema,
  deliveryFee: halalasSchema,
  total: halalasSchema,
  vat: halalasSchema,
});
export type Totals = z.infer<typeof totalsSchema>;

/** `lines` matches the cart's lines one for one. A cart with any problem cannot be ordered. */
export const quoteSchema = totalsSchema.extend({
  lines: z.array(pricedLineSchema),
  problems: z.array(problemSchema),
});
export type Quote = z.infer<typeof quoteSchema>;
