import type { Wallet } from '@burger/domain';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { fetchWallet } from '../api/wallet';
import { persisted, paged } from './client';
import { useRefreshOn } from './socket';

const walletKey = ['wallet'];

/** The balance and the stamp card, with the entries of every page fetched so far. */
export function useWallet(): UseInfiniteQueryResult<Wallet> {
  useRefreshOn('wallet:changed', walletKey);
  return useInfiniteQuery({
    queryKey: walletKey,
    queryFn: ({ pageParam }) => fetchWallet(pageParam),
    ...paged,
    select: ({ pages }) =>
      pages.reduce((wallet, page) => ({
        ...wallet,
        transactions: [...wallet.transactions, ...page.transactions],
      })),
    ...persisted,
  });
}
