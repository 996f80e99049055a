import type { Point } from '@burger/domain';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { PinMap } from '../../../components/PinMap';
import { PlaceSearch } from '../../../components/PlaceSearch';
import { useI18n } from '../../../locales';
import { AmountField, BilingualFields, NumberField, Section, SideBySide } from '../editing/fields';
import { TimeField } from '../editing/timeFields';
import { parseKilometres, type BranchValues } from './branchForm';

export function BranchFields(): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <Card>
        <BilingualFields name="name" label={t('editor.branch.name')} />
      </Card>
      <Card>
        <Section title={t('editor.branch.hours')} hint={t('editor.branch.hoursHint')}>
          <SideBySide>
            <TimeField name="openTime" label={t('editor.branch.opens')} />
            <TimeField name="closeTime" label={t('editor.branch.closes')} />
          </SideBySide>
        </Section>
      </Card>
      <Card>
        <Section title={t('editor.branch.delivery')} hint={t('editor.branch.pinHint')}>
          <BranchPin />
          <SideBySide>
            <NumberField
              name="deliveryRadiusKm"
              inputMode="decimal"
              label={t('editor.branch.radius')}
              unit={t('editor.branch.km')}
            />
            <AmountField name="deliveryFeeHalalas" label={t('common.deliveryFee')} />
            <AmountField name="minOrderHalalas" label={t('editor.branch.minimum')} />
          </SideBySide>
        </Section>
      </Card>
    </>
  );
}

function BranchPin(): ReactNode {
  const { control, setValue } = useFormContext<BranchValues>();
  const [lat, lng, radius] = useWatch({ control, name: ['lat', 'lng', 'deliveryRadiusKm'] });
  const move = (point: Point): void => {
    setValue('lat', point.lat, { shouldDirty: true });
    setValue('lng', point.lng, { shouldDirty: true });
  };
  return (
    <>
      <PlaceSearch onChoose={move} />
      <PinMap
        point={{ lat, lng }}
        zone={{ lat, lng, deliveryRadiusKm: parseKilometres(radius) ?? 0 }}
        onChange={move}
      />
    </>
  );
}
