import { fontSize } from '@burger/theme';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline, Text } from 'react-native-svg';
import { BranchMarker, DriverMarker, PinMarker } from './markers';
import { project, zoomed, type Frame, type Pixel } from './projection';
import type { Camera, MapProps } from './scene';
import { useMapDrag } from './useMapDrag';

const LABEL_ROOM = { x: 92, y: 34 };

const draggable = Platform.select<object>({
  web: { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' },
});

/** Leaves out names that would run into an earlier one, a marker or the edge. */
function legible<Label extends Pixel>(labels: Label[], markers: Pixel[], { width, height }: Frame): Label[] {
  const kept: Label[] = [];
  for (const label of labels) {
    const crowds = (share: number) => (other: Pixel) =>
      Math.abs(other.x - label.x) < LABEL_ROOM.x * share && Math.abs(other.y - label.y) < LABEL_ROOM.y;
    const inside =
      Math.abs(label.x - width / 2) < (width - LABEL_ROOM.x) / 2 &&
      Math.abs(label.y - height / 2) < (height - LABEL_ROOM.y) / 2;
    if (inside && !kept.some(crowds(1)) && !markers.some(crowds(0.55))) kept.push(label);
  }
  return kept;
}

/** Lines fixed to the ground, so that a drag or a zoom shows even where there are no names. */
function gridPath(origin: Pixel, pixelsPerKm: number, { width, height }: Frame): string {
  const step = pixelsPerKm * 2 ** Math.ceil(Math.log2(LABEL_ROOM.y / pixelsPerKm));
  const offsets = (start: number, length: number): number[] =>
    Array.from({ length: Math.ceil(length / step) + 2 }, (_, index) => (start % step) + (index - 1) * step);
  return [
    ...offsets(origin.x, width).map((x) => `M${x} 0V${height}`),
    ...offsets(origin.y, height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

function Drawing({
  camera,
  frame,
  theme,
  zone,
  pin,
  driver,
  route,
  landmarks,
}: MapProps & { frame: Frame }): ReactNode {
  const { colors, type } = theme;
  const { toPixel, pixelsPerKm } = project(camera, frame);
  const branch = zone && toPixel(zone);
  const labels = landmarks.map(({ name, ...point }) => ({ name, ...toPixel(point) }));
  return (
    <Svg {...frame}>
      {branch && (
        <Circle
          cx={branch.x}
          cy={branch.y}
          r={zone.deliveryRadiusKm * pixelsPerKm}
          fill={colors.tint}
          stroke={colors.green}
          strokeWidth={1.5}
        />
      )}
      {branch && (
        <Path d={gridPath(branch, pixelsPerKm, frame)} stroke={colors.outline} strokeOpacity={0.15} />
      )}
      {legible(labels, branch ? [branch] : [], frame).map(({ name, x, y }) => (
        <Text
          key={name}
          x={x}
          y={y}
          textAnchor="middle"
          fill={colors.muted}
          fontSize={fontSize.caption}
          fontFamily={type.family.regular}
        >
          {name}
        </Text>
      ))}
      {route && (
        <Polyline
          points={route
            .map(toPixel)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
          fill="none"
          stroke={colors.green}
          strokeWidth={3}
          strokeDasharray="2 7"
          strokeLinecap="round"
        />
      )}
      {branch && <BranchMarker at={branch} colors={colors} />}
      {pin && <PinMarker at={toPixel(pin)} colors={colors} />}
      {driver && <DriverMarker at={toPixel(driver)} heading={driver.heading} colors={colors} />}
    </Svg>
  );
}

/** The branch, the zone and the districts, with no streets and no map provider. */
export function DrawnMap(props: MapProps): ReactNode {
  const { label, theme, pin, onPinMoved, zoomControls } = props;
  const [frame, setFrame] = useState<Frame>({ width: 0, height: 0 });
  const [moved, setMoved] = useState<{ from: Camera; to: Camera }>();
  const camera = moved?.from === props.camera ? moved.to : props.camera;
  const moveTo = (to: Camera): void => setMoved({ from: props.camera, to });
  const { handlers, draggedPin } = useMapDrag({ camera, frame, pin, onPinMoved, onPan: moveTo });
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.ground, { backgroundColor: theme.colors.chip }, onPinMoved && draggable]}
        onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
        {...handlers}
      >
        {frame.width > 0 && <Drawing {...props} frame={frame} camera={camera} pin={draggedPin ?? pin} />}
      </View>
      {onPinMoved && zoomControls((factor) => moveTo(zoomed({ ...camera, ...pin }, factor)))}
    </>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' } });
