import type { Category, ItemInput, MenuItem } from '@burger/domain';

import { useState, type ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';

import { PillButton } from '../../../components/PillButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useI18n } from '../../../locales';
import { useMenu } from '../../../queries/menu';
import { CategoryDialog } from './CategoryDialog';
import { CategoryList } from './CategoryList';
import { ItemDialog } from './ItemDialog';
import { ItemList } from './ItemList';
import { OptionList } from './OptionList';
import { PartTabs, type Part } from './PartTabs';

export function MenuEditorScreen(): ReactNode {
  const { t } = useI18n();
  const query = useMenu();
  const [part, setPart] = useState<Part>('items');
  const [filter, setFilter] = useState('');
  const [item, setItem] = useState<Partial<MenuItem>>();
  const [category, setCategory] = useState<Partial<Category>>();

  const categories = query.data?.categories ?? [];
  const filtered = categories.find(({ id }) => id === filter);
  const addCategory = { label: t('editor.categories.add'), onPress: () => setCategory({}) };
  const addItem = {
    label: t('editor.items.add'),
    onPress: () => setItem({ categoryId: (filtered ?? categories[0])?.id }),
  };
  // A new item is shown among its neighbours, where the next one is likely to go too.
  const showCategory = ({ categoryId }: ItemInput): void => {
    if (item?.id) return;
    setPart('items');
    setFilter(categoryId);
  };
  const add = categories.length > 0 && (
    <PillButton small icon="plus" {...(part === 'categories' ? addCategory : addItem)} />
  );

  return (
    <Screen title={t('common.screens.MenuEditor')} actions={add} scroll={false}>
      <QueryState query={query}>
        {(menu) =>
          menu.categories.length === 0 ? (
            <EmptyState
              icon="silverware-fork-knife"
              title={t('editor.categories.empty')}
              message={t('editor.categories.emptyHelp')}
              action={addCategory}
            />
          ) : (
            <>
              <PartTabs value={part} onChange={setPart} />
              {part === 'items' && (
                <ItemList
                  menu={menu}
                  categoryId={filtered?.id ?? ''}
                  onCategory={setFilter}
                  onEdit={setItem}
                />
              )}
              {part === 'options' && <OptionList items={menu.items} />}
              {part === 'categories' && <CategoryList menu={menu} onEdit={setCategory} />}
            </>
          )
        }
      </QueryState>
      {item && query.data && (
        <ItemDialog menu={query.data} item={item} onSaved={showCategory} onClose={() => setItem(undefined)} />
      )}
      {category && <CategoryDialog category={category} onClose={() => setCategory(undefined)} />}
    </Screen>
  );
}
