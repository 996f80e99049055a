import type { Point } from '@burger/domain';
import { size } from '@burger/theme';
import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { project, type Frame, type Pixel } from './projection';
import type { Camera, MapScene } from './scene';

const TAP_SLOP = 6;

type Options = MapScene & { frame: Frame; onPan: (camera: Camera) => void };
type Grip = { page: Pixel; touch: Pixel; camera: Camera; pin?: Pixel; moved: boolean };

/** A drag moves the pin if it starts on it, and otherwise the map. A tap places the pin. */
export function useMapDrag({ camera, frame, pin, onPinMoved, onPan }: Options): {
  handlers: ViewProps;
  draggedPin: Point | undefined;
} {
  const grip = useRef<Grip>(undefined);
  const [draggedPin, setDraggedPin] = useState<Point>();

  function take({
    nativeEvent: { pageX, pageY, locationX: x, locationY: y },
  }: GestureResponderEvent): boolean {
    const tip = pin && project(camera, frame).toPixel(pin);
    const onPin = tip && Math.hypot(tip.x - x, tip.y - size.target / 2 - y) < size.smallControl;
    grip.current = {
      page: { x: pageX, y: pageY },
      touch: { x, y },
      camera,
      pin: onPin ? tip : undefined,
      moved: false,
    };
    // Keeps Android's scroll view from taking the drag over.
    return true;
  }

  function move({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const held = grip.current;
    if (!held) return;
    const [dx, dy] = [pageX - held.page.x, pageY - held.page.y];
    held.moved ||= Math.hypot(dx, dy) > TAP_SLOP;
    if (!held.moved) return;
    const { toPoint } = project(held.camera, frame);
    if (held.pin) setDraggedPin(toPoint({ x: held.pin.x + dx, y: held.pin.y + dy }));
    else onPan({ ...held.camera, ...toPoint({ x: frame.width / 2 - dx, y: frame.height / 2 - dy }) });
  }

  function release(): void {
    const held = grip.current;
    if (draggedPin) onPinMoved?.(draggedPin);
    else if (held && !held.moved) onPinMoved?.(project(camera, frame).toPoint(held.touch));
    setDraggedPin(undefined);
  }

  return {
    draggedPin,
    handlers: {
      onStartShouldSetResponder: () => onPinMoved !== undefined,
      onResponderTerminationRequest: () => false,
      onResponderGrant: take,
      onResponderMove: move,
      onResponderRelease: release,
      onResponderTerminate: () => setDraggedPin(undefined),
    },
  };
}
