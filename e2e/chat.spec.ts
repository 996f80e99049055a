import type { Page } from '@playwright/test';
import { canvas } from '../server/src/testing/photos';
import { expect, test } from './testing';
import { openCounter } from './testing/counter';

async function write(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('a customer and the staff chat, and a lost answer or connection neither doubles nor loses a message', async ({
  demo,
  openAs,
}) => {
  const customer = await demo.signIn('customer', 'Noura');
  const orderId = await (await openCounter(demo)).order(customer);
  const tablet = await openAs('staff', { path: '/staff/chats' });
  const phone = await openAs(customer, { path: `/orders/${orderId}` });
  await phone.getByRole('button', { name: 'Chat' }).click();

  const choosing = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: 'Add a photo' }).click();
  await (
    await choosing
  ).setFiles({ name: 'car.png', mimeType: 'image/png', buffer: await canvas(300, 200).png().toBuffer() });
  await expect(phone.getByRole('button', { name: 'Remove the photo' })).toBeVisible();

  await phone.route('**/messages', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.fulfill({ status: 500 });
  });
  await write(phone, 'I am in the orange car');
  await expect(phone.getByRole('button', { name: 'Try again' })).toBeVisible();
  await phone.unrouteAll({ behavior: 'wait' });
  await phone.getByRole('button', { name: 'Try again' }).click();
  await expect(phone.getByRole('textbox', { name: 'Message' })).toBeEmpty();
  await expect(phone.getByRole('img', { name: 'Sent' })).toHaveCount(1);

  await tablet.getByRole('button', { name: /Noura.*1 new message/ }).click();
  await expect(tablet.getByRole('button', { name: 'Photo', exact: true }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    300,
  );
  await expect(phone.getByRole('img', { name: 'Read' })).toHaveCount(1);

  await phone.context().setOffline(true);
  await phone.getByRole('textbox', { name: 'Message' }).fill('Thanks');
  await expect(phone.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  await write(tablet, 'We will bring it out');
  await expect(tablet.getByRole('img', { name: 'Sent' })).toBeVisible();
  await phone.context().setOffline(false);
  await expect(phone.getByText('We will bring it out')).toHaveCount(1);
  await expect(tablet.getByRole('img', { name: 'Read' })).toBeVisible();

  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(async () => {
    // A notice is lost if it comes before the socket has connected.
    await write(tablet, 'Which car?');
    await phone
      .getByRole('button', { name: /The restaurant wrote to you.*Which car/ })
      .click({ timeout: 5000 });
  }).toPass();
  await expect(phone.getByRole('textbox', { name: 'Message' })).toHaveValue('Thanks');
  await customer.post(`/orders/${orderId}/status`, { status: 'cancelled' });
});

test("an unread reply shows on the order's card", async ({ demo, openAs }) => {
  const customer = await demo.signIn();
  const counter = await openCounter(demo);
  const orderId = await counter.order(customer);
  await counter.complete(orderId);
  const phone = await openAs(customer, { path: '/orders' });
  await write(await openAs('staff', { path: `/staff/orders/${orderId}/chat` }), 'You left your keys');
  await expect(phone.getByTestId('order-card')).toContainText('1 new message');
});
