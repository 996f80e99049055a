import { size, space } from '@burger/theme';
import { Children, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../../components/ChoiceRows';
import { FilterPills } from '../../../components/FilterPills';
import { FormField } from '../../../components/FormField';
import { Column, Row } from '../../../components/Stack';
import { Heading, Text } from '../../../components/Text';
import { useI18n } from '../../../locales';

type FieldProps = Omit<ComponentProps<typeof FormField>, 'control'>;

/** These fields bind themselves to the form that surrounds them. */
export function Field(props: FieldProps): ReactNode {
  return <FormField control={useFormContext().control} {...props} />;
}

export function NumberField({ unit, ...props }: FieldProps & { unit?: string }): ReactNode {
  const trailing = unit ? (
    <Text variant="label" color="muted">
      {unit}
    </Text>
  ) : undefined;
  return <Field ltr inputMode="numeric" trailing={trailing} {...props} />;
}

export function AmountField(props: FieldProps): ReactNode {
  const { t } = useI18n();
  return <NumberField inputMode="decimal" unit={t('common.currency')} {...props} />;
}

/** A pair such as `nameAr` and `nameEn`, given as `name`. */
export function BilingualFields({ name, label, ...props }: FieldProps): ReactNode {
  const { t } = useI18n();
  return (
    <SideBySide>
      <Field name={`${name}Ar`} label={t('editor.inArabic', { label })} {...props} />
      <Field ltr name={`${name}En`} label={t('editor.inEnglish', { label })} {...props} />
    </SideBySide>
  );
}

export function SwitchField({
  name,
  ...row
}: {
  name: string;
  label: string;
  description?: string;
}): ReactNode {
  const { field } = useController({ name });
  return <SwitchRow checked={field.value} onChange={field.onChange} {...row} />;
}

type PillsProps = {
  name: string;
  label: string;
  options: { value: string; label: string }[];
  onChosen?: () => void;
};

export function PillsField({ name, label, options, onChosen }: PillsProps): ReactNode {
  const { field } = useController({ name });
  const choose = (value: string): void => {
    field.onChange(value);
    onChosen?.();
  };
  return (
    <Labelled label={label}>
      <FilterPills wrap label={label} options={options} value={field.value} onChange={choose} />
    </Labelled>
  );
}

export function Labelled({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" bold aria-hidden style={styles.label}>
        {label}
      </Text>
      {children}
    </Column>
  );
}

export function Section({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint?: string }>): ReactNode {
  return (
    <Column gap="md">
      <Column>
        <Heading>{title}</Heading>
        {hint ? (
          <Text variant="label" color="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

/** Fields share a line where there is room, and stack where there is not. */
export function SideBySide({ children }: PropsWithChildren): ReactNode {
  return (
    <Row wrap gap="md" style={styles.line}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: space.xs },
  line: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: size.sidebar },
});
