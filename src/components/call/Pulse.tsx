// ─── Call: the ring that spreads from a caller's picture ─────────────────────

import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';

import { CORNER } from '../../theme/metrics';
import { NATIVE_DRIVER } from '../../theme/motion';
import { NAVY } from '../../theme/palettes';

const PULSE_MS = 2000;

export function Pulse(): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  const between = (from: number, to: number): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const spread = { opacity: between(0.45, 0), transform: [{ scale: between(1, 1.3) }] };

  useEffect(() => {
    const pulses = Animated.loop(
      Animated.timing(progress, { toValue: 1, duration: PULSE_MS, ...NATIVE_DRIVER }),
    );
    const started = AccessibilityInfo.isReduceMotionEnabled().then(
      (isReduced) => isReduced || pulses.start(),
    );
    return () => void started.then(pulses.stop);
  }, [progress]);

  return <Animated.View style={[StyleSheet.absoluteFill, styles.pulse, spread]} />;
}

const styles = StyleSheet.create({
  pulse: { borderRadius: CORNER.round, backgroundColor: NAVY.accent },
});
