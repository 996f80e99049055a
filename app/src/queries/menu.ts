import { MINUTE, type Menu } from '@burger/domain';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchMenu } from '../api/menu';
import { mediaUrl } from '../api/urls';
import { keepPicture } from '../device/pictures';
import { persistedForAll } from './client';
import { useOnline } from './connection';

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

const listedPictures = ({ offers, items }: Menu): string[] => [
  ...offers.flatMap(({ photoKey }) => (photoKey ? mediaUrl(photoKey, 'detail') : [])),
  ...items.flatMap(({ photoKey }) => (photoKey ? mediaUrl(photoKey, 'list') : [])),
];

/** Stores the menu's pictures one at a time, so that rows never scrolled to have theirs offline too. */
export function useKeptPictures(enabled: boolean): void {
  const urls = useQuery({ ...menuQuery, select: listedPictures }).data;
  const online = useOnline();
  useEffect(() => {
    if (!enabled || !online || !urls) return;
    let wanted = true;
    void (async () => {
      for (const url of urls) if (wanted) await keepPicture(url).catch(() => undefined);
    })();
    return () => void (wanted = false);
  }, [enabled, online, urls]);
}
