// ─── UI: takes the second half of a double tap ───────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

import { TOUCH_TARGET } from '../../theme/metrics';

/** A little over the time within which phones count two taps as a double tap. */
const SHIELD_MS = 350;

const useShieldStore = create<{ corner: { left: number; top: number } | null }>(() => ({
  corner: null,
}));

let lowering: ReturnType<typeof setTimeout> | undefined;

/** Covers only the tapped spot, where a new screen's button may be about to appear. */
export function shieldTappedSpot({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
  // A press from the keyboard has no spot.
  if (!pageX || !pageY) return;
  const reach = TOUCH_TARGET / 2;
  useShieldStore.setState({ corner: { left: pageX - reach, top: pageY - reach } });
  clearTimeout(lowering);
  lowering = setTimeout(() => useShieldStore.setState({ corner: null }), SHIELD_MS);
}

/** Goes last in the root, and in each modal, since a modal is drawn above the root. */
export function TapShield(): ReactNode {
  const corner = useShieldStore((state) => state.corner);
  if (!corner) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.window]}>
      <View collapsable={false} style={[styles.shield, corner]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, userSelect: 'none' },
});
