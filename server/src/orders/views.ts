import { currentEta, isActive, type Order, type Person } from '@burger/domain';
import { asPerson, findAccounts } from '../accounts/service';
import { refundsOfPayments } from '../payments/refunds';
import { paymentsOfOrders } from '../payments/service';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { groupBy } from '../platform/group-by';
import { preparedFindAll } from '../platform/database/prepared';
import { findOrders, type OrderRow, partIn, reachOrder, type Reader } from './records';
import { orderLines, orderMoves, ratings } from './tables';

const selectLines = preparedFindAll(orderLines, orderLines.orderId, orderLines.position);
const selectMoves = preparedFindAll(orderMoves, orderMoves.orderId, orderMoves.seq);
const selectRatings = preparedFindAll(ratings, ratings.orderId);

const byOrder = <Row extends { orderId: string | null }>(rows: Row[]): ((orderId: string) => Row[]) =>
  groupBy(rows, ({ orderId }) => orderId);

/** Each person sees their own payments. Customer and driver see each other's details only while the order is under way. */
function hideFrom(reader: Reader, row: OrderRow, payerIds: Map<string, string>, order: Order): Order {
  const part = partIn(row, reader);
  if (part === 'staff') return order;

  const payments = order.payments.filter(({ id }) => payerIds.get(id) === reader.id);
  const refunds = order.refunds
    .filter(({ paymentId }) => payerIds.get(paymentId) === reader.id)
    .map((refund) => ({ ...refund, reason: '' }));
  const own = { ...order, payments, refunds, driver: isActive(order.status) ? order.driver : null };
  if (row.userId === reader.id) return own;
  if (part === 'driver' && isActive(order.status)) return own;
  return {
    ...own,
    customer: null,
    addressId: null,
    address: null,
    recipientName: null,
    recipientPhone: null,
    giftNote: null,
    rating: null,
  };
}

/** Leaves out any order that the reader has no part in. */
export async function showOrders(ctx: Context, reader: Reader, all: OrderRow[]): Promise<Order[]> {
  const rows = all.filter((row) => partIn(row, reader));
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const [lines, moves, rated, payments, accounts] = await Promise.all([
    selectLines(ctx, ids),
    selectMoves(ctx, ids),
    selectRatings(ctx, ids),
    paymentsOfOrders(ctx, ids),
    findAccounts(
      ctx,
      rows.flatMap(({ userId, guestIds, driverId }) => [userId, ...guestIds, driverId]),
    ),
  ]);
  const refunds = await refundsOfPayments(
    ctx,
    payments.map(({ id }) => id),
  );
  const person = (id: string | null): Person | null => {
    const account = accounts.get(id ?? '');
    return account && !account.deletedAt ? asPerson(account) : null;
  };

  const payerIds = new Map(payments.map(({ id, userId }) => [id, userId]));

  const linesOf = byOrder(lines);
  const movesOf = byOrder(moves);
  const ratingsOf = byOrder(rated);
  const paymentsOf = byOrder(payments);

  return rows.map((row) => {
    const paid = paymentsOf(row.id);

    return hideFrom(reader, row, payerIds, {
      ...row,
      customer: person(row.userId),
      driver: person(row.driverId),
      eta: currentEta(row.promisedAt, row.status, ctx.clock.now()),
      lines: linesOf(row.id).map((line) => ({
        ...line,
        id: `${row.id}:${line.position}`,
        optionIds: line.options.map(({ id }) => id),
        nameSnapshot: reader.locale === 'ar' ? line.nameAr : line.nameEn,
        person: person(line.personId),
      })),
      payments: paid,
      refunds: refunds.filter(({ paymentId }) => paid.some(({ id }) => id === paymentId)),
      timeline: [{ status: 'placed', at: row.createdAt, byId: row.userId }, ...movesOf(row.id)],
      rating: ratingsOf(row.id)[0] ?? null,
    });
  });
}

export const showOrdersById = async (ctx: Context, reader: Reader, ids: string[]): Promise<Order[]> =>
  showOrders(ctx, reader, await findOrders(ctx, ids));

export async function showOrder(ctx: Context, reader: Reader, id: string): Promise<Order> {
  const { order } = await reachOrder(ctx, reader, id);
  return found((await showOrders(ctx, reader, [order]))[0]);
}
