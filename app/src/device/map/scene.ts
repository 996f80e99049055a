import type { Point, Zone } from '@burger/domain';
import type { Theme } from '@burger/theme';
import type { ReactNode } from 'react';

/** What the map looks at: a centre, and the distance across its shorter side. */
export type Camera = Point & { spanKm: number };

/** What both the phone's own map and the drawn one can show. */
export type MapScene = {
  /** The map goes here whenever this changes, and is otherwise free to be moved. */
  camera: Camera;
  /** Its centre is the branch. */
  zone?: Zone;
  pin?: Point;
  /** Lets the pin be dragged, or placed with a tap. */
  onPinMoved?: (point: Point) => void;
  driver?: Point & { heading: number };
  route?: Point[];
};

export type MapProps = MapScene & {
  theme: Theme;
  label: string;
  /** Only the drawn map needs these two: a phone's own has its streets, and is pinched. */
  landmarks: (Point & { name: string })[];
  zoomControls: (zoomBy: (factor: number) => void) => ReactNode;
};
