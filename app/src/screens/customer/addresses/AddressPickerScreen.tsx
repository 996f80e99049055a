import type { ReactNode } from 'react';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useI18n } from '../../../locales';
import type { ScreenProps } from '../../../navigation/routes';
import { useAddresses } from '../../../queries/addresses';
import { useBranch } from '../../../queries/branch';
import { AddressForm } from './AddressForm';

export function AddressPickerScreen({ route }: ScreenProps<'AddressPicker'>): ReactNode {
  const { t } = useI18n();
  const branch = useBranch();
  const addresses = useAddresses();
  if (!branch.data || !addresses.data) {
    return (
      <Screen title={t('common.screens.AddressPicker')}>
        <QueryState<unknown> query={branch.data ? addresses : branch}>{() => null}</QueryState>
      </Screen>
    );
  }
  const address = addresses.data.find(({ id }) => id === route.params?.addressId);
  return <AddressForm key={address?.id} address={address} zone={branch.data} />;
}
