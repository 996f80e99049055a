import { MINUTE, type Menu } from '@burger/domain';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { type Demo, expect, test } from './testing';
import { expectAccessible } from './testing/access';
import { translators } from './testing/words';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const menuOf = async (demo: Demo): Promise<Menu> => (await demo.anonymous.get('/menu')).body;
const itemNamed = async (demo: Demo, name: string) =>
  (await menuOf(demo)).items.find((item) => item.nameEn === name);

async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

async function choosePhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles({ name: 'burger.png', mimeType: 'image/png', buffer });
}

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}

test('a new item with a photo and options reaches a customer without a refresh', async ({ openAs, demo }) => {
  const customer = await openAs('customer');
  await customer.getByRole('searchbox').fill('Najdi');
  await expect(customer.getByText('Nothing matches that')).toBeVisible();
  const staff = await openAs('staff', { path: '/staff/menu' });
  await button(staff, 'New item').click();

  await choosePhoto(staff, Buffer.from('not a picture'));
  await expect(staff.getByText(/not a picture we can read/)).toBeVisible();
  await staff.route('**/api/media', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await choosePhoto(
    staff,
    await sharp({ create: { width: 2400, height: 1800, channels: 4, background: '#FFA50080' } })
      .png()
      .toBuffer(),
  );
  await button(staff, 'Try again').click();
  await expect(staff.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 400);

  await fill(staff, {
    'Name in Arabic': 'برجر نجدي',
    'Name in English': 'Najdi Burger',
    Price: '٢٥٫٥',
    Calories: '٦٤٠',
  });
  await staff.getByRole('checkbox', { name: 'sesame' }).click();
  await button(staff, 'Extras').click();
  await fill(staff, {
    'Option 1 in Arabic': 'دبس تمر',
    'Option 1 in English': 'Date syrup',
    'Price of option 1': '2,50',
  });
  await field(staff, 'Price of option 1').press('Enter');
  await expect(field(staff, 'Option 2 in Arabic')).toBeFocused();
  await fill(staff, { 'Option 2 in Arabic': 'بيض', 'Option 2 in English': 'Egg' });
  await button(staff, 'Move Option 2 up').click();
  // A row that is left blank is dropped.
  await button(staff, 'Add an option').click();
  await button(staff, 'Copy from another item').click();
  await button(staff, /^Classic Burger/).click();
  await button(staff, 'Copy').click();
  await button(staff, 'Move Drink up').click();
  await save(staff);

  await button(customer, 'Add Najdi Burger').click();
  await customer.getByRole('radio', { name: /^Cola/ }).first().click();
  await customer.getByRole('checkbox', { name: /Date syrup/ }).click();
  await expect(customer.getByText(/^Choose up to/).first()).toHaveText('Choose up to 2');
  await expect(button(customer, /^Add to cart/)).toContainText('28 SAR');
  const saved = await itemNamed(demo, 'Najdi Burger');
  expect(saved).toMatchObject({ calories: 640, allergens: ['sesame'] });
  expect(saved?.optionGroups.slice(0, 2)).toMatchObject([
    { kind: 'drink' },
    { options: [{ nameEn: 'Egg' }, { nameEn: 'Date syrup' }] },
  ]);
  const photo = await (await staff.request.get(`/api/media/${saved?.photoKey}`)).body();
  expect(await sharp(photo).metadata()).toMatchObject({ width: 1200, hasAlpha: true });
  expect((await itemNamed(demo, 'Classic Burger'))?.optionGroups).toHaveLength(3);

  await staff.getByRole('searchbox').fill('najdi');
  await button(staff, 'Edit Najdi Burger').click();
  await button(staff, 'Delete').click();
  await staff
    .getByRole('dialog', { name: 'Delete this item?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(customer.getByText('This item has left the menu')).toBeVisible();
});

test('an edit refuses min above max, asks before it is dropped, and keeps a sold-out mark made meanwhile', async ({
  openAs,
  demo,
}) => {
  const colleague = await demo.signIn('staff');
  const { id: categoryId } = (await menuOf(demo)).categories[0] ?? {};
  const options = [
    { nameAr: 'لبن', nameEn: 'Laban' },
    { nameAr: 'شاي', nameEn: 'Karak' },
  ];
  const optionGroups = [{ kind: 'drink', nameAr: 'مشروب', nameEn: 'Drink', min: 1, max: 1, options }];
  const { body: item } = await colleague.post('/staff/items', {
    categoryId,
    nameAr: 'حاشي',
    nameEn: 'Hashi Burger',
    priceHalalas: 4000,
    optionGroups,
  });
  const staff = await openAs('staff', { path: '/staff/menu' });
  await staff.getByRole('searchbox').fill('hashi');
  await button(staff, 'Edit Hashi Burger').click();

  await fill(staff, { Price: '42', 'Minimum choices': '2' });
  await button(staff, 'Save').click();
  await expect(staff.getByText('The minimum is above the maximum.')).toBeVisible();
  // A dialog takes its role, and the keyboard, only once it has faded in.
  await expect(staff.getByRole('dialog', { name: 'Edit item' })).toBeVisible();
  await staff.keyboard.press('Escape');
  await button(staff, 'Keep editing').click();

  await colleague.put(`/staff/items/${item.id}/availability`, { available: false });
  await colleague.put(`/staff/options/${item.optionGroups[0].options[0].id}/availability`, {
    available: false,
  });
  const marked = await itemNamed(demo, 'Hashi Burger');
  await fill(staff, { 'Maximum choices': '2' });
  await expect(staff.getByRole('alert')).toHaveCount(0);
  await fill(staff, { 'Minimum choices': '1', 'Maximum choices': '1' });
  await save(staff);
  expect(await itemNamed(demo, 'Hashi Burger')).toEqual({ ...marked, available: false, priceHalalas: 4200 });
  await colleague.delete(`/staff/items/${item.id}`);
});

test('an item moves within its category', async ({ openAs, demo }) => {
  const names = async () => (await menuOf(demo)).items.map((item) => item.nameEn);
  const [first, second, ...rest] = await names();
  const staff = await openAs('staff', { path: '/staff/menu' });
  await button(staff, 'Reorder').first().click();
  const down = button(staff, `Move ${first} down`);
  await down.press('Enter');
  await expect.poll(names).toEqual([second, first, ...rest]);
  await expect(button(staff, `Move ${second} up`)).toBeDisabled();
  await expect(down).toBeFocused();
  await button(staff, `Move ${first} up`).press('Space');
  await expect.poll(names).toEqual([first, second, ...rest]);
});

for (const [locale, scheme] of [
  ['en', 'light'],
  ['ar', 'dark'],
] as const) {
  test(`axe finds nothing serious in the editors: ${locale}, ${scheme}`, async ({ openAs, demo }) => {
    const { t, name } = translators[locale];
    const [item = { nameAr: '', nameEn: '' }] = (await menuOf(demo)).items;
    const staff = await openAs('staff', { locale, scheme, path: '/staff/menu' });
    const dialog = (title: string) => staff.getByRole('dialog', { name: title });
    const edit = button(staff, t('editor.editNamed', { name: name(item) }));
    await expect(edit).toBeVisible();
    await expectAccessible(staff);
    await edit.click();
    await expect(dialog(t('editor.items.edit'))).toBeVisible();
    await expectAccessible(staff);

    await staff.goto('/staff/offers');
    await button(staff, t('editor.offers.add')).click();
    await staff.getByRole('button', { name: t('editor.offers.endsAt.date') }).click();
    await expect(dialog(t('editor.offers.endsAt.date'))).toBeVisible();
    await expectAccessible(staff);
  });
}

test('one switch sells out a drink on every item', async ({ openAs, demo }) => {
  const colas = async () =>
    (await menuOf(demo)).items
      .flatMap((item) => item.optionGroups.flatMap((group) => group.options))
      .filter((option) => option.nameEn === 'Cola');
  const customer = await openAs('customer');
  await button(customer, 'Add Classic Burger').click();
  const choice = customer.getByRole('radio', { name: /^Cola/ }).first();
  await expect(choice).toBeEnabled();

  const staff = await openAs('staff', { path: '/staff/menu' });
  await staff.getByRole('tab', { name: 'Drinks and extras' }).click();
  const stock = staff.getByRole('switch', { name: 'Cola is available', exact: true });
  await stock.click();
  await button(staff, 'Until the next opening').click();
  await expect(choice).toBeDisabled();
  expect((await colas()).length).toBeGreaterThan(1);
  expect((await colas()).filter((cola) => cola.available || !cola.soldOutUntil)).toEqual([]);

  await stock.click();
  await expect(choice).toBeEnabled();
});

test('an offer is published in Riyadh time from any zone, with twice its value as its minimum', async ({
  openAs,
  demo,
}) => {
  const customer = await openAs('customer');
  await expect(button(customer, 'Add Classic Burger')).toBeVisible();
  const staff = await openAs('staff', { path: '/staff/offers', timezoneId: 'America/Los_Angeles' });
  await button(staff, 'New offer').click();
  await fill(staff, { 'Title in Arabic': 'عرض الخميس', 'Title in English': 'Thursday treat' });
  await staff.getByRole('radio', { name: 'Fixed amount' }).click();
  await field(staff, 'Discount').pressSequentially('12.5');
  await expect(field(staff, 'Minimum order')).toHaveValue('25');
  await fill(staff, { 'End time': '١١:٣٠ م' });

  await save(staff);

  await expect(customer.getByText('Thursday treat').first()).toBeAttached();
  const offer = (await menuOf(demo)).offers.find(({ titleEn }) => titleEn === 'Thursday treat');
  expect(offer).toMatchObject({
    type: 'fixed',
    value: 1250,
    minSubtotalHalalas: 2500,
    endsAt: expect.stringContaining('T20:30:00'),
  });
  expect(+(await demo.clock.now()) - Date.parse(offer?.startsAt ?? '')).toBeLessThan(10 * MINUTE);
  await (await demo.signIn('staff')).delete(`/staff/offers/${offer?.id}`);
});

test('pausing the branch keeps what was typed, and saving keeps the pause', async ({ openAs, demo }) => {
  const { body: before } = await demo.anonymous.get('/branch');
  const staff = await openAs('staff', { path: '/staff/branch' });
  await fill(staff, { 'Delivery radius': '٧٫٥' });
  const pause = staff.getByRole('switch', { name: /^Pause new orders/ });
  await pause.click();
  await expect(pause).toBeChecked();
  await save(staff);

  await expect(staff.getByText('Your changes are not saved yet')).toBeHidden();
  expect((await demo.anonymous.get('/branch')).body).toMatchObject({ deliveryRadiusKm: 7.5, isPaused: true });
  await (
    await demo.signIn('staff')
  ).patch('/staff/branch', { deliveryRadiusKm: before.deliveryRadiusKm, isPaused: false });
});
