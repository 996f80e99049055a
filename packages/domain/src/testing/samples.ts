import { fromRiyadhTime } from '../hours';
import type { BranchSettings, MenuItem, Offer, OptionGroup } from '../schemas';

export const evening = fromRiyadhTime('2027-03-01', '19:00');

export const branch: BranchSettings = {
  nameAr: 'الفرع',
  nameEn: 'Branch',
  lat: 24.7,
  lng: 46.68,
  openTime: '18:00',
  closeTime: '02:00',
  isPaused: false,
  deliveryRadiusKm: 8,
  deliveryFeeHalalas: 900,
  minOrderHalalas: 3000,
};

const named = (id: string) => ({ id, nameAr: id, nameEn: id, available: true, soldOutUntil: null });

/** `prices` holds each option's price by its id. An option called "gone" is sold out. */
export const group = (
  kind: OptionGroup['kind'],
  min: number,
  max: number,
  prices: Record<string, number>,
): OptionGroup => ({
  id: kind,
  nameAr: kind,
  nameEn: kind,
  itemId: '',
  kind,
  min,
  max,
  options: Object.entries(prices).map(([id, priceHalalas]) => ({
    ...named(id),
    groupId: kind,
    priceHalalas,
    available: id !== 'gone',
  })),
});

export const item = (id: string, priceHalalas: number, rest: Partial<MenuItem> = {}): MenuItem => ({
  ...named(id),
  categoryId: 'burgers',
  descAr: '',
  descEn: '',
  priceHalalas,
  photoKey: null,
  countsForStamp: true,
  calories: null,
  allergens: [],
  highSalt: false,
  caffeineMg: null,
  activityMinutes: null,
  optionGroups: [],
  ...rest,
});

export const offer = (type: Offer['type'], value: number, rest: Partial<Offer> = {}): Offer => ({
  id: 'offer',
  titleAr: 'عرض',
  titleEn: 'Offer',
  photoKey: null,
  type,
  value,
  minSubtotalHalalas: 0,
  startsAt: '2027-01-01T00:00:00.000Z',
  endsAt: '2028-01-01T00:00:00.000Z',
  active: true,
  ...rest,
});
