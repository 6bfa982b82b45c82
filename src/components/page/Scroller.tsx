// ─── Page: scrolling content inside the gutters ──────────────────────────────

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../theme/metrics';

interface ScrollerProps {
  /** A narrow column in the middle of the screen, as for signing in. */
  centred?: boolean;
  children: ReactNode;
}

export function Scroller({ centred, children }: ScrollerProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, centred && styles.centred]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.gutter, padding: SPACE.gutter },
  centred: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: SPACE.lg,
  },
});
