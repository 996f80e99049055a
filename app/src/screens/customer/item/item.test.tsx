import { fireEvent, screen } from '@testing-library/react-native';
import { store } from '../../../store';
import { openApp, restartApp } from '../../../testing/app';
import { burger, group, menu } from '../../../testing/burger';

const press = async (role: string, name: RegExp) => fireEvent.press(await screen.findByRole(role, { name }));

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
