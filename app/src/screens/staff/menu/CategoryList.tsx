import type { Category, Menu } from '@burger/domain';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useI18n } from '../../../locales';
import { useOrderCategories } from '../../../queries/editor';
import { RecordList } from '../editing/RecordList';
import { RecordRow } from '../editing/RecordRow';

export function CategoryList({
  menu,
  onEdit,
}: {
  menu: Menu;
  onEdit: (category: Category) => void;
}): ReactNode {
  const { t, name, errorText } = useI18n();
  const ordering = useOrderCategories();
  const moveTo = (position: number, moved: Category) => ({
    disabled: ordering.isPending || !menu.categories[position],
    onPress: () => {
      const ids = menu.categories.map(({ id }) => id).filter((id) => id !== moved.id);
      ids.splice(position, 0, moved.id);
      ordering.mutate(ids, { onError: (error) => showToast({ kind: 'error', message: errorText(error) }) });
    },
  });
  return (
    <RecordList
      data={menu.categories}
      ListHeaderComponent={
        <Text variant="label" color="muted">
          {t('editor.categories.hint')}
        </Text>
      }
      renderItem={({ item: category, index }) => (
        <RecordRow
          title={name(category)}
          detail={t('common.items', {
            count: menu.items.filter((item) => item.categoryId === category.id).length,
          })}
          onEdit={() => onEdit(category)}
        >
          <IconButton
            icon="arrow-up"
            label={t('editor.moveUp', { name: name(category) })}
            {...moveTo(index - 1, category)}
          />
          <IconButton
            icon="arrow-down"
            label={t('editor.moveDown', { name: name(category) })}
            {...moveTo(index + 1, category)}
          />
        </RecordRow>
      )}
    />
  );
}
