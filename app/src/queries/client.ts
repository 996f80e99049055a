import { MutationCache, QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { ApiError } from '../api/errors';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { persist?: boolean; shared?: boolean };
  }
}

export type Mutation<Input, Answer = unknown> = UseMutationResult<Answer, ApiError, Input>;

/** Spread into an infinite query's options for a list that the server pages by cursor. */
export const paged = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

/** Spread into a query's options to keep its data on the device for offline use. */
export const persisted = { meta: { persist: true }, gcTime: Infinity };

/** The same, for data that is nobody's own and so stays after a sign-out. */
export const persistedForAll = { meta: { persist: true, shared: true }, gcTime: Infinity };

// A change of account empties this cache. An answer that comes later must not reach the next account's data.
const mutationCache: MutationCache = new MutationCache({
  onSuccess(_answer, _input, _context, mutation) {
    if (!mutationCache.getAll().some((kept) => kept === mutation)) throw new ApiError('unauthorised');
  },
});

// With 'always', a call made offline fails at once and says so, instead of waiting unseen in a queue.
export const queryClient = new QueryClient({
  mutationCache,
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.code === 'server_error',
    },
    mutations: { networkMode: 'always' },
  },
});
