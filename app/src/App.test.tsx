import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { clearInitialURL } from 'expo-linking';
import { addNetworkStateListener } from 'expo-network';
import * as Notifications from 'expo-notifications';
import { joinOrderRoom } from './api/socket';
import { storage } from './device/storage';
import { persisted, queryClient } from './queries/client';
import { openApp, restartApp } from './testing/app';
import { keychain } from './testing/device';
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
  expect(currentSocket().connected).toBe(false);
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
  await screen.findByText(/You are offline/);

  Object.assign(server.answers, working);
  await act(async () => jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected: true }));
  await waitFor(() => expect(screen.queryByText(/You are offline/)).toBeNull());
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
