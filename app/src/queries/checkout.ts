import { SECOND, type Checkout } from '@burger/domain';
import { nanoid } from '@reduxjs/toolkit';
import { useMutation, useQuery } from '@tanstack/react-query';
import { ApiError } from '../api/errors';
import { cancelCheckout, fetchCheckout, resolveKey, startCheckout, type PayRequest } from '../api/payments';
import { store, useAppSelector } from '../store';
import { cartCleared, cartPaid } from '../store/cart';
import { attemptChanged, outcomeSeen, type Attempt, type PayTarget, type Progress } from '../store/payment';
import { storeSaved } from '../store/persistence';
import { queryClient, type Mutation } from './client';

// Plain calls, not mutations, so that no cache ever holds a card's details.
export { bankReturnUrl, tokeniseCard, validateMerchant } from '../api/processor';

/** Asking about a key closes it, so nobody asks while its request is still on its way. */
let sending: Promise<unknown> = Promise.resolve();

const currentAttempt = (): Attempt | null => store.getState().payment.attempt;

export const useAttempt = (): Attempt | null => useAppSelector((state) => state.payment.attempt);

const progressOf = ({ id, status, orderId, actionUrl, failureCode }: Checkout): Progress => ({
  id,
  status,
  orderId,
  actionUrl,
  failure: failureCode,
});

/** The first final answer stands, however late the others come. */
function record(key: string, progress: Progress): void {
  const attempt = currentAttempt();
  if (attempt?.key !== key || attempt.status !== 'pending') return;
  if (progress.status === 'succeeded' && attempt.target.purpose === 'cart')
    store.dispatch(attempt.quantities ? cartPaid(attempt.quantities) : cartCleared());
  store.dispatch(attemptChanged({ ...attempt, ...progress }));
  if (progress.status !== 'pending') void queryClient.invalidateQueries();
}

async function send(key: string, request: PayRequest): Promise<void> {
  await storeSaved();
  try {
    record(key, progressOf(await startCheckout(key, request)));
  } catch (error) {
    // After anything but a refusal the money may have moved, so the attempt stays pending.
    if (error instanceof ApiError && error.isRefusal) record(key, { status: 'failed', failure: error.code });
  }
}

function targetOf(request: PayRequest): PayTarget {
  if ('groupId' in request) return { purpose: 'share', groupId: request.groupId };
  return 'cart' in request ? { purpose: 'cart' } : { purpose: 'topup', amount: request.amount };
}

/** Pays once, unless an earlier payment is still unanswered or the payer has signed out since the tap. */
export async function pay(userId: string, request: PayRequest): Promise<void> {
  const { session, cart } = store.getState();
  if (session.user?.id !== userId || currentAttempt()?.status === 'pending') return;
  const key = nanoid();
  const quantities = Object.fromEntries(cart.lines.map((line) => [line.key, line.qty]));

  store.dispatch(attemptChanged({ key, userId, target: targetOf(request), quantities, status: 'pending' }));
  sending = send(key, request);
  await sending;
}

/** Runs the bank's check of a card to be saved. An app that is closed meanwhile reopens on "not completed". */
export async function whileVerifying<T>(userId: string, request: PayRequest, check: Promise<T>): Promise<T> {
  if (currentAttempt()?.status !== 'pending') {
    const unfinished = { status: 'failed', failure: 'challenge_cancelled' } as const;
    store.dispatch(attemptChanged({ key: nanoid(), userId, target: targetOf(request), ...unfinished }));
  }
  return check.finally(() => store.dispatch(outcomeSeen()));
}

/** Waits for the pending attempt's end, which after a lost answer comes from a later poll. */
export function succeedsWithin(ms: number): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, ms);
    const unsubscribe = store.subscribe(() => currentAttempt()?.status !== 'pending' && finish());
    function finish(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(currentAttempt()?.status === 'succeeded');
    }
  });
}

async function fetchProgress({ id, key }: Attempt): Promise<Progress> {
  try {
    const checkout = await (id ? fetchCheckout(id) : resolveKey(key));
    return checkout ? progressOf(checkout) : { status: 'failed', failure: 'payment_not_sent' };
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
    // A server restored from a backup has lost it, and waiting would block every later payment.
    return { status: 'failed', failure: 'payment_unknown' };
  }
}

async function ask(): Promise<null> {
  await sending;
  const attempt = currentAttempt();
  if (attempt?.status === 'pending') record(attempt.key, await fetchProgress(attempt));
  return null;
}

/** Asks now, rather than at the next poll. */
export const askAgain = (): void => void queryClient.invalidateQueries({ queryKey: ['attempt'] });

/** Keeps asking what became of a pending attempt, also one from before a restart. */
export function useFollowAttempt(): void {
  const attempt = useAttempt();
  useQuery({
    queryKey: ['attempt', attempt?.key],
    queryFn: ask,
    enabled: attempt?.status === 'pending',
    refetchInterval: 1.5 * SECOND,
    gcTime: 0,
  });
}

/** The answer may be a success: money that has already arrived wins. */
export function useCancelAttempt(key: string): Mutation<string, Checkout> {
  return useMutation({
    mutationFn: cancelCheckout,
    onSuccess: (checkout) => record(key, progressOf(checkout)),
  });
}
