import type { Category, Menu } from '@burger/domain';
import type { ReactNode } from 'react';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { RecordList } from '../editing/RecordList';
import { RecordRow } from '../editing/RecordRow';
import { MoveButtons } from './MoveButtons';
import { useReordering } from './useReordering';

type Props = { menu: Menu; onEdit: (category: Category) => void };

export function CategoryList({ menu, onEdit }: Props): ReactNode {
  const { t, name } = useI18n();
  const { ordered, move } = useReordering('categories', menu.categories);
  return (
    <RecordList
      data={ordered}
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
          <MoveButtons
            name={name(category)}
            first={index === 0}
            last={index === ordered.length - 1}
            onMove={(step) => move(category, step)}
          />
        </RecordRow>
      )}
    />
  );
}
