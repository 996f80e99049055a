import { expect, test } from './testing';
import { openCounter } from './testing/counter';
import { placeOrder } from './testing/paying';

test('Acceptance 8: the tenth stamp becomes a reward, which the next checkout offers', async ({
  demo,
  openAs,
}) => {
  const counter = await openCounter(demo);
  const sara = await demo.signIn();
  for (let meal = 0; meal < 9; meal++) await counter.complete(await counter.order(sara));
  const page = await openAs(sara, { path: '/wallet' });
  await expect(page.getByText('9 of 10 stamps')).toBeVisible();

  await counter.complete(await counter.order(sara));
  await expect(page.getByText('0 of 10 stamps')).toBeVisible();
  await expect(page.getByText('You have 1 free meal')).toBeVisible();

  await page.goto('/orders');
  await page.getByRole('button', { name: 'Reorder' }).first().click();
  await page.getByRole('button', { name: /^Checkout/ }).click();
  await page.getByRole('switch', { name: /free meal/i }).click();
  await expect(page.getByTestId('total').last()).toHaveText(/(^|\D)0\sSAR/);
});

test('Acceptance 10: reordering rebuilds the cart and flags the line that is now unavailable', async ({
  demo,
  openAs,
}) => {
  const counter = await openCounter(demo);
  const sara = await demo.signIn();
  await counter.complete(await counter.order(sara, ['Classic Burger', 'Water']));
  await counter.setAvailable('Water', false);
  try {
    const page = await openAs(sara, { path: '/orders' });
    await page.getByRole('button', { name: 'Reorder' }).click();
    await expect(page.getByText('Not available now. Remove it to continue.')).toHaveCount(1);
    await expect(page.getByRole('button', { name: /^Checkout/ })).toBeDisabled();

    await page.getByRole('button', { name: 'Remove Water' }).click();
    await expect(page.getByRole('button', { name: /^Checkout.*25/ })).toBeEnabled();
  } finally {
    await counter.setAvailable('Water', true);
  }
});

test('cancelling says first that the money goes to the balance, and then returns it', async ({
  demo,
  openAs,
}) => {
  const counter = await openCounter(demo);
  const sara = await demo.signIn();
  await counter.topUp(sara, 10_000);
  const page = await openAs(sara, {
    path: `/orders/${await counter.order(sara, ['Classic Burger'], 'balance')}`,
  });

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await expect(page.getByText(/25\sSAR you paid goes to your balance/)).toBeVisible();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await expect(page.getByText(/25\sSAR went back to your balance/)).toBeVisible();
  expect((await sara.get('/wallet')).body.balanceHalalas).toBe(10_000);
});

test('after a cancellation that never arrived, the order still raises its notices', async ({
  demo,
  openAs,
}) => {
  const counter = await openCounter(demo);
  const sara = await demo.signIn();
  const orderId = await counter.order(sara);
  const page = await openAs(sara, { path: `/orders/${orderId}` });
  await page.route('**/orders/*/status', (route) => route.abort());

  await page.getByRole('button', { name: 'Cancel order' }).click();
  const lost = page.waitForEvent('requestfailed');
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await lost;
  await counter.move(orderId, 'accepted');

  await expect(page.getByText('The kitchen has accepted your order.')).toBeVisible();
});

test("a usual reason for a rejection is read in the customer's language, and any other as typed", async ({
  demo,
  openAs,
}) => {
  const counter = await openCounter(demo);
  const sara = await demo.signIn();
  const shownAs = { 'The kitchen is too busy': 'ضغط طلبات في المطبخ', 'No buns': 'No buns' };
  for (const [rejectReason, shown] of Object.entries(shownAs)) {
    const path = `/orders/${await counter.order(sara)}`;
    await counter.staff.post(`${path}/status`, { status: 'rejected', rejectReason });
    await expect((await openAs(sara, { path, locale: 'ar' })).getByText(shown)).toBeVisible();
  }
});

test('an order is followed live, and rated once when it is complete', async ({ demo, openAs }) => {
  const counter = await openCounter(demo);
  const sara = await demo.signIn();
  const orderId = await counter.order(sara);
  const page = await openAs(sara, { path: `/orders/${orderId}` });
  await expect(page.getByText(/Pay 25\sSAR in cash/)).toBeVisible();

  await counter.move(orderId, 'accepted');
  await expect(page.getByTestId('eta')).toContainText('Ready at about');
  await expect(page.getByRole('button', { name: 'Cancel order' })).toBeHidden();

  await counter.move(orderId, 'preparing', 'ready', 'completed');
  await page.getByRole('button', { name: 'Rate', exact: true }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Comment (optional)').fill('Hot and quick');
  await page.getByRole('button', { name: 'Send rating' }).click();
  await expect(page.getByRole('img', { name: 'Rated 4 out of 5' })).toBeVisible();
  expect((await sara.get(`/orders/${orderId}`)).body.rating).toMatchObject({
    stars: 4,
    comment: 'Hot and quick',
  });
});

test('a usual is ordered again from Favourites, asks before touching a cart in use, and goes as a gift', async ({
  demo,
  openAs,
}) => {
  const counter = await openCounter(demo);
  const sara = await demo.signIn();
  await counter.complete(await counter.order(sara));
  const page = await openAs(sara, { path: '/orders' });
  await page.getByRole('button', { name: 'Save as a usual' }).click();
  await page.getByRole('tab', { name: 'Favourites' }).click();

  const reorder = page.getByTestId('usual').getByRole('button', { name: 'Reorder' });
  await reorder.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await reorder.click();
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await expect(page.getByRole('button', { name: /^Checkout.*50/ })).toBeVisible();

  await page.getByRole('button', { name: /^Order for someone else/ }).click();
  await page.getByLabel("Recipient's name").fill('Lama');
  await page.getByLabel("Recipient's mobile number").fill('٠٥٥١٢٣٤٥٦٧');
  await page.getByLabel('Gift note (optional)').fill('Get well soon');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: /^Checkout/ }).click();
  await page.getByRole('radio', { name: /Cash/ }).click();
  await placeOrder(page);
  await expect(page).toHaveURL(/\/orders\/[\w-]+$/);
  await expect(page.getByText('Get well soon')).toBeVisible();
  const [{ id }] = (await sara.get('/orders')).body.orders;
  expect((await counter.staff.get(`/orders/${id}`)).body).toMatchObject({
    recipientName: 'Lama',
    recipientPhone: '+966551234567',
    giftNote: 'Get well soon',
  });
  await sara.post(`/orders/${id}/status`, { status: 'cancelled' });
});

test('a notice arrives in the language of this device, and a tap opens its order', async ({
  demo,
  openAs,
}) => {
  const counter = await openCounter(demo);
  const sara = await demo.signIn();
  await sara.patch('/me', { locale: 'en' });
  const page = await openAs(sara, { locale: 'ar', scheme: 'dark', path: '/settings' });
  await expect(page.getByRole('switch', { name: /الإشعارات/ })).toBeChecked();
  await expect.poll(async () => (await sara.get('/me')).body.locale).toBe('ar');

  // A notice is lost if it comes before the socket has connected.
  const notice = page.getByText('تم قبول طلبك.');
  await expect(async () => {
    const orderId = await counter.order(sara);
    await counter.move(orderId, 'accepted');
    await notice.click({ timeout: 8000 });
    await expect(page).toHaveURL(new RegExp(orderId));
  }).toPass();
});

test("an Apple Pay order's receipt names the card behind it", async ({ demo, openAs }) => {
  const customer = await demo.signIn();
  const orderId = await (await openCounter(demo)).order(customer, undefined, 'applepay');
  const page = await openAs(customer, { path: `/orders/${orderId}/receipt` });
  await expect(page.getByText('mada ending in 1010 · Apple Pay')).toBeVisible();
});
