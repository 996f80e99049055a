import type { Menu, MenuItem } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { FilterPills } from '../../../components/FilterPills';
import { PillButton } from '../../../components/PillButton';
import { SearchField } from '../../../components/SearchField';
import { Column, Row } from '../../../components/Stack';
import { Heading } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { RecordList } from '../editing/RecordList';
import { RecordRow } from '../editing/RecordRow';
import { MoveButtons } from './MoveButtons';
import { SoldOutTag, StockSwitch } from './StockSwitch';
import { useIsWide } from '../useIsWide';
import { useNameSearch } from './useNameSearch';
import { useReordering } from './useReordering';

type Props = {
  menu: Menu;
  /** Empty for all categories. */
  categoryId: string;
  onCategory: (categoryId: string) => void;
  onEdit: (item: MenuItem) => void;
};

export function ItemList({ menu, categoryId, onCategory, onEdit }: Props): ReactNode {
  const { t, name, money } = useI18n();
  const { ordered, move } = useReordering('items', menu.items);
  const { query, setQuery, matches } = useNameSearch(ordered);
  const [arranging, setArranging] = useState(false);
  const wide = useIsWide();
  const shown = matches.filter((item) => query || !categoryId || item.categoryId === categoryId);
  const categories = menu.categories.map((category) => ({ value: category.id, label: name(category) }));
  return (
    <RecordList
      data={shown}
      ListHeaderComponent={
        <Column gap="sm">
          <SearchField label={t('editor.search')} value={query} onChangeText={setQuery} />
          {!query && (
            <FilterPills
              // A mouse cannot drag a row sideways.
              wrap={wide}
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
      renderItem={({ item, index }) => {
        const first = shown[index - 1]?.categoryId !== item.categoryId;
        const last = shown[index + 1]?.categoryId !== item.categoryId;
        return (
          <Column gap="xs">
            {first && (
              <Row wrap spread>
                <Heading>{categories.find(({ value }) => value === item.categoryId)?.label}</Heading>
                {!query && !last && (
                  <PillButton
                    small
                    variant="text"
                    icon={arranging ? 'check' : 'swap-vertical'}
                    label={t(arranging ? 'common.done' : 'editor.items.arrange')}
                    onPress={() => setArranging(!arranging)}
                  />
                )}
              </Row>
            )}
            <RecordRow
              title={name(item)}
              detail={money(item.priceHalalas)}
              photoKey={item.photoKey}
              tag={<SoldOutTag record={item} />}
              onEdit={() => onEdit(item)}
            >
              {arranging && !query ? (
                <MoveButtons
                  name={name(item)}
                  first={first}
                  last={last}
                  onMove={(step) => move(item, step)}
                />
              ) : (
                <StockSwitch collection="items" record={item} />
              )}
            </RecordRow>
          </Column>
        );
      }}
    />
  );
}
