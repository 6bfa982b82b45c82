// ─── Stand-in switch: one frame of a conference's sound ──────────────────────

import { clip, FRAME_SAMPLES, SILENCE, type Samples } from './frames';

/** What a member hears, given the frame that they put in, if any. */
export type Mix = (own: Samples | undefined) => Samples;

/** Adds the voices up once, so that any number of silent members cost nothing more. */
export function mixOf(voices: Samples[]): Mix {
  const total = voices.reduce<Int32Array>(
    (sums, voice) => sums.map((sum, index) => sum + (voice[index] ?? 0)),
    new Int32Array(FRAME_SAMPLES),
  );
  const without = (own: Samples): Samples =>
    own.map((sample, index) => clip((total[index] ?? 0) - sample));

  const everyone = without(SILENCE);
  return (own) => (own ? without(own) : everyone);
}
