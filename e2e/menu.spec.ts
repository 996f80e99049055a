import { fontFamilies } from '@burger/theme/tokens';
import type { Page } from '@playwright/test';
import { expect, test } from './testing';
import { expectAccessible, tabTo } from './testing/access';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function chooseBurger(page: Page) {
  await button(page, 'Add Classic Burger').click();
  await page.getByRole('radio', { name: 'Cola', exact: true }).click();
}

async function addAndOpenCart(page: Page) {
  await button(page, /^Add to cart/).click();
  await button(page, /^View cart/).click();
}

test('acceptance check 2: at 02:30 Checkout is disabled under "Opens 6:00 PM"', async ({ openAs, demo }) => {
  await demo.clock.skipToTime('02:30');
  const page = await openAs('customer');
  await chooseBurger(page);
  await addAndOpenCart(page);
  await expect(button(page, /^Checkout/)).toBeDisabled();
  await expect(page.getByRole('status').filter({ hasText: 'Opens 6:00 PM' })).toBeVisible();
});

test('acceptance check 3: two burgers at 25 SAR with 3 SAR cheese come to 56 SAR', async ({ openAs }) => {
  const page = await openAs('customer');
  await chooseBurger(page);
  await page.getByRole('checkbox', { name: 'No onion' }).click();
  await page.getByRole('checkbox', { name: /^Cheese/ }).click();
  await button(page, 'Increase Quantity').click();
  await addAndOpenCart(page);
  const line = page.getByTestId('cart-line');
  await expect(line).toContainText('Cola, No onion, + Cheese');
  await expect(line).toContainText('56 SAR');

  await button(page, 'Remove Classic Burger').click();
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Edit Classic Burger').click();
  await page.getByRole('checkbox', { name: /^Cheese/, checked: true }).click();
  await button(page, /^Update cart/).click();
  await expect(line).toContainText('50 SAR');
});

test('acceptance check 12: offline, the cached menu opens and Checkout is disabled', async ({ openAs }) => {
  const page = await openAs('customer');
  await chooseBurger(page);
  await button(page, /^Add to cart/).click();
  await expect.poll(() => page.evaluate('navigator.serviceWorker.controller?.state')).toBe('activated');
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState()))
    .toContain('Double Smash');

  await expect.poll(async () => JSON.stringify(await page.context().storageState())).toContain('nextCursor');

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText('Double Smash', { exact: true })).toBeVisible();
  await button(page, /^View cart/).click();
  await expect(button(page, /^Checkout/)).toBeDisabled();
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();

  await page.context().setOffline(false);
  await expect(button(page, /^Checkout/)).toBeEnabled();
});

test('a cart shows a new price, and flags a line that has left the menu', async ({ openAs, demo }) => {
  const staff = await demo.signIn('staff');
  const { categories } = (await staff.get('/menu')).body;
  const special = {
    categoryId: categories[0].id,
    nameEn: 'Date Special',
    nameAr: 'طبق التمر',
    priceHalalas: 1200,
  };
  const { id } = (await staff.post('/staff/items', special)).body;
  const page = await openAs('customer');
  await page.getByRole('searchbox').fill('طَبق التمر');
  await button(page, 'Add Date Special').click();
  await button(page, /^View cart/).click();
  const line = page.getByTestId('cart-line');

  await staff.patch(`/staff/items/${id}`, { priceHalalas: 1500 });
  await expect(line).toContainText('The price changed from 12 SAR to 15 SAR.');
  await expect(button(page, /^Checkout 15/)).toBeEnabled();

  await staff.delete(`/staff/items/${id}`);
  await expect(line).toContainText('Not available now');
  await expect(line).toContainText('Date Special');
  await expect(button(page, /^Checkout/)).toBeDisabled();
});

test('a keyboard alone fills the cart, in double-size text at 320 px', async ({ openAs }) => {
  const page = await openAs('customer', { viewport: { width: 320, height: 700 } });
  const settings = await page.context().newCDPSession(page);
  await settings.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();

  await tabTo(page.getByRole('searchbox'), 'Space');
  await page.keyboard.type('classic burger');
  await expect(page.getByRole('radiogroup')).toBeHidden();
  await tabTo(button(page, 'Add Classic Burger'), 'Enter');
  await expect(page.getByText('Water', { exact: true }).last()).toHaveCSS('font-size', '32px');
  await tabTo(page.getByRole('radio', { name: 'Water' }), 'Space');
  await expect(button(page, /^Add to cart/)).toBeInViewport({ ratio: 1 });
  await tabTo(button(page, /^Add to cart/), 'Enter');
  await expect(button(page, 'Add Classic Burger')).toBeFocused();

  await tabTo(button(page, 'Skip to the cart'), 'Space');
  const gift = button(page, /^Order for someone else/);
  await tabTo(gift, 'Enter');
  const close = page.getByRole('dialog').getByRole('button', { name: 'Close' });
  await expect(close).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Save')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(gift).toBeFocused();
  await expect(button(page, /^Checkout/)).toBeInViewport({ ratio: 1 });
});

const labels = {
  en: { item: 'Add Classic Burger', drink: 'Water', add: /^Add to cart/, cart: /^View cart/ },
  ar: { item: 'أضف برجر كلاسيك', drink: 'مياه', add: /^أضف للسلة/, cart: /^عرض السلة/ },
};

for (const locale of ['en', 'ar'] as const) {
  for (const scheme of ['light', 'dark'] as const) {
    test(`axe finds nothing serious on Menu, Item and Cart: ${locale}, ${scheme}`, async ({ openAs }) => {
      const { item, drink, add, cart } = labels[locale];
      const page = await openAs('customer', { locale, scheme });
      await expect(page.getByTestId('offers-carousel')).toBeVisible();
      await expectAccessible(page);

      await button(page, item).click();
      await page.getByRole('radio', { name: drink }).click();
      await expectAccessible(page);

      await button(page, add).click();
      await button(page, cart).click();
      await expect(page.getByTestId('cart-line')).toBeVisible();
      // The toast's contrast cannot be judged while it fades.
      await expect(page.getByRole('alert')).toBeHidden();
      await expectAccessible(page);
    });
  }
}

test('fonts that were lost on the way are fetched again', async ({ openAs }) => {
  const page = await openAs('customer', { path: '/api/health', serviceWorkers: 'block' });
  const lost = new Set<string>();
  await page.route('**/*.ttf', (route, request) => {
    if (lost.has(request.url())) return route.fallback();
    lost.add(request.url());
    return route.abort();
  });
  await page.goto('/');
  const loaded = () =>
    page.evaluate(() =>
      [...document.fonts].flatMap(({ family, status }) => (status === 'loaded' ? family : [])),
    );
  await expect
    .poll(loaded)
    .toEqual(expect.arrayContaining(['material-community', ...Object.values(fontFamilies.latin)]));
});
