// ─── Component: pulling a sheet down to close it ─────────────────────────────

import { useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

const CLOSING_DISTANCE = 80;

export function useDragAway(onAway: () => void): {
  distance: number;
  grip: GestureResponderHandlers;
} {
  const startY = useRef(0);
  const [distance, setDistance] = useState(0);
  const dragged = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(0, nativeEvent.pageY - startY.current);

  return {
    distance,
    grip: {
      onStartShouldSetResponder: () => true,
      onResponderGrant({ nativeEvent }) {
        startY.current = nativeEvent.pageY;
      },
      onResponderMove: (event) => setDistance(dragged(event)),
      onResponderTerminate: () => setDistance(0),
      onResponderRelease(event) {
        setDistance(0);
        if (dragged(event) > CLOSING_DISTANCE) onAway();
      },
    },
  };
}
