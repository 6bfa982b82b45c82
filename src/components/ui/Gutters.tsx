// ─── Component: what stays put above or below a list ─────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme/metrics';

interface GuttersProps {
  below?: boolean;
  children: ReactNode;
}

export function Gutters({ below, children }: GuttersProps): ReactNode {
  return <View style={[styles.sides, below ? styles.below : styles.above]}>{children}</View>;
}

const styles = StyleSheet.create({
  sides: { gap: SPACE.row, paddingHorizontal: SPACE.gutter },
  above: { paddingTop: SPACE.row },
  below: { paddingTop: SPACE.row, paddingBottom: SPACE.gutter },
});
