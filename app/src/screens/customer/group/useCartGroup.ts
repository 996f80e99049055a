import type { GroupOrder } from '@burger/domain';
import { useState } from 'react';
import { isFrozen, participantOf, useOpenGroups } from '../../../queries/groups';
import { useMe } from '../../../queries/me';

/** The group that the cart is being filled for: the latest one in which this person can still add food. */
export function useCartGroup(): { group?: GroupOrder; orderAlone: () => void } {
  const me = useMe();
  const [alone, setAlone] = useState(false);
  const group = useOpenGroups().data?.findLast((open) => !isFrozen(participantOf(open, me.id)));
  return { group: alone ? undefined : group, orderAlone: () => setAlone(true) };
}
