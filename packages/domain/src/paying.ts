import type { ErrorCode } from './errors';
import { limits } from './limits';
import type { Payment, Refund, Takings } from './schemas';
import { cardMethods, type CheckoutPurpose, type Fulfilment, type PaymentMethod } from './vocabulary';

export const isCardMethod = (method: PaymentMethod): boolean => cardMethods.some((card) => card === method);

export type Bill = { purpose: CheckoutPurpose; amount: number; fulfilment?: Fulfilment };

/** Why this method cannot pay this bill, if it can't. The balance's size is checked where it is spent. */
export function methodProblem(
  method: PaymentMethod,
  { purpose, amount, fulfilment }: Bill,
): ErrorCode | null {
  if (isCardMethod(method)) return amount < limits.smallestCardAmount ? 'card_amount_too_small' : null;
  if (method === 'balance') return purpose === 'topup' ? 'method_not_allowed' : null;
  if (purpose !== 'cart') return 'method_not_allowed';
  return fulfilment === 'delivery' ? 'cash_pickup_only' : null;
}

export const refundableAmount = ({
  status,
  amount,
  refunded,
}: Pick<Payment, 'status' | 'amount' | 'refunded'>): number =>
  status === 'captured' ? amount - refunded : 0;

export const isStillOwed = ({ status, replacedById }: Pick<Refund, 'status' | 'replacedById'>): boolean =>
  status === 'failed' && !replacedById;

export const netOf = (tally: Takings['methods'][number]): number =>
  tally.taken - tally.refundedToOriginal - tally.refundedToBalance + tally.takenFromBalance;

/** The processor takes one refund per card payment, of at least 1 SAR. */
export const canRefundToOriginal = (
  { id, method }: Pick<Payment, 'id' | 'method'>,
  refunds: readonly Pick<Refund, 'paymentId' | 'to' | 'status'>[],
  amount: number,
): boolean =>
  !isCardMethod(method) ||
  (amount >= limits.smallestCardAmount &&
    !refunds.some(
      (refund) => refund.paymentId === id && refund.to === 'original' && refund.status !== 'failed',
    ));
