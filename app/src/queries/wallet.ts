import type { Wallet } from '@burger/domain';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { fetchWallet } from '../api/wallet';
import { persisted } from './client';
import { useRefreshOn } from './socket';

export const walletKey = ['wallet'];

/** The balance and the stamp card, with the entries of every page fetched so far. */
export function useWallet(): UseInfiniteQueryResult<Wallet> {
  useRefreshOn('wallet:changed', walletKey);
  return useInfiniteQuery({
    queryKey: walletKey,
    queryFn: ({ pageParam }) => fetchWallet(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) =>
      pages.reduce((wallet, page) => ({
        ...wallet,
        transactions: [...wallet.transactions, ...page.transactions],
      })),
    ...persisted,
  });
}
