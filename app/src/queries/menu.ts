import { MINUTE, type Menu } from '@burger/domain';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchMenu } from '../api/menu';
import { persistedForAll } from './client';

export const menuQuery = queryOptions({
  queryKey: ['menu'],
  queryFn: fetchMenu,
  staleTime: MINUTE,
  // Offers start and end, and sold-out marks lapse, without an event.
  refetchInterval: MINUTE,
  refetchOnWindowFocus: 'always',
  refetchOnReconnect: 'always',
  ...persistedForAll,
});

export function useMenu(): UseQueryResult<Menu> {
  return useQuery(menuQuery);
}
