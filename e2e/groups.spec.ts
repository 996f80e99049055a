import { HOUR } from '@burger/domain';
import type { Page } from '@playwright/test';
import { expect, test } from './testing';

const press = (page: Page, name: RegExp | string) => page.getByRole('button', { name }).last().click();

async function addBurger(page: Page, intoGroup: string) {
  await page.getByRole('button', { name: 'Add Classic Burger', exact: true }).click();
  await page.getByRole('radio', { name: 'Cola', exact: true }).click();
  for (const name of [/^Add to cart/, /^View cart/, intoGroup]) await press(page, name);
  await expect(page.getByRole('button', { name: /^Pay my share/ })).toBeVisible();
}

async function payShare(page: Page) {
  await press(page, /^Pay my share/);
  await page.getByRole('radio', { name: /Apple Pay/ }).click();
  await press(page, /^Pay my share/);
  await press(page, 'Approve');
  await expect(page.getByRole('button', { name: 'Take my payment back' })).toBeVisible();
}

async function gather({ demo, openAs }) {
  const host = await openAs('customer');
  await addBurger(host, 'Start group order');
  const code = await host.getByTestId('group-code').innerText();

  const account = await demo.signIn('customer', 'Omar');
  const guest = await openAs(account, { path: `/group/${code.toLowerCase()}` });
  for (const name of [/^Join$/, 'Add from the menu']) await press(guest, name);
  await addBurger(guest, 'Add to the group order');
  await payShare(guest);
  await expect(host.getByText('Paid', { exact: true })).toBeVisible();
  return { host, guest, account };
}

test('a group pays its shares and follows one order', async ({ demo, openAs }) => {
  const { host, guest } = await gather({ demo, openAs });
  await payShare(host);
  await press(host, 'Lock and send the order');
  await press(guest, 'Track the order');
  await expect(guest.getByText('50 SAR').last()).toBeVisible();
  await expect(guest.getByRole('button', { name: /Cancel/ })).toHaveCount(0);
});

test("Acceptance 9: a group expires after 60 minutes, and the guest's share goes to the balance", async ({
  demo,
  openAs,
}) => {
  const { guest, account } = await gather({ demo, openAs });
  await demo.clock.advance(HOUR);
  await expect(guest.getByText(/This group expired/)).toBeVisible();
  expect((await account.get('/wallet')).body.balanceHalalas).toBe(2500);
});
