import { fulfilments, type GroupOrder } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { AddressSelector } from '../../../components/AddressSelector';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { describeAddress } from '../../../components/describeAddress';
import { FilterPill } from '../../../components/FilterPills';
import { ListRow } from '../../../components/ListRow';
import { Column, Row } from '../../../components/Stack';
import { useI18n } from '../../../locales';
import { useSetGroupFulfilment } from '../../../queries/groups';

/** The host's choice, until their payment fixes it. Delivery takes effect once it has an address. */
export function GroupFulfilment({ group, fixed }: { group: GroupOrder; fixed: boolean }): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const [shown, setShown] = useState(group.fulfilment);
  const change = useSetGroupFulfilment(group.id);
  if (fixed) {
    const { address } = group;
    return (
      address && (
        <ListRow
          icon="map-marker-outline"
          label={address.label}
          description={describeAddress(address, i18n)}
        />
      )
    );
  }
  return (
    <Column gap="sm">
      <Row role="radiogroup" aria-label={t('cart.fulfilment')}>
        {fulfilments.map((fulfilment) => (
          <FilterPill
            key={fulfilment}
            label={t(`common.fulfilment.${fulfilment}`)}
            selected={fulfilment === group.fulfilment}
            onPress={() => {
              setShown(fulfilment);
              if (fulfilment === 'pickup') change.mutate({ fulfilment });
            }}
          />
        ))}
      </Row>
      {shown === 'delivery' && group.fulfilment === 'pickup' && (
        <Banner message={t('groups.chooseAddress')} />
      )}
      {shown === 'delivery' && (
        <AddressSelector
          addressId={group.addressId}
          onChange={(addressId) => change.mutate({ fulfilment: 'delivery', addressId })}
        />
      )}
      <ErrorBanner error={change.error} />
    </Column>
  );
}
