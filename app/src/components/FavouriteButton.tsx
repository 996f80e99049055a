import type { ReactNode } from 'react';
import { useI18n } from '../locales';
import { useChangeFavourite, useFavourites } from '../queries/favourites';
import { IconButton } from './IconButton';
import { showToast } from './toast';

type Props = { itemId: string } | { orderId: string };

/** The heart on an item, or on an order to keep it as a usual. */
export function FavouriteButton(props: Props): ReactNode {
  const { t, errorText } = useI18n();
  const { data } = useFavourites();
  const change = useChangeFavourite();
  const { kind, id, savedIds } =
    'itemId' in props
      ? ({ kind: 'items', id: props.itemId, savedIds: data?.itemIds } as const)
      : ({ kind: 'orders', id: props.orderId, savedIds: data?.usuals.map((order) => order.id) } as const);
  const saved = change.isPending ? change.variables.saved : Boolean(savedIds?.includes(id));

  const toggle = (): void =>
    change.mutate(
      { kind, id, saved: !saved },
      { onError: (error) => showToast({ kind: 'error', message: errorText(error) }) },
    );

  return (
    <IconButton
      icon={saved ? 'heart' : 'heart-outline'}
      color={saved ? 'error' : 'text'}
      label={t(`favourites.${saved ? 'remove' : 'add'}.${kind}`)}
      onPress={toggle}
    />
  );
}
