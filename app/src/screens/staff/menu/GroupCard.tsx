import { limits, type OptionKind } from '@burger/domain';
import { size, space } from '@burger/theme';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { ErrorBanner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { useI18n } from '../../../locales';
import { AmountField, BilingualFields, Field, Labelled, NumberField, SideBySide } from '../editing/fields';
import { blankOption, type ItemValues } from './itemForm';

type Props = { index: number; kind: OptionKind; onRemove: () => void; onMoveUp: () => void };

export function GroupCard({ index, kind, onRemove, onMoveUp }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  const path = `optionGroups.${index}` as const;
  const options = useFieldArray<ItemValues, `optionGroups.${number}.options`>({ name: `${path}.options` });
  const listError = useFormState<ItemValues>().errors.optionGroups?.[index]?.options;
  const [removing, setRemoving] = useState(false);
  const title = t(`editor.groups.kinds.${kind}`);
  return (
    <Card tile role="group" aria-label={title} style={styles.card}>
      <Row gap="xs">
        <Column fill>
          <Text bold>{title}</Text>
        </Column>
        {index > 0 && (
          <IconButton icon="arrow-up" label={t('editor.moveUp', { name: title })} onPress={onMoveUp} />
        )}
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
            onRemove={() => options.remove(position)}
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
          disabled={options.fields.length >= limits.groupOptions}
          onPress={() => options.append(blankOption)}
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

type RowProps = { path: string; number: number; priced: boolean; onRemove: () => void };

function OptionRow({ path, number, priced, onRemove }: RowProps): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  const label = t('editor.groups.option', { number });
  const named = (text: string) => ({ hideLabel: true, label: text, placeholder: text, style: styles.name });
  return (
    <Row wrap style={styles.option}>
      <Field name={`${path}.nameAr`} {...named(t('editor.inArabic', { label }))} />
      <Field ltr name={`${path}.nameEn`} {...named(t('editor.inEnglish', { label }))} />
      {priced && (
        <AmountField
          hideLabel
          name={`${path}.priceHalalas`}
          label={t('editor.groups.optionPrice', { number })}
          placeholder="0"
          style={styles.price}
        />
      )}
      <IconButton
        icon="close"
        label={t('common.removeNamed', { name: label })}
        onPress={onRemove}
        style={styles.remove}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: space.md },
  option: {
    alignItems: 'flex-start',
    paddingVertical: space.sm,
    borderBottomWidth: size.hairline,
    borderColor: colors.outline,
  },
  name: { flexGrow: 3, flexShrink: 1, flexBasis: size.sidebar },
  price: { flexGrow: 1, flexBasis: size.photo },
  remove: { marginTop: space.xs },
}));
