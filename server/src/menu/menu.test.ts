import { randomUUID } from 'node:crypto';
import { HOUR, type MenuItem } from '@burger/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedDemo } from '../demo/seed';
import { isoTime } from '../platform/clock';
import { startTestServer, type TestServer, type TestUser } from '../testing/server';

let server: TestServer;
let staff: TestUser;
let customer: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  [staff, customer] = [await server.signIn('staff'), await server.signIn()];
});
afterAll(() => server.close());

const names = (nameEn: string) => ({ nameEn, nameAr: `${nameEn} بالعربي` });
const menu = async () => (await server.anonymous.get('/menu')).body;
const onMenu = async (id: string): Promise<MenuItem> =>
  (await menu()).items.find((item: MenuItem) => item.id === id);
const optionsOf = (item: MenuItem) => item.optionGroups.flatMap((group) => group.options);
const extras = (name: string) => ({
  ...names('Extras'),
  kind: 'extra',
  min: 0,
  max: 1,
  options: [{ ...names(name), priceHalalas: 300 }],
});

async function addItem(rest: object = {}) {
  const categoryId = (await menu()).categories[0].id;
  return staff.post('/staff/items', { ...names('Test'), categoryId, priceHalalas: 2500, ...rest });
}

test('the samples are seeded once', async () => {
  const before = await menu();
  await seedDemo(server.ctx, { photos: false });
  expect(before.items.length).toBeGreaterThan(25);
  expect(await menu()).toEqual(before);
});

test('the menu is compressed, and answers 304 until it changes', async () => {
  const { headers } = await fetch(`${server.url}/api/menu`);
  const revisit = () =>
    server.anonymous.get('/menu', undefined, { 'if-none-match': String(headers.get('etag')) });
  expect(headers.get('content-encoding')).toBe('gzip');
  expect((await revisit()).status).toBe(304);
  await addItem();
  expect((await revisit()).status).toBe(200);
});

test('a quote follows the price at once, and only staff change it', async () => {
  const { body: item } = await addItem({ optionGroups: [extras('Egg')] });
  const cart = {
    fulfilment: 'pickup',
    lines: [{ itemId: item.id, qty: 2, optionIds: optionsOf(item).map(({ id }) => id) }],
  };
  expect((await customer.patch(`/staff/items/${item.id}`, { priceHalalas: 1 })).status).toBe(403);
  expect((await customer.post('/quote', cart)).body).toMatchObject({ total: 5600, vat: 730, problems: [] });
  await staff.patch(`/staff/items/${item.id}`, { priceHalalas: 2600 });
  expect((await customer.post('/quote', cart)).body.total).toBe(5800);
  await staff.delete(`/staff/items/${item.id}`);
  expect((await customer.post('/quote', cart)).body.problems).toEqual([
    { code: 'item_unavailable', lineIndex: 0 },
  ]);
});

test("an edit keeps its options' ids and marks, and a copied group gets its own", async () => {
  const { body: item } = await addItem({ optionGroups: [extras('Truffle')] });
  const [group] = item.optionGroups;
  const { id } = group.options[0];
  const { body: copy } = await addItem({ optionGroups: [group] });
  expect(copy.optionGroups[0].options[0].id).not.toBe(id);

  await staff.put(`/staff/options/${id}/availability`, { available: false });
  expect(optionsOf(await onMenu(copy.id))).toMatchObject([{ available: false }]);

  const { body: later } = await addItem({ optionGroups: [extras('truffle')] });
  expect(optionsOf(later)).toMatchObject([{ available: false }]);

  const options = [names('Olives'), { id, ...names('Black truffle') }];
  const { body: edited } = await staff.patch(`/staff/items/${item.id}`, {
    optionGroups: [{ ...group, options }],
  });
  expect(edited.optionGroups).toMatchObject([
    { id: group.id, options: [{ available: true }, { id, nameEn: 'Black truffle', available: false }] },
  ]);
});

test('an item that nobody could order is refused', async () => {
  const answer = await addItem({ optionGroups: [{ ...extras('Egg'), min: 2 }] });
  expect(answer).toMatchObject({ status: 400, body: { error: { code: 'min_above_max' } } });
});

test('categories are ordered, and deleted only when empty', async () => {
  const { id } = (await staff.post('/staff/categories', names('Specials'))).body;
  const { body: item } = await addItem({ categoryId: id });
  await staff.put('/staff/categories/order', { ids: [id] });
  expect((await menu()).items[0].id).toBe(item.id);
  expect((await staff.delete(`/staff/categories/${id}`)).body.error.code).toBe('category_not_empty');
  await staff.delete(`/staff/items/${item.id}`);
  expect((await staff.delete(`/staff/categories/${id}`)).status).toBe(200);
  expect((await addItem({ categoryId: id })).status).toBe(404);
});

test('items are ordered within their category, and one that moves there comes last', async () => {
  const { body: mover } = await addItem();
  const { id: categoryId } = (await staff.post('/staff/categories', names('Breakfast'))).body;
  const ids: string[] = [];
  for (const name of ['a', 'b', 'c']) ids.push((await addItem({ categoryId, ...names(name) })).body.id);
  const listed = async (inside: boolean) =>
    (await menu()).items.flatMap((item: MenuItem) =>
      (item.categoryId === categoryId) === inside ? item.nameEn : [],
    );
  const others = await listed(false);

  await staff.put('/staff/items/order', { ids: [ids[2], randomUUID(), ids[0], ids[2]] });
  expect([await listed(true), await listed(false)]).toEqual([['c', 'a', 'b'], others]);
  await staff.put('/staff/items/order', { ids: [mover.id] });
  await staff.patch(`/staff/items/${mover.id}`, { categoryId });
  expect(await listed(true)).toEqual(['c', 'a', 'b', 'Test']);
});

test("an address is its owner's, and must be inside the zone", async () => {
  const { lat, lng } = (await server.anonymous.get('/branch')).body;
  expect((await customer.post('/addresses', { label: 'Far', lat: lat + 0.1, lng })).body.error.code).toBe(
    'outside_zone',
  );
  const { id } = (await customer.post('/addresses', { label: 'Home', lat, lng })).body;
  const cart = {
    fulfilment: 'delivery',
    addressId: id,
    lines: [{ itemId: (await addItem()).body.id, qty: 2, optionIds: [] }],
  };
  expect((await customer.post('/quote', cart)).body).toMatchObject({ total: 5900, problems: [] });

  const other = await server.signIn();
  expect((await other.post('/quote', cart)).body.problems).toEqual([{ code: 'address_required' }]);
  expect((await other.put(`/addresses/${id}`, { label: 'Mine', lat, lng })).status).toBe(404);
  expect((await other.delete(`/addresses/${id}`)).status).toBe(404);
  expect((await customer.get('/addresses')).body.addresses).toMatchObject([{ id, label: 'Home' }]);
});

test('an offer shows from its start to its end, and open apps are told', async () => {
  const dates = { startsAt: isoTime(server.clock, 1000), endsAt: isoTime(server.clock, 2000) };
  const { id } = (
    await staff.post('/staff/offers', {
      titleAr: 'عرض',
      titleEn: 'Flash',
      type: 'fixed',
      value: 500,
      ...dates,
    })
  ).body;
  const isShown = async () => (await menu()).offers.some((offer: { id: string }) => offer.id === id);
  expect((await staff.patch(`/staff/offers/${id}`, { type: 'percent' })).body.error.code).toBe(
    'percent_out_of_range',
  );
  expect(await isShown()).toBe(false);

  const announced = server.ctx.realtime.revision('menu:changed');
  await server.advance(1000);
  expect(server.ctx.realtime.revision('menu:changed')).toBe(announced + 1);
  expect(await isShown()).toBe(true);
  await server.clock.skipTo(new Date(dates.endsAt));
  expect(await isShown()).toBe(false);
});

test('a sold-out mark outlives an edit and lapses at the next opening', async () => {
  const { id } = (await addItem()).body;
  await staff.put(`/staff/items/${id}/availability`, { available: false, untilNextOpening: true });
  await staff.patch(`/staff/items/${id}`, { ...(await onMenu(id)), priceHalalas: 2700 });
  await server.advance(22 * HOUR);
  expect(await onMenu(id)).toMatchObject({ available: false, soldOutUntil: '2027-03-02T15:00:00.000Z' });
  await server.advance(HOUR);
  expect(await onMenu(id)).toMatchObject({ available: true, soldOutUntil: null });
});
