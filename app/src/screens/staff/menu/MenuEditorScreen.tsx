import type { Category, MenuItem } from '@burger/domain';
import { space } from '@burger/theme';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { FilterPills } from '../../../components/FilterPills';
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

const parts = ['items', 'options', 'categories'] as const;

export function MenuEditorScreen(): ReactNode {
  const { t } = useI18n();
  const query = useMenu();
  const [part, setPart] = useState<(typeof parts)[number]>('items');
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
              <FilterPills
                label={t('common.screens.MenuEditor')}
                options={parts.map((value) => ({ value, label: t(`editor.${value}.title`) }))}
                value={part}
                onChange={setPart}
                style={styles.parts}
              />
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
      {item && query.data && <ItemDialog menu={query.data} item={item} onClose={() => setItem(undefined)} />}
      {category && <CategoryDialog category={category} onClose={() => setCategory(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ parts: { paddingHorizontal: space.page, paddingVertical: space.xs } });
