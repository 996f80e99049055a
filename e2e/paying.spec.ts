import { expect, test } from './testing';
import { bankButton, fillTestCard, onlyOrder, ordersOf, placeOrder, reachCheckout } from './testing/paying';

test('Acceptance 5: cash places a pickup order with its payment pending, and is not offered for delivery', async ({
  demo,
  openAs,
}) => {
  const customer = await demo.signIn();
  const page = await openAs(customer);
  await reachCheckout(page);
  const cash = page.getByRole('radio', { name: /Cash/ });
  const switchTo = async (name: string) => {
    await page.goto('/cart');
    await page.getByRole('radio', { name }).click();
    await page.goto('/checkout/cart');
    await expect(page.getByRole('radio', { name: /New card/ })).toBeVisible();
  };
  await switchTo('Delivery');
  await expect(cash).toHaveCount(0);

  await switchTo('Pickup');
  await cash.click();
  await placeOrder(page);
  expect(await onlyOrder(page, customer)).toMatchObject({
    status: 'placed',
    payments: [{ method: 'cash', status: 'pending' }],
  });
  await page.goto('/cart');
  await expect(page.getByText(/Your cart is empty/)).toBeVisible();
});

test('Acceptance 7: an order paid by balance and then rejected is back in the balance at once', async ({
  demo,
  openAs,
}) => {
  const customer = await demo.signIn();
  const page = await openAs(customer, { path: '/wallet' });
  await page.getByRole('button', { name: 'Top up' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('١٠٠');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: /Apple Pay/ }).click();
  await page.getByRole('button', { name: /^Top up .*100/ }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page).toHaveURL(/wallet$/);
  const balance = page.getByTestId('balance');
  await expect(balance).toContainText('100');

  await page.getByRole('tab', { name: /Menu/ }).click();
  await reachCheckout(page);
  await page.getByRole('radio', { name: /Balance/ }).click();
  await placeOrder(page);
  const order = await onlyOrder(page, customer);
  await page.goto('/wallet');
  await expect(balance).toContainText(String(100 - order.total / 100));

  const staff = await demo.signIn('staff');
  await staff.post(`/orders/${order.id}/status`, { status: 'rejected', rejectReason: 'Too busy' });
  await expect(balance).toContainText('100');
  await expect(page.getByText('Refund', { exact: true })).toBeVisible();
});

test('a typed card is saved without its number reaching our API, and pays the next order in six taps', async ({
  demo,
  openAs,
}) => {
  const customer = await demo.signIn();
  const page = await openAs(customer);
  const sentToUs: string[] = [];
  page.on(
    'request',
    (request) =>
      request.url().startsWith(demo.url) && sentToUs.push(`${request.url()} ${request.postData()}`),
  );
  await reachCheckout(page);
  await page.getByRole('radio', { name: /New card/ }).click();
  await placeOrder(page);
  await expect(page.getByText('Check the card number.')).toBeVisible();
  await page.getByLabel('Card number').pressSequentially('٤٢٠١٣٢٠١11111010');
  await expect(page.getByLabel('Card number')).toHaveValue('4201 3201 1111 1010');
  await page.getByLabel('Expiry date').pressSequentially('1279');
  await page.getByLabel('Security code').fill('123');
  await page.getByLabel('Name on card').fill('Sara Ali');
  await page.getByRole('checkbox', { name: /Save this card/ }).click();
  await placeOrder(page);
  await bankButton(page, /Approve/).click();
  await expect(page.frameLocator('iframe').getByText('Food order')).toBeVisible();
  await bankButton(page, /Approve/).click();
  const order = await onlyOrder(page, customer);

  await page.goto(`/orders/${order.id}/receipt`);
  await expect(page.getByText('mada ending in 1010')).toBeVisible();
  const kept = await page.evaluate(() => JSON.stringify(localStorage));
  expect(sentToUs.join()).toContain('token_');
  expect([sentToUs, kept, demo.log()].join()).not.toMatch(/4201 ?3201 ?1111/);

  await page.goto('/');
  await reachCheckout(page);
  await placeOrder(page);
  await expect(page).toHaveURL(/\/orders\//);
  expect(await ordersOf(customer)).toHaveLength(2);

  await page.goto('/cards');
  await page.getByRole('button', { name: 'Remove mada ending in 1010' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('No saved cards')).toBeVisible();
});

test('each failure has its own message and keeps the cart, and a reload returns to the bank', async ({
  demo,
  openAs,
}) => {
  const customer = await demo.signIn();
  const page = await openAs(customer);
  await reachCheckout(page);
  for (const [card, answer, message] of [
    ['Declined card', /Approve/, /bank declined/],
    ['Empty card', /Approve/, /enough funds/],
    ['Working card', /Fail/, /could not confirm/],
    ['Working card', /Cancel/, /was not completed/],
  ] as const) {
    await fillTestCard(page, card);
    await placeOrder(page);
    await bankButton(page, answer).click();
    await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible();
  }
  await placeOrder(page);
  await page.getByRole('button', { name: 'Cancel payment' }).click();
  await expect(page.getByRole('alert').filter({ hasText: 'was cancelled' })).toBeVisible();

  await page.getByRole('radio', { name: /Apple Pay/ }).click();
  await placeOrder(page);
  await page.getByRole('button', { name: 'Close' }).click();
  await placeOrder(page);
  await page.getByRole('button', { name: 'Decline', exact: true }).click();
  await expect(page.getByRole('alert').filter({ hasText: 'Nothing was charged' })).toBeVisible();
  expect(await ordersOf(customer)).toEqual([]);

  await fillTestCard(page, 'Working card');
  await placeOrder(page);
  await expect(bankButton(page, /Approve/)).toBeVisible();
  await page.goto('/');
  await bankButton(page, /Approve/).click();
  expect((await onlyOrder(page, customer)).payments).toMatchObject([{ status: 'captured' }]);
});

test('a lost request charges nothing, and a lost answer ends on the one order after a restart', async ({
  demo,
  openAs,
}) => {
  const customer = await demo.signIn();
  const page = await openAs(customer);
  await reachCheckout(page);
  await page.getByRole('radio', { name: /Cash/ }).click();
  await page.route('**/api/checkouts', (route) => route.abort(), { times: 1 });
  await placeOrder(page);
  await expect(page.getByRole('alert').filter({ hasText: 'before the payment reached us' })).toBeVisible();

  await page.route('**/api/checkouts', async (route) => {
    await route.fetch();
    await expect(page.getByText('This is taking longer than usual')).toBeVisible();
    await page.route('**/api/**', (later) => later.abort());
    await route.abort();
  });
  await placeOrder(page);
  await expect(page.getByText('The connection was lost')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');
  await onlyOrder(page, customer);
});

test("a total that differs from the server's places no order and says so", async ({ demo, openAs }) => {
  const customer = await demo.signIn();
  const page = await openAs(customer);
  await reachCheckout(page);
  await page.getByRole('radio', { name: /Cash/ }).click();
  await page.route('**/api/checkouts', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), expectedTotal: 100 } }),
  );
  await placeOrder(page);
  await expect(page.getByRole('alert').filter({ hasText: 'The total has changed' })).toBeVisible();
  expect(await ordersOf(customer)).toEqual([]);
});

test('in Arabic, a declined card is explained and the next one pays', async ({ demo, openAs }) => {
  const customer = await demo.signIn();
  const page = await openAs(customer, { locale: 'ar' });
  await reachCheckout(page, 'ar');
  await fillTestCard(page, 'بطاقة مرفوضة', 'ar');
  await placeOrder(page, 'ar');
  await bankButton(page, /موافقة/).click();
  await expect(page.getByRole('alert').filter({ hasText: 'البنك' })).toBeVisible();
  await fillTestCard(page, 'بطاقة مقبولة', 'ar');
  await placeOrder(page, 'ar');
  await bankButton(page, /موافقة/).click();
  await onlyOrder(page, customer);
});
