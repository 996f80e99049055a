import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { translators } from '../../locales';
import { openApp } from '../../testing/app';
import { returnToApp } from '../../testing/device';
import { customer } from '../../testing/fixtures';
import { serverEmits } from '../../testing/socket';

const [[, reportFromTheSystem]] = jest.mocked(defineTask).mock.calls;

beforeEach(() => jest.clearAllMocks());

function openRound(status) {
  const address = { label: 'Home', lat: 24.72, lng: 46.67, line: '', building: '', floor: '', notes: '' };
  const order = {
    id: 'o1',
    number: 7,
    fulfilment: 'delivery',
    status,
    address,
    customer,
    giftNote: 'Happy birthday!',
    lines: [{ qty: 2 }],
  };
  return openApp({
    user: { ...customer, role: 'driver' },
    answers: {
      'GET /driver/orders': () => ({ orders: order.status === 'completed' ? [] : [{ ...order }] }),
      'POST /orders/o1/status': ({ body }) => Object.assign(order, body),
      'POST /orders/o1/location': {},
    },
  });
}

test("the phone's location is in use from pickup until delivery, and no longer", async () => {
  const server = await openRound('ready');
  const pickedUp = await screen.findByText('Picked up');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  fireEvent.press(pickedUp);
  await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1));
  const coords = { latitude: 24.7, longitude: 46.68, heading: -1 };
  await reportFromTheSystem({ data: { locations: [{ coords, timestamp: 60_000 }] } });
  await waitFor(() =>
    expect(server.callsTo('POST /orders/o1/location')).toMatchObject([
      { body: { lat: 24.7, lng: 46.68, heading: 0 } },
    ]),
  );

  // The cards take no taps for a moment after a step.
  await waitFor(() => {
    fireEvent.press(screen.getByText('Delivered'));
    fireEvent.press(screen.getByText('Yes, delivered'));
  });
  await waitFor(() => expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1));
  expect(screen.queryByText(/no longer yours/)).toBeNull();
});

test('a driver who has blocked location can still deliver, and is followed once back from Settings', async () => {
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await openRound('out_for_delivery');
  await screen.findByText(/The customer cannot follow you/);
  expect(screen.getByText('Delivered')).toBeTruthy();

  fireEvent.press(screen.getByText(translators.en.t('settings.unblock')));
  expect(openSettings).toHaveBeenCalled();
  returnToApp();
  await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1));
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a driver is told when location is switched off, and when a delivery is taken back', async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);
  const server = await openRound('out_for_delivery');
  await screen.findByText(/The customer cannot follow you/);

  server.answers['GET /driver/orders'] = { orders: [] };
  await serverEmits('order:status', { orderId: 'o1', status: 'cancelled' });
  expect(await screen.findByText(/#7 is no longer yours to deliver/)).toBeTruthy();
});

test("the driver sees a gift's note", async () => {
  await openRound('ready');
  expect(await screen.findByText('Happy birthday!')).toBeVisible();
});
