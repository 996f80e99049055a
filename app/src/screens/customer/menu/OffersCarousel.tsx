import type { Offer } from '@burger/domain';
import { space } from '@burger/theme';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

export type CarouselProps = { offers: Offer[]; width: number; renderOffer: (offer: Offer) => ReactElement };

// A browser would scroll a hidden overflow to reach the keyboard's focus, and leave the slides out of step.
const unscrollable = Platform.select<object>({ web: { overflow: 'clip' } });

export function OffersCarousel({ offers, width, renderOffer }: CarouselProps): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  return (
    <Carousel
      ref={carousel}

      testID="offers-carousel"
      data={offers}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View onFocus={() => carousel.current?.scrollTo({ index })} style={styles.fill}>
          {renderOffer(item)}
        </View>
      )}
      itemSize={width + space.page}
      loop={false}
      // Paging springs back from a slow drag, however far it went.
      snapMode="nearest"
      onConfigurePanGesture={(pan) => {
        // Up and down belongs to the menu's list.
        pan.activeOffsetX([-space.md, space.md]).failOffsetY([-space.md, space.md]);
        pan.config.touchAction = 'pan-y';
      }}
      style={[styles.fill, unscrollable]}
    />
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
