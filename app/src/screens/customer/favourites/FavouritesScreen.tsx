import type { Favourites } from '@burger/domain';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SettingsButton } from '../../../components/SettingsButton';
import { Heading } from '../../../components/Text';
import { useBrowseMenu } from '../../../components/useBrowseMenu';
import { useI18n } from '../../../locales';
import { useFavourites } from '../../../queries/favourites';
import { useMenu } from '../../../queries/menu';
import { FavouriteItem } from './FavouriteItem';
import { UsualCard } from './UsualCard';

function SavedThings({ favourites: { itemIds, usuals } }: { favourites: Favourites }): ReactNode {
  const { t } = useI18n();
  const browse = useBrowseMenu();
  return (
    <QueryState query={useMenu()}>
      {(menu) => {
        const items = itemIds.flatMap((id) => menu.items.filter((item) => item.id === id));
        if (items.length + usuals.length === 0)
          return (
            <EmptyState
              icon="heart-outline"
              title={t('favourites.empty')}
              message={t('favourites.emptyHelp')}
              action={browse}
            />
          );
        return (
          <>
            {usuals.length > 0 && <Heading>{t('favourites.usuals')}</Heading>}
            {usuals.map((order) => (
              <UsualCard key={order.id} order={order} />
            ))}
            {items.length > 0 && <Heading>{t('favourites.items')}</Heading>}
            {items.map((item) => (
              <FavouriteItem key={item.id} item={item} />
            ))}
          </>
        );
      }}
    </QueryState>
  );
}

export function FavouritesScreen(): ReactNode {
  const { t } = useI18n();
  const favourites = useFavourites();
  return (
    <Screen title={t('common.screens.Favourites')} actions={<SettingsButton />}>
      <QueryState query={favourites}>{(saved) => <SavedThings favourites={saved} />}</QueryState>
    </Screen>
  );
}
