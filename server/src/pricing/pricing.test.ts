import { HOUR } from '@burger/domain';
import { expect, test } from 'vitest';
import { isoTime } from '../platform/clock';
import { applePay, useRestaurant } from '../testing/ordering';

const shop = useRestaurant();
const cash = { method: 'cash' };

test('a total of 0 is placed with no payment, whatever method was sent', async () => {
  const { body: offer } = await shop.staff.post('/staff/offers', {
    titleAr: 'على حسابنا',
    titleEn: 'On us',
    type: 'percent',
    value: 100,
    startsAt: isoTime(shop.clock),
    endsAt: isoTime(shop.clock, HOUR),
  });
  const customer = await shop.signIn();
  for (const payment of [cash, { method: 'balance' }, applePay('declined')])
    await customer.post('/checkouts', shop.request(payment, 1, { offerId: offer.id }, 0));
  expect(await shop.ordersOf(customer)).toMatchObject(
    Array(3).fill({ status: 'placed', total: 0, payments: [] }),
  );
  expect(shop.sandbox.payments()).toEqual([]);
});

test('a pause stops new orders only', async () => {
  const customer = await shop.signIn();
  const orderId = await shop.order(customer, cash);
  await shop.staff.patch('/staff/branch', { isPaused: true });
  expect((await customer.post('/checkouts', shop.request(cash))).body.error.code).toBe('branch_paused');
  await shop.complete(orderId);
  await shop.staff.patch('/staff/branch', { isPaused: false });
});

test('deleting an item or an address changes no history', async () => {
  const customer = await shop.signIn();
  const { lat, lng } = (await customer.get('/branch')).body;
  const addressId = (await customer.post('/addresses', { label: 'Home', lat, lng })).body.id;
  await customer.post('/checkouts', shop.request(applePay(), 2, { fulfilment: 'delivery', addressId }, 5900));
  const before = await shop.ordersOf(customer);
  expect(before).toMatchObject([
    { address: { lat, lng }, lines: [{ nameAr: shop.burger.nameAr, options: [{ nameEn: 'Cola' }] }] },
  ]);

  expect((await shop.staff.delete(`/staff/items/${shop.burger.id}`)).status).toBe(200);
  expect((await customer.delete(`/addresses/${addressId}`)).status).toBe(200);
  expect(await shop.ordersOf(customer)).toEqual(before);
});
