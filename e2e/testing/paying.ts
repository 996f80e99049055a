import type { Locale, Order } from '@burger/domain';
import { expect, type Page } from '@playwright/test';
import type { Account } from './demo';

export const words = {
  en: {
    add: 'Add Classic Burger',
    cola: 'Cola',
    addToCart: /^Add to cart/,
    viewCart: /^View cart/,
    checkout: /^Checkout/,
    place: /^Place order/,
    newCard: /New card/,
  },
  ar: {
    add: 'أضف برجر كلاسيك',
    cola: 'كولا',
    addToCart: /^أضف للسلة/,
    viewCart: /^عرض السلة/,
    checkout: /الدفع/,
    place: /^تأكيد الطلب/,
    newCard: /بطاقة جديدة/,
  },
};

/** Five taps, from the menu to the checkout of one burger. */
export async function reachCheckout(page: Page, locale: Locale = 'en') {
  const say = words[locale];
  await page.getByRole('button', { name: say.add, exact: true }).click();
  await page.getByRole('radio', { name: say.cola }).first().click();
  await page.getByRole('button', { name: say.addToCart }).click();
  await page.getByRole('button', { name: say.viewCart }).click();
  await page.getByRole('button', { name: say.checkout }).click();
  await expect(page.getByRole('button', { name: say.place })).toBeVisible();
}

export const placeOrder = (page: Page, locale: Locale = 'en') =>
  page.getByRole('button', { name: words[locale].place }).click();

export async function fillTestCard(page: Page, card: string, locale: Locale = 'en') {
  await page.getByRole('radio', { name: words[locale].newCard }).click();
  await page.getByRole('button', { name: card }).click();
}

export const bankButton = (page: Page, name: RegExp) =>
  page.frameLocator('iframe').getByRole('button', { name });

export const ordersOf = async (customer: Account): Promise<Order[]> =>
  (await customer.get('/orders')).body.orders;

/** Waits for the tracking screen, and gives the customer's one order. */
export async function onlyOrder(page: Page, customer: Account) {
  await expect(page).toHaveURL(/\/orders\/[\w-]+$/);
  const orders = await ordersOf(customer);
  expect(orders).toHaveLength(1);
  return orders[0]!;
}
