import type { ChosenOption, PricedLine } from '@burger/domain';
import type { ReactNode } from 'react';
import { useI18n, type Translator } from '../locales';
import { Text } from './Text';

/** "Cola", "No onion" or "+ Cheese". */
export function choiceText(
  option: Pick<ChosenOption, 'kind' | 'nameAr' | 'nameEn'>,
  { t, name }: Translator,
): string {
  if (option.kind === 'drink') return name(option);
  if (option.kind === 'extra') return t('cart.with', { name: name(option) });
  // Staff may have typed the "No" themselves.
  const ingredient = name(option).replace(/^(no|without|بدون|بلا|من غير)\s+/i, '');
  return t('cart.without', {
    name: ingredient.replace(/^\p{Lu}(?=\p{Ll})/u, (first) => first.toLowerCase()),
  });
}

/** What was chosen on a line, and its note for the kitchen. */
export function LineChoices({ line }: { line: Pick<PricedLine, 'options' | 'note'> }): ReactNode {
  const i18n = useI18n();
  return (
    <>
      {line.options.length > 0 && (
        <Text variant="label" color="muted">
          {line.options.map((option) => choiceText(option, i18n)).join(i18n.t('cart.separator'))}
        </Text>
      )}
      {line.note ? (
        <Text variant="label" color="muted">
          {i18n.t('cart.note', { note: line.note })}
        </Text>
      ) : null}
    </>
  );
}
