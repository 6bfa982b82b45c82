// ─── Stand-in switch: the network's tones ────────────────────────────────────

import { FULL_SCALE, joined, SAMPLE_RATE, type Samples } from './frames';

const TONE_LEVEL = 0.25;
const BELL_DECAY_PER_SECOND = 7;

/** `wave` gives the level, from -1 to 1, at a time in seconds. */
export function synthesise(seconds: number, wave: (time: number) => number): Samples {
  const samples = new Int16Array(Math.round(seconds * SAMPLE_RATE));
  return samples.map((_, index) => FULL_SCALE * wave(index / SAMPLE_RATE));
}

export function sine(hertz: number, time: number): number {
  return Math.sin(2 * Math.PI * hertz * time);
}

export function tone(seconds: number, ...pitches: number[]): Samples {
  const level = TONE_LEVEL / pitches.length;
  return synthesise(seconds, (time) =>
    pitches.reduce((sum, hertz) => sum + level * sine(hertz, time), 0),
  );
}

export function pause(seconds: number): Samples {
  return synthesise(seconds, () => 0);
}

export const BEEP: Samples = tone(0.4, 1400);
export const FAX_CALLING: Samples = joined([tone(0.5, 1100), pause(3)]);
export const FAX_ANSWERING: Samples = joined([tone(3, 2100), pause(3)]);
export const CHIME: Samples = synthesise(
  0.5,
  (time) => TONE_LEVEL * sine(1568, time) * Math.exp(-BELL_DECAY_PER_SECOND * time),
);
