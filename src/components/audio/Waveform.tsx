// ─── Component: loudness drawn as bars ───────────────────────────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';

interface WaveformProps {
  /** Each from 0 to 1. */
  levels: number[];
  /** How much of it, from 0 to 1, is drawn in full colour. */
  filled: number;
  height: number;
}

const SILENT_BAR = 3;

export function Waveform({ levels, filled, height }: WaveformProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: SILENT_BAR + Math.min(1, level) * (height - SILENT_BAR) },
            index >= filled * levels.length && styles.unplayed,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ accent }) => ({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.hair,
    pointerEvents: 'none',
  },
  bar: { flex: 1, maxWidth: 5, borderRadius: CORNER.round, backgroundColor: accent },
  unplayed: { opacity: 0.4 },
}));
