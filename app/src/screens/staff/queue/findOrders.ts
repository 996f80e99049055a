import { createSearch, digitsOnly, formatPhone, type Order } from '@burger/domain';

const LONGEST_ORDER_NUMBER = 3;

/** A short number is an order's own. Anything else is looked for in the names and phones on the ticket. */
export function findOrders(orders: Order[], typed: string): Order[] {
  const digits = /\p{L}/u.test(typed) ? '' : digitsOnly(typed);
  const isOrderNumber = digits && digits.length <= LONGEST_ORDER_NUMBER && !digits.startsWith('0');
  if (isOrderNumber) return orders.filter(({ number }) => number === Number(digits));
  return createSearch(orders, ({ customer, recipientName, recipientPhone }) => [
    customer?.name ?? '',
    recipientName ?? '',
    ...[customer?.phone, recipientPhone].flatMap((phone) =>
      phone ? [phone, digitsOnly(formatPhone(phone))] : [],
    ),
  ])(digits || typed);
}
