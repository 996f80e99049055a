import type { Offer } from '@burger/domain';
import { largestText } from '@burger/theme';
import { lazy, Suspense, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { TextLimit } from '../../../components/Text';
import { useAfterFirstScreen } from '../../../queries/firstScreen';
import { OfferCard } from './OfferCard';
import type { CarouselProps } from './OffersCarousel';
import { useOfferWidth } from './useMenuRows';

/** The same cards in the same place, until the carousel's code has arrived or when it cannot. */
function PlainOffers({ offers, renderOffer }: CarouselProps): ReactNode {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      {offers.map((offer) => (
        <View key={offer.id}>{renderOffer(offer)}</View>
      ))}
    </ScrollView>
  );
}

const OffersCarousel = lazy(() =>
  import('./OffersCarousel').then(
    (loaded) => ({ default: loaded.OffersCarousel }),
    () => ({ default: PlainOffers }),
  ),
);

export function Offers({ offers }: { offers: Offer[] }): ReactNode {
  const width = useOfferWidth();
  const started = useAfterFirstScreen();
  const props = {
    offers,
    width,
    renderOffer: (offer: Offer) => (
      <TextLimit value={largestText.bar}>
        <OfferCard offer={offer} width={width} />
      </TextLimit>
    ),
  };
  if (offers.length === 1 || !started) return <PlainOffers {...props} />;
  return (
    <Suspense fallback={<PlainOffers {...props} />}>
      <OffersCarousel {...props} />
    </Suspense>
  );
}
