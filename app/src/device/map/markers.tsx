import type { Palette } from '@burger/theme';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Pixel } from './projection';

type Props = { at: Pixel; colors: Palette };

/** A round marker fits a square of this size. */
export const MARKER_SIZE = 36;

const placed = ({ x, y }: Pixel): string => `translate(${x} ${y})`;

export function BranchMarker({ at, colors }: Props): ReactNode {
  return (
    <G transform={placed(at)}>
      <Circle r={15} fill={colors.green} stroke={colors.surface} strokeWidth={2} />
      <Path d="M-8-2a8 6 0 0 1 16 0zM-9 0h18v2H-9zM-8 4H8q0 4-4 4h-8q-4 0-4-4z" fill={colors.surface} />
    </G>
  );
}

export function DriverMarker({ at, colors, heading }: Props & { heading: number }): ReactNode {
  return (
    <G testID="driver-marker" transform={`${placed(at)} rotate(${heading})`}>
      <Circle r={15} fill={colors.inverse} stroke={colors.surface} strokeWidth={2} />
      <Path d="M0-9 7 7 0 3-7 7z" fill={colors.onInverse} />
    </G>
  );
}

/** Its tip is on the spot. */
export function PinMarker({ at, colors }: Props): ReactNode {
  return (
    <G testID="map-pin" transform={placed(at)}>
      <Path
        d="M0 0C-4-10-14-16-14-26a14 14 0 0 1 28 0C14-16 4-10 0 0z"
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={2}
      />
      <Circle cy={-26} r={5} fill={colors.onAccent} />
    </G>
  );
}
