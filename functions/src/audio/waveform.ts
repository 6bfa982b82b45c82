// ─── Audio: loudness over time, for drawing ──────────────────────────────────

const BARS = 40;

/** Quieter audio than this is not scaled up, so that line hiss draws as the silence it is. */
const QUIETEST_FULL_BAR = 500;

export function loudnessOf(samples: Int16Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(energy / Math.max(1, samples.length));
}

export function waveformOf(samples: Int16Array, bars: number = BARS): number[] {
  const edge = (bar: number): number => Math.floor((bar * samples.length) / bars);
  const levels = Array.from({ length: bars }, (_, bar) =>
    loudnessOf(samples.subarray(edge(bar), edge(bar + 1))),
  );
  const fullBar = Math.max(QUIETEST_FULL_BAR, ...levels);
  return levels.map((level) => Number((level / fullBar).toFixed(2)));
}
