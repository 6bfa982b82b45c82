// ─── Page: the gradient, with a column clear of the notch and keyboard ───────

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

interface SkyProps {
  /** Room to leave at the bottom in place of the home bar's, as for the tab bar. */
  footroom?: number;
  /** Uses the whole of a wide window. */
  wide?: boolean;
  children?: ReactNode;
}

export function Sky({ footroom, wide, children }: SkyProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clearance = {
    paddingTop: top,
    paddingBottom: footroom ?? bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <LinearGradient colors={usePalette().sky} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-clearance.paddingBottom}
        style={styles.fill}
      >
        <View style={[wide ? styles.fill : styles.column, clearance]}>{children}</View>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, column: { ...COLUMN, flex: 1 } });
