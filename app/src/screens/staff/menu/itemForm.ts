import { formatAmount, limits, type MenuItem, type OptionGroup, type OptionKind } from '@burger/domain';
import { itemInputSchema, nutritionSchema, optionGroupInputSchema } from '@burger/domain/schemas';
import { z } from 'zod';
import { translators } from '../../../locales';
import {
  typedAmount,
  typedAmountOrZero,
  typedWholeNumber,
  typedWholeNumberOrNull,
} from '../editing/typedValues';

// No form holds `available`, so that saving never undoes a sold-out mark made while it was open.
const optionFormSchema = optionGroupInputSchema.shape.options.element
  .omit({ available: true })
  .extend({ priceHalalas: typedAmountOrZero });

type OptionValues = z.input<typeof optionFormSchema>;

const isBlank = ({ nameAr, nameEn, priceHalalas }: OptionValues): boolean =>
  !(nameAr + nameEn + priceHalalas).trim();

// Blank rows are dropped only after the check, so that each error still finds its own row.
const optionRowsSchema = z
  .array(
    z
      .custom<OptionValues>()
      .transform((row) => (isBlank(row) ? null : row))
      .pipe(optionFormSchema.nullable()),
  )
  .transform((rows) => rows.filter((row) => row !== null));

/** What an empty maximum is saved as, so that it still allows all when options are added. */
const ANY_NUMBER = limits.groupOptions;

const groupFormSchema = z
  .object({
    ...optionGroupInputSchema.shape,
    min: typedWholeNumber,
    max: typedWholeNumberOrNull,
    options: optionRowsSchema,
  })
  .transform((group): z.input<typeof optionGroupInputSchema> => ({
    ...group,
    max: group.max ?? ANY_NUMBER,
  }))
  .pipe(optionGroupInputSchema);

export const itemFormSchema = itemInputSchema.omit({ available: true }).extend({
  priceHalalas: typedAmount.pipe(itemInputSchema.shape.priceHalalas),
  calories: typedWholeNumberOrNull.pipe(nutritionSchema.shape.calories),
  caffeineMg: typedWholeNumberOrNull.pipe(nutritionSchema.shape.caffeineMg),
  activityMinutes: typedWholeNumberOrNull.pipe(nutritionSchema.shape.activityMinutes),
  optionGroups: z.array(groupFormSchema),
});

export type ItemValues = z.input<typeof itemFormSchema>;
export type GroupValues = z.input<typeof groupFormSchema>;

export const blankOption = { nameAr: '', nameEn: '', priceHalalas: '' };

export const newGroup = (kind: OptionKind): GroupValues => ({
  kind,
  nameAr: translators.ar.t(`editor.groups.proposedName.${kind}`),
  nameEn: translators.en.t(`editor.groups.proposedName.${kind}`),
  min: kind === 'drink' ? '1' : '0',
  max: kind === 'drink' ? '1' : '',
  options: [blankOption],
});

const groupValues = ({ id, kind, nameAr, nameEn, min, max, options }: OptionGroup): GroupValues => ({
  id,
  kind,
  nameAr,
  nameEn,
  min: String(min),
  max: max === ANY_NUMBER ? '' : String(max),
  options: options.map((option) => ({
    id: option.id,
    nameAr: option.nameAr,
    nameEn: option.nameEn,
    priceHalalas: option.priceHalalas ? formatAmount(option.priceHalalas) : '',
  })),
});

/** Without its ids a group is saved as a new one, and the original stays with its item. */
export function copyOfGroup(group: OptionGroup): GroupValues {
  const values = groupValues(group);
  return {
    ...values,
    id: undefined,
    options: values.options.map((option) => ({ ...option, id: undefined })),
  };
}

export const itemValues = (item: Partial<MenuItem>): ItemValues => ({
  categoryId: item.categoryId ?? '',
  nameAr: item.nameAr ?? '',
  nameEn: item.nameEn ?? '',
  descAr: item.descAr ?? '',
  descEn: item.descEn ?? '',
  priceHalalas: item.priceHalalas === undefined ? '' : formatAmount(item.priceHalalas),
  photoKey: item.photoKey ?? null,
  countsForStamp: item.countsForStamp ?? false,
  calories: String(item.calories ?? ''),
  caffeineMg: String(item.caffeineMg ?? ''),
  activityMinutes: String(item.activityMinutes ?? ''),
  highSalt: item.highSalt ?? false,
  allergens: item.allergens ?? [],
  optionGroups: item.optionGroups?.map(groupValues) ?? [],
});
