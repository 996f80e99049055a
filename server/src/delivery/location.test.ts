import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { applePay, useRestaurant } from '../testing/ordering';
import { driverLocations } from './tables';

const restaurant = useRestaurant();
const door = { lat: 24.72, lng: 46.67 };
const onTheRoad = { lat: 24.7, lng: 46.68, heading: 330 };

async function readyDelivery({ toTheDriver = false } = {}) {
  const driver = await restaurant.signIn('driver');
  const customer = toTheDriver ? driver : await restaurant.signIn();
  const address = (await customer.post('/addresses', { label: 'Home', ...door })).body;
  const request = restaurant.request(applePay(), 2, { fulfilment: 'delivery', addressId: address.id }, 5900);
  const { orderId } = (await customer.post('/checkouts', request)).body;
  const assign = ({ id }) => restaurant.staff.put(`/staff/orders/${orderId}/driver`, { driverId: id });
  await assign(driver);
  for (const status of ['accepted', 'preparing', 'ready']) await restaurant.move(orderId, status);
  return { customer, driver, orderId, assign, path: `/orders/${orderId}/location` };
}

async function listen({ token }, orderId) {
  const socket = io(restaurant.url, { auth: { token }, transports: ['websocket'], forceNew: true });
  onTestFinished(() => void socket.close());
  const heard = [];
  socket.on('driver:location', (location) => heard.push(location));
  const join = () => socket.emitWithAck('order:join', { orderId });
  await join();
  // An answer comes after whatever was sent to the socket before it.
  return () => join().then(() => heard);
}

test("a driver's location reaches that order's people and nobody else", async () => {
  const { customer, driver, orderId, path } = await readyDelivery();
  const other = await readyDelivery();
  await restaurant.move(orderId, 'out_for_delivery');
  const [people, outsiders] = [
    [customer, driver, restaurant.staff],
    [other.customer, other.driver],
  ];
  const peopleHear = await Promise.all(people.map((user) => listen(user, orderId)));
  const outsidersHear = await Promise.all(outsiders.map((user) => listen(user, orderId)));

  expect((await driver.post(path, onTheRoad)).status).toBe(200);

  for (const heard of peopleHear)
    await vi.waitFor(async () => expect(await heard()).toMatchObject([{ orderId, ...onTheRoad }]));
  for (const heard of outsidersHear) expect(await heard()).toEqual([]);
  for (const user of people)
    expect((await user.get(path)).body).toMatchObject({
      location: onTheRoad,
      route: [{ lat: 24.7, lng: 46.68 }, door],
    });
  for (const user of outsiders) expect((await user.get(path)).status).toBe(404);
  expect((await restaurant.anonymous.get(path)).status).toBe(401);
});

test('only its own driver shares a location, and only once the order is out', async () => {
  const { customer, driver, orderId, path } = await readyDelivery();
  expect((await driver.post(path, onTheRoad)).body.error).toMatchObject({
    code: 'status_conflict',
    status: 'ready',
  });

  await restaurant.move(orderId, 'out_for_delivery');
  expect((await customer.post(path, onTheRoad)).status).toBe(403);
  expect((await restaurant.staff.post(path, onTheRoad)).status).toBe(403);
  expect((await (await restaurant.signIn('driver')).post(path, onTheRoad)).status).toBe(404);
  expect((await driver.post(path, { lat: 91, lng: 46 })).body.error.field).toBe('lat');
  expect((await customer.get(path)).body.location).toBeNull();
});

test.each(['completed', 'cancelled'])(
  'the location is hidden once the order is %s, then erased',
  async (ending) => {
    const { customer, driver, orderId, path } = await readyDelivery();
    const stored = async () =>
      (await restaurant.ctx.db.select().from(driverLocations)).map((row) => row.orderId);
    await restaurant.move(orderId, 'out_for_delivery');
    await driver.post(path, onTheRoad);
    await restaurant.sweep();
    expect(await stored()).toContain(orderId);

    await restaurant.move(orderId, ending, { rejectReason: 'Nobody at home' });
    expect((await customer.get(path)).body).toEqual({ location: null, route: [] });
    expect((await driver.post(path, onTheRoad)).status).toBe(409);
    await restaurant.sweep();
    expect(await stored()).not.toContain(orderId);
  },
);

test("a replaced driver is no longer shown, and does not hear the new one's location", async () => {
  const { customer, driver, orderId, assign, path } = await readyDelivery();
  await restaurant.move(orderId, 'out_for_delivery');
  await driver.post(path, onTheRoad);
  const heard = await listen(driver, orderId);
  const successor = await restaurant.signIn('driver');
  await restaurant.advance(1000);
  await assign(successor);

  expect((await customer.get(path)).body.location).toBeNull();
  expect((await successor.post(path, onTheRoad)).status).toBe(200);
  expect(await heard()).toEqual([]);
});

test('a driver who has delivered their own order still sees its address', async () => {
  const { driver, orderId } = await readyDelivery({ toTheDriver: true });
  for (const status of ['out_for_delivery', 'completed']) await restaurant.move(orderId, status);
  expect((await driver.get(`/orders/${orderId}`)).body).toMatchObject({ status: 'completed', address: door });
});
