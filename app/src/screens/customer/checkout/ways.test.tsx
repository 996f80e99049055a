import { paymentMethods, priceLine } from '@burger/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '../../../testing/app';
import { burger, menu } from '../../../testing/burger';

const wallet = {
  balanceHalalas: 0,
  transactions: [],
  nextCursor: null,
  stampCard: { stamps: 0, rewardsAvailable: 0, passSerial: null },
};

function open(link: string, methods: readonly string[], priceHalalas = burger.priceHalalas) {
  const item = { ...burger, priceHalalas };
  const line = priceLine({ itemId: item.id, qty: 1, optionIds: ['Cola'] }, item);
  return openApp({
    link: `burger://${link}`,
    saved: { cart: { lines: [{ ...line, key: 'line' }] } },
    answers: {
      'GET /menu': { ...menu, items: [item] },
      'GET /payments/config': { methods, processorUrl: null, publishableKey: null },
      'GET /wallet': wallet,
      'GET /cards': { cards: [] },
    },
  });
}

describe('a restaurant without card keys', () => {
  const methods = ['balance', 'cash'];

  test('says so in the cart, starts no group that could not pay, and offers no card', async () => {
    await open('cart', methods);
    expect(await screen.findByText(/card/i)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start group order' })).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: /^Checkout/ }));
    expect(await screen.findByRole('radio', { name: /Cash/ })).toBeChecked();
    expect(screen.queryByRole('radio', { name: /card|Apple Pay/i })).toBeNull();
  });

  test('offers no top-up', async () => {
    const server = await open('wallet', methods);
    expect(await screen.findByTestId('balance')).toBeOnTheScreen();
    expect(server.callsTo('GET /payments/config')).not.toEqual([]);
    expect(screen.queryByRole('button', { name: 'Top up' })).toBeNull();
  });
});

test('under 1 SAR, cards say why they cannot pay and cash is chosen', async () => {
  await open('cart', paymentMethods, 50);
  expect(await screen.findByRole('button', { name: 'Start group order' })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: /^Checkout/ }));
  expect(await screen.findByRole('radio', { name: /Cash/ })).toBeChecked();
  expect(screen.getAllByText(/Cards cannot take less than 1 SAR/)).not.toEqual([]);
});
