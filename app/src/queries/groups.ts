import type { Cart, GroupInput, GroupOrder, Line, Participant } from '@burger/domain';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchGroup,
  fetchOpenGroups,
  joinGroup,
  removeParticipant,
  setGroupFulfilment,
  setGroupLines,
  startGroup,
  takeGroupStep,
  type GroupStep,
} from '../api/groups';
import { store } from '../store';
import { cartSentToShare } from '../store/cart';
import { queryClient, type Mutation } from './client';
import { useMe } from './me';
import { useRefreshOn } from './socket';

const groupsKey = ['groups'];

type Change<Input, Answer = GroupOrder> = Mutation<Input, Answer>;

export const participantOf = (group: GroupOrder, userId: string): Participant | undefined =>
  group.participants.find((participant) => participant.userId === userId);

/** Paying freezes a share. One of 0 counts as paid too, but can still change. */
export const isFrozen = (person?: Participant): boolean =>
  person !== undefined && person.paid && person.share > 0;

function useLive<Data>(name: string, queryFn: () => Promise<Data>): UseQueryResult<Data> {
  const queryKey = [...groupsKey, name];
  useRefreshOn('group:changed', queryKey);
  useRefreshOn('menu:changed', queryKey);
  return useQuery({ queryKey, queryFn, staleTime: 0 });
}

const refreshGroups = (): void => void queryClient.invalidateQueries({ queryKey: groupsKey });

/** The answer is shown at once, so that the next change starts from it. */
function useChange<Input>(mutationFn: (input: Input) => Promise<GroupOrder>): Change<Input> {
  return useMutation({
    mutationFn,
    onSuccess: (group) => void queryClient.setQueryData([...groupsKey, group.id], group),
    onSettled: refreshGroups,
  });
}

export const useGroup = (id: string): UseQueryResult<GroupOrder> => useLive(id, () => fetchGroup(id));

export const useOpenGroups = (): UseQueryResult<GroupOrder[]> => useLive('open', fetchOpenGroups);

export const useJoinGroup = (): Change<string> => useChange(joinGroup);

/** After a lost answer the share may hold the cart already, and a retry must replace that copy. */
function linesBeforeCart({ id, lines }: Participant): Line[] {
  const { sentTo } = store.getState().cart;
  if (sentTo?.participantId === id) return lines.slice(0, sentTo.length);
  store.dispatch(cartSentToShare({ participantId: id, length: lines.length }));
  return lines;
}

/** Adds the cart's lines to the person's share, starting a group if none is given. */
export function useAddCartToGroup(): Change<{ cart: Cart; group?: GroupOrder }> {
  const me = useMe();
  return useChange(async ({ cart: { lines, fulfilment, addressId }, group: joined }) => {
    const group = joined ?? (await startGroup({ fulfilment, addressId }));
    const share = participantOf(group, me.id);
    return setGroupLines(group.id, [...(share ? linesBeforeCart(share) : []), ...lines]);
  });
}

export const useSetGroupLines = (id: string): Change<Line[]> =>
  useChange((lines) => setGroupLines(id, lines));

export const useSetGroupFulfilment = (id: string): Change<GroupInput> =>
  useChange((input) => setGroupFulfilment(id, input));

export const useGroupStep = (id: string): Change<GroupStep> => useChange((step) => takeGroupStep(id, step));

export const useRemoveParticipant = (id: string): Change<string, unknown> =>
  useMutation({
    mutationFn: (participantId) => removeParticipant(id, participantId),
    onSettled: refreshGroups,
  });
