// ─── Audio: bringing any sound to a telephone's loudness ─────────────────────

/** About 3 dB under what 16 bits hold. */
const TARGET_PEAK = 23_000;

/** As fractions of full scale. A murmur is raised only so far, or its hiss would roar. */
const SILENT_PEAK = 0.001;
const QUIETEST_PEAK_RAISED_FULLY = 0.1;

/** Undefined when there is nothing to hear. */
export function toTelephoneAudio(samples: Float32Array): Int16Array | undefined {
  const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  if (!(peak > SILENT_PEAK)) return undefined;
  const gain = TARGET_PEAK / Math.max(peak, QUIETEST_PEAK_RAISED_FULLY);
  return Int16Array.from(samples, (sample) => sample * gain);
}
