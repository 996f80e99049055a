import { expect, test } from './testing';
import { signUp } from './testing/sign-up';

test('Acceptance 1: a fresh install signs in with a code and a name, and starts empty', async ({
  openAs,
}) => {
  const page = await openAs('visitor');
  await signUp(page, 'Noura');

  await expect(page.getByText('Classic Burger', { exact: true }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /^View cart/ })).toBeHidden();
  await page.getByRole('tab', { name: /Orders/ }).click();
  await expect(page.getByText(/No orders yet/)).toBeVisible();
  await page.getByRole('tab', { name: /Favourites/ }).click();
  await expect(page.getByText(/No favourites yet/)).toBeVisible();
  await page.goto('/cart');
  await expect(page.getByText(/Your cart is empty/)).toBeVisible();
});

test('Acceptance 11: switching to Arabic lays the app out right to left, with menu names in Arabic', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('customer');
  const leftOfTab = async (name: RegExp) => (await page.getByRole('tab', { name }).boundingBox())!.x;
  expect(await leftOfTab(/Menu/)).toBeLessThan(await leftOfTab(/Wallet/));

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await page.goBack();

  const { items } = (await demo.anonymous.get('/menu')).body;
  await expect(page.getByText(items[0].nameAr, { exact: true }).first()).toBeVisible();
  await expect(page.getByText(items[0].nameEn, { exact: true })).toHaveCount(0);
  expect(await leftOfTab(/القائمة|المنيو/)).toBeGreaterThan(await leftOfTab(/المحفظة/));
});
