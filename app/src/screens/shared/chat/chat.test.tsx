import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addNotificationResponseReceivedListener, scheduleNotificationAsync } from 'expo-notifications';
import { openApp, restartApp } from '../../../testing/app';
import { timesOut } from '../../../testing/server';
import { serverEmits } from '../../../testing/socket';

const reply = {
  id: 'm1',
  orderId: 'o1',
  senderId: 'staff',
  fromStaff: true,
  body: 'Which car?',
  photoKey: null,
  createdAt: '2027-01-06T16:00:00.000Z',
  readAt: null,
};
const answers = {
  'GET /orders/o1/messages': { messages: [], nextCursor: null },
  'POST /orders/o1/messages': reply,
};
const link = 'burger://orders/o1/chat';

beforeEach(() => jest.mocked(scheduleNotificationAsync).mockClear());

test('a reply is announced for any chat but the open one, whose unsent text survives a restart', async () => {
  const { callsTo } = await openApp({ answers, link });
  fireEvent.changeText(await screen.findByLabelText('Message'), 'The orange\none');
  await serverEmits('chat:message', reply);
  await serverEmits('chat:message', { ...reply, orderId: 'o2' });
  expect(jest.mocked(scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ content: { body: 'Which car?', data: { orderId: 'o2' } } }],
  ]);

  await restartApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Send' }));
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
  expect(callsTo('POST /orders/o1/messages')).toMatchObject([{ body: { body: 'The orange\none' } }]);
});

test("a tap on a reply's system notification opens the chat", async () => {
  await openApp({ answers });
  await serverEmits('chat:message', reply);
  const [request] = jest.mocked(scheduleNotificationAsync).mock.lastCall;
  const [tap] = jest.mocked(addNotificationResponseReceivedListener).mock.lastCall;
  await act(async () => tap({ notification: { request } }));
  expect(await screen.findByLabelText('Message')).toBeVisible();
});

test('with notifications off, a reply raises no notice', async () => {
  await openApp({ answers, link, saved: { settings: { notifications: false } } });
  await screen.findByLabelText('Message');
  await serverEmits('chat:message', { ...reply, orderId: 'o2' });
  expect(screen.queryByText('Which car?')).toBeNull();
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a message whose answer was lost goes again under the same key, also after a restart', async () => {
  const route = 'POST /orders/o1/messages';
  const { callsTo } = await openApp({ answers: { ...answers, [route]: timesOut }, link });
  fireEvent.changeText(await screen.findByLabelText('Message'), 'At the gate');
  for (const sends of [1, 2]) {
    fireEvent.press(await screen.findByRole('button', { name: 'Send' }));
    await waitFor(() => expect(callsTo(route)).toHaveLength(sends));
    await restartApp();
  }
  const [first, second] = callsTo(route).map(({ headers }) => headers['Idempotency-Key']);
  expect([first, second]).toEqual([expect.any(String), first]);
});
