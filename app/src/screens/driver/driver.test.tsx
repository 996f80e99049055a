import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { openApp } from '../../testing/app';
import { customer } from '../../testing/fixtures';

const [[, reportFromTheSystem]] = jest.mocked(defineTask).mock.calls;

function openRound(status) {
  const address = { label: 'Home', lat: 24.72, lng: 46.67, line: '', building: '', floor: '', notes: '' };
  const order = {
    id: 'o1',
    number: 7,
    fulfilment: 'delivery',
    status,
    address,
    customer,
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

  fireEvent.press(screen.getByText('Delivered'));
  fireEvent.press(await screen.findByText('Yes, delivered'));
  await waitFor(() => expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1));
});

test('a driver who refuses location is told, and can still deliver', async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: false });
  await openRound('out_for_delivery');
  expect(await screen.findByText(/The customer cannot follow you/)).toBeTruthy();
  expect(screen.getByText('Delivered')).toBeTruthy();
});
