import { formatPhone } from '@burger/domain';
import type { Page } from '@playwright/test';
import { type Account, expect, test } from './testing';
import { openCounter } from './testing/counter';

/** One Classic Burger without onion, for 25 SAR in cash. */
async function placeOrder(customer: Account) {
  const { items } = (await customer.get('/menu')).body;
  const burger = items.find((item) => item.nameEn === 'Classic Burger');
  const optionIds = burger.optionGroups
    .flatMap((group) => group.options)
    .filter((option) => ['Cola', 'Onion'].includes(option.nameEn))
    .map((option) => option.id);
  const cart = {
    lines: [{ itemId: burger.id, qty: 1, optionIds, note: 'Cut in half' }],
    fulfilment: 'pickup',
  };
  const { body } = await customer.post('/checkouts', {
    cart,
    expectedTotal: 2500,
    payment: { method: 'cash' },
  });
  return (await customer.get(`/orders/${body.orderId}`)).body;
}

const ticketOf = (page: Page, { number, customer }) =>
  page
    .getByRole('group', { name: `Order #${number}`, exact: true })
    .filter({ hasText: formatPhone(customer.phone) });
const button = (page: Pick<Page, 'getByRole'>, name: string) =>
  page.getByRole('button', { name, exact: true });

test('Acceptance 6: staff accept a placed order, and the customer is notified and sees Accepted', async ({
  demo,
  openAs,
}) => {
  const customer = await demo.signIn();
  const kitchen = await openAs('staff');
  await expect(button(kitchen, 'Pause ordering')).toBeVisible();
  const order = await placeOrder(customer);
  const phone = await openAs(customer, { path: '/api/health' });
  // A notice reaches only a phone whose socket has connected, which Socket.IO confirms with packet 40.
  const connected = phone
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40')),
    );
  await phone.goto(`/orders/${order.id}`);
  await connected;
  await expect(phone.getByTestId('order-status')).toContainText('Placed');

  const ticket = ticketOf(kitchen, order);
  for (const words of ['Sara', 'No onion', 'Cut in half', 'Collect 25 SAR in cash'])
    await expect(ticket).toContainText(words);
  await button(ticket, 'Accept').click();
  await kitchen.getByRole('radio', { name: '20 min' }).click();
  await button(kitchen, 'Accept order').click();
  await expect(
    phone.getByRole('alert').filter({ hasText: 'The kitchen has accepted your order.' }),
  ).toBeVisible();
  await expect(phone.getByTestId('order-status')).toContainText('Accepted');

  for (const step of ['Start preparing', 'Mark ready', 'Hand over']) await button(ticket, step).click();
  await expect(ticket).toBeHidden();
  await expect(phone.getByTestId('order-status')).toContainText('Completed');
  expect((await customer.get(`/orders/${order.id}`)).body).toMatchObject({
    prepMinutes: 20,
    payments: [{ method: 'cash', status: 'captured', amount: 2500 }],
  });
});

test('a partial refund whose answer is lost is paid once, and shows in the takings', async ({
  demo,
  openAs,
}) => {
  const [customer, staff] = [await demo.signIn(), await demo.signIn('staff')];
  const order = await placeOrder(customer);
  for (const status of ['accepted', 'preparing', 'ready', 'completed'])
    await staff.post(`/orders/${order.id}/status`, { status });

  const page = await openAs(staff, { path: '/staff/orders' });
  await page.getByRole('searchbox').fill(customer.phone);
  await page
    .getByRole('button', { name: new RegExp(`^#${order.number} `) })
    .first()
    .click();
  await button(page, 'Refund').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('26');
  await page.getByRole('textbox', { name: 'Reason' }).fill('The bun was cold');
  await button(page, 'Refund 26 SAR').click();
  await expect(page.getByText('That is more than is left to refund.')).toBeVisible();

  await page.route('**/refunds', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('textbox', { name: 'Amount' }).fill('٧٫٥');
  await button(page, 'Refund 7.50 SAR').click();
  await button(page, 'Try again').click();
  await expect(page.getByText('Refunded 7.50 SAR.')).toBeVisible();
  expect((await customer.get('/wallet')).body.balanceHalalas).toBe(750);

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Takings' }).click();
  for (const words of ['7.50 SAR', 'The bun was cold', staff.user.name])
    await expect(page.getByRole('group', { name: 'Refunds', exact: true })).toContainText(words);
});

test('the kitchen is told of a cancellation, and of losing the server', async ({ demo, openAs }) => {
  const customer = await demo.signIn();
  const order = await placeOrder(customer);
  const kitchen = await openAs('staff');
  await expect(ticketOf(kitchen, order)).toBeVisible();

  await customer.post(`/orders/${order.id}/status`, { status: 'cancelled' });
  await expect(kitchen.getByText(`Order #${order.number} was cancelled. Stop making it.`)).toBeVisible();
  await expect(ticketOf(kitchen, order)).toBeHidden();

  const warning = kitchen.getByText('No connection: new orders are not reaching this screen');
  await kitchen.context().setOffline(true);
  await expect(warning).toBeVisible();
  const missed = await placeOrder(customer);
  await kitchen.context().setOffline(false);
  await expect(ticketOf(kitchen, missed)).toBeVisible();
  await expect(warning).toBeHidden();

  await button(ticketOf(kitchen, missed), 'Reject').click();
  await kitchen.getByRole('radio', { name: 'An item is sold out' }).click();
  await button(kitchen, 'Reject order').click();
  await expect(ticketOf(kitchen, missed)).toBeHidden();
  expect((await customer.get(`/orders/${missed.id}`)).body.rejectReason).toBe('An item is sold out');
});

test('a move that another tablet made first is explained', async ({ demo, openAs }) => {
  const staff = await demo.signIn('staff');
  const order = await placeOrder(await demo.signIn());
  const kitchen = await openAs(staff);
  await kitchen.route('**/status', async (route) => {
    await staff.post(`/orders/${order.id}/status`, { status: 'rejected', rejectReason: 'Closing' });
    await route.continue();
  });

  await button(ticketOf(kitchen, order), 'Accept').click();
  await button(kitchen, 'Accept order').click();
  await expect(
    kitchen.getByText(`Someone changed order #${order.number} first. It is now: Rejected.`),
  ).toBeVisible();
});

test('in a rush, staff find an order, see its message, and take what ran out off the menu', async ({
  demo,
  openAs,
}) => {
  const [counter, customer] = [await openCounter(demo), await demo.signIn('customer', 'Maha')];
  const newOrder = async () =>
    (await customer.get(`/orders/${await counter.order(customer, ['Double Smash'])}`)).body;
  const [first, second, third] = [await newOrder(), await newOrder(), await newOrder()];
  const kitchen = await openAs(counter.staff);

  await button(kitchen, 'Find an order').click();
  await kitchen.getByRole('searchbox').fill(`#${second.number}`);
  await expect(kitchen.getByRole('group', { name: /^Order #/ })).toHaveCount(1);
  await customer.post(`/orders/${second.id}/messages`, { body: 'No pickles, please' });
  await expect(button(ticketOf(kitchen, second), 'New message No pickles, please')).toBeVisible();

  await button(ticketOf(kitchen, second), 'Reject').click();
  await kitchen.getByRole('radio', { name: 'An item is sold out' }).click();
  await kitchen.getByRole('switch', { name: /Double Smash/ }).click();
  await button(kitchen, 'Until the next opening').click();
  await button(kitchen, 'Reject order').click();
  await button(kitchen, 'Show all orders').click();
  await expect(ticketOf(kitchen, third).getByRole('status')).toContainText(/Sold out.*Double Smash/);
  await counter.setAvailable('Double Smash', true);

  for (const { id } of [first, third]) await customer.post(`/orders/${id}/status`, { status: 'cancelled' });
  await expect(kitchen.getByText(`Orders ${first.number}, ${third.number} were cancelled.`)).toBeVisible();
});

test("a double tap on Hand over leaves the next customer's order and cash alone", async ({
  demo,
  openAs,
}) => {
  const counter = await openCounter(demo);
  const customer = await demo.signIn('customer', 'Twice');
  for (let count = 0; count < 2; count++)
    await counter.move(await counter.order(customer), 'accepted', 'preparing', 'ready');
  const kitchen = await openAs('staff');
  await button(kitchen, 'Find an order').click();
  await kitchen.getByRole('searchbox').fill('Twice');
  const handOver = button(kitchen, 'Hand over');
  await expect(handOver).toHaveCount(2);
  const { x, y } = (await handOver.first().boundingBox())!;

  // Asked in the very frame that brings the next ticket, so that a slow machine changes nothing.
  const underFinger = handOver.first().evaluate(
    (first, [left, top]) =>
      new Promise((resolve) => {
        const look = () =>
          first.isConnected || resolve(document.elementFromPoint(left, top)?.closest('button')?.textContent);
        new MutationObserver(look).observe(document.body, { childList: true, subtree: true });
      }),
    [x + 40, y + 20],
  );
  await handOver.first().click();
  expect(await underFinger).toBeUndefined();
  expect(await handOver.boundingBox()).toMatchObject({ x, y });
  await handOver.click();
  await expect(handOver).toHaveCount(0);
});
