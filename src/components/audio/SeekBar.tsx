// ─── Component: a waveform that is tapped or dragged to move through a clip ───

import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import type { Clip } from '#domain/model/audio';
import { CORNER, TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { durationText } from '../../utils/timeText';
import { onKeys } from '../ui/keyboardProps';
import { Waveform } from './Waveform';

interface SeekBarProps {
  clip: Clip;
  positionSec: number;
  onSeek(positionSec: number): void;
}

const STEP_SEC = 5;
const PLAYHEAD = 12;

export function SeekBar({ clip, positionSec, onSeek }: SeekBarProps): ReactNode {
  const styles = useStyles();
  const { durationSec, waveform } = clip;
  const [width, setWidth] = useState(1);
  const [draggedToSec, setDraggedToSec] = useState<number>();

  const within = (seconds: number): number => Math.min(durationSec, Math.max(0, seconds));
  const touched = ({ nativeEvent }: GestureResponderEvent): number =>
    within((nativeEvent.locationX / width) * durationSec);
  const step = (direction: 1 | -1): void => onSeek(within(positionSec + direction * STEP_SEC));
  const fraction = within(draggedToSec ?? positionSec) / Math.max(1, durationSec);

  return (
    <View
      accessible
      role="slider"
      aria-label="Position"
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={Math.floor(positionSec)}
      aria-valuetext={`${durationText(positionSec)} of ${durationText(durationSec)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        step(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      tabIndex={0}
      {...onKeys({
        ArrowLeft: () => step(-1),
        ArrowDown: () => step(-1),
        ArrowRight: () => step(1),
        ArrowUp: () => step(1),
        Home: () => onSeek(0),
        End: () => onSeek(durationSec),
      })}
      onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderMove={(event) => setDraggedToSec(touched(event))}
      onResponderTerminate={() => setDraggedToSec(undefined)}
      onResponderRelease={(event) => {
        setDraggedToSec(undefined);
        onSeek(touched(event));
      }}
      style={styles.track}
    >
      <Waveform levels={waveform} filled={fraction} height={36} />
      {fraction > 0 && (
        <View style={[styles.playhead, { left: fraction * width - PLAYHEAD / 2 }]} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ accent }) => ({
  track: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center', cursor: 'pointer' },
  playhead: {
    position: 'absolute',
    width: PLAYHEAD,
    height: PLAYHEAD,
    borderRadius: CORNER.round,
    backgroundColor: accent,
    pointerEvents: 'none',
  },
}));
