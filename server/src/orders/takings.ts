import { fromRiyadhTime, paymentMethods, shiftAt, sum, type Takings } from '@burger/domain';
import { findAccounts } from '../accounts/service';
import { branchSettings } from '../branch/service';
import { cashOwed, paymentsTaken, refundsMadeOrUnfinished } from '../payments/reports';
import type { PaymentRow } from '../payments/service';
import type { Context } from '../platform/context';
import { findOrders } from './records';

const isForFood = ({ orderId, participantId }: PaymentRow): boolean =>
  orderId !== null || participantId !== null;

const totalOf = (records: { amount: number }[]): number => sum(records.map(({ amount }) => amount));

/** Without a date, the shift that opened last. */
export async function takingsOf(ctx: Context, date?: string): Promise<Takings> {
  const branch = await branchSettings(ctx);
  const shift = shiftAt(branch, date ? fromRiyadhTime(date, branch.openTime) : ctx.clock.now());
  const period = { from: shift.opensAt.toISOString(), to: shift.nextOpensAt.toISOString() };
  const [taken, owed, made] = await Promise.all([
    paymentsTaken(ctx, period),
    cashOwed(ctx),
    refundsMadeOrUnfinished(ctx, period),
  ]);
  const staff = await findAccounts(
    ctx,
    made.map(({ refund }) => refund.byId),
  );
  const refundedOrders = await findOrders(
    ctx,
    made.flatMap(({ payment }) => payment.orderId ?? []),
  );

  const refunds = made.map(({ refund, payment: { method, orderId } }) => ({
    ...refund,
    method,
    orderId,
    orderNumber: refundedOrders.find(({ id }) => id === orderId)?.number ?? null,
    byName: staff.get(refund.byId ?? '')?.name ?? null,
  }));
  const inShift = ({ createdAt }: { createdAt: string }): boolean =>
    period.from <= createdAt && createdAt < period.to;
  const forFood = new Set(made.filter(({ payment }) => isForFood(payment)).map(({ refund }) => refund.id));
  const counted = refunds.filter(
    (refund) => forFood.has(refund.id) && refund.status !== 'failed' && inShift(refund),
  );
  const methods = paymentMethods.map((method) => {
    const paid = taken.filter((payment) => isForFood(payment) && payment.method === method);
    const refundedTo = (target: string): number =>
      totalOf(counted.filter((refund) => refund.method === method && refund.to === target));
    return {
      method,
      count: paid.length,
      taken: totalOf(paid),
      refundedToOriginal: refundedTo('original'),
      refundedToBalance: refundedTo('balance'),
    };
  });
  const reversed = new Set(
    refunds.filter(({ cause }) => cause === 'reversal').map(({ paymentId }) => paymentId),
  );
  const topUps = taken.filter((payment) => !isForFood(payment) && !reversed.has(payment.id));
  const cash = methods.filter(({ method }) => method === 'cash');

  return {
    date: shift.date,
    ...period,
    methods,
    topUps: { count: topUps.length, taken: totalOf(topUps) },
    cashInTill: sum(cash.map((tally) => tally.taken - tally.refundedToOriginal)),
    cashToCollect: totalOf(owed.filter(inShift)),
    refunds,
  };
}
