import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { translators } from '../../locales';
import { openApp } from '../../testing/app';
import { branch, customer } from '../../testing/fixtures';

const openBoard = (answers, link?: string) =>
  openApp({
    user: { ...customer, name: 'Fahad', role: 'staff' },
    link,
    answers: { 'GET /staff/queue': { orders: [] }, ...answers },
  });

const share = (id, amount) => ({
  id,
  participantId: id,
  method: 'balance',
  status: 'captured',
  amount,
  refunded: 0,
});

/** Omar ate, and the host, Sara, paid only for the delivery. */
const groupOrder = {
  id: 'o1',
  number: 7,
  groupId: 'g1',
  fulfilment: 'delivery',
  status: 'completed',
  customer,
  createdAt: branch.now,
  subtotal: 2500,
  discount: 0,
  rewardDiscount: 0,
  deliveryFee: 900,
  total: 3400,
  vat: 443,
  lines: [
    {
      id: 'l1',
      participantId: 'guest',
      person: { id: 'u2', name: 'Omar' },
      nameEn: 'Classic Burger',
      qty: 1,
      unitPrice: 2500,
      lineTotal: 2500,
      options: [],
    },
  ],
  payments: [share('host', 900), share('guest', 2500)],
  refunds: [],
  timeline: [],
};

test("a group's refund names its payer, and a double tap sends one key", async () => {
  const refund = { id: 'r1', paymentId: 'guest', amount: 2500, to: 'balance', status: 'succeeded' };
  const server = await openBoard(
    { 'GET /orders/o1': groupOrder, 'POST /orders/o1/refunds': refund },
    'burger://staff/orders/o1',
  );
  async function refundWithDoubleTap(name: string, confirmation: string) {
    fireEvent.press(await screen.findByLabelText(`Refund ${name}`));
    expect(screen.getByText(`From the share that ${name} paid`)).toBeTruthy();
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Late');
    const confirm = screen.getByText(confirmation);
    await act(async () => {
      fireEvent.press(confirm);
      fireEvent.press(confirm);
    });
    await waitFor(() => expect(screen.queryByLabelText('Reason')).toBeNull());
  }
  await refundWithDoubleTap('Omar', 'Refund 25 SAR');
  await refundWithDoubleTap('Sara', 'Refund 9 SAR');

  const sent = server.callsTo('POST /orders/o1/refunds');
  expect(sent.map(({ body }) => body.paymentId)).toEqual(['guest', 'guest', 'host', 'host']);
  const [first, repeat, next] = sent.map(({ headers }) => headers['Idempotency-Key']);
  expect(repeat).toBe(first);
  expect(next).not.toBe(first);
});

test('a ticket left from an earlier shift shows its date in place of its minutes', async () => {
  const leftOver = { ...groupOrder, status: 'ready', createdAt: '2027-01-04T16:00:00.000Z' };
  await openBoard({ 'GET /staff/queue': { orders: [leftOver] } });
  expect(await screen.findByText(/^4 Jan 2027/)).toBeTruthy();
  expect(screen.queryByText(/^Waiting/)).toBeNull();
});

test("a new branch's queue leads to its set-up, where only a moved pin counts as set", async () => {
  const fresh = { ...branch, isSetUp: false, isPaused: true };
  const server = await openBoard({
    'GET /branch': fresh,
    'PATCH /staff/branch': fresh,
    'GET /places': { places: [{ nameEn: 'Al Wurud', lat: 24.75, lng: 46.65, approximate: true }] },
  });
  await screen.findByText(translators.en.t('errors.branch_not_set_up'));
  fireEvent.press(screen.getByRole('button', { name: 'Branch' }));

  fireEvent.changeText(await screen.findByLabelText('Delivery radius'), '5');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Saved');
  fireEvent.changeText(screen.getByLabelText(/coordinates/), 'Wurud');
  fireEvent.press(await screen.findByText(/Al Wurud/));
  fireEvent.press(screen.getByText('Save'));

  await waitFor(() => expect(server.callsTo('PATCH /staff/branch')).toHaveLength(2));
  const [unmoved, moved] = server.callsTo('PATCH /staff/branch').map(({ body }) => body);
  expect(unmoved).toMatchObject({ deliveryRadiusKm: 5 });
  expect(unmoved).not.toHaveProperty('lat');
  expect(moved).toMatchObject({ lat: 24.75, lng: 46.65 });
});
