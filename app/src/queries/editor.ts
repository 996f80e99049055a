import type { AvailabilityInput, BranchPatch, Offer } from '@burger/domain';
import {
  useMutation,
  useQuery,
  type MutationScope,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import * as calls from '../api/editor';
import { branchQuery } from './branch';
import { queryClient, type Mutation } from './client';
import { menuQuery } from './menu';

/** An edit stays pending until the lists show it. */
function useEdit<Input>(
  mutationFn: (input: Input) => Promise<unknown>,
  { queryKey = menuQuery.queryKey, scope }: { queryKey?: QueryKey; scope?: MutationScope } = {},
): Mutation<Input> {
  return useMutation({ mutationFn, scope, onSuccess: () => queryClient.invalidateQueries({ queryKey }) });
}

/** Past and future offers too. Its key lies under the menu's, so whatever refreshes the menu refreshes it. */
export const useAllOffers = (): UseQueryResult<Offer[]> =>
  useQuery({ queryKey: [...menuQuery.queryKey, 'allOffers'], queryFn: calls.fetchAllOffers });

export const useSaveRecord = <Name extends calls.Collection>(
  collection: Name,
  id: string | undefined,
): Mutation<calls.Inputs[Name]> =>
  useEdit((input: calls.Inputs[Name]) => calls.saveRecord(collection, id, input));

export const useDeleteRecord = (collection: calls.Collection): Mutation<string> =>
  useEdit((id: string) => calls.deleteRecord(collection, id));

/** One request at a time, so that the last of several quick moves is the one that stays. */
export const usePutInOrder = (collection: calls.Ordered): Mutation<string[]> =>
  useEdit((ids: string[]) => calls.putInOrder(collection, ids), { scope: { id: collection } });

export const useSetAvailability = (): Mutation<calls.Stocked & AvailabilityInput> =>
  useEdit(calls.setAvailability);

export const useEditBranch = (): Mutation<BranchPatch> =>
  useEdit(calls.patchBranch, { queryKey: branchQuery.queryKey });
