import type { Page } from '@playwright/test';
import { expect, test } from './testing';
import { payerOf, readerOf } from './testing/payer';
import { ordersOf } from './testing/paying';
import { signUp } from './testing/sign-up';

async function openTab(first: Page, path: string) {
  const tab = await first.context().newPage();
  await tab.goto(path);
  return tab;
}

test('two tabs share one cart and one sign-in', async ({ demo, openAs }) => {
  const sara = await demo.signIn();
  const first = await openAs(sara);
  const second = await openTab(first, '/');
  const cartBar = second.getByRole('button', { name: /^View cart · 1 item/ });
  await expect(second.getByTestId('menu-list')).toBeVisible();

  const payer = payerOf(first, sara, 'en');
  await payer.reachCheckout();
  await expect(cartBar).toBeVisible();
  await payer.radio('common.method.cash').click();
  await payer.pay.click();
  await payer.tracksOrder(1);
  await expect(cartBar).toBeHidden();

  await sara.post('/auth/sign-out');
  await signUp(first, 'Noura');
  await expect(second.getByTestId('menu-list')).toBeVisible();
  await second.getByRole('tab', { name: 'Orders' }).click();
  await readerOf(second, 'en').sees('orders.empty');
});

test('a payment left unanswered in one tab is finished by the next, not made again', async ({
  demo,
  openAs,
}) => {
  const sara = await demo.signIn();
  const first = await openAs(sara);
  const payer = payerOf(first, sara, 'en');
  await payer.reachCheckout();
  const second = await openTab(first, '/cart');
  await expect(second.getByTestId('cart-line')).toBeVisible();

  await first.route('**/api/checkouts', (route) => route.fetch());
  await payer.radio('common.method.cash').click();
  await payer.pay.click();
  await expect.poll(() => ordersOf(sara)).toHaveLength(1);
  await first.close();

  // Playwright keeps every page focused, so a change of tab fires nothing by itself.
  await second.evaluate(() => dispatchEvent(new Event('focus')));
  await payerOf(second, sara, 'en').tracksOrder(1);
});
