import { DAY } from '@burger/domain';
import type { Sandbox } from '../../demo/sandbox';
import { applePay, cardToSave } from '../../demo/sandbox/testing/payer';
import { type Client, newPhone } from '../client';

import { uploadPhoto } from '../photos';
import { accepted, BRANCH_PIN, BURGER_PRICE, stockRestaurant } from '../stock';
import type { Known } from './values';

export type Caller = Client & { id: string; phone: string; token: string };
type Cast = { customer: Caller; staff: Caller; driver: Caller };

/** Makes one record of each kind, and orders at each stage, for generated requests to name. */
export async function makeRecords({ customer, staff, driver }: Cast, sandbox: Sandbox): Promise<Known> {
  const { item, line, request } = await stockRestaurant(staff);
  await accepted(staff.post('/staff/drivers', { phone: driver.phone }));
  const now = Date.parse((await accepted(staff.get('/branch'))).now);
  const dates = { startsAt: new Date(now - DAY).toISOString(), endsAt: new Date(now + DAY).toISOString() };
  const offer = await accepted(
    staff.post('/staff/offers', { titleAr: 'عرض', titleEn: 'Offer', type: 'fixed', value: 100, ...dates }),
  );
  const address = await accepted(customer.post('/addresses', { label: 'Home', ...BRANCH_PIN }));
  await accepted(customer.post('/topups', { amount: 200_000, payment: applePay() }));
  const pending = await accepted(
    customer.post('/topups', { amount: 1000, payment: await cardToSave(sandbox) }),
  );
  const [card] = (await accepted(customer.get('/cards'))).cards;

  async function orderThatReached(stage: number) {
    const delivery = request(applePay(), { fulfilment: 'delivery', addressId: address.id });
    const checkout = await accepted(customer.post('/checkouts', delivery));
    await staff.put(`/staff/orders/${checkout.orderId}/driver`, { driverId: driver.id });
    for (const status of ['accepted', 'preparing', 'ready', 'out_for_delivery', 'completed'].slice(0, stage))
      await accepted(staff.post(`/orders/${checkout.orderId}/status`, { status }));
    return checkout;
  }
  const checkouts = [await orderThatReached(0), await orderThatReached(4), await orderThatReached(5)];
  const { orderId } = checkouts[1];
  const message = await accepted(customer.post(`/orders/${orderId}/messages`, { body: 'Hello' }));
  const refund = await accepted(staff.post(`/orders/${orderId}/refunds`, { amount: 100, to: 'original' }));
  const { id: groupId, code } = await accepted(customer.post('/groups', { fulfilment: 'pickup' }));
  await accepted(customer.put(`/groups/${groupId}/lines`, { lines: [line] }));
  const { participants } = await accepted(driver.post('/groups/join', { code }));
  const photoKey = await uploadPhoto(staff);
  const optionId = item.optionGroups[0].options[0].id;

  const inPaths = {
    '/addresses': [address.id],
    '/cards': [card.id],
    '/categories': [item.categoryId],
    '/checkouts': [pending.id, checkouts[0].id],
    '/drivers': [driver.id],
    '/groups': [groupId],
    '/items': [item.id],
    '/media': [photoKey],
    '/offers': [offer.id],
    '/options': [optionId],
    '/orders': checkouts.map((checkout) => checkout.orderId),
    '/participants': participants.map(({ id }: { id: string }) => id),
    '/refunds': [refund.id],
  };
  return {
    ...inPaths,
    id: [...Object.values(inPaths).flat(), item.optionGroups[0].id],
    addressId: [address.id],
    categoryId: [item.categoryId],
    driverId: [driver.id],
    itemId: [item.id],
    offerId: [offer.id],
    optionId: [optionId],
    paymentId: [checkouts[1].id],
    savedCardId: [card.id],
    upToId: [message.id],
    photoKey: [photoKey, null],
    code: [code, '123456'],
    phone: [newPhone(), newPhone()],
    recipientPhone: [newPhone()],
    cart: [request({}).cart],
    lines: [[line]],
    payment: [
      applePay(),
      applePay('declined'),
      { method: 'balance' },
      { method: 'card', savedCardId: card.id },
    ],
    expectedTotal: [BURGER_PRICE],
    amount: [1000],
    cursor: ['1', '9'.repeat(15)],
    openTime: ['00:00'],
    closeTime: ['23:59'],
    now: [new Date(now + DAY).toISOString()],
    startsAt: [dates.startsAt],
    endsAt: [dates.endsAt],
    lat: [BRANCH_PIN.lat],
    lng: [BRANCH_PIN.lng],
  };
}
