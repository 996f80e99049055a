import { fulfilments, type GroupOrder } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { AddressSelector } from '../../../components/AddressSelector';
import { ErrorBanner } from '../../../components/Banner';
import { FilterPill } from '../../../components/FilterPills';
import { Column, Row } from '../../../components/Stack';
import { useI18n } from '../../../locales';
import { useSetGroupFulfilment } from '../../../queries/groups';

/** The host's choice, until their payment fixes it. Delivery takes effect once it has an address. */
export function GroupFulfilment({ group }: { group: GroupOrder }): ReactNode {
  const { t } = useI18n();
  const [shown, setShown] = useState(group.fulfilment);
  const change = useSetGroupFulfilment(group.id);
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
