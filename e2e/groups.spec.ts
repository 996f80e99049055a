import { HOUR } from '@burger/domain';
import type { Page } from '@playwright/test';
import { type Account, type Demo, expect, test } from './testing';
import { openCounter } from './testing/counter';
import { bankButton, fillTestCard } from './testing/paying';
import { signUp } from './testing/sign-up';

async function press(page: Page, ...names: (RegExp | string)[]) {
  for (const name of names) await page.getByRole('button', { name }).last().click();
}

const partOf = (page: Page, name: string) => page.getByRole('group', { name, exact: true }).last();
const balanceOf = async (account: Account) => (await account.get('/wallet')).body.balanceHalalas;

async function addBurger(page: Page, intoGroup: string) {
  await page.getByRole('button', { name: 'Add Classic Burger', exact: true }).click();
  await page.getByRole('radio', { name: 'Cola', exact: true }).click();
  await press(page, /^Add to cart/, /^View cart/, intoGroup);
}

/** Sara's open group, in which each guest has paid for one item with their whole balance. */
async function paidGroup(demo: Demo, items: Record<string, string>) {
  const counter = await openCounter(demo);
  const host = await demo.signIn();
  const { id, code } = (await host.post('/groups', { fulfilment: 'pickup' })).body;
  const guests: Account[] = [];
  for (const [name, item] of Object.entries(items)) {
    const guest = await demo.signIn('customer', name);
    const expectedTotal = counter.item(item).priceHalalas;
    await counter.topUp(guest, expectedTotal);
    await guest.post('/groups/join', { code });
    await guest.put(`/groups/${id}/lines`, { lines: [counter.line(item)] });
    await guest.post(`/groups/${id}/payments`, { expectedTotal, payment: { method: 'balance' } });
    expect(await balanceOf(guest)).toBe(0);
    guests.push(guest);
  }
  return { counter, host, guests, path: `/groups/${id}` };
}

test('a group of three, paying by card, Apple Pay and balance, gets its food', async ({ demo, openAs }) => {
  const counter = await openCounter(demo);
  const [sara, omar] = [await demo.signIn(), await demo.signIn('customer', 'Omar')];
  const { lat, lng } = (await sara.get('/branch')).body;
  await sara.post('/addresses', { label: 'Home', lat: lat + 0.01, lng, line: 'Villa 12' });
  await counter.topUp(omar, 2500);

  const host = await openAs(sara);
  await addBurger(host, 'Start group order');
  const code = await host.getByTestId('group-code').innerText();
  await host.getByRole('radio', { name: 'Delivery' }).click();
  await host.getByRole('radio', { name: /Home/ }).click();
  await expect(partOf(host, 'Sara')).toContainText('Delivery');

  async function payByCard() {
    await press(host, /^Pay my share/);
    await fillTestCard(host, 'Working card');
    await press(host, /^Pay my share/);
    await bankButton(host, /Approve/).click();
  }
  async function joinAndPay(page: Page, way: RegExp, ...confirmations: string[]) {
    await press(page, /^Join$/, 'Add from the menu');
    await expect(page.getByText('Group order with Sara').last()).toBeVisible();
    await addBurger(page, 'Add to the group order');
    await press(page, /^Pay my share/);
    await page.getByRole('radio', { name: way }).click();
    await press(page, /^Pay my share/, ...confirmations);
    await expect(page.getByText('The host sends the order once everyone has paid.')).toBeVisible();
  }
  const newcomer = await openAs('visitor', { path: `/group/${code.toLowerCase()}` });
  await expect(newcomer.getByText('Sign in to join the group order')).toBeVisible();
  const regular = await openAs(omar, { path: `/group/${code}` });
  await Promise.all([
    payByCard(),
    signUp(newcomer, 'Noura').then(() => joinAndPay(newcomer, /Apple Pay/, 'Approve')),
    joinAndPay(regular, /balance/i),
  ]);
  await press(host, 'Lock and send the order');

  const pages = [host, newcomer, regular];
  for (const page of pages) {
    await press(page, 'Track the order');
    await expect(page.getByTestId('order-status')).toBeVisible();
    await expect(page.getByText('Villa 12').filter({ visible: true })).toHaveCount(page === host ? 1 : 0);
    await expect(page.getByRole('button', { name: 'Cancel order' })).toHaveCount(page === host ? 1 : 0);
  }

  const [order] = (await sara.get('/orders')).body.orders;
  const tablet = await openAs('staff', { path: `/staff/orders/${order.id}` });
  for (const name of ['Sara', 'Noura', 'Omar'])
    await expect(partOf(tablet, name)).toContainText('Classic Burger');
  await expect(tablet.getByRole('button', { name: 'Refund Omar' })).toBeVisible();
  const { payments } = (await counter.staff.get(`/orders/${order.id}`)).body;
  expect(payments.map(({ method }) => method.replace('mada', 'card')).sort()).toEqual([
    'applepay',
    'balance',
    'card',
  ]);

  await counter.move(order.id, 'accepted', 'preparing', 'ready', 'out_for_delivery', 'completed');
  for (const page of pages) await expect(page.getByTestId('order-status')).toHaveText('Completed');
});

test("a cart sent again after a lost answer joins the share once, and a new address becomes the group's", async ({
  demo,
  openAs,
}) => {
  const { counter, host, path } = await paidGroup(demo, {});
  await host.put(`${path}/lines`, { lines: [counter.line('Double Smash')] });
  const { lat, lng } = (await host.get('/branch')).body;
  const page = await openAs(host, {
    permissions: ['geolocation'],
    geolocation: { latitude: lat + 0.01, longitude: lng },
  });
  await page.route('**/lines', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await addBurger(page, 'Add to the group order');
  const share = async () => (await host.get(path)).body.participants[0].lines.map(({ nameEn }) => nameEn);
  await expect.poll(share).toHaveLength(2);

  await page.reload();
  await press(page, 'Add to the group order');
  await expect(page.getByTestId('group-code')).toBeVisible();
  expect(await share()).toEqual(['Double Smash', 'Classic Burger']);

  await page.getByRole('radio', { name: 'Delivery' }).click();
  await press(page, 'Add an address', 'Use my location');
  await page.getByLabel('Address name').fill('Office');
  await press(page, 'Save address');
  await expect(page.getByRole('radio', { name: /Office/ })).toBeChecked();
  expect((await host.get(path)).body).toMatchObject({ fulfilment: 'delivery', address: { label: 'Office' } });
});

test('a sold-out line is named, and withdrawing, leaving, removal and cancelling each refund', async ({
  demo,
  openAs,
}) => {
  const { counter, guests, path, ...group } = await paidGroup(demo, {
    Omar: 'Classic Burger',
    Noura: 'Classic Burger',
    Fahad: 'Classic Burger',
  });
  const [host, omar] = [await openAs(group.host, { path }), await openAs(guests[0]!, { path })];

  await counter.setAvailable('Classic Burger', false);
  try {
    await expect(host.getByRole('alert')).toContainText(
      'Classic Burger, ordered by Omar, is no longer available',
    );
    await expect(host.getByRole('button', { name: 'Lock and send the order' })).toBeDisabled();
    await press(omar, 'Take my payment back', 'Yes, take it back', 'Remove Classic Burger');
    await expect(host.getByRole('alert')).toContainText('ordered by Noura');
  } finally {
    await counter.setAvailable('Classic Burger', true);
  }
  await press(omar, 'Leave the group', 'Yes, leave');
  await expect(omar.getByRole('tab', { name: 'Menu' })).toBeVisible();

  const noura = await openAs(guests[1]!, { path });
  await expect(partOf(noura, 'Fahad')).toContainText('Paid');
  await partOf(host, 'Noura').getByRole('button', { name: 'Remove from the group' }).click();
  await press(host, 'Yes, remove');
  await expect(noura.getByText('You are not in this group')).toBeVisible();

  await counter.staff.patch('/staff/branch', { isPaused: true });
  await press(host, 'Lock and send the order');
  await expect(host.getByRole('alert')).toContainText(/paused|not taking/i);

  await press(host, 'Cancel the group order', 'Yes, cancel it');
  await expect(host.getByText(/cancelled.*went back to each balance/)).toBeVisible();
  expect(await Promise.all(guests.map(balanceOf))).toEqual([2500, 2500, 2500]);
});

test("Acceptance 9: a group expires after 60 minutes, and the guest's share goes to the balance", async ({
  demo,
  openAs,
}) => {
  const { host, guests, path, counter } = await paidGroup(demo, { Omar: 'Classic Burger' });
  await host.put(`${path}/lines`, { lines: [counter.line('Classic Burger')] });
  const guest = await openAs(guests[0]!, { path });
  await expect(partOf(guest, 'Sara')).toContainText('Not paid');

  await demo.clock.advance(HOUR);
  await expect(guest.getByText(/This group expired/)).toBeVisible();
  expect(await balanceOf(guests[0]!)).toBe(2500);
});
