import { expect, test } from './testing';
import { openCounter } from './testing/counter';

test('settings last, every row opens, and signing out ends the sign-in', async ({ demo, openAs }) => {
  const sara = await demo.signIn();
  const page = await openAs(sara, { path: '/settings' });
  const button = (name: string) => page.getByRole('button', { name }).last();

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('switch', { name: /Notifications/ }).click();
  await button('Change your name').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Sara Ali');
  await button('Save').click();
  await expect
    .poll(async () => (await sara.get('/me')).body)
    .toMatchObject({ name: 'Sara Ali', theme: 'dark' });
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.getByRole('switch', { name: /Notifications/ })).not.toBeChecked();

  for (const [row, shown] of [
    [/cards/i, 'No saved cards'],
    [/addresses/i, 'Add an address'],
    [/data/i, 'Contact details'],
  ] as const) {
    await page.getByRole('button', { name: row }).click();
    await expect(page.getByText(shown).first()).toBeVisible();
    await button('Back').click();
  }

  await button('Sign out').click();
  await expect(page.getByLabel(/mobile number/i)).toBeVisible();
  await expect.poll(async () => (await sara.get('/me')).status).toBe(401);
});

test('deleting an account waits for its order, and names the balance that would be lost', async ({
  demo,
  openAs,
}) => {
  const counter = await openCounter(demo);
  const sara = await demo.signIn();
  await counter.topUp(sara, 5000);
  const orderId = await counter.order(sara);
  const page = await openAs(sara, { path: '/settings' });
  const confirm = page.getByRole('dialog').getByRole('button', { name: 'Delete account' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await confirm.click();
  await expect(page.getByText(/Wait for your orders/)).toBeVisible();

  await sara.post(`/orders/${orderId}/status`, { status: 'cancelled' });
  await confirm.click();
  const forfeit = page.getByRole('button', { name: /Give up 50\sSAR and delete/ });
  await expect(forfeit).toBeVisible();
  expect((await sara.get('/me')).status).toBe(200);

  await forfeit.click();
  await expect(page.getByLabel(/mobile number/i)).toBeVisible();
  expect((await sara.get('/me')).status).toBe(401);
});
