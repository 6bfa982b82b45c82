// ─── Call: the ring that spreads from a caller's picture ─────────────────────

import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { CORNER } from '../../theme/metrics';
import { NAVY } from '../../theme/palettes';

const PULSE_MS = 2000;

export function Pulse(): ReactNode {
  const progress = useSharedValue(0);
  const spread = useAnimatedStyle(() => ({
    opacity: 0.45 * (1 - progress.get()),
    transform: [{ scale: 1 + 0.3 * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_MS }), -1));
    return () => progress.set(0);
  }, [progress]);

  return <Animated.View style={[StyleSheet.absoluteFill, styles.pulse, spread]} />;
}

const styles = StyleSheet.create({
  pulse: { borderRadius: CORNER.round, backgroundColor: NAVY.accent },
});
