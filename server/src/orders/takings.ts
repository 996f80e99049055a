import { paymentMethods, sum, type Takings } from '@burger/domain';
import { findAccounts } from '../accounts/service';
import { shiftPeriod } from '../branch/openings';
import { branchSettings } from '../branch/service';
import { cashOwed, paymentsTaken, refundsMadeOrUnfinished } from '../payments/reports';
import type { PaymentRow } from '../payments/service';
import type { Context } from '../platform/context';
import { takenBackBy, topUpsAmong } from '../wallet/service';
import { findOrders } from './records';

const isForFood = ({ orderId, participantId }: PaymentRow): boolean =>
  orderId !== null || participantId !== null;

const totalOf = (records: { amount: number }[]): number => sum(records.map(({ amount }) => amount));

/** Without a date, the shift that opened last. */
export async function takingsOf(ctx: Context, date?: string): Promise<Takings> {
  const period = await shiftPeriod(ctx, await branchSettings(ctx), date);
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
  const counted = refunds.filter((refund) => refund.status !== 'failed' && inShift(refund));
  const takenBack = await takenBackBy(ctx, [...forFood]);
  const methods = paymentMethods.map((method) => {
    const paid = taken.filter((payment) => isForFood(payment) && payment.method === method);
    const refunded = counted.filter((refund) => forFood.has(refund.id) && refund.method === method);
    const refundedTo = (target: string): number => totalOf(refunded.filter(({ to }) => to === target));
    return {
      method,
      count: paid.length,
      taken: totalOf(paid),
      refundedToOriginal: refundedTo('original'),
      refundedToBalance: refundedTo('balance'),
      takenFromBalance: sum(refunded.map(({ id }) => takenBack.get(id) ?? 0)),
    };
  });
  const credited = await topUpsAmong(ctx, [
    ...taken.map(({ id }) => id),
    ...counted.map(({ paymentId }) => paymentId),
  ]);
  const topUps = taken.filter(({ id }) => credited.has(id));
  const topUpRefunds = counted.filter(({ paymentId }) => credited.has(paymentId));
  const cash = methods.filter(({ method }) => method === 'cash');

  return {
    ...period,
    methods,
    topUps: { count: topUps.length, taken: totalOf(topUps), refunded: totalOf(topUpRefunds) },
    cashInTill: sum(cash.map((tally) => tally.taken - tally.refundedToOriginal)),
    cashToCollect: totalOf(owed.filter(inShift)),
    refunds,
  };
}
