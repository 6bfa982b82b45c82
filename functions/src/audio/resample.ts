// ─── Audio: changing the sample rate ─────────────────────────────────────────

// wavefile can do this too, but takes most of a minute over five minutes of music.

/** On each side of a sample. More make a steeper filter, and a slower one. */
const LOBES = 10;
const STEPS_PER_LOBE = 512;

/** Of the highest pitch that the lower rate can hold. Anything above that would fold back as noise. */
const PASS_BAND = 0.9;

/** A sinc under a Hann window. */
const KERNEL = Float32Array.from({ length: 2 * LOBES * STEPS_PER_LOBE + 1 }, (_, step) => {
  const angle = Math.PI * (step / STEPS_PER_LOBE - LOBES);
  const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
  return (sinc * (1 + Math.cos(angle / LOBES))) / 2;
});

export function resample(samples: Float32Array, fromRate: number, toRate: number): Float32Array {
  const lobesPerSample = PASS_BAND * Math.min(1, toRate / fromRate);
  const reach = LOBES / lobesPerSample;
  const stride = lobesPerSample * STEPS_PER_LOBE;

  function valueAt(position: number): number {
    const start = position - reach;
    const last = Math.min(samples.length - 1, Math.floor(position + reach));
    let sum = 0;
    for (let index = Math.max(0, Math.ceil(start)); index <= last; index++) {
      sum += (samples[index] ?? 0) * (KERNEL[Math.trunc((index - start) * stride)] ?? 0);
    }
    return sum * lobesPerSample;
  }

  const length = Math.floor((samples.length * toRate) / fromRate);
  return new Float32Array(length).map((_, index) => valueAt((index * fromRate) / toRate));
}
