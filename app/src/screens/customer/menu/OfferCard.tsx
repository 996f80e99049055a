import type { Offer } from '@burger/domain';
import { radius, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { offerSaving, offerTerms } from '../../../components/offerTerms';
import { Photo } from '../../../components/Photo';
import { PillButton } from '../../../components/PillButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { useI18n } from '../../../locales';
import { useAppDispatch, useAppSelector } from '../../../store';
import { cartChanged } from '../../../store/cart';

export function OfferCard({ offer, width }: { offer: Offer; width: number }): ReactNode {
  const styles = useStyles();
  const i18n = useI18n();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(({ cart }) => cart.offerId === offer.id);
  const title = i18n.localised(offer, 'title');
  const label = i18n.t(chosen ? 'menu.offerChosen' : 'menu.useOffer');
  return (
    <View style={[styles.card, { width }]}>
      {offer.photoKey ? (
        <Photo photoKey={offer.photoKey} variant="detail" style={styles.photo} />
      ) : (
        <View aria-hidden style={styles.tile}>
          <Text variant="display" color="onPrimary" align="center" numberOfLines={2}>
            {offerSaving(offer, i18n)}
          </Text>
        </View>
      )}

      <Row style={styles.caption}>
        <Column fill>
          <Text bold numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {offerTerms(offer, i18n)}
          </Text>
        </Column>
        <PillButton
          small
          variant={chosen ? 'primary' : 'secondary'}
          icon={chosen ? 'check' : undefined}
          label={label}
          aria-label={`${label}: ${title}`}
          onPress={() => dispatch(cartChanged({ offerId: chosen ? undefined : offer.id }))}
        />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flex: 1,
    marginTop: space.sm,
    marginStart: space.page,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.chip,
  },
  // A mouse would otherwise drag the picture out of the page instead of moving the carousel.
  photo: { flex: 1, borderRadius: 0, pointerEvents: 'none' },
  tile: { flex: 1, justifyContent: 'center', paddingHorizontal: space.lg, backgroundColor: colors.primary },
  caption: { paddingStart: space.md, paddingEnd: space.sm, paddingVertical: space.sm },
}));
