import { MINUTE, type Favourites } from '@burger/domain';
import { queryOptions, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { changeFavourite, fetchFavourites, type FavouriteChange } from '../api/favourites';
import { persisted, queryClient, type Mutation } from './client';

const favouritesQuery = queryOptions({
  queryKey: ['favourites'],
  queryFn: fetchFavourites,
  staleTime: MINUTE,
  ...persisted,
});

export function useFavourites(): UseQueryResult<Favourites> {
  return useQuery(favouritesQuery);
}

export function useChangeFavourite(): Mutation<FavouriteChange, Favourites> {
  return useMutation({
    mutationFn: changeFavourite,
    // One at a time, so that the last tap is the one that stays.
    scope: { id: 'favourites' },
    onSuccess: async (favourites) => {
      await queryClient.cancelQueries(favouritesQuery);
      queryClient.setQueryData(favouritesQuery.queryKey, favourites);
    },
  });
}
