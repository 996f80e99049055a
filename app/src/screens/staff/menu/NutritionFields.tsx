import { allergens, type Allergen } from '@burger/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FilterPill } from '../../../components/FilterPills';
import { Row } from '../../../components/Stack';
import { useI18n } from '../../../locales';
import { Labelled, NumberField, Section, SideBySide, SwitchField } from '../editing/fields';
import type { ItemValues } from './itemForm';

export function NutritionFields(): ReactNode {
  const { t } = useI18n();
  return (
    <Section title={t('editor.nutrition.title')} hint={t('editor.nutrition.hint')}>
      <SideBySide>
        <NumberField name="calories" label={t('editor.nutrition.calories')} />
        <NumberField name="caffeineMg" label={t('editor.nutrition.caffeine')} />
        <NumberField name="activityMinutes" label={t('editor.nutrition.activity')} />
      </SideBySide>
      <SwitchField name="highSalt" label={t('editor.nutrition.highSalt')} />
      <AllergenPills />
    </Section>
  );
}

function AllergenPills(): ReactNode {
  const { t } = useI18n();
  const { field } = useController<ItemValues, 'allergens'>({ name: 'allergens' });
  const has = (allergen: Allergen): boolean => field.value?.includes(allergen) ?? false;
  const toggle = (pressed: Allergen): void =>
    field.onChange(allergens.filter((allergen) => has(allergen) !== (allergen === pressed)));
  const label = t('editor.nutrition.allergens');
  return (
    <Labelled label={label}>
      <Row wrap role="group" aria-label={label}>
        {allergens.map((allergen) => (
          <FilterPill
            key={allergen}
            role="checkbox"
            icon={has(allergen) ? 'check' : undefined}
            label={t(`item.allergens.${allergen}`)}
            selected={has(allergen)}
            onPress={() => toggle(allergen)}
          />
        ))}
      </Row>
    </Labelled>
  );
}
