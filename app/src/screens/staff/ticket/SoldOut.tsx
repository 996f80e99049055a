import type { MenuItem, Order } from '@burger/domain';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useMenu } from '../../../queries/menu';
import { StockSwitch } from '../menu/StockSwitch';

/** The order's items as the menu has them now. */
function useOrderedItems({ lines }: Order): MenuItem[] {
  return useMenu().data?.items.filter(({ id }) => lines.some(({ itemId }) => itemId === id)) ?? [];
}

/** Names what ran out after the order was placed, before someone promises to make it. */
export function SoldOutWarning({ order }: { order: Order }): ReactNode {
  const { t, name } = useI18n();
  const items = useOrderedItems(order);
  const chosen = order.lines.flatMap(({ options }) => options.filter(({ kind }) => kind !== 'remove'));
  const options = items
    .flatMap(({ optionGroups }) => optionGroups.flatMap((group) => group.options))
    .filter(({ id }) => chosen.some((option) => option.id === id));
  const names = new Set([...items, ...options].filter(({ available }) => !available).map(name));
  if (names.size === 0) return null;
  return (
    <Banner tone="warning" title={t('common.soldOut')} message={[...names].join(t('staff.listSeparator'))} />
  );
}

/** Takes an item off the menu on the spot, so that the next customer cannot order it too. */
export function StockSwitches({ order }: { order: Order }): ReactNode {
  const { t, name } = useI18n();
  const items = useOrderedItems(order);
  return (
    <Column>
      <Text variant="label" bold>
        {t('staff.callOff.switchOff')}
      </Text>
      {items.map((item) => (
        <ListRow
          key={item.id}
          label={name(item)}
          description={item.available ? undefined : t('common.soldOut')}
          trailing={<StockSwitch collection="items" record={item} />}
        />
      ))}
    </Column>
  );
}
