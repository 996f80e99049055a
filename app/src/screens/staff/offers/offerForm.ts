import {
  DAY,
  formatAmount,
  fromRiyadhTime,
  parseAmount,
  parseWholeNumber,
  riyadhWallClock,
  type Offer,
} from '@burger/domain';
import { offerFieldsSchema, offerInputSchema } from '@burger/domain/schemas';
import { z } from 'zod';
import { accept, typedAmountOrZero, typedTime } from '../editing/typedValues';

const riyadhMoment = z
  .object({ date: z.string(), time: typedTime })
  .transform(({ date, time }) => fromRiyadhTime(date, time).toISOString());

export const offerFormSchema = offerFieldsSchema
  .extend({
    value: z.string(),
    minSubtotalHalalas: typedAmountOrZero,
    startsAt: riyadhMoment,
    endsAt: riyadhMoment,
  })
  .transform((offer, context): z.input<typeof offerInputSchema> => {
    const parse = offer.type === 'fixed' ? parseAmount : parseWholeNumber;
    return { ...offer, value: accept(parse(offer.value), context, ['value']) };
  })
  .pipe(offerInputSchema);

export type OfferValues = z.input<typeof offerFormSchema>;

function momentValues(instant: Date | string | number): OfferValues['startsAt'] {
  const clock = riyadhWallClock(instant);
  return { date: clock.format('YYYY-MM-DD'), time: clock.format('HH:mm') };
}

/** A new offer starts at once and runs for a week. */
export const offerValues = (offer: Partial<Offer>, now: Date): OfferValues => ({
  titleAr: offer.titleAr ?? '',
  titleEn: offer.titleEn ?? '',
  photoKey: offer.photoKey ?? null,
  type: offer.type ?? 'percent',
  value: offer.type === 'fixed' && offer.value ? formatAmount(offer.value) : String(offer.value ?? ''),
  minSubtotalHalalas: offer.minSubtotalHalalas ? formatAmount(offer.minSubtotalHalalas) : '',
  startsAt: momentValues(offer.startsAt ?? now),
  endsAt: momentValues(offer.endsAt ?? +now + 7 * DAY),
  active: offer.active ?? true,
});

/** Twice a fixed discount, so that it cannot make food free by accident. */
export function proposedMinimum({ type, value }: Pick<OfferValues, 'type' | 'value'>): string {
  const halalas = parseAmount(value).value;
  return type === 'fixed' && halalas ? formatAmount(2 * halalas) : '';
}
