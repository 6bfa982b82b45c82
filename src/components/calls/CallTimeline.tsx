// ─── Calls: the steps that a call took, one under another ────────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TimelineStep } from '#domain/callTimeline';
import { CORNER, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { Pane } from '../ui/Pane';
import { Words } from '../ui/Words';

export function CallTimeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const styles = useStyles();
  return (
    <Pane role="list" style={styles.pane}>
      {steps.map(({ text }, place) => {
        const isLast = place === steps.length - 1;
        return (
          <View key={place} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.stop, isLast && styles.lastStop]} />
              {!isLast && <View style={styles.line} />}
            </View>
            <Words
              kind={isLast ? 'strong' : 'body'}
              style={[styles.words, !isLast && styles.spaced]}
            >
              {text.charAt(0).toUpperCase() + text.slice(1)}
            </Words>
          </View>
        );
      })}
    </Pane>
  );
}

const useStyles = themedStyles(({ accent, fieldRim }) => ({
  pane: { gap: 0 },
  step: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center', paddingTop: SPACE.xs, gap: SPACE.xs },
  stop: { width: 12, height: 12, borderWidth: 2, borderColor: accent, borderRadius: CORNER.round },
  lastStop: { backgroundColor: accent },
  line: { flex: 1, width: 2, borderRadius: CORNER.round, backgroundColor: fieldRim },
  words: { flex: 1 },
  spaced: { paddingBottom: SPACE.gutter },
}));
