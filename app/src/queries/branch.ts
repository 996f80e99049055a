import { MINUTE, SECOND, type Branch } from '@burger/domain';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchBranch } from '../api/branch';
import { persistedForAll, queryClient } from './client';

export const branchQuery = queryOptions({
  queryKey: ['branch'],
  queryFn: fetchBranch,
  staleTime: MINUTE,
  refetchInterval: MINUTE,
  refetchOnWindowFocus: 'always',
  refetchOnReconnect: 'always',
  ...persistedForAll,
});

export function useBranch(): UseQueryResult<Branch> {
  return useQuery(branchQuery);
}

/** The server's time in its last answer, plus what has passed on the device since. */
function onServerClock(deviceTime: number, branch: Branch | undefined, answeredAt = 0): Date {
  return new Date(branch ? Date.parse(branch.now) + Math.max(0, deviceTime - answeredAt) : deviceTime);
}

/** The server's time at this moment, for event handlers. */
export function serverNow(): Date {
  const state = queryClient.getQueryState(branchQuery.queryKey);
  return onServerClock(Date.now(), state?.data, state?.dataUpdatedAt);
}

/** The server's time, rendering again at the given interval. */
export function useServerNow(tickEvery = 10 * SECOND): Date {
  const { data, dataUpdatedAt } = useBranch();
  const [deviceTime, setDeviceTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), tickEvery);
    return () => clearInterval(timer);
  }, [tickEvery]);
  return onServerClock(deviceTime, data, dataUpdatedAt);
}
