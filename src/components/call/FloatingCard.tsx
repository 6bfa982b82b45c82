// ─── Call: a navy card that drags and settles at either side ─────────────────

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BELOW_BAR, CORNER, LIFT, SPACE } from '../../theme/metrics';
import { NAVY } from '../../theme/palettes';
import { PaletteOverride } from '../../theme/usePalette';
import { Tap } from '../ui/Tap';
import { HangUpButton } from './RoundControl';

export interface FloatingCardProps {
  label: string;
  open: { label: string; run(): void };
  end: { label: string; run(): void };
  children: ReactNode;
}

const WIDTH = 116;
const HEIGHT = 164;
/** It never settles on the tab bar. */
const TAB_BAR_HEIGHT = 92;
const DRAG_AFTER = 8;

export function FloatingCard({ label, open, end, children }: FloatingCardProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const span = width - WIDTH - 2 * SPACE.gutter;
  const lowest = height - bottom - TAB_BAR_HEIGHT - HEIGHT;

  // From 0 at the left to 1 at the right, so that it keeps its side when the window is resized.
  const across = useSharedValue(1);
  const down = useSharedValue(top + BELOW_BAR);
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: across.get() * span },
      { translateY: clamp(down.get(), top, lowest) },
    ],
  }));

  // In a browser a drag ends with a click on whatever was grabbed.
  const dragged = useSharedValue(false);
  const unlessDragged = (run: () => void) => (): void => {
    if (!dragged.get()) run();
    dragged.set(false);
  };

  const drag = Gesture.Pan()
    .minDistance(DRAG_AFTER)
    .onBegin(() => dragged.set(false))
    .onStart(() => dragged.set(true))
    .onChange(({ changeX, changeY }) => {
      across.set(across.get() + changeX / span);
      down.set(clamp(down.get() + changeY, top, lowest));
    })
    .onEnd(() => across.set(withSpring(across.get() < 0.5 ? 0 : 1)));

  return (
    <PaletteOverride value={NAVY}>
      <GestureDetector gesture={drag}>
        <Animated.View role="region" aria-label={label} style={[styles.card, position]}>
          <Tap aria-label={open.label} onPress={unlessDragged(open.run)} style={styles.face}>
            {children}
          </Tap>
          <HangUpButton label={end.label} onPress={unlessDragged(end.run)} style={styles.end} />
        </Animated.View>
      </GestureDetector>
    </PaletteOverride>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 0,
    left: SPACE.gutter,
    width: WIDTH,
    minHeight: HEIGHT,
    justifyContent: 'space-between',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderWidth: 2,
    borderColor: NAVY.bevel.left,
    borderRadius: CORNER.card,
    backgroundColor: NAVY.raised,
    boxShadow: LIFT.glow,
  },
  face: { alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.xs },
  end: { alignSelf: 'center' },
});
