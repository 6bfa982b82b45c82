// ─── Stand-in switch: the record step ────────────────────────────────────────

import { FRAME_MS, joined, SILENCE, type Samples } from '../audio/frames';
import { BEEP } from '../audio/tones';
import { writeWav } from '../audio/wav';
import { logFault } from '../faults';
import type { Leg } from '../legs/leg';
import type { Shelf } from '../shelf';
import { END_KEY, play, playSamples } from './listening';
import type { StepOf, StepResult, Turn } from './turn';
import { waitFor } from './waiting';

const LONGEST_SILENCE_MS = 5000;
const QUIETEST_SPEECH = 256;

function capture({ leg, signal }: Turn, frames: Samples[], seconds: number): Promise<void> {
  let silentMs = 0;
  leg.unreadKeys = [];

  return waitFor(signal, (finish) => {
    leg.hears = () => {
      const frame = leg.voice ?? SILENCE;
      frames.push(frame);
      silentMs = frame.some((sample) => sample > QUIETEST_SPEECH) ? 0 : silentMs + FRAME_MS;

      const isFull = frames.length * FRAME_MS >= seconds * 1000;
      if (isFull || silentMs >= LONGEST_SILENCE_MS || leg.unreadKeys.includes(END_KEY)) finish();
      return undefined;
    };
  });
}

function store(recordings: Shelf, recording: string, frames: Samples[]): Leg['leavings'] {
  try {
    recordings.put(recording, writeWav(joined(frames)));
    return { recording };
  } catch (error) {
    logFault(error);
    return { recordingFailed: true };
  }
}

export async function record(turn: Turn, step: StepOf<'record'>): Promise<StepResult> {
  const { exchange, leg } = turn;
  await play(turn, step);
  await playSamples(turn, BEEP);

  const recording = leg.newRecordingName();
  const frames: Samples[] = [];
  try {
    await capture(turn, frames, step.seconds);
  } finally {
    // What was said is kept when the caller hangs up mid-sentence too.
    leg.leavings = store(exchange.recordings, recording, frames);
  }
  return { outcome: 'done', ...leg.leavings };
}
