import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { applePay, useRestaurant } from './testing/ordering';

const shop = useRestaurant();
const place = { label: 'Home', lat: 24.69, lng: 46.69 };
const list = (routes: string) => routes.split(',').map((route) => route.trim());

const open =
  list(`GET /health, GET /branch, GET /menu, POST /auth/code, POST /auth/verify, GET /payments/config,
  GET /payments/return, GET /media/{key}, GET /stamps/card.pkpass, POST /demo/sign-in, POST /demo/clock`);

/** These take no one's id, or check a secret of their own. */
const signedIn =
  list(`GET /me, PATCH /me, DELETE /me, POST /auth/sign-out, GET /wallet, GET /cards, GET /orders,
  POST /quote, POST /checkouts, POST /checkouts/resolve, POST /topups, POST /payments/webhook, POST /media,
  GET /addresses, POST /addresses, GET /places, GET /groups, POST /groups, POST /groups/join, GET /stamps/pass,
  POST /stamps/pass, GET /favourites, PUT /favourites/items/{id}, DELETE /favourites/items/{id},
  DELETE /favourites/orders/{id}`);

const staffOnly = list(`PATCH /staff/branch, POST /staff/categories, PUT /staff/categories/order,
  PUT /staff/items/order,
  PATCH /staff/categories/{id}, DELETE /staff/categories/{id}, POST /staff/items, PATCH /staff/items/{id},
  DELETE /staff/items/{id}, PUT /staff/items/{id}/availability, PUT /staff/options/{id}/availability,
  GET /staff/offers, POST /staff/offers, PATCH /staff/offers/{id}, DELETE /staff/offers/{id}, GET /staff/queue,
  GET /staff/orders, GET /staff/takings, POST /staff/refunds/{id}/to-balance, PUT /staff/orders/{id}/driver,
  GET /staff/drivers, POST /staff/drivers, DELETE /staff/drivers/{id}, GET /staff/chats, POST /orders/{id}/refunds`);

const driverOnly = ['GET /driver/orders'];

/** Route: whose record it names, a sound body, and what staff are answered. */
const owned = {
  'GET /orders/{id}': ['order', undefined, 200],
  'POST /orders/{id}/status': ['order', { status: 'accepted' }, 200],
  'POST /orders/{id}/rating': ['order', { stars: 5 }, 403],
  'GET /orders/{id}/location': ['order', undefined, 200],
  'POST /orders/{id}/location': ['order', place, 403],
  'GET /orders/{id}/messages': ['order', undefined, 200],
  'POST /orders/{id}/messages': ['order', { body: 'Hello' }, 200],
  'POST /orders/{id}/messages/read': ['order', { upToId: randomUUID() }, 404],
  'PUT /favourites/orders/{id}': ['order', undefined, 403],
  'GET /checkouts/{id}': ['checkout', undefined, 404],
  'POST /checkouts/{id}/cancel': ['checkout', undefined, 404],
  'DELETE /cards/{id}': ['card', undefined, 404],
  'PUT /addresses/{id}': ['address', place, 404],
  'DELETE /addresses/{id}': ['address', undefined, 404],
  'GET /groups/{id}': ['group', undefined, 404],
  'PATCH /groups/{id}': ['group', { fulfilment: 'pickup' }, 404],
  'PUT /groups/{id}/lines': ['group', { lines: [] }, 404],
  'POST /groups/{id}/payments': ['group', { expectedTotal: 0, payment: { method: 'balance' } }, 404],
  'POST /groups/{id}/withdraw': ['group', undefined, 404],
  'POST /groups/{id}/submit': ['group', undefined, 404],
  'POST /groups/{id}/cancel': ['group', undefined, 404],
  'DELETE /groups/{id}/participants/{participantId}': ['group', undefined, 404],
};

const everyRoute = [...open, ...signedIn, ...staffOnly, ...driverOnly, ...Object.keys(owned)];
let owner, other, driver, ids;

function call(person, route, id = randomUUID(), body?) {
  const [method, path] = route.split(' ');
  return person[method.toLowerCase()](path.replace(/\{\w+\}/g, id), body);
}
const statuses = (people, ...request) =>
  Promise.all(people.map(async (person) => (await call(person, ...request)).status));

beforeAll(async () => {
  [owner, other, driver] = [await shop.signIn(), await shop.signIn(), await shop.signIn('driver')];
  const address = (await owner.post('/addresses', place)).body.id;
  await owner.post('/topups', { amount: 1000, payment: await shop.cardToSave() });
  const checkout = (
    await owner.post(
      '/checkouts',
      shop.request(applePay(), 2, { fulfilment: 'delivery', addressId: address }, 5900),
    )
  ).body;
  const group = (await owner.post('/groups', { fulfilment: 'pickup' })).body.id;
  ids = {
    address,
    group,
    checkout: checkout.id,
    order: checkout.orderId,
    card: (await owner.get('/cards')).body.cards[0].id,
  };
});

test('every route has a row here', async () => {
  const { paths } = (await shop.anonymous.get('/docs/json')).body;
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.slice(4)}`),
  );
  expect(documented.sort()).toEqual(everyRoute.toSorted());
});

test.each(everyRoute)('%s asks a stranger to sign in unless it is open', async (route) => {
  expect((await call(shop.anonymous, route)).status === 401).toBe(!open.includes(route));
});

test.each([...staffOnly, ...driverOnly])('%s is for one role', async (route) => {
  const [allowed, refused] = driverOnly.includes(route) ? [driver, shop.staff] : [shop.staff, driver];
  expect(await statuses([other, refused], route)).toEqual([403, 403]);
  expect((await call(allowed, route)).status).toBeOneOf([200, 400, 404]);
});

test.each(Object.entries(owned))(
  '%s hides its record from another customer and an unassigned driver',
  async (route, [record, body, forStaff]) => {
    expect(await statuses([other, driver, shop.staff], route, ids[record], body)).toEqual([
      404,
      404,
      forStaff,
    ]);
  },
);

test("an order's room admits only its people", async () => {
  const admitted = [other, driver, owner, shop.staff].map(async ({ token }) => {
    const socket = io(shop.url, { auth: { token }, forceNew: true, transports: ['websocket'] });
    onTestFinished(() => void socket.close());
    return (await socket.emitWithAck('order:join', { orderId: ids.order })).ok;
  });
  expect(await Promise.all(admitted)).toEqual([false, false, true, true]);
});
