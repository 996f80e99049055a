import type { Address } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { describeAddress } from '../../../components/describeAddress';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { PillButton } from '../../../components/PillButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { useI18n } from '../../../locales';
import { useAddresses, useDeleteAddress } from '../../../queries/addresses';
import { useAppDispatch, useAppSelector } from '../../../store';
import { cartChanged } from '../../../store/cart';

function DeleteDialog({ address, onDismiss }: { address: Address; onDismiss: () => void }): ReactNode {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const inCart = useAppSelector((state) => state.cart.addressId === address.id);
  const remove = useDeleteAddress();
  function onSuccess(): void {
    if (inCart) dispatch(cartChanged({ addressId: undefined }));
    onDismiss();
  }
  return (
    <ConfirmDialog
      danger
      title={t('delivery.deleteTitle', { name: address.label })}
      message={t('delivery.deleteHelp')}
      confirmLabel={t('common.delete')}
      loading={remove.isPending}
      error={remove.error}
      onConfirm={() => remove.mutate(address.id, { onSuccess })}
      onDismiss={onDismiss}
    />
  );
}

function AddressCard({ address, onDelete }: { address: Address; onDelete: () => void }): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const navigation = useNavigation();
  const name = address.label;
  const actions = (
    <Row gap="xs">
      <IconButton
        icon="pencil-outline"
        label={t('delivery.editNamed', { name })}
        onPress={() => navigation.navigate('AddressPicker', { addressId: address.id })}
      />
      <IconButton
        icon="trash-can-outline"
        color="error"
        label={t('common.removeNamed', { name })}
        onPress={onDelete}
      />
    </Row>
  );
  return (
    <Card>
      <ListRow
        icon="map-marker-outline"
        label={name}
        description={describeAddress(address, i18n)}
        trailing={actions}
      />
    </Card>
  );
}

export function AddressesScreen(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const addresses = useAddresses();
  const [deleting, setDeleting] = useState<Address>();
  return (
    <Screen
      title={t('common.screens.Addresses')}
      foot={
        <PillButton
          icon="plus"
          label={t('delivery.addAddress')}
          onPress={() => navigation.navigate('AddressPicker')}
        />
      }
    >
      <QueryState query={addresses}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState
              icon="map-marker-outline"
              title={t('delivery.noAddresses')}
              message={t('delivery.noAddressesHelp')}
            />
          ) : (
            all.map((address) => (
              <AddressCard key={address.id} address={address} onDelete={() => setDeleting(address)} />
            ))
          )
        }
      </QueryState>
      {deleting && <DeleteDialog address={deleting} onDismiss={() => setDeleting(undefined)} />}
    </Screen>
  );
}
