import type { Menu, MenuItem } from '@burger/domain';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { FilterPills } from '../../../components/FilterPills';
import { SearchField } from '../../../components/SearchField';
import { Column } from '../../../components/Stack';
import { useI18n } from '../../../locales';
import { RecordList } from '../editing/RecordList';
import { RecordRow } from '../editing/RecordRow';
import { SoldOutTag, StockSwitch } from './StockSwitch';
import { useNameSearch } from './useNameSearch';

type Props = {
  menu: Menu;
  /** Empty for all categories. */
  categoryId: string;
  onCategory: (categoryId: string) => void;
  onEdit: (item: MenuItem) => void;
};

export function ItemList({ menu, categoryId, onCategory, onEdit }: Props): ReactNode {
  const { t, name, money } = useI18n();
  const { query, setQuery, matches } = useNameSearch(menu.items);
  const categories = menu.categories.map((category) => ({ value: category.id, label: name(category) }));
  return (
    <RecordList
      data={matches.filter((item) => query || !categoryId || item.categoryId === categoryId)}
      ListHeaderComponent={
        <Column gap="sm">
          <SearchField label={t('editor.search')} value={query} onChangeText={setQuery} />
          {!query && (
            <FilterPills
              label={t('editor.items.category')}
              options={[{ value: '', label: t('common.all') }, ...categories]}
              value={categoryId}
              onChange={onCategory}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        query ? (
          <EmptyState icon="magnify" title={t('editor.noMatch')} message={t('editor.noMatchHelp')} />
        ) : (
          <EmptyState
            icon="hamburger"
            title={t('editor.items.empty')}
            message={t('editor.items.emptyHelp')}
          />
        )
      }
      renderItem={({ item }) => (
        <RecordRow
          title={name(item)}
          detail={money(item.priceHalalas)}
          photoKey={item.photoKey}
          tag={<SoldOutTag record={item} />}
          onEdit={() => onEdit(item)}
        >
          <StockSwitch collection="items" record={item} />
        </RecordRow>
      )}
    />
  );
}
