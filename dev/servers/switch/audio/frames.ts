// ─── Stand-in switch: audio as 20 ms frames of 8 kHz samples ─────────────────

export const SAMPLE_RATE = 8000;
export const FRAME_MS = 20;
export const FRAME_SAMPLES = (SAMPLE_RATE * FRAME_MS) / 1000;
export const FULL_SCALE = 32767;

export type Samples = Int16Array;

/** Asked once every frame. Nothing means silence. */
export type AudioSource = () => Samples | undefined;

export const SILENCE: Samples = new Int16Array(FRAME_SAMPLES);

export function clip(sample: number): number {
  return Math.max(-FULL_SCALE, Math.min(FULL_SCALE, sample));
}

export function secondsOf(samples: Samples): number {
  return samples.length / SAMPLE_RATE;
}

export function joined(parts: Samples[]): Samples {
  const whole = new Int16Array(parts.reduce((length, part) => length + part.length, 0));
  let position = 0;
  for (const part of parts) {
    whole.set(part, position);
    position += part.length;
  }
  return whole;
}

export function playedOnce(samples: Samples, onEnd?: () => void): AudioSource {
  let position = 0;
  return () => {
    if (position >= samples.length) onEnd?.();
    return SILENCE.map(() => samples[position++] ?? 0);
  };
}

export function looped(samples: Samples): AudioSource {
  let position = 0;
  return () => SILENCE.map(() => samples[position++ % samples.length] ?? 0);
}
