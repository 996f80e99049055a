import { space } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { RadioRow } from '../../../components/ChoiceRows';
import { offerTerms } from '../../../components/offerTerms';
import { Heading } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useMenu } from '../../../queries/menu';
import { useAppDispatch, useAppSelector } from '../../../store';
import { cartChanged } from '../../../store/cart';

export function OfferSection({ subtotal }: { subtotal: number }): ReactNode {
  const i18n = useI18n();
  const { t, localised, money } = i18n;
  const dispatch = useAppDispatch();
  const offers = useMenu().data?.offers ?? [];
  const offerId = useAppSelector(({ cart }) => cart.offerId);
  const choose = (id?: string): unknown => dispatch(cartChanged({ offerId: id }));
  if (offers.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Heading>{t('cart.offers')}</Heading>
      <View role="radiogroup" aria-label={t('cart.offers')}>
        {offers.map((offer) => {
          const short = offer.minSubtotalHalalas - subtotal;
          return (
            <RadioRow
              key={offer.id}
              icon="tag-outline"
              label={localised(offer, 'title')}
              description={
                short > 0 ? t('cart.offerShort', { amount: money(short) }) : offerTerms(offer, i18n)
              }
              checked={offer.id === offerId}
              onPress={() => choose(offer.id)}
            />
          );
        })}
        <RadioRow icon="tag-off-outline" label={t('cart.noOffer')} checked={!offerId} onPress={choose} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.sm } });
