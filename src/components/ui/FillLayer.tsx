// ─── UI: the gradient behind whatever is primary or selected ─────────────────

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FILLS, type Fill } from '../../theme/palettes';

export function FillLayer({ fill = 'brand', corner }: { fill?: Fill; corner: number }): ReactNode {
  const colors = FILLS[fill];
  return (
    <LinearGradient
      colors={colors}
      style={[StyleSheet.absoluteFill, { borderRadius: corner, backgroundColor: colors[0] }]}
    />
  );
}
