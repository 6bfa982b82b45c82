// ─── UI: anything that can be pressed ────────────────────────────────────────

import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '../../theme/metrics';
import { onKeys } from './keyboardProps';
import { shieldTappedSpot } from './TapShield';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** Counts every one of several quick taps, as a key does. Switches and checkboxes always do. */
  repeatable?: boolean;
}

export function Tap({ style, onPress, repeatable, ...pressable }: TapProps): ReactNode {
  const { role = 'button', disabled } = pressable;
  // In a browser, Space presses nothing but a button by itself.
  const spaceBar = onPress && role !== 'button' && !disabled && onKeys({ ' ': onPress });

  function press(event: GestureResponderEvent): void {
    if (!repeatable && role !== 'switch' && role !== 'checkbox') shieldTappedSpot(event);
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      {...spaceBar}
      {...pressable}
      onPress={onPress && press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
