import type { Answer, Client } from './client';

export const BRANCH_PIN = { lat: 24.69, lng: 46.69 };
export const BURGER_PRICE = 2500;

/** A body that the API must have accepted for the caller to go on. */
export async function accepted(answer: Answer | Promise<Answer>) {
  const { status, body } = await answer;
  if (status !== 200) throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Opens a restaurant all day and adds one burger, through the API alone, so it works on any server. */
export async function stockRestaurant(staff: Client) {
  const names = { nameAr: 'برجر', nameEn: 'Burger' };
  const hours = { openTime: '18:00', closeTime: '18:00', isPaused: false };
  const delivery = { deliveryRadiusKm: 8, deliveryFeeHalalas: 0, minOrderHalalas: 0 };
  await accepted(staff.patch('/staff/branch', { ...names, ...BRANCH_PIN, ...hours, ...delivery }));
  const category = await accepted(staff.post('/staff/categories', names));
  const optionGroups = [{ ...names, kind: 'remove', min: 0, max: 1, options: [names] }];
  const item = await accepted(
    staff.post('/staff/items', {
      ...names,
      categoryId: category.id,
      priceHalalas: BURGER_PRICE,
      optionGroups,
    }),
  );

  const line = { itemId: item.id as string, qty: 1, optionIds: [] };
  const request = (payment: object, cart: object = {}) => ({
    cart: { lines: [line], fulfilment: 'pickup', ...cart },
    expectedTotal: BURGER_PRICE,
    payment,
  });
  return { item, line, request };
}

export type Stock = Awaited<ReturnType<typeof stockRestaurant>>;
