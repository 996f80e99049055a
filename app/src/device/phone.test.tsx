import { createTheme } from '@burger/theme';
import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { returnToApp } from '../testing/device';
import { useScreenKeptAwake } from './keepAwake';
import { PhoneMap } from './map/PhoneMap';
import { allowNotifications, areNotificationsBlocked } from './notifications';

test.each([
  ['not yet asked, on iOS', { status: 'undetermined', canAskAgain: true }, false],
  ['not yet asked, on Android 13', { status: 'denied', canAskAgain: true }, false],
  ['refused for good', { status: 'denied', canAskAgain: false }, true],
])('notifications count as blocked only once refused: %s', async (_, permission, blocked) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce(permission);
  expect(await areNotificationsBlocked()).toBe(blocked);
});

test("Android's channel exists before permission is asked for", async () => {
  expect(await allowNotifications('Orders')).toBe(true);
  const [channel] = jest.mocked(Notifications.setNotificationChannelAsync).mock.invocationCallOrder;
  const [request] = jest.mocked(Notifications.requestPermissionsAsync).mock.invocationCallOrder;
  expect(channel).toBeLessThan(request);
});

test('a tap on the map moves the pin, and a tap on a marker does not', () => {
  const onPinMoved = jest.fn();
  const camera = { lat: 24.69, lng: 46.68, spanKm: 4 };
  render(
    <PhoneMap
      label="Map"
      theme={createTheme('light', 'latin', false)}
      camera={camera}
      onPinMoved={onPinMoved}
    />,
  );
  for (const [action, latitude] of [
    ['press', 24.7],
    ['marker-press', 24.69],
  ])
    fireEvent.press(screen.getByLabelText('Map'), {
      nativeEvent: { action, coordinate: { latitude, longitude: 46.68 } },
    });
  expect(onPinMoved.mock.calls).toEqual([[{ lat: 24.7, lng: 46.68 }]]);
});

test('the screen is kept awake again on each return to the app, until the board closes', () => {
  const { unmount } = renderHook(useScreenKeptAwake);
  returnToApp();
  unmount();
  returnToApp();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
