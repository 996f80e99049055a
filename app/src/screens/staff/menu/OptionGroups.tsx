import { limits, optionKinds, type MenuItem } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { PillButton } from '../../../components/PillButton';
import { Row } from '../../../components/Stack';
import { useI18n } from '../../../locales';
import { Section } from '../editing/fields';
import { CopyGroupsDialog } from './CopyGroupsDialog';
import { GroupCard } from './GroupCard';
import { copyOfGroup, newGroup, type GroupValues, type ItemValues } from './itemForm';

/** `sources` are the items whose groups can be copied. */
export function OptionGroups({ sources }: { sources: MenuItem[] }): ReactNode {
  const { t } = useI18n();
  const groups = useFieldArray<ItemValues, 'optionGroups'>({ name: 'optionGroups' });
  const [copying, setCopying] = useState(false);
  const room = limits.optionGroups - groups.fields.length;
  const add = (added: GroupValues[]): void => groups.append(added, { shouldFocus: false });
  const button = { small: true, variant: 'secondary', disabled: room <= 0 } as const;
  return (
    <Section title={t('editor.groups.title')} hint={t('editor.groups.hint')}>
      {groups.fields.map(({ id, kind }, index) => (
        <GroupCard
          key={id}
          index={index}
          kind={kind}
          onRemove={() => groups.remove(index)}
          last={index === groups.fields.length - 1}
          onMove={(step) => groups.move(index, index + step)}
        />
      ))}
      <Row wrap>
        {optionKinds.map((kind) => (
          <PillButton
            key={kind}
            {...button}
            icon="plus"
            label={t(`editor.groups.kinds.${kind}`)}
            onPress={() => add([newGroup(kind)])}
          />
        ))}
        {sources.length > 0 && (
          <PillButton
            {...button}
            icon="content-copy"
            label={t('editor.groups.copy')}
            onPress={() => setCopying(true)}
          />
        )}
      </Row>
      {copying && (
        <CopyGroupsDialog
          sources={sources}
          room={room}
          onCopy={(chosen) => add(chosen.map(copyOfGroup))}
          onClose={() => setCopying(false)}
        />
      )}
    </Section>
  );
}
