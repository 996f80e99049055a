import { z } from 'zod';
import { limits } from '../limits';
import { allergens, offerTypes, optionKinds } from '../vocabulary';
import {
  code,
  idSchema,
  instantInputSchema,
  instantSchema,
  nameSchema,
  namesShape,
  photoKeySchema,
  text,
  wholeNumber,
} from './common';

const price = wholeNumber(0, limits.price, 'price_out_of_range');
const description = text(limits.description, 'description_too_long');
const storedNames = { id: z.string(), nameAr: z.string(), nameEn: z.string() };
const availability = { available: z.boolean(), soldOutUntil: instantSchema.nullable() };

export const categoryInputSchema = z.object(namesShape);
export type CategoryInput = z.infer<typeof categoryInputSchema>;
export const categorySchema = z.object({ ...storedNames, sort: z.int() });
export type Category = z.infer<typeof categorySchema>;

/** Ids in their new order. */
export const orderingSchema = z.object({ ids: z.array(idSchema).max(1000) });

export const nutritionSchema = z.object({
  calories: wholeNumber(0, 10_000).nullable(),
  allergens: z.array(z.enum(allergens)).max(allergens.length),
  highSalt: z.boolean(),
  caffeineMg: wholeNumber(0, 2000).nullable(),
  activityMinutes: wholeNumber(0, 2000).nullable(),
});
export type Nutrition = z.infer<typeof nutritionSchema>;

/** An option or group keeps its `id`, so carts and usuals that name it still work. Sent without one, it is known by its names. */
const optionInputSchema = z.object({
  id: idSchema.optional(),
  ...namesShape,
  priceHalalas: price.optional(),
  available: z.boolean().optional(),
});

export const optionGroupInputSchema = z
  .object({
    id: idSchema.optional(),
    kind: z.enum(optionKinds),
    ...namesShape,
    min: wholeNumber(0, limits.groupOptions),
    max: wholeNumber(1, limits.groupOptions),
    options: z.array(optionInputSchema).max(limits.groupOptions, code('too_many_options')),
  })
  .refine(({ min, max }) => min <= max, { ...code('min_above_max'), path: ['min'] })
  .refine(({ min, options }) => options.length >= Math.max(min, 1), {
    ...code('not_enough_options'),
    path: ['options'],
  })
  .refine(({ kind, options }) => kind !== 'remove' || options.every((option) => !option.priceHalalas), {
    ...code('removal_priced'),
    path: ['options'],
  });
export type OptionGroupInput = z.infer<typeof optionGroupInputSchema>;

export const itemInputSchema = z.object({
  categoryId: idSchema,
  ...namesShape,
  priceHalalas: price,
  ...z
    .object({
      descAr: description,
      descEn: description,
      photoKey: photoKeySchema,
      available: z.boolean(),
      countsForStamp: z.boolean(),
      ...nutritionSchema.shape,
      optionGroups: z.array(optionGroupInputSchema).max(limits.optionGroups, code('too_many_options')),
    })
    .partial().shape,
});
export type ItemInput = z.infer<typeof itemInputSchema>;
export const itemPatchSchema = itemInputSchema.partial();
export type ItemPatch = z.infer<typeof itemPatchSchema>;

export const availabilityInputSchema = z.object({
  available: z.boolean(),
  untilNextOpening: z.boolean().optional(),
});
export type AvailabilityInput = z.infer<typeof availabilityInputSchema>;

export const optionSchema = z.object({
  ...storedNames,
  groupId: z.string(),
  priceHalalas: price,
  ...availability,
});
export type Option = z.infer<typeof optionSchema>;

export const optionGroupSchema = z.object({
  ...storedNames,
  itemId: z.string(),
  kind: z.enum(optionKinds),
  min: z.int(),
  max: z.int(),
  options: z.array(optionSchema),
});
export type OptionGroup = z.infer<typeof optionGroupSchema>;

export const menuItemSchema = z.object({
  ...storedNames,
  categoryId: z.string(),
  descAr: z.string(),
  descEn: z.string(),
  priceHalalas: price,
  photoKey: z.string().nullable(),
  ...availability,
  countsForStamp: z.boolean(),
  ...nutritionSchema.shape,
  optionGroups: z.array(optionGroupSchema),
});
export type MenuItem = z.infer<typeof menuItemSchema>;

export const offerFieldsSchema = z.object({
  titleAr: nameSchema,
  titleEn: nameSchema,
  photoKey: photoKeySchema.optional(),
  type: z.enum(offerTypes),
  value: wholeNumber(1, limits.price),
  minSubtotalHalalas: wholeNumber(0, limits.orderTotal).optional(),
  startsAt: instantInputSchema,
  endsAt: instantInputSchema,
  active: z.boolean().optional(),
});
export const offerInputSchema = offerFieldsSchema
  .refine(({ type, value }) => type !== 'percent' || value <= 100, {
    ...code('percent_out_of_range'),
    path: ['value'],
  })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, { ...code('ends_before_start'), path: ['endsAt'] });
export type OfferInput = z.infer<typeof offerInputSchema>;

export const offerSchema = z.object({
  id: z.string(),
  titleAr: z.string(),
  titleEn: z.string(),
  photoKey: z.string().nullable(),
  type: z.enum(offerTypes),
  value: z.int(),
  minSubtotalHalalas: z.int(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  active: z.boolean(),
});
export type Offer = z.infer<typeof offerSchema>;

/** Categories and items come in display order; `offers` holds those running now. */
export const menuSchema = z.object({
  categories: z.array(categorySchema),
  items: z.array(menuItemSchema),
  offers: z.array(offerSchema),
});
export type Menu = z.infer<typeof menuSchema>;
