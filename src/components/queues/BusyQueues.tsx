// ─── Queues: those of the user’s that have callers waiting ───────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Queue } from '#domain/model/callHandling';
import { useOwnQueues } from '../../hooks/queues/useOwnQueues';
import { useWaitingCallers, waitingText } from '../../hooks/queues/useWaitingCallers';
import { CORNER, SPACE } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { bevelOf, themedStyles } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';

function BusyQueue({ queue }: { queue: Queue }): ReactNode {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const callers = useWaitingCallers(queue.id);
  if (callers.rows.length === 0) return null;

  const label = `${waitingText(callers)} in ${queue.name}`;
  return (
    <Tap
      aria-label={label}
      accessibilityHint="Shows who is waiting and who is free"
      onPress={() => navigate('MyQueues')}
      style={styles.chip}
    >
      <Glyph name="hourglass" tone="warning" size={16} />
      <Words
        kind="label"
        tone="warning"
        numberOfLines={1}
        maxFontSizeMultiplier={MOST_SCALE.frame}
        style={styles.label}
      >
        {label}
      </Words>
      <Glyph name="chevron-forward" tone="quiet" size={16} />
    </Tap>
  );
}

export function BusyQueues(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {useOwnQueues().rows.map((queue) => (
        <BusyQueue key={queue.id} queue={queue} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
  },
  // Several share a line, so that the dialpad keeps its room.
  chip: {
    ...bevelOf(palette),
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginVertical: SPACE.hair,
    paddingHorizontal: SPACE.row,
    borderRadius: CORNER.control,
    backgroundColor: palette.selected,
  },
  label: { flex: 1 },
}));
