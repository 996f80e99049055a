import { limits, type OptionKind } from '@burger/domain';
import { space } from '@burger/theme';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';

import { useI18n } from '../../../locales';
import { BilingualFields, Labelled, NumberField, SideBySide } from '../editing/fields';
import { blankOption, type ItemValues } from './itemForm';
import { MoveButtons } from './MoveButtons';
import { OptionRow } from './OptionRow';

type Props = {
  index: number;
  kind: OptionKind;
  last: boolean;
  onRemove: () => void;
  onMove: (step: number) => void;
};

export function GroupCard({ index, kind, last, onRemove, onMove }: Props): ReactNode {
  const { t } = useI18n();
  const path = `optionGroups.${index}` as const;
  const options = useFieldArray<ItemValues, `optionGroups.${number}.options`>({ name: `${path}.options` });
  const listError = useFormState<ItemValues>().errors.optionGroups?.[index]?.options;
  const [removing, setRemoving] = useState(false);
  const full = options.fields.length >= limits.groupOptions;
  const addOption = (): void =>
    options.append(blankOption, { focusName: `${path}.options.${options.fields.length}.nameAr` });
  const title = t(`editor.groups.kinds.${kind}`);
  return (
    <Card tile role="group" aria-label={title} style={styles.card}>
      <Row wrap gap="xs">
        <Text bold style={styles.title}>
          {title}
        </Text>
        <MoveButtons name={title} first={index === 0} last={last} onMove={onMove} />
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t('common.removeNamed', { name: title })}
          onPress={() => setRemoving(true)}
        />
      </Row>
      <BilingualFields name={`${path}.name`} label={t('editor.groups.heading')} />
      <SideBySide>
        <NumberField name={`${path}.min`} label={t('editor.groups.min')} hint={t('editor.groups.minHint')} />
        <NumberField name={`${path}.max`} label={t('editor.groups.max')} hint={t('editor.groups.maxHint')} />
      </SideBySide>
      <Labelled label={t(`editor.groups.listHint.${kind}`)}>
        {options.fields.map(({ id }, position) => (
          <OptionRow
            key={id}
            path={`${path}.options.${position}`}
            number={position + 1}
            priced={kind !== 'remove'}
            last={position === options.fields.length - 1}
            onMove={(step) => options.move(position, position + step)}
            onRemove={() => options.remove(position)}
            onAdd={full ? undefined : addOption}
          />
        ))}
      </Labelled>
      <ErrorBanner error={listError?.root?.message ?? listError?.message} />
      <Row>
        <PillButton
          small
          variant="text"
          icon="plus"
          label={t('editor.groups.addOption')}
          disabled={full}
          onPress={addOption}
        />
      </Row>
      <ConfirmDialog
        danger
        visible={removing}
        title={t('editor.groups.removeTitle')}
        confirmLabel={t('common.remove')}
        onConfirm={onRemove}
        onDismiss={() => setRemoving(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md }, title: { flexGrow: 1, flexShrink: 1 } });
