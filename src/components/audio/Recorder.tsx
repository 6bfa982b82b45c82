// ─── Component: a recording in progress ──────────────────────────────────────

import type { ReactNode } from 'react';

import {
  MAX_RECORDING_SEC,
  useRecording,
  type RecordingOutcome,
} from '../../hooks/audio/useRecording';
import { durationText } from '../../utils/timeText';
import { Pane } from '../ui/Pane';
import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { Waveform } from './Waveform';

export function Recorder({ hint, ...outcome }: RecordingOutcome & { hint: string }): ReactNode {
  const { elapsedSec, stopsInSec, levels, finish } = useRecording(outcome);
  const nearlyOver = stopsInSec !== null;

  return (
    <Pane>
      <Words tone="quiet" centred>
        {hint}
      </Words>
      <Stack centred gap="hair">
        <Words kind="display" role="timer">
          {durationText(elapsedSec)}
        </Words>
        <Words kind="hint" tone={nearlyOver ? 'danger' : 'quiet'}>
          {nearlyOver
            ? `Stopping in ${stopsInSec} s`
            : `of up to ${durationText(MAX_RECORDING_SEC)}`}
        </Words>
      </Stack>
      <Waveform levels={levels} filled={1} height={48} />
      <RoundButton
        captioned
        size={72}
        fill="danger"
        icon="stop"
        label="Stop"
        busy={elapsedSec === 0}
        onPress={finish}
      />
    </Pane>
  );
}
