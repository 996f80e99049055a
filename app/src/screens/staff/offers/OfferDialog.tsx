import { offerTypes, type Offer, type OfferInput } from '@burger/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useI18n } from '../../../locales';
import { serverNow } from '../../../queries/branch';
import { EditorDialog } from '../editing/EditorDialog';
import {
  AmountField,
  BilingualFields,
  NumberField,
  PillsField,
  Section,
  SideBySide,
  SwitchField,
} from '../editing/fields';
import { PhotoField } from '../editing/PhotoField';
import { DateField, TimeField } from '../editing/timeFields';
import { offerFormSchema, offerValues, proposedMinimum, type OfferValues } from './offerForm';

export function OfferDialog({ offer, onClose }: { offer: Partial<Offer>; onClose: () => void }): ReactNode {
  const { t } = useI18n();
  const [defaultValues] = useState(() => offerValues(offer, serverNow()));
  const form = useForm<OfferValues, unknown, OfferInput>({
    resolver: zodResolver(offerFormSchema),
    defaultValues,
  });
  const type = useWatch({ control: form.control, name: 'type' });

  const [proposal, setProposal] = useState(proposedMinimum(defaultValues));

  // A minimum that staff typed themselves is left alone.
  const proposeMinimum = (): void => {
    const values = form.getValues();
    if (!['', proposal].includes(values.minSubtotalHalalas)) return;
    setProposal(proposedMinimum(values));
    form.setValue('minSubtotalHalalas', proposedMinimum(values), { shouldDirty: true });
  };
  const ValueField = type === 'fixed' ? AmountField : PercentField;

  return (
    <EditorDialog collection="offers" id={offer.id} form={form} onClose={onClose}>
      <PhotoField aspectRatio={2} hint={t('editor.offers.photoHint')} />
      <BilingualFields name="title" label={t('editor.offers.heading')} />
      <PillsField
        name="type"
        label={t('editor.offers.type')}
        options={offerTypes.map((value) => ({ value, label: t(`editor.offers.types.${value}`) }))}
        onChosen={proposeMinimum}
      />
      <SideBySide>
        <ValueField name="value" label={t('common.discount')} onChangeText={proposeMinimum} />
        <AmountField
          name="minSubtotalHalalas"
          label={t('editor.offers.minimum')}
          hint={t(`editor.offers.minimumHint.${type}`)}
        />
      </SideBySide>
      <Section title={t('editor.offers.period')} hint={t('editor.riyadhTime')}>
        {(['startsAt', 'endsAt'] as const).map((edge) => (
          <SideBySide key={edge}>
            <DateField name={`${edge}.date`} label={t(`editor.offers.${edge}.date`)} />
            <TimeField name={`${edge}.time`} label={t(`editor.offers.${edge}.time`)} />
          </SideBySide>
        ))}
      </Section>
      <SwitchField
        name="active"
        label={t('editor.offers.published')}
        description={t('editor.offers.publishedHint')}
      />
    </EditorDialog>
  );
}

const PercentField: typeof AmountField = (props) => <NumberField unit="%" {...props} />;
