// ─── UI: how much of something is done ───────────────────────────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';

interface ProgressBarProps {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${(100 * done) / total}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ hairline, accent }) => ({
  track: { height: 8, borderRadius: CORNER.round, backgroundColor: hairline, overflow: 'hidden' },
  done: { flex: 1, borderRadius: CORNER.round, backgroundColor: accent },
}));
