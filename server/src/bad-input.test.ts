import { expect, test } from 'vitest';
import { sendBadInput } from './testing/bad-input';
import { withKey } from './testing/client';
import { collectErrors } from './testing/errors';
import { useRestaurant } from './testing/ordering';

const { log, errors } = collectErrors();
const shop = useRestaurant({ log });

test("a group's line whose ids the database could not hold is flagged like any unknown one", async () => {
  const host = await shop.signIn();
  const { id } = (await host.post('/groups', { fulfilment: 'pickup' })).body;
  const lines = [{ itemId: 'a\0b', qty: 1, optionIds: ['\ud800'] }];
  const { participants } = (await host.put(`/groups/${id}/lines`, { lines })).body;
  expect(participants[0].problems).toMatchObject([{ code: 'item_unavailable' }]);
});

test('a payment token nested without end is refused', async () => {
  const { token } = await shop.signIn();
  const nested = '['.repeat(50_000) + ']'.repeat(50_000);
  const response = await fetch(`${shop.url}/api/topups`, {
    method: 'POST',
    headers: { ...withKey(), authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: `{"amount":5000,"payment":{"method":"applepay","token":${nested}}}`,
  });
  expect((await response.json()).error).toMatchObject({ code: 'invalid_input', field: 'payment.token' });
});

test('generated bad input gives no 5xx on any route, and stops no socket', async () => {
  const { statuses, faults } = await sendBadInput(shop, await shop.signIn('staff'), { seed: 1, perRole: 3 });
  expect([...faults, ...errors]).toEqual([]);
  // A good part has to get past validation, or the services are not being tried at all.
  expect(statuses.filter((status) => status === 200 || status === 422).length).toBeGreaterThan(
    statuses.length / 5,
  );
});
