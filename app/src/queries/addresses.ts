import { HOUR, type Address, type Place } from '@burger/domain';
import {
  keepPreviousData,
  queryOptions,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  deleteAddress,
  fetchAddresses,
  saveAddress,
  searchPlaces,
  type AddressDraft,
} from '../api/addresses';
import { persisted, queryClient, type Mutation } from './client';

const addressesQuery = queryOptions({ queryKey: ['addresses'], queryFn: fetchAddresses, ...persisted });

export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery(addressesQuery);
}

function changeAddresses(change: (addresses: Address[]) => Address[]): void {
  queryClient.setQueryData(addressesQuery.queryKey, (addresses = []) => change(addresses));
  void queryClient.invalidateQueries({ queryKey: addressesQuery.queryKey });
}

export function useSaveAddress(): Mutation<AddressDraft, Address> {
  return useMutation({
    mutationFn: saveAddress,
    onSuccess: (saved) => changeAddresses((all) => [...all.filter(({ id }) => id !== saved.id), saved]),
  });
}

export function useDeleteAddress(): Mutation<string> {
  return useMutation({
    mutationFn: deleteAddress,
    onSuccess: (_, deletedId) => changeAddresses((all) => all.filter(({ id }) => id !== deletedId)),
  });
}

/** With no search, every district. */
export function usePlaces(search = ''): UseQueryResult<Place[]> {
  return useQuery({
    queryKey: ['places', search],
    queryFn: () => searchPlaces(search),
    staleTime: HOUR,
    placeholderData: keepPreviousData,
  });
}
