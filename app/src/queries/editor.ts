import type { AvailabilityInput, BranchPatch, Offer } from '@burger/domain';
import {
  useMutation,
  useQuery,
  type MutationScope,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import * as calls from '../api/editor';
import type { ApiError } from '../api/errors';
import { branchQuery } from './branch';
import { queryClient } from './client';
import { menuQuery } from './menu';

export type Edit<Input> = UseMutationResult<unknown, ApiError, Input>;

/** An edit stays pending until the lists show it. */
function useEdit<Input>(
  mutationFn: (input: Input) => Promise<unknown>,
  { queryKey = menuQuery.queryKey, scope }: { queryKey?: QueryKey; scope?: MutationScope } = {},
): Edit<Input> {
  return useMutation({ mutationFn, scope, onSuccess: () => queryClient.invalidateQueries({ queryKey }) });
}

/** Past and future offers too. Its key lies under the menu's, so whatever refreshes the menu refreshes it. */
export const useAllOffers = (): UseQueryResult<Offer[]> =>
  useQuery({ queryKey: [...menuQuery.queryKey, 'allOffers'], queryFn: calls.fetchAllOffers });

export const useSaveRecord = <Name extends calls.Collection>(
  collection: Name,
  id: string | undefined,
): Edit<calls.Inputs[Name]> =>
  useEdit((input: calls.Inputs[Name]) => calls.saveRecord(collection, id, input));

export const useDeleteRecord = (collection: calls.Collection): Edit<string> =>
  useEdit((id: string) => calls.deleteRecord(collection, id));

/** One request at a time, so that the last of several quick moves is the one that stays. */
export const usePutInOrder = (collection: calls.Ordered): Edit<string[]> =>
  useEdit((ids: string[]) => calls.putInOrder(collection, ids), { scope: { id: collection } });

export const useSetAvailability = (): Edit<calls.Stocked & AvailabilityInput> =>
  useEdit(calls.setAvailability);

export const useEditBranch = (): Edit<BranchPatch> =>
  useEdit(calls.patchBranch, { queryKey: branchQuery.queryKey });
