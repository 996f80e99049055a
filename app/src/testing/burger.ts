import type { MenuItem, OptionGroup } from '@burger/domain';

const named = (name: string) => ({ id: name, nameAr: name, nameEn: name });
const inStock = { available: true, soldOutUntil: null };

export const group = (
  kind: OptionGroup['kind'],
  min: number,
  max: number,
  prices: Record<string, number>,
) => ({
  ...named(kind),
  itemId: 'Burger',
  kind,
  min,
  max,
  options: Object.entries(prices).map(([name, priceHalalas]) => ({
    ...named(name),
    ...inStock,
    groupId: kind,
    priceHalalas,
  })),
});

export const burger: MenuItem = {
  ...named('Burger'),
  ...inStock,
  categoryId: 'Beef',
  descAr: '',
  descEn: '',
  priceHalalas: 2500,
  photoKey: null,
  countsForStamp: true,
  calories: null,
  allergens: [],
  highSalt: false,
  caffeineMg: null,
  activityMinutes: null,
  optionGroups: [
    group('drink', 1, 1, { Cola: 0, Water: 0 }),
    group('remove', 0, 1, { Onion: 0 }),
    group('extra', 0, 2, { Cheese: 300, Egg: 200, Bacon: 500 }),
  ],
};

export const menu = { categories: [{ ...named('Beef'), sort: 0 }], items: [burger], offers: [] };
