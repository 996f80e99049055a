import type { MenuItem, OptionGroup } from '@burger/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { store } from '../../../store';
import { openApp, restartApp } from '../../../testing/app';

const named = (name: string) => ({ id: name, nameAr: name, nameEn: name });
const inStock = { available: true, soldOutUntil: null };

const group = (kind: OptionGroup['kind'], min: number, max: number, prices: Record<string, number>) => ({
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

const burger: MenuItem = {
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

const press = async (role: string, name: RegExp) => fireEvent.press(await screen.findByRole(role, { name }));

const menu = { categories: [{ ...named('Beef'), sort: 0 }], items: [burger], offers: [] };

test('an item is customised within its rules, added, and still in the cart after a restart', async () => {
  await openApp({ answers: { 'GET /menu': menu } });
  await press('button', /^Add Burger/);

  await press('button', /^Add to cart/);
  expect(screen.getByText('Choose 1 to continue.')).toBeOnTheScreen();
  expect(store.getState().cart.lines).toEqual([]);

  await press('radio', /Water/);
  await press('radio', /Cola/);
  await press('checkbox', /No onion/);
  await press('checkbox', /Cheese/);
  await press('checkbox', /Egg/);
  expect(screen.getByRole('checkbox', { name: /Bacon/ })).toBeDisabled();
  await press('checkbox', /Egg/);
  await press('button', /Increase Quantity/);
  await press('button', /^Add to cart 56\sSAR/);

  await restartApp();
  await press('button', /^View cart · 2 items 56\sSAR/);
  expect(await screen.findByText('Cola, No onion, + Cheese')).toBeOnTheScreen();
});

test('a typed note is not dropped without a question', async () => {
  await openApp({ answers: { 'GET /menu': menu } });
  await press('button', /^Add Burger/);
  fireEvent.changeText(await screen.findByLabelText(/^Note/), 'Cut in half');
  await press('button', /^Back/);
  await press('button', /^Keep editing/);
  expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('Cut in half');

  await press('radio', /Cola/);
  await press('button', /^Add to cart/);
  expect(await screen.findByRole('button', { name: /^View cart/ })).toBeOnTheScreen();
  expect(store.getState().cart.lines).toMatchObject([{ note: 'Cut in half' }]);
});

test('a favourite whose required drinks have all run out is sold out', async () => {
  const drinks = group('drink', 1, 1, { Cola: 0 });
  drinks.options[0].available = false;
  const answers = {
    'GET /menu': { ...menu, items: [{ ...burger, optionGroups: [drinks] }] },
    'GET /favourites': { itemIds: ['Burger'], usuals: [] },
  };
  await openApp({ answers, link: 'burger://favourites' });
  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
});
