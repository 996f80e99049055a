import type { Bill, PaymentConfig } from '@burger/domain';
import { useState } from 'react';
import { useBranch } from '../../../queries/branch';
import { useHasApplePay, useSavedCards } from '../../../queries/payments';
import { useWallet } from '../../../queries/wallet';
import { useAppSelector } from '../../../store';
import { usualWay, waysToPay, type Way } from './ways';

export type Ways = {
  all: Way[];
  chosen: Way | undefined;
  choose: (id: string) => void;
  balance: number;
  loading: boolean;
  /** Set while the saved cards or the balance could not be loaded. */
  retry?: () => void;
};

export function useWays(bill: Bill, { methods }: PaymentConfig): Ways {
  const cards = useSavedCards();
  const wallet = useWallet();
  const hasApplePay = useHasApplePay();
  const demo = useBranch().data?.demo;
  const lastMethod = useAppSelector((state) => state.settings.lastPaymentMethod);
  const lastCardId = useAppSelector((state) => state.payment.lastCardId);
  const [chosenId, choose] = useState<string>();
  const balance = wallet.data?.balanceHalalas ?? 0;
  const all = waysToPay(bill, {
    methods,
    balance,
    cards: cards.data ?? [],
    hasApplePay: demo || hasApplePay.data === true,
  });
  // A choice that stops working is never swapped for another, which the customer could pay with unawares.
  const chosen = chosenId
    ? all.find(({ id, problem }) => id === chosenId && !problem)
    : usualWay(all, lastMethod, lastCardId);
  const missing = [cards, wallet, hasApplePay].filter(({ data }) => data === undefined);
  const retry = (): void => missing.forEach(({ refetch }) => void refetch());
  return {
    all,
    chosen,
    choose,
    balance,
    loading: missing.some(({ isFetched }) => !isFetched),
    retry: missing.length > 0 ? retry : undefined,
  };
}
