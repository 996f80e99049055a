import { distanceKm, isInZone, type Address, type Zone } from '@burger/domain';
import { addressInputSchema } from '@burger/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { FormField } from '../../../components/FormField';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { ScreenExit } from '../../../components/ScreenExit';
import { Column, Row } from '../../../components/Stack';
import { useI18n } from '../../../locales';
import { useSaveAddress } from '../../../queries/addresses';
import { useAppDispatch } from '../../../store';
import { cartChanged } from '../../../store/cart';
import { SpotPicker, type Spot } from './SpotPicker';

const resolver = zodResolver(addressInputSchema.omit({ lat: true, lng: true }));
const blank = { label: '', line: '', building: '', floor: '', notes: '' };

function SpotProblem({ spot, zone, submitted }: { spot: Spot; zone: Zone; submitted: boolean }): ReactNode {
  const { t, errorText } = useI18n();
  if (isInZone(zone, spot))
    return submitted && spot.kind !== 'door' && <Banner tone="danger" message={t('delivery.pinFirst')} />;
  // Rounded up, so that a spot just past the edge never reads as being on it.
  const km = Math.ceil(distanceKm(zone, spot) * 10) / 10;
  return (
    <Banner
      tone="danger"
      title={errorText('outside_zone')}
      message={t('delivery.outsideZone', { km, radius: zone.deliveryRadiusKm })}
    />
  );
}

export function AddressForm({ address, zone }: { address?: Address; zone: Zone }): ReactNode {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const save = useSaveAddress();
  const page = useRef<ScrollView>(null);
  const [moved, setMoved] = useState<Spot>();
  const spot: Spot = moved ?? (address ? { ...address, kind: 'door' } : { ...zone, kind: 'branch' });
  const pinned = spot.kind === 'door';
  const { control, handleSubmit, formState, getFieldState, setValue } = useForm({
    resolver,
    defaultValues: address ?? blank,
    // A missing pin comes first, and the keyboard would cover the map.
    shouldFocusError: pinned,
  });

  const saveIfValid = handleSubmit((details) => {
    if (!pinned) return;
    save.mutate(
      { ...details, id: address?.id, lat: spot.lat, lng: spot.lng },
      { onSuccess: ({ id }) => address ?? dispatch(cartChanged({ addressId: id })) },
    );
  });
  function submit(): void {
    if (!pinned) page.current?.scrollTo({ y: 0 });
    void saveIfValid();
  }
  function suggestLine(district: string): void {
    if (!address && !getFieldState('line').isDirty) setValue('line', district);
  }

  const foot = (
    <>
      <SpotProblem spot={spot} zone={zone} submitted={formState.isSubmitted} />
      <ErrorBanner error={save.error} />
      <PillButton
        label={t('delivery.saveAddress')}
        disabled={!isInZone(zone, spot)}
        loading={save.isPending}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen title={t('common.screens.AddressPicker')} foot={foot} scrollRef={page}>
      <SpotPicker spot={spot} zone={zone} onChange={setMoved} onDistrict={suggestLine} />
      <FormField
        control={control}
        name="label"
        label={t('delivery.label')}
        placeholder={t('delivery.labelHint')}
      />
      <FormField control={control} name="line" label={t('delivery.line')} autoComplete="street-address" />
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <Column fill>
          <FormField control={control} name="building" label={t('delivery.building')} />
        </Column>
        <Column fill>
          <FormField control={control} name="floor" label={t('delivery.floor')} />
        </Column>
      </Row>
      <FormField multiline control={control} name="notes" label={t('delivery.notes')} />
      <ScreenExit
        unsaved={Object.keys(formState.dirtyFields).length > 0 || (moved !== undefined && pinned)}
        saved={save.isSuccess}
      />
    </Screen>
  );
}
