import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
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

  async function order(customer: Account, names = ['Classic Burger'], method = 'cash'): Promise<string> {
    const cart = { lines: names.map(line), fulfilment: 'pickup' };
    const expectedTotal = (await customer.post('/quote', cart)).body.total;
    const { body } = await customer.post('/checkouts', { cart, expectedTotal, payment: { method } });
    expect(body).toMatchObject({ status: 'succeeded' });
    return body.orderId;
  }

  async function move(orderId: string, ...statuses: string[]) {
    for (const status of statuses)
      expect((await staff.post(`/orders/${orderId}/status`, { status })).status).toBe(200);
  }

  async function topUp(customer: Account, amount: number) {
    const token = { simulated: true, result: 'approved', network: 'mada', nonce: randomUUID() };
    const { body } = await customer.post('/topups', { amount, payment: { method: 'applepay', token } });
    expect(body).toMatchObject({ status: 'succeeded' });
  }

  return {
    staff,
    item,
    line,
    order,
    move,
    topUp,
    complete: (orderId: string) => move(orderId, 'accepted', 'preparing', 'ready', 'completed'),
    setAvailable: (name: string, available: boolean) =>
      staff.put(`/staff/items/${item(name).id}/availability`, { available }),
  };
}
