import type { Offer } from '@burger/domain';
import { lazy, Suspense, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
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
  const props = { offers, width, renderOffer: (offer: Offer) => <OfferCard offer={offer} width={width} /> };
  if (offers.length === 1) return <PlainOffers {...props} />;
  return (
    <Suspense fallback={<PlainOffers {...props} />}>
      <OffersCarousel {...props} />
    </Suspense>
  );
}
