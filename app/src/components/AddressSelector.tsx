import { isInZone } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useI18n } from '../locales';
import { useAddresses } from '../queries/addresses';
import { useBranch } from '../queries/branch';
import { RadioRow } from './ChoiceRows';
import { describeAddress } from './describeAddress';
import { ListRow } from './ListRow';
import { QueryState } from './QueryState';

type Props = { addressId: string | null | undefined; onChange: (addressId: string) => void };

/** An address that is added from here is chosen too. */
export function AddressSelector({ addressId, onChange }: Props): ReactNode {
  const i18n = useI18n();
  const { t, errorText } = i18n;
  const navigation = useNavigation();
  const branch = useBranch().data;
  const saved = useAddresses();

  const knownIds = useRef<string[]>(undefined);
  const chooseNew = useEffectEvent(onChange);
  useEffect(() => {
    const added = saved.data?.find(({ id }) => knownIds.current?.includes(id) === false);
    if (!added) return;
    knownIds.current = undefined;
    chooseNew(added.id);
  }, [saved.data]);
  function addAddress(): void {
    knownIds.current = saved.data?.map(({ id }) => id);
    navigation.navigate('AddressPicker');
  }

  return (
    <QueryState query={saved}>
      {(addresses) => (
        <View>
          {addresses.length > 0 && (
            <View role="radiogroup" aria-label={t('delivery.deliverTo')}>
              {addresses.map((address) => {
                const outside = branch && !isInZone(branch, address);
                return (
                  <RadioRow
                    key={address.id}
                    icon="map-marker-outline"
                    label={address.label}
                    description={outside ? errorText('outside_zone') : describeAddress(address, i18n)}
                    disabled={outside}
                    checked={address.id === addressId}
                    onPress={() => onChange(address.id)}
                  />
                );
              })}
            </View>
          )}
          <ListRow icon="map-marker-plus-outline" label={t('delivery.addAddress')} onPress={addAddress} />
        </View>
      )}
    </QueryState>
  );
}
