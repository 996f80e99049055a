import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useRestaurant } from '../testing/ordering';
import { listFavourites } from './service';

const restaurant = useRestaurant();
const none = { itemIds: [], usuals: [] };
const cash = { method: 'cash' };

test('an item is saved once however often it is hearted, and only for that customer', async () => {
  const [sara, omar] = [await restaurant.signIn(), await restaurant.signIn()];
  const url = `/favourites/items/${restaurant.burger.id}`;
  await Promise.all([sara.put(url), sara.put(url)]);

  expect((await omar.delete(url)).body).toEqual(none);
  expect((await sara.get('/favourites')).body.itemIds).toEqual([restaurant.burger.id]);
  expect((await sara.delete(url)).body).toEqual(none);
});

test('usuals come with their lines, the last saved first', async () => {
  const sara = await restaurant.signIn();
  const [single, double] = [await restaurant.order(sara, cash), await restaurant.order(sara, cash, 2)];
  await sara.put(`/favourites/orders/${double}`);

  const { usuals } = (await sara.put(`/favourites/orders/${single}`)).body;
  expect(usuals).toMatchObject([
    { id: single, lines: [{ qty: 1 }] },
    { id: double, lines: [{ qty: 2 }] },
  ]);
  expect((await sara.delete(`/favourites/orders/${single}`)).body.usuals).toMatchObject([{ id: double }]);
});

test("an unknown item and someone else's order are refused", async () => {
  const [sara, omar] = [await restaurant.signIn(), await restaurant.signIn()];
  const url = `/favourites/orders/${await restaurant.order(sara, cash)}`;

  expect((await omar.put(url)).status).toBe(404);
  expect((await restaurant.staff.put(url)).status).toBe(403);
  expect((await omar.put(`/favourites/items/${randomUUID()}`)).status).toBe(404);
  expect((await restaurant.anonymous.get('/favourites')).status).toBe(401);
  expect((await omar.get('/favourites')).body).toEqual(none);
});

test('deleting the account erases its favourites', async () => {
  const sara = await restaurant.signIn();
  await sara.put(`/favourites/items/${restaurant.burger.id}`);
  const account = (await sara.get('/me')).body;
  expect(await listFavourites(restaurant.ctx, account)).not.toEqual(none);

  expect((await sara.delete('/me')).status).toBe(200);
  expect(await listFavourites(restaurant.ctx, account)).toEqual(none);
});
