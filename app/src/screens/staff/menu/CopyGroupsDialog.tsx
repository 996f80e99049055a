import type { MenuItem, OptionGroup } from '@burger/domain';
import { size } from '@burger/theme';
import { useState, type ReactNode } from 'react';
import { AppDialog } from '../../../components/AppDialog';
import { ErrorBanner } from '../../../components/Banner';
import { CheckRow } from '../../../components/ChoiceRows';
import { ListRow } from '../../../components/ListRow';
import { Photo } from '../../../components/Photo';
import { PillButton } from '../../../components/PillButton';
import { SearchField } from '../../../components/SearchField';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useNameSearch } from './useNameSearch';

type Props = {
  sources: MenuItem[];
  room: number;
  onCopy: (groups: OptionGroup[]) => void;
  onClose: () => void;
};

/** First the item to copy from, then which of its groups. */
export function CopyGroupsDialog({ sources, room, onCopy, onClose }: Props): ReactNode {
  const { t, name } = useI18n();
  const { query, setQuery, matches } = useNameSearch(sources);
  const [source, setSource] = useState<MenuItem>();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const listed = (records: Parameters<typeof name>[0][]): string => records.map(name).join(' · ');

  if (!source) {
    return (
      <AppDialog title={t('editor.groups.copy')} onDismiss={onClose}>
        <SearchField label={t('editor.search')} value={query} onChangeText={setQuery} />
        {matches.length === 0 && <Text color="muted">{t('editor.noMatchHelp')}</Text>}
        <Column>
          {matches.map((item) => (
            <ListRow
              key={item.id}
              leading={<Photo photoKey={item.photoKey} size={size.target} />}
              label={name(item)}
              description={listed(item.optionGroups)}
              onPress={() => setSource(item)}
            />
          ))}
        </Column>
      </AppDialog>
    );
  }

  const chosen = source.optionGroups.filter(({ id }) => !leftOut.includes(id));
  const copy = (): void => {
    onCopy(chosen);
    onClose();
  };
  const actions = (
    <>
      <PillButton small variant="secondary" label={t('common.back')} onPress={() => setSource(undefined)} />
      <PillButton
        small
        label={t('editor.groups.copyChosen')}
        disabled={chosen.length === 0 || chosen.length > room}
        onPress={copy}
      />
    </>
  );
  return (
    <AppDialog title={name(source)} onDismiss={onClose} actions={actions}>
      {source.optionGroups.map((group) => (
        <CheckRow
          key={group.id}
          label={name(group)}
          description={listed(group.options)}
          checked={chosen.includes(group)}
          onChange={(checked) =>
            setLeftOut(checked ? leftOut.filter((id) => id !== group.id) : [...leftOut, group.id])
          }
        />
      ))}
      <ErrorBanner error={chosen.length > room && 'too_many_options'} />
    </AppDialog>
  );
}
