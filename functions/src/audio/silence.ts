// ─── Audio: telling a recording in which nobody spoke ────────────────────────

import { CLIP_SAMPLE_RATE } from '#domain/model/audio';
import { loudnessOf } from './waveform';

const FRAME_MS = 20;
const FRAME_SAMPLES = (CLIP_SAMPLE_RATE * FRAME_MS) / 1000;

/** About -50 dBFS: above a line's hiss, and well below a faint voice, which must not be lost. */
const QUIETEST_SPEECH = 100;

/** Less sound than one short word is only the click of a hang-up. */
const SHORTEST_SPEECH_MS = 300;

export function isSilent(samples: Int16Array): boolean {
  let soundMs = 0;
  for (let start = 0; start < samples.length; start += FRAME_SAMPLES) {
    const frame = samples.subarray(start, start + FRAME_SAMPLES);
    if (loudnessOf(frame) >= QUIETEST_SPEECH) soundMs += FRAME_MS;
    if (soundMs >= SHORTEST_SPEECH_MS) return false;
  }
  return true;
}
