import type { MenuItem } from '@burger/domain';
import { useMemo, type ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { RecordList } from '../editing/RecordList';
import { RecordRow } from '../editing/RecordRow';
import { sharedOptions } from './sharedOptions';
import { SoldOutTag, StockSwitch } from './StockSwitch';
import { useNameSearch } from './useNameSearch';

export function OptionList({ items }: { items: MenuItem[] }): ReactNode {
  const { t, name } = useI18n();
  const { query, setQuery, matches } = useNameSearch(useMemo(() => sharedOptions(items), [items]));
  return (
    <RecordList
      data={matches}
      ListHeaderComponent={
        <Column gap="sm">
          <SearchField label={t('editor.search')} value={query} onChangeText={setQuery} />
          <Text variant="label" color="muted">
            {t('editor.options.hint')}
          </Text>
        </Column>
      }
      ListEmptyComponent={
        query ? (
          <EmptyState icon="magnify" title={t('editor.noMatch')} message={t('editor.noMatchHelp')} />
        ) : (
          <EmptyState
            icon="cup-outline"
            title={t('editor.options.empty')}
            message={t('editor.options.emptyHelp')}
          />
        )
      }
      renderItem={({ item: option }) => (
        <RecordRow
          title={name(option)}
          detail={`${t(`editor.groups.kinds.${option.kind}`)} · ${t('common.items', { count: option.itemIds.size })}`}
          tag={<SoldOutTag record={option} />}
        >
          <StockSwitch collection="options" record={option} />
        </RecordRow>
      )}
    />
  );
}
