import type { PricedLine } from '@burger/domain';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { restored, store } from '../store';
import { linesAdded } from '../store/cart';
import { signedIn, signedOut } from '../store/session';
import { customer } from '../testing/fixtures';
import { refuse, serve, timesOut } from '../testing/server';
import { pay, succeedsWithin, useFollowAttempt } from './checkout';
import { queryClient } from './client';

const line = (itemId: string) => ({ itemId, qty: 1, optionIds: [], options: [] }) as unknown as PricedLine;
const succeeded = { id: 'checkout', status: 'succeeded', orderId: 'order' };
const attempt = () => store.getState().payment.attempt;
const cart = () => store.getState().cart.lines.map(({ itemId }) => itemId);

const payForCart = () =>
  pay(customer.id, {
    cart: { lines: [line('burger')], fulfilment: 'pickup' },
    expectedTotal: 2500,
    payment: { method: 'balance' },
  });

const wrapper = ({ children }: PropsWithChildren) => (
  <Provider store={store}>
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  </Provider>
);

beforeEach(() => {
  onlineManager.setOnline(true);
  store.dispatch(restored({}));
  store.dispatch(signedIn({ token: 'token', user: customer }));
  store.dispatch(linesAdded([line('burger')]));
});

afterEach(() => queryClient.clear());

test.each([
  ['a timeout', timesOut],
  ['a server error', refuse(500, 'server_error')],
])('after %s nothing more is sent, and the same key is asked about', async (_, answer) => {
  const server = serve({ 'POST /checkouts': answer, 'POST /checkouts/resolve': { checkout: succeeded } });
  await Promise.all([payForCart(), payForCart()]);
  await payForCart();
  expect(attempt()?.status).toBe('pending');

  const outcome = succeedsWithin(60_000);
  renderHook(useFollowAttempt, { wrapper });
  await waitFor(() => expect(attempt()?.status).toBe('succeeded'));
  expect(await outcome).toBe(true);
  const sent = server.callsTo('POST /checkouts');
  expect(sent).toHaveLength(1);
  expect(server.callsTo('POST /checkouts/resolve')[0]?.body).toEqual({
    key: sent[0]?.headers['Idempotency-Key'],
  });
});

test('a refusal ends the attempt and keeps the cart', async () => {
  serve({ 'POST /checkouts': refuse(409, 'balance_too_low') });
  await payForCart();
  expect(attempt()).toMatchObject({ status: 'failed', failure: 'balance_too_low' });
  expect(cart()).toEqual(['burger']);
});

test('a checkout that the server has lost ends, so that the next payment can be made', async () => {
  serve({
    'POST /checkouts': { id: 'lost', status: 'pending' },
    'GET /checkouts/lost': refuse(404, 'not_found'),
  });
  await payForCart();
  renderHook(useFollowAttempt, { wrapper });
  await waitFor(() => expect(attempt()).toMatchObject({ status: 'failed', failure: 'payment_unknown' }));
  expect(cart()).toEqual(['burger']);
});

test('a late success leaves in the cart what was added meanwhile', async () => {
  serve({ 'POST /checkouts': timesOut, 'POST /checkouts/resolve': { checkout: succeeded } });
  await payForCart();
  expect(await succeedsWithin(0)).toBe(false);
  store.dispatch(linesAdded([line('fries')]));

  renderHook(useFollowAttempt, { wrapper });
  await waitFor(() => expect(attempt()?.status).toBe('succeeded'));
  expect(cart()).toEqual(['fries']);
});

test('a late success leaves one more of the same burger in the cart', async () => {
  serve({ 'POST /checkouts': timesOut, 'POST /checkouts/resolve': { checkout: succeeded } });
  await payForCart();
  store.dispatch(linesAdded([line('burger')]));

  renderHook(useFollowAttempt, { wrapper });
  await waitFor(() => expect(attempt()?.status).toBe('succeeded'));
  expect(store.getState().cart.lines).toMatchObject([{ itemId: 'burger', qty: 1 }]);
});

test('a payment is not sent for someone who has since signed out', async () => {
  const server = serve({ 'POST /checkouts': succeeded });
  store.dispatch(signedOut());
  store.dispatch(signedIn({ token: 'other', user: { ...customer, id: 'other' } }));
  await payForCart();
  expect(server.callsTo('POST /checkouts')).toEqual([]);
  expect(attempt()).toBeNull();
});
