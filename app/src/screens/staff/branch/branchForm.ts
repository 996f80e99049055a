import { formatAmount, parseAmount, type Branch, type BranchPatch, type Point } from '@burger/domain';
import { branchSettingsSchema } from '@burger/domain/schemas';
import { z } from 'zod';
import { accept, typedAmount, typedTime } from '../editing/typedValues';

/** Typed like an amount: any digits, and at most two decimals after a point or a comma. */
export function parseKilometres(typed: string): number | undefined {
  const hundredths = parseAmount(typed).value;
  return hundredths && hundredths / 100;
}

const typedKilometres = z.string().transform((typed, context) => {
  const value = parseKilometres(typed);
  return accept<number>(value === undefined ? { error: 'distance_invalid' } : { value }, context);
});

const { shape } = branchSettingsSchema;

// Pausing has its own switch, so that saving this form never resumes orders.
export const branchFormSchema = branchSettingsSchema.omit({ isPaused: true }).extend({
  openTime: typedTime,
  closeTime: typedTime,
  deliveryRadiusKm: typedKilometres.pipe(shape.deliveryRadiusKm),
  deliveryFeeHalalas: typedAmount.pipe(shape.deliveryFeeHalalas),
  minOrderHalalas: typedAmount.pipe(shape.minOrderHalalas),
});

export type BranchValues = z.input<typeof branchFormSchema>;

export const branchValues = ({
  nameAr,
  nameEn,
  lat,
  lng,
  openTime,
  closeTime,
  ...delivery
}: Branch): BranchValues => ({
  nameAr,
  nameEn,
  lat,
  lng,
  openTime,
  closeTime,
  deliveryRadiusKm: String(delivery.deliveryRadiusKm),
  deliveryFeeHalalas: formatAmount(delivery.deliveryFeeHalalas),
  minOrderHalalas: formatAmount(delivery.minOrderHalalas),
});

/** A new branch's pin starts in the middle of Riyadh, and saving it there must not count as setting it. */
export const withoutUnmovedPin = ({ lat, lng, ...rest }: BranchPatch, saved: Point): BranchPatch =>
  lat === saved.lat && lng === saved.lng ? rest : { ...rest, lat, lng };
