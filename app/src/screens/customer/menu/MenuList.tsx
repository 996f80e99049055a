import type { Menu } from '@burger/domain';
import { memo, type ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { useI18n } from '../../../locales';
import { RowList } from './RowList';
import { useMenuRows } from './useMenuRows';

type Props = { menu: Menu; query: string; onQueryChange: (query: string) => void };

/** Memoised, so that a keystroke shows in the search field before its results are drawn. */
export const MenuList = memo(function MenuList({ menu, query, onQueryChange }: Props): ReactNode {
  const { t } = useI18n();
  const rows = useMenuRows(menu, query);
  if (menu.items.length === 0) {
    return <EmptyState icon="silverware-fork-knife" title={t('menu.empty')} message={t('menu.emptyHelp')} />;
  }
  if (rows.length === 0) {
    const action = { label: t('common.clearSearch'), onPress: () => onQueryChange('') };
    return (
      <EmptyState
        icon="magnify"
        title={t('menu.noResults')}
        message={t('menu.noResultsHelp')}
        action={action}
      />
    );
  }
  // A new list draws one screen of rows first, where the old one would replace all that it holds at once.
  return <RowList key={query ? 'results' : 'menu'} rows={rows} query={query} />;
});
