// ─── Call: dragging a floating card, which comes to rest at either side ──────

import { useMemo, useState } from 'react';
import {
  Animated,
  PanResponder,
  useWindowDimensions,
  type GestureResponderHandlers,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BELOW_BAR, SPACE } from '../../theme/metrics';
import { NATIVE_DRIVER } from '../../theme/motion';

interface Bounds {
  span: number;
  highest: number;
  lowest: number;
}

interface CardDrag {
  grip: GestureResponderHandlers;
  position: Animated.WithAnimatedObject<ViewStyle>;
  /** In a browser a drag ends with a click on whatever was grabbed. */
  unlessDragged(run: () => void): () => void;
}

/** It never rests on the tab bar. */
const TAB_BAR_HEIGHT = 92;
const DRAG_AFTER = 8;

/** Its place is a share of the bounds, so that it keeps its side when the window is resized. */
function createCard(startY: number): (bounds: Bounds) => CardDrag {
  const place = { x: 1, y: startY };
  const shown = new Animated.ValueXY(place);
  let grabbedAt = { ...place };
  let isDragged = false;

  const unlessDragged = (run: () => void) => (): void => {
    if (!isDragged) run();
    isDragged = false;
  };

  return ({ span, highest, lowest }) => {
    function rest(): void {
      place.x = place.x < 0.5 ? 0 : 1;
      Animated.spring(shown, { toValue: place, ...NATIVE_DRIVER }).start();
    }

    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponderCapture: () => (isDragged = false),
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) => Math.hypot(dx, dy) > DRAG_AFTER,
      onPanResponderGrant() {
        isDragged = true;
        grabbedAt = { ...place };
      },
      onPanResponderMove(_event, { dx, dy }) {
        place.x = grabbedAt.x + dx / span;
        place.y = Math.max(0, Math.min(1, grabbedAt.y + dy / (lowest - highest)));
        shown.setValue(place);
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: rest,
      onPanResponderTerminate: rest,
    });
    const transform = [
      { translateX: shown.x.interpolate({ inputRange: [0, 1], outputRange: [0, span] }) },
      { translateY: shown.y.interpolate({ inputRange: [0, 1], outputRange: [highest, lowest] }) },
    ];
    return { grip: panHandlers, position: { transform }, unlessDragged };
  };
}

export function useCardDrag(cardWidth: number, cardHeight: number): CardDrag {
  const { width, height } = useWindowDimensions();
  const { top: highest, bottom } = useSafeAreaInsets();
  const span = width - cardWidth - 2 * SPACE.gutter;
  const lowest = Math.max(highest + BELOW_BAR, height - bottom - TAB_BAR_HEIGHT - cardHeight);

  const [within] = useState(() => createCard(BELOW_BAR / (lowest - highest)));
  return useMemo(() => within({ span, highest, lowest }), [within, span, highest, lowest]);
}
