// ─── Test: changing the sample rate ──────────────────────────────────────────

import { resample } from '../resample';

const tone = (hertz: number, rate: number) =>
  Float32Array.from({ length: rate }, (_, index) => Math.sin((2 * Math.PI * hertz * index) / rate));

/** Away from the ends, where the filter runs out of sound. */
const largestDifference = (actual: Float32Array, expected: Float32Array) =>
  Math.max(...actual.map((sample, index) => Math.abs(sample - expected[index])).slice(50, -50));

test.each([6000, 8000, 11_025, 44_100, 48_000])('speech at %i Hz keeps its shape', (rate) => {
  const resampled = resample(tone(2000, rate), rate, 8000);
  expect(resampled).toHaveLength(8000);
  expect(largestDifference(resampled, tone(2000, 8000))).toBeLessThan(0.01);
});

test.each([4500, 7000, 15_000])('%i Hz is removed, and does not fold back', (hertz) => {
  const resampled = resample(tone(hertz, 44_100), 44_100, 8000);
  expect(largestDifference(resampled, tone(0, 8000))).toBeLessThan(0.01);
});
