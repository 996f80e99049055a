import { linesOf, type Order } from '@burger/domain';
import type { ReactNode } from 'react';
import { FavouriteButton } from '../../../components/FavouriteButton';
import { useMe } from '../../../queries/me';

/** A group's member who ordered nothing has nothing to keep. */
export function UsualButton({ order }: { order: Order }): ReactNode {
  return linesOf(order, useMe().id).length > 0 && <FavouriteButton orderId={order.id} />;
}
