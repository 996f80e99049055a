import type { Locale, Order } from '@burger/domain';
import { expect, type Page } from '@playwright/test';
import type { Account } from './demo';
import { translators } from './words';

const burger = { nameEn: 'Classic Burger', nameAr: 'برجر كلاسيك' };
const cola = { nameEn: 'Cola', nameAr: 'كولا' };

export const payButton = (page: Page, locale: Locale = 'en') =>
  page.getByRole('button', { name: translators[locale].t('checkout.placeOrder') });

/** Five taps, from the menu to the checkout of one burger. */
export async function reachCheckout(page: Page, locale: Locale = 'en') {
  const { t, name } = translators[locale];
  await page.getByRole('button', { name: t('menu.addNamed', { name: name(burger) }), exact: true }).click();
  await page
    .getByRole('radio', { name: name(cola) })
    .first()
    .click();
  for (const key of ['item.add', 'menu.viewCart', 'common.screens.Checkout'] as const)
    await page.getByRole('button', { name: t(key) }).click();
  await expect(payButton(page, locale)).toBeVisible();
}

export const placeOrder = (page: Page, locale: Locale = 'en') => payButton(page, locale).click();

export async function fillTestCard(page: Page, card: string, locale: Locale = 'en') {
  await page.getByRole('radio', { name: translators[locale].t('checkout.newCard') }).click();
  await page.getByRole('button', { name: card }).click();
}

export const bankButton = (page: Page, name: RegExp) =>
  page.frameLocator('iframe').getByRole('button', { name });

export const ordersOf = async (customer: Account): Promise<Order[]> =>
  (await customer.get('/orders')).body.orders;
