import { afterAll, beforeAll, expect, test } from 'vitest';
import { uploadPhoto } from '../testing/photos';
import { startTestServer, type TestServer, type TestUser } from '../testing/server';

let server: TestServer;
let staff: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  staff = await server.signIn('staff');
});
afterAll(() => server.close());

async function openChat() {
  const customer = await server.signIn();
  const { items } = (await customer.get('/menu')).body;
  const item = items.find(({ optionGroups }: { optionGroups: unknown[] }) => optionGroups.length === 0);
  const cart = { fulfilment: 'pickup', lines: [{ itemId: item.id, qty: 1, optionIds: [] }] };
  const { orderId } = (
    await customer.post('/checkouts', { cart, expectedTotal: item.priceHalalas, payment: { method: 'cash' } })
  ).body;
  return { customer, orderId, path: `/orders/${orderId}/messages` };
}

test('a retried message arrives once, and is unread until the other side has seen it', async () => {
  const { customer, path } = await openChat();
  const send = () => customer.post(path, { body: 'بدون بصل <b>' }, { 'idempotency-key': 'once' });
  const [{ body: first }, { body: copy }] = await Promise.all([send(), send()]);
  expect(copy.id).toBe(first.id);
  await customer.post(path, { body: 'Thanks' });
  await customer.post(`${path}/read`, { upToId: first.id });
  expect((await staff.get('/staff/chats')).body.chats).toMatchObject([
    { orderNumber: 1, customerName: 'Test customer', unread: 2, last: { body: 'Thanks' } },
  ]);

  await staff.post(`${path}/read`, { upToId: first.id });
  expect((await customer.get(path)).body.messages).toMatchObject([
    { body: 'بدون بصل <b>', readAt: expect.any(String) },
    { readAt: null },
  ]);
  expect((await customer.post(path, { body: ' ' })).body.error.code).toBe('message_empty');
  expect((await customer.post(path, { body: 'a'.repeat(2001) })).body.error.code).toBe('message_too_long');
});

test("a chat and its photos are the customer's and the staff's alone, and go with the account", async () => {
  const { customer, orderId, path } = await openChat();
  const other = await openChat();
  const photoKey = await uploadPhoto(staff);
  const photo = `/media/${photoKey}`;
  await staff.post(path, { photoKey });

  const seen = await fetch(`${server.url}/api${photo}`, {
    headers: { authorization: `Bearer ${customer.token}` },
  });
  expect([seen.status, seen.headers.get('cache-control')]).toEqual([200, expect.stringMatching(/^private/)]);
  const refused = await Promise.all([
    server.anonymous.get(photo),
    other.customer.get(photo),
    other.customer.get(path),
    other.customer.post(path, { body: 'Hello' }),
    other.customer.post(other.path, { photoKey }),
  ]);
  expect(refused.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);

  await customer.post(`/orders/${orderId}/status`, { status: 'cancelled' });
  expect((await customer.delete('/me')).status).toBe(200);
  expect((await staff.get(path)).body.messages).toEqual([]);
  expect((await staff.get(photo)).status).toBe(404);
});

test('a long chat comes in pages, from the latest messages back to the first', async () => {
  const { customer, path } = await openChat();
  for (const body of 'abcde') await customer.post(path, { body });
  const pages = [];
  for (let cursor = ''; cursor !== null;) {
    const { messages, nextCursor } = (await staff.get(`${path}?limit=2${cursor && `&cursor=${cursor}`}`))
      .body;
    pages.push(messages.map(({ body }) => body).join(''));
    cursor = nextCursor;
  }
  expect(pages).toEqual(['de', 'bc', 'a']);
});

test('the inbox lists each chat once, those that wait for the staff before newer ones', async () => {
  const [waiting, older, newer] = [await openChat(), await openChat(), await openChat()];
  await waiting.customer.post(waiting.path, { body: 'Hello?' });
  for (const { path } of [newer, older, newer]) await staff.post(path, { body: 'On its way' });

  const ids = [waiting, newer, older].map(({ orderId }) => orderId);
  const { chats } = (await staff.get('/staff/chats')).body;
  expect(chats.filter(({ last }) => ids.includes(last.orderId))).toMatchObject(
    ids.map((orderId, place) => ({ last: { orderId }, unread: place === 0 ? 1 : 0 })),
  );
});
