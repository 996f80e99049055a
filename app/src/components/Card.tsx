import { radius, size, space, type Tone } from '@burger/theme';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, useTheme } from './theme';
import { Touchable } from './Touchable';

type Props = ViewProps & {
  /** A stripe down the leading edge. */
  stripe?: Tone;
  /** The cream tile in place of the white card. */
  tile?: boolean;
  /** Makes the whole card one button, so it must hold no others. */
  onPress?: () => void;
};

export function Card({ stripe, tile, onPress, style, children, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const look = [styles.card, tile && styles.tile, style];
  const content = (
    <>
      {stripe && <View style={[styles.stripe, { backgroundColor: tones[stripe].text }]} />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={look} {...rest}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  tile: { backgroundColor: colors.chip, borderColor: colors.chip },
  stripe: { position: 'absolute', top: 0, bottom: 0, start: 0, width: space.xs },
}));
