import { fulfilments } from '@burger/domain';
import { space } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AddressSelector } from '../../../components/AddressSelector';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { FilterPill } from '../../../components/FilterPills';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useBranch } from '../../../queries/branch';
import { useTakesCards } from '../../../queries/payments';
import { useAppDispatch, useAppSelector } from '../../../store';
import { cartChanged } from '../../../store/cart';

const icons = { pickup: 'storefront-outline', delivery: 'moped-outline' } as const;

export function FulfilmentSection(): ReactNode {
  const { t, name, money } = useI18n();
  const dispatch = useAppDispatch();
  const { fulfilment, addressId } = useAppSelector((state) => state.cart);
  const branch = useBranch().data;
  const takesCards = useTakesCards();
  const delivered = fulfilment === 'delivery';
  return (
    <Column gap="sm">
      <Row wrap role="radiogroup" aria-label={t('cart.fulfilment')}>
        {fulfilments.map((choice) => (
          <FilterPill
            key={choice}
            icon={icons[choice]}
            label={t(`common.fulfilment.${choice}`)}
            selected={choice === fulfilment}
            onPress={() => dispatch(cartChanged({ fulfilment: choice }))}
            style={styles.half}
          />
        ))}
      </Row>
      {branch && (
        <Text variant="label" color="muted" align="center">
          {delivered
            ? t('cart.deliveryTerms', {
                fee: money(branch.deliveryFeeHalalas),
                minimum: money(branch.minOrderHalalas),
              })
            : t('cart.pickupFrom', { name: name(branch) })}
        </Text>
      )}
      {takesCards === false && (
        <Banner tone={delivered ? 'warning' : 'neutral'} message={t('cart.noCards')} />
      )}
      {delivered && (
        <Card style={styles.addresses}>
          <AddressSelector
            addressId={addressId}
            onChange={(chosen) => dispatch(cartChanged({ addressId: chosen }))}
          />
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  addresses: { paddingVertical: space.xs },
  half: { flexGrow: 1, minWidth: '45%' },
});
