import type { Offer } from '@burger/domain';
import { space } from '@burger/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

export type CarouselProps = { offers: Offer[]; width: number; renderOffer: (offer: Offer) => ReactElement };

export function OffersCarousel({ offers, width, renderOffer }: CarouselProps): ReactNode {
  return (
    <Carousel
      testID="offers-carousel"
      data={offers}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderOffer(item)}
      itemSize={width + space.page}
      loop={false}
      // Paging springs back from a slow drag, however far it went.
      snapMode="nearest"
      onConfigurePanGesture={(pan) => {
        // Up and down belongs to the menu's list.
        pan.activeOffsetX([-space.md, space.md]).failOffsetY([-space.md, space.md]);
        pan.config.touchAction = 'pan-y';
      }}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
