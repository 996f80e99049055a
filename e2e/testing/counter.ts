import { expect } from '@playwright/test';
import { applePay } from '../../server/src/demo/sandbox/testing/payer';
import type { Account, Demo } from './demo';

/** Places and serves orders through the API, for journeys that begin after them. */
export async function openCounter(demo: Demo) {
  const staff = await demo.signIn('staff');
  const { items } = (await demo.anonymous.get('/menu')).body;
  const item = (name: string) => items.find(({ nameEn }) => nameEn === name);

  const line = (name: string) => ({
    itemId: item(name).id,
    qty: 1,
    optionIds: item(name)
      .optionGroups.filter(({ min }) => min > 0)
      .map(({ options }) => options[0].id),
  });

  async function checkOut(customer: Account, payment: object, names = ['Classic Burger']) {
    const cart = { lines: names.map(line), fulfilment: 'pickup' };
    const expectedTotal = (await customer.post('/quote', cart)).body.total;
    return (await customer.post('/checkouts', { cart, expectedTotal, payment })).body;
  }

  async function order(customer: Account, names?: string[], method = 'cash'): Promise<string> {
    const checkout = await checkOut(customer, method === 'applepay' ? applePay() : { method }, names);
    expect(checkout).toMatchObject({ status: 'succeeded' });
    return checkout.orderId;
  }

  async function move(orderId: string, ...statuses: string[]) {
    for (const status of statuses)
      expect((await staff.post(`/orders/${orderId}/status`, { status })).status).toBe(200);
  }

  async function topUp(customer: Account, amount: number) {
    const { body } = await customer.post('/topups', { amount, payment: applePay() });
    expect(body).toMatchObject({ status: 'succeeded' });
  }

  return {
    staff,
    item,
    line,
    checkOut,
    order,
    move,
    topUp,
    complete: (orderId: string) => move(orderId, 'accepted', 'preparing', 'ready', 'completed'),
    setAvailable: (name: string, available: boolean) =>
      staff.put(`/staff/items/${item(name).id}/availability`, { available }),
  };
}
