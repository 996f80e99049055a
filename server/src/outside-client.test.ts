import { MINUTE, SECOND } from '@burger/domain';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { useRestaurant } from './testing/ordering';
import { accepted, BRANCH_PIN } from './testing/stock';

const shop = useRestaurant();

const names = { nameAr: 'برجر', nameEn: 'Burger' };
const addItem = (fields: object) =>
  accepted(
    shop.staff.post('/staff/items', {
      ...names,
      categoryId: shop.burger.categoryId,
      priceHalalas: 2500,
      ...fields,
    }),
  );

test('null stands for an optional field that is left out, at any depth', async () => {
  const customer = await shop.signIn();
  const plain = shop.request({ method: 'cash' });
  const lines = plain.cart.lines.map((line) => ({ ...line, note: null }));
  const absent = { addressId: null, offerId: null, useStampReward: null, recipientPhone: null };
  const padded = shop.request({ method: 'cash', saveCard: null, savedCardId: null }, 1, { ...absent, lines });

  const { orderId } = await accepted(customer.post('/checkouts', padded));
  const order = await accepted(shop.move(orderId, 'accepted', { prepMinutes: null, refundTo: null }));
  expect(order).toMatchObject({ status: 'accepted', total: 2500, recipientPhone: null });

  for (const [cart, field] of [
    [{ ...plain.cart, fulfilment: null }, 'fulfilment'],
    [{ ...plain.cart, lines: [null] }, 'lines.0'],
  ])
    expect(await customer.post('/quote', cart)).toMatchObject({ status: 400, body: { error: { field } } });
});

test('null still clears a field that can hold it, and a blank photo key is no photo', async () => {
  const item = await addItem({ calories: 500, descEn: 'Grilled', photoKey: '' });
  const edited = await accepted(
    shop.staff.patch(`/staff/items/${item.id}`, { calories: null, descEn: null }),
  );
  expect(edited).toMatchObject({ calories: null, descEn: 'Grilled', photoKey: null });
});

test('each record names the one it belongs to', async () => {
  const customer = await shop.customerWith(5000);
  const userId = customer.id;
  const orderId = await shop.order(customer, { method: 'balance' });
  const group = await accepted(customer.post('/groups', { fulfilment: 'pickup' }));

  expect(await accepted(customer.get('/me'))).toMatchObject({ authId: userId, pushToken: null });
  expect(await accepted(customer.post('/addresses', { label: 'Home', ...BRANCH_PIN }))).toMatchObject({
    userId,
  });
  expect(await shop.wallet(customer)).toMatchObject({
    stampCard: { userId },
    transactions: [{ userId }, { userId }],
  });
  expect(await shop.ordersOf(customer)).toMatchObject([{ lines: [{ orderId }] }]);
  expect(group.participants).toMatchObject([{ groupId: group.id }]);
});

test('options sent without their ids keep them, unless another option is sent with that id', async () => {
  const [cheese, egg] = [
    { nameAr: 'جبن', nameEn: 'Cheese' },
    { nameAr: 'بيض', nameEn: 'Egg' },
  ];
  const extras = (...options: object[]) => ({
    optionGroups: [{ ...names, kind: 'extra', min: 0, max: 1, options }],
  });
  const idsIn = (item) => item.optionGroups[0].options.map(({ id }) => id);
  const item = await addItem(extras(cheese, egg));
  const [cheeseId, eggId] = idsIn(item);
  const edit = async (...options: object[]) =>
    idsIn(await accepted(shop.staff.patch(`/staff/items/${item.id}`, extras(...options))));

  expect(await edit(egg, { ...cheese, priceHalalas: 400 })).toEqual([eggId, cheeseId]);
  expect(await edit(egg, { ...names, id: eggId })).toEqual([expect.not.stringContaining(eggId), eggId]);
});

test('a large limit and a blank cursor give the first page, and a malformed id is not found', async () => {
  const customer = await shop.signIn();
  expect(await accepted(customer.get('/orders?limit=1000&cursor='))).toEqual({
    orders: [],
    nextCursor: null,
  });
  expect(await customer.get('/orders/7')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
});

test('an order past the largest total is refused by the name of that limit', async () => {
  const customer = await shop.signIn();
  const line = { itemId: (await addItem({ priceHalalas: 200_000 })).id, qty: 20, optionIds: [] };
  const request = shop.request({ method: 'cash' }, 1, { lines: [line, line, line] }, 12_000_000);
  expect((await customer.post('/checkouts', request)).body.error.code).toBe('order_too_large');
});

test('a name of invisible marks is no name', async () => {
  const customer = await shop.signIn();
  expect((await customer.patch('/me', { name: '\u200f \u200b' })).body.error.code).toBe('required');
});

test('a socket without a token is turned away', async () => {
  const socket = io(shop.url, { transports: ['websocket'], reconnection: false });
  onTestFinished(() => void socket.close());
  const refusal = await new Promise((resolve) => socket.on('connect_error', resolve));
  expect(refusal).toMatchObject({ message: 'unauthorised' });
});

test('the demo clock takes a moment just past as now, and never goes back', async () => {
  const now = shop.clock.now();
  const goBack = (ms: number) => shop.anonymous.post('/demo/clock', { now: new Date(+now - ms) });
  expect((await goBack(SECOND)).body).toEqual({ now: now.toISOString() });
  expect((await goBack(MINUTE)).body.error.code).toBe('clock_backwards');
});
