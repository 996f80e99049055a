import { useEffect, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch, type FieldError } from 'react-hook-form';
import { ErrorBanner } from '../../../components/Banner';

const isError = (node: object): node is FieldError => 'message' in node && typeof node.message === 'string';

function errorsIn(node: unknown): FieldError[] {
  if (typeof node !== 'object' || node === null) return [];
  return isError(node) ? [node] : Object.values(node).flatMap(errorsIn);
}

/** Why the form was not saved. A fault that no one field owns is named here, as nothing scrolls to it. */
export function FormProblem({ saveError }: { saveError: unknown }): ReactNode {
  const { trigger } = useFormContext();
  const values = useWatch();
  const errors = errorsIn(useFormState().errors);
  const invalid = errors.length > 0;
  // A change in one field can mend another, as a higher maximum does the minimum.
  useEffect(() => {
    if (invalid) void trigger();
  }, [values, invalid, trigger]);
  const unowned = errors.find(({ ref }) => !ref?.focus);
  return <ErrorBanner error={invalid ? (unowned?.message ?? 'invalid_input') : saveError} />;
}
