// ─── Component: the waveform player ──────────────────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePlayhead } from '../../hooks/audio/usePlayhead';
import { seekClip } from '../../services/audio/playback';
import { MOST_SCALE } from '../../theme/typography';
import { durationText } from '../../utils/timeText';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { PlayButton, type PlayButtonProps } from './PlayButton';
import { SeekBar } from './SeekBar';

export function ClipPlayer({ clip, ...button }: PlayButtonProps): ReactNode {
  const { positionSec } = usePlayhead(clip.mediaKey);
  return (
    <Stack across>
      <PlayButton clip={clip} {...button} />
      <SeekBar
        clip={clip}
        positionSec={positionSec}
        onSeek={(seconds) => seekClip(clip.mediaKey, seconds)}
      />
      <Words
        kind="label"
        tone="quiet"
        maxFontSizeMultiplier={MOST_SCALE.frame}
        style={styles.timeLeft}
      >
        {durationText(clip.durationSec - Math.floor(positionSec))}
      </Words>
    </Stack>
  );
}

const styles = StyleSheet.create({ timeLeft: { fontVariant: ['tabular-nums'] } });
