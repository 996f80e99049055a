import type { OrderStatus } from '@burger/domain';
import type { OrderMove } from '../api/orders';
import { queryClient } from './client';

/** Whether this device lately asked for the move and was not refused, so that it needs no alarm about it. */
export const wasAskedHere = (id: string, status: OrderStatus): boolean =>
  queryClient
    .getMutationCache()
    .getAll()
    .some(({ state: { variables, error } }) => {
      const move = variables as Partial<OrderMove> | undefined;
      return move?.id === id && move.status === status && !error?.isRefusal;
    });
