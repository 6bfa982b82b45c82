// ─── Hook: pinching, dragging and double-tapping a picture ──────────────────

import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import {
  FITTED,
  keptInFrame,
  zoomed,
  type Point,
  type Size,
  type Zoom,
} from '#domain/meetings/zoom';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_ZOOM = 3;
/** A finger that moves further than this is dragging. */
const TAP_DISTANCE = 10;

/** The middle of the fingers that are down, and how far apart they are. */
interface Grip extends Point {
  fingers: number;
  spread: number;
}

interface Zooming {
  zoom: Zoom;
  zoomBy(factor: number): void;
  /** For an empty view that covers the frame. */
  gestures: ViewProps;
}

function gripOf({ nativeEvent }: GestureResponderEvent, frame: Size): Grip {
  const [one = nativeEvent, other = one] = nativeEvent.touches;
  return {
    fingers: nativeEvent.touches.length,
    x: (one.locationX + other.locationX - frame.width) / 2,
    y: (one.locationY + other.locationY - frame.height) / 2,
    spread: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY) || 1,
  };
}

export function useZoom(picture: Size, frame: Size): Zooming {
  const [zoom, setZoom] = useState(FITTED);
  const grip = useRef<Grip>(undefined);
  const tap = useRef<Point & { at: number }>(undefined);

  function zoomBy(factor: number, from: Point = FITTED, to: Point = from): void {
    setZoom((before) => zoomed(keptInFrame(before, picture, frame), factor, from, to));
  }

  function touch(event: GestureResponderEvent): void {
    const spot = gripOf(event, frame);
    const isSecondTap = Date.now() - (tap.current?.at ?? 0) < DOUBLE_TAP_MS;
    grip.current = spot;
    tap.current = isSecondTap ? undefined : { ...spot, at: Date.now() };
    if (isSecondTap) zoomBy(zoom.scale > 1 ? 0 : DOUBLE_TAP_ZOOM, spot);
  }

  function move(event: GestureResponderEvent): void {
    const from = grip.current;
    const to = gripOf(event, frame);
    grip.current = to;
    if (tap.current && Math.hypot(to.x - tap.current.x, to.y - tap.current.y) > TAP_DISTANCE) {
      tap.current = undefined;
    }
    if (from?.fingers === to.fingers) zoomBy(to.spread / from.spread, from, to);
  }

  return {
    zoom: keptInFrame(zoom, picture, frame),
    zoomBy,
    gestures: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: touch,
      onResponderMove: move,
    },
  };
}
