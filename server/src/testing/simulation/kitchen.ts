import { sendCopies } from './paying';
import type { World } from './world';

/** Takes an order to its planned end, with refunds sent at the worst moment. */
export async function finishOrder(world: World, customer, orderId: string, { ending, refundTo }) {
  const { staff, dashboard } = world;
  const path = `/orders/${orderId}`;
  const { payments } = (await staff.get(path)).body;
  const [first] = payments;

  const move = (status: string, more = {}) => staff.post(`${path}/status`, { status, ...more });
  const refund = (payment = first, amount = 1500) =>
    payment && sendCopies(staff, `${path}/refunds`, { amount, to: refundTo, paymentId: payment.id }, 2);
  async function complete() {
    for (const status of ['accepted', 'preparing', 'ready', 'completed']) await move(status);
  }

  const endings = {
    completed: complete,
    async 'completed, then refunded'() {
      await complete();
      await Promise.all(payments.map((payment) => refund(payment, payment.amount)));
    },
    cancelled: () =>
      Promise.all([customer.post(`${path}/status`, { status: 'cancelled' }), move('accepted'), refund()]),
    rejected: () => Promise.all([move('rejected', { rejectReason: 'Busy', refundTo }), refund()]),
    refunded: () => Promise.all([refund(), refund(), refund(), complete()]),
    'refunded in the dashboard': () =>
      Promise.all([
        first?.providerRef && dashboard.refund(first.id, 500).catch(() => {}),
        refund(),
        complete(),
      ]),
    ignored() {},
  };
  await endings[ending]();
}
