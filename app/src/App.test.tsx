import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { clearInitialURL } from 'expo-linking';
import { addNetworkStateListener } from 'expo-network';
import * as Notifications from 'expo-notifications';
import { joinOrderRoom } from './api/socket';
import { storage } from './device/storage';
import { translators } from './locales';
import { persisted, queryClient } from './queries/client';
import { signOut } from './queries/me';
import { store } from './store';
import { openApp, restartApp } from './testing/app';
import { keychain, returnToApp } from './testing/device';
import { customer } from './testing/fixtures';
import { refuse, unreachable } from './testing/server';
import { currentSocket, serverEmits } from './testing/socket';

const connected = () => waitFor(() => expect(currentSocket()?.connected).toBe(true));

test('a 401 signs out, and leaves nothing of the account on the device', async () => {
  const server = await openApp();
  await connected();
  await queryClient.prefetchQuery({ queryKey: ['private'], queryFn: () => 'her history', ...persisted });
  await waitFor(async () => expect(await storage.getItem('queries')).toContain('her history'));

  server.answers['GET /me'] = refuse(401, 'unauthorised');
  await serverEmits('wallet:changed');

  await screen.findByLabelText('Mobile number');
  await waitFor(async () => expect(await storage.getItem('queries')).not.toContain('her history'));
  expect(queryClient.getQueryData(['private'])).toBeUndefined();
  expect(queryClient.getQueryData(['menu'])).toBeDefined();
  expect(keychain.size).toBe(0);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(currentSocket().connected).toBe(false);
});

test('an answer that arrives after a sign-out changes nothing', async () => {
  await openApp();
  const onSuccess = jest.fn();
  const save = queryClient
    .getMutationCache()
    .build(queryClient, { mutationFn: async () => signOut(), onSuccess });
  await expect(save.execute(undefined)).rejects.toMatchObject({ code: 'unauthorised' });
  expect(onSuccess).not.toHaveBeenCalled();
});

test('drafts that have lost their sign-in are not left for the next one', async () => {
  await openApp({ user: null, saved: { drafts: { order: { text: 'Ring twice' } } } });
  await waitFor(async () => expect(await storage.getItem('drafts')).toBe('{}'));
});

test('a payment saved without its quantities is followed to its end, and empties the cart', async () => {
  const attempt = { key: 'key', userId: customer.id, target: { purpose: 'cart' }, status: 'pending' };
  const line = { key: 'line', itemId: 'burger', qty: 1, optionIds: [], options: [], lineTotal: 2500 };
  await openApp({
    saved: { payment: { attempt }, cart: { ownerId: customer.id, lines: [line] } },
    answers: {
      'POST /checkouts/resolve': { checkout: { id: 'checkout', status: 'succeeded', orderId: 'order' } },
    },
  });
  await screen.findByText(translators.en.t('checkout.placed'));
  expect(store.getState().cart.lines).toEqual([]);
});

test('Arabic reloads the app once, even where the direction does not take', async () => {
  await openApp({ user: null });
  fireEvent.press(await screen.findByRole('button', { name: 'العربية' }));
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));

  await restartApp();
  await screen.findByLabelText('رقم الجوال');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('an unreachable server shows the banner, which goes when it answers again', async () => {
  const server = await openApp({ link: 'burger://favourites' });
  await connected();
  const working = { ...server.answers };
  for (const route of ['GET /menu', 'GET /health']) server.answers[route] = unreachable;
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await serverEmits('menu:changed');
  await screen.findByText(/^Offline/);

  Object.assign(server.answers, working);
  await act(async () => jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected: true }));
  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
});

test('a reconnection rejoins the rooms and refetches', async () => {
  const server = await openApp();
  await connected();
  const leave = joinOrderRoom('order');
  await act(async () => currentSocket().disconnect());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  currentSocket().emit.mockClear();
  const fetches = server.callsTo('GET /menu').length;

  await act(async () => currentSocket().connect());
  expect(currentSocket().emit).toHaveBeenCalledWith('order:join', { orderId: 'order' }, expect.any(Function));
  await waitFor(() => expect(server.callsTo('GET /menu').length).toBeGreaterThan(fetches));
  leave();
});

test('the notification that starts the app opens its order, as does one tapped later', async () => {
  const tapOn = (orderId) => ({ notification: { request: { content: { data: { orderId } } } } });
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(tapOn('first'));
  const log = jest.spyOn(console, 'info').mockImplementation();
  const server = await openApp({ answers: { 'GET /orders/second': { status: 'ready', eta: null } } });
  await waitFor(() => expect(server.callsTo('GET /orders/first')).not.toEqual([]));

  await connected();
  await serverEmits('push', { orderId: 'second', status: 'ready', title: 'Order #2', body: 'Ready.' });
  await waitFor(() =>
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'status:second',
      content: { title: 'Order #2', body: 'Ready.', data: { orderId: 'second' } },
      trigger: { channelId: 'orders' },
    }),
  );

  expect(log).toHaveBeenCalledWith('push', 'second', 'ready');

  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall[0](tapOn('third'));
  await waitFor(() => expect(server.callsTo('GET /orders/third')).not.toEqual([]));
});

test('a link is forgotten once followed, so that a change of language does not open it again', async () => {
  await openApp({ link: 'burger://settings' });
  const back = await screen.findByRole('button', { name: 'Back' });
  jest.mocked(clearInitialURL).mockClear();
  fireEvent.press(back);
  await waitFor(() => expect(clearInitialURL).toHaveBeenCalled());
});

test('a reminder is dropped once its order is found to have ended while the app was away', async () => {
  await openApp({ answers: { 'GET /orders/gone': { status: 'cancelled', eta: null } } });
  await connected();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  jest
    .mocked(Notifications.getAllScheduledNotificationsAsync)
    .mockResolvedValueOnce([{ identifier: 'eta:gone' }]);
  await returnToApp();
  await waitFor(() =>
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('eta:gone'),
  );
});
