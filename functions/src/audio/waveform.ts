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

const MOST_SAMPLES_KEPT = 40_000;

/** Keeps an even spread of the samples that pass through it: enough to draw a recording of any length. */
export class WaveformSampler {
  private readonly kept: number[] = [];
  private readonly strideBytes: number;
  private nextOffset = 0;

  constructor(totalBytes: number) {
    const sampleBytes = Int16Array.BYTES_PER_ELEMENT;
    this.strideBytes = Math.ceil(totalBytes / sampleBytes / MOST_SAMPLES_KEPT) * sampleBytes;
  }

  take({ buffer, byteOffset, length }: Uint8Array): void {
    const view = new DataView(buffer, byteOffset, length);
    for (; this.nextOffset < length; this.nextOffset += this.strideBytes) {
      if (this.nextOffset + 1 < length) this.kept.push(view.getInt16(this.nextOffset, true));
    }
    this.nextOffset -= length;
  }

  waveform(): number[] {
    return waveformOf(Int16Array.from(this.kept));
  }
}
