import { MINUTE } from '@burger/domain';
import type { Page } from '@playwright/test';
import { expect, test } from './testing';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('acceptance check 4: a pin 30 km away is rejected with the zone message', async ({ demo, openAs }) => {
  const sara = await demo.signIn();
  const page = await openAs(sara, { path: '/address' });
  const far = { lat: 24.9646, lng: 46.6853 };

  await page.getByLabel('Address name').fill('Farm');
  await page.getByRole('searchbox', { name: /coordinates/ }).fill(`${far.lat}, ${far.lng}`);

  await expect(page.getByRole('alert').filter({ hasText: 'outside our delivery zone' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(
    '30 km from the restaurant, and we deliver within 8 km',
  );
  await expect(button(page, 'Save address')).toBeDisabled();
  expect((await sara.post('/addresses', { label: 'Farm', ...far })).body.error.code).toBe('outside_zone');
});

test('erasing pasted coordinates leaves the pin where they put it', async ({ demo, openAs }) => {
  const sara = await demo.signIn();
  const page = await openAs(sara, { path: '/addresses' });
  await button(page, 'Add an address').click();
  await page.getByLabel('Address name').fill('Office');
  const search = page.getByRole('searchbox', { name: /coordinates/ });

  await search.fill('24.7136, 46.6753');
  await expect(button(page, /24\.71360, 46\.67530/)).toBeVisible();
  await search.press('Backspace');
  await search.press('Backspace');
  await expect(button(page, /24\.71360, 46\.67000/)).toBeVisible();
  await search.clear();
  await button(page, 'Save address').click();

  await expect
    .poll(async () => (await sara.get('/addresses')).body.addresses)
    .toMatchObject([{ lat: 24.7136, lng: 46.6753 }]);
});

test('with location denied, a district is found and the pin dragged from it to the door', async ({
  demo,
  openAs,
}) => {
  const sara = await demo.signIn();
  const page = await openAs(sara, { path: '/addresses', permissions: [] });
  await button(page, 'Add an address').click();
  await button(page, 'Use my location').click();
  await expect(page.getByText('We could not get your location')).toBeVisible();

  await page.getByRole('searchbox', { name: /coordinates/ }).fill('الورود');
  await button(page, /Al Wurud/).click();
  await page.getByLabel('Address name').fill('Home');
  await button(page, 'Save address').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Put the pin on your door first' })).toBeVisible();
  await expect(page.getByRole('searchbox', { name: /coordinates/ })).toBeInViewport({ ratio: 1 });

  await page.getByTestId('map-pin').hover({ force: true });
  const pin = await page.getByTestId('map-pin').boundingBox();
  await page.mouse.down();
  await page.mouse.move(pin.x + 80, pin.y - 40, { steps: 4 });
  await page.mouse.up();
  await button(page, 'Save address').click();

  await expect(button(page, 'Edit Home')).toBeVisible();
  const [saved] = (await sara.get('/addresses')).body.addresses;
  expect(saved.line).toBe('Al Wurud');
  expect(saved.lat).toBeGreaterThan(24.725);
  expect(saved.lng).toBeGreaterThan(46.675);
});

test('a delivery goes from the customer through the kitchen and the driver to the door', async ({
  demo,
  openAs,
}) => {
  const sara = await demo.signIn();
  const customer = await openAs(sara, {
    permissions: ['geolocation'],
    geolocation: { latitude: 24.72, longitude: 46.67 },
  });
  const staff = await openAs('staff');
  const driverAccount = await demo.signIn('driver');
  const driver = await openAs(driverAccount, {
    permissions: ['geolocation'],
    geolocation: { latitude: 24.711, longitude: 46.67 },
  });

  await test.step('the customer orders to where they stand', async () => {
    await button(customer, 'Add Classic Burger').click();
    await customer.getByRole('radio', { name: /^Cola/ }).click();
    await button(customer, /^Increase/).click();
    await button(customer, /^Add to cart/).click();
    await button(customer, /^View cart/).click();
    await customer.getByRole('radio', { name: 'Delivery' }).click();
    await button(customer, /Add an address/).click();
    await button(customer, 'Use my location').click();
    await customer.getByLabel('Address name').fill('Home');
    await customer.getByLabel('Notes for the driver').fill('The green gate');
    await expect(button(customer, 'Use my location')).not.toHaveAttribute('aria-busy', 'true');
    await button(customer, 'Save address').click();
    await expect(customer.getByRole('radio', { name: /Home/ })).toBeChecked();
    await button(customer, /^Checkout/).click();
    await customer.getByRole('radio', { name: /Apple Pay/ }).click();
    await button(customer, /Apple Pay|^Place order/).click();
    await button(customer, 'Approve').click();
    await expect(customer.getByRole('img', { name: 'Map of the delivery' })).toBeVisible();
  });

  const [{ id, number }] = (await sara.get('/orders')).body.orders;
  const ticket = staff.getByRole('group', { name: `Order #${number}`, exact: true });
  const card = driver.getByTestId(`delivery-${number}`);

  await test.step('the kitchen makes it and gives it to the driver', async () => {
    await ticket.getByRole('button', { name: 'Accept' }).click();
    await button(staff, 'Accept order').click();
    await ticket.getByRole('button', { name: /Assign a driver/ }).click();
    await staff.getByRole('radio', { name: driverAccount.user.name }).click();
    await expect(driver.getByText('New delivery')).toBeVisible();
    await expect(card).toContainText('The green gate');
    await ticket.getByRole('button', { name: 'Start preparing' }).click();
    await ticket.getByRole('button', { name: 'Mark ready' }).click();
  });

  await test.step('the customer and the staff follow the driver', async () => {
    await card.getByRole('button', { name: 'Picked up' }).click();
    await expect(customer.getByText('Driver is 1.0 km away')).toBeVisible();
    await expect(customer.getByTestId('driver-marker')).toBeVisible();
    const office = await openAs('staff', { path: `/staff/orders/${id}` });
    await expect(office.getByText('The green gate')).toBeVisible();
    await expect(office.getByText('Driver is 1.0 km away')).toBeVisible();

    await driver.context().setOffline(true);
    await demo.clock.advance(2.5 * MINUTE);
    await customer.reload();
    await expect(customer.getByText('Location updating')).toBeVisible();

    await driver.context().setOffline(false);
    await card.getByRole('button', { name: 'Simulate the drive' }).click();
    await expect(customer.getByText(/Driver is 2\.\d km away/)).toBeVisible();
  });

  await card.getByRole('button', { name: 'Delivered' }).click();
  await button(driver, 'Yes, delivered').click();
  await expect(card).toBeHidden();
  await expect(ticket).toBeHidden();
  await expect(customer.getByRole('img', { name: 'Map of the delivery' })).toBeHidden();
  expect((await sara.get('/orders')).body.orders[0].status).toBe('completed');
});
