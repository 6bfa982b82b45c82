// ─── Page: scrolling content inside the gutters ──────────────────────────────

import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../theme/metrics';

interface ScrollerProps {
  ref?: Ref<ScrollView>;
  /** A narrow column in the middle of the screen, as for signing in. */
  centred?: boolean;
  children: ReactNode;
}

export function Scroller({ ref, centred, children }: ScrollerProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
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
