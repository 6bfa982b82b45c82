// ─── UI: children in a column or a row, evenly spaced ────────────────────────

import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../../theme/metrics';

interface StackProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof SPACE;
  /** Side by side, centred on one line. */
  across?: boolean;
  centred?: boolean;
  grow?: boolean;
}

export function Stack({
  gap = 'md',
  across,
  centred,
  grow,
  style,
  ...view
}: StackProps): ReactNode {
  return (
    <View
      {...view}
      style={[
        // In a browser a plain `gap` here would override a style sheet's `rowGap`.
        { rowGap: SPACE[gap], columnGap: SPACE[gap] },
        across && styles.across,
        centred && styles.centred,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  grow: { flex: 1 },
});
