import { findOrders } from './findOrders';

const orders = [
  { number: 1, customer: { name: 'أحمد', phone: '+966551234517' } },
  { number: 17, customer: { name: 'Sara', phone: '+966509990001' } },
  { number: 18, customer: null, recipientName: 'Layla', recipientPhone: '+966533334444' },
];

test.each([
  ['', [1, 17, 18]],
  ['1', [1]],
  ['#١٧', [17]],
  ['احمد', [1]],
  ['055', [1]],
  ['050 999', [17]],
  ['+966 50 999 0001', [17]],
  ['4444', [18]],
  ['layla ', [18]],
  ['Omar', []],
])('"%s" finds orders %j', (typed, numbers) =>
  expect(findOrders(orders, typed).map(({ number }) => number)).toEqual(numbers),
);
