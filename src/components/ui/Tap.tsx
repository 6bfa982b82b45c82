// ─── UI: anything that can be pressed ────────────────────────────────────────

import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '../../theme/metrics';
import { onKeys } from './keyboardProps';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

export function Tap({ style, onPress, ...pressable }: TapProps): ReactNode {
  const { role = 'button', disabled } = pressable;
  // In a browser, Space presses nothing but a button by itself.
  const spaceBar = onPress && role !== 'button' && !disabled && onKeys({ ' ': onPress });
  return (
    <Pressable
      role={role}
      {...spaceBar}
      {...pressable}
      onPress={onPress && (() => onPress())}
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
