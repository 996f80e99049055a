import { size, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { makeStyles } from '../../../components/theme';
import { useI18n } from '../../../locales';
import { AmountField, Field } from '../editing/fields';
import { MoveButtons } from './MoveButtons';

type Props = {
  path: string;
  number: number;
  last: boolean;
  priced: boolean;
  onMove: (step: number) => void;
  onRemove: () => void;
  /** Left out once the group is full. */
  onAdd: (() => void) | undefined;
};

export function OptionRow({ path, number, last, priced, onMove, onRemove, onAdd }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  const label = t('editor.groups.option', { number });
  const named = (text: string) => ({ hideLabel: true, label: text, placeholder: text, style: styles.name });
  // Enter at the end of the list starts the next option, so a list is typed without leaving the keyboard.
  const finish = last && { onSubmitEditing: onAdd, blurOnSubmit: false };
  return (
    <Row wrap style={styles.option}>
      <Field name={`${path}.nameAr`} {...named(t('editor.inArabic', { label }))} />
      <Field ltr name={`${path}.nameEn`} {...named(t('editor.inEnglish', { label }))} {...finish} />
      {priced && (
        <AmountField
          hideLabel
          name={`${path}.priceHalalas`}
          label={t('editor.groups.optionPrice', { number })}
          placeholder="0"
          style={styles.price}
          {...finish}
        />
      )}
      <Row style={styles.buttons}>
        <MoveButtons name={label} first={number === 1} last={last} onMove={onMove} />
        <IconButton icon="close" label={t('common.removeNamed', { name: label })} onPress={onRemove} />
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  option: {
    alignItems: 'flex-start',
    paddingVertical: space.sm,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  name: { flexGrow: 9, flexShrink: 1, flexBasis: size.photo + size.thumbnail },
  price: { flexGrow: 1, flexBasis: size.photo + space.lg },
  buttons: { gap: 0, marginTop: space.xs, marginStart: 'auto' },
}));
