// ─── Component: a voice note being recorded, for as long as it is shown ──────

import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { VOICE_NOTE } from '#domain/chat/voiceNotes';
import { useRecording } from '../../../hooks/audio/useRecording';
import { whenACallStarts } from '../../../services/audio/audioSession';
import type { LocalFile } from '../../../services/media/localFiles';
import { usePlaybackStore } from '../../../stores/playbackStore';
import { CORNER, SPACE, TOUCH_TARGET } from '../../../theme/metrics';
import { MOST_SCALE } from '../../../theme/typography';
import { bevelOf, themedStyles } from '../../../theme/usePalette';
import { durationText } from '../../../utils/timeText';
import { Waveform } from '../../audio/Waveform';
import { Glyph } from '../../ui/Glyph';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

export interface Recording {
  /** False, and it goes on recording, if it holds too little to be meant. */
  send(): boolean;
}

interface RecordingStripProps {
  ref: Ref<Recording>;
  /** Shown in place of the waveform. */
  hint: string | null;
  /** It is not `toSend` when the time limit, a call or leaving the screen has ended it. */
  onRecorded(note: LocalFile, toSend: boolean): void;
  onFailure(error: unknown): void;
}

const SHORTEST_SEC = 0.5;
const BARS = 20;
const NEARLY_OVER = 'Nearly two minutes. Recording will stop.';

/** What has been said is kept, and the microphone is never left on out of sight. */
function useFinishOnLeaving(finish: () => Promise<void>): void {
  const navigation = useNavigation();
  const onLeaving = useEffectEvent(finish);

  useEffect(() => {
    const stops = [
      whenACallStarts(() => void onLeaving()),
      // Playing a clip takes the microphone away.
      usePlaybackStore.subscribe(({ phase }) => phase === 'loading' && void onLeaving()),
      navigation.addListener('blur', () => void onLeaving()),
      navigation.addListener('beforeRemove', (event) => {
        event.preventDefault();
        void onLeaving().then(() => navigation.dispatch(event.data.action));
      }),
    ];
    // iOS would finish a swipe back before the recording could be kept.
    navigation.setOptions({ gestureEnabled: false });
    return () => {
      stops.forEach((stop) => stop());
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [navigation]);
}

export function RecordingStrip({
  ref,
  hint,
  onRecorded,
  onFailure,
}: RecordingStripProps): ReactNode {
  const styles = useStyles();
  const toSend = useRef(false);
  const { elapsedSec, stopsInSec, levels, finish } = useRecording({
    onRecorded: (file) => onRecorded({ ...file, name: VOICE_NOTE }, toSend.current),
    onFailure,
  });
  const nearlyOver = stopsInSec !== null;
  const words = nearlyOver ? `Stopping in ${stopsInSec} s` : hint;

  useFinishOnLeaving(finish);
  useImperativeHandle(ref, () => ({
    send() {
      toSend.current = elapsedSec >= SHORTEST_SEC;
      if (toSend.current) void finish();
      return toSend.current;
    },
  }));
  useEffect(() => {
    if (nearlyOver) AccessibilityInfo.announceForAccessibility(NEARLY_OVER);
  }, [nearlyOver]);

  return (
    <Stack across grow gap="sm" style={styles.strip}>
      <Glyph name="radio-button-on" tone="danger" />
      <Words
        kind="strong"
        role="timer"
        maxFontSizeMultiplier={MOST_SCALE.frame}
        style={styles.time}
      >
        {durationText(elapsedSec)}
      </Words>
      <Stack grow>
        {words ? (
          <Words
            kind="hint"
            tone={nearlyOver ? 'danger' : 'ink'}
            role={nearlyOver ? 'alert' : undefined}
            maxFontSizeMultiplier={MOST_SCALE.frame}
            centred
          >
            {words}
          </Words>
        ) : (
          <Waveform levels={levels.slice(-BARS)} filled={1} height={24} />
        )}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    ...bevelOf(palette),
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.sheet,
    userSelect: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
}));
