import { radius, size, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { MapSurface } from '../device/map/MapSurface';
import type { MapScene } from '../device/map/scene';
import { useI18n } from '../locales';
import { usePlaces } from '../queries/addresses';
import { IconButton } from './IconButton';
import { Column, LeftToRight } from './Stack';
import { makeStyles, useTheme } from './theme';

export function MapCard({ label, ...scene }: MapScene & { label: string }): ReactNode {
  const { t, name } = useI18n();
  const theme = useTheme();
  const styles = useStyles();
  const districts = usePlaces().data ?? [];
  return (
    <LeftToRight style={[styles.card, scene.onPinMoved && styles.tall]}>
      <MapSurface
        {...scene}
        theme={theme}
        label={label}
        landmarks={districts.map((district) => ({ ...district, name: name(district) }))}
        zoomControls={(zoomBy) => (
          <Column gap="sm" style={styles.zoom}>
            <IconButton icon="plus" fill="surface" label={t('delivery.zoomIn')} onPress={() => zoomBy(2)} />
            <IconButton
              icon="minus"
              fill="surface"
              label={t('delivery.zoomOut')}
              onPress={() => zoomBy(0.5)}
            />
          </Column>
        )}
      />
    </LeftToRight>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    height: size.map,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
  tall: { height: size.tallMap },
  zoom: { position: 'absolute', bottom: space.sm, end: space.sm },
}));
