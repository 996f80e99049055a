import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useI18n } from '../locales';
import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A TextField bound to react-hook-form. Its rule's message is an error code, shown in the user's language. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  onChangeText,
  ...rest
}: Props<Values, Output>): ReactNode {
  const { errorText } = useI18n();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={error && errorText(error.message ?? '')}
      {...rest}
    />
  );
}
