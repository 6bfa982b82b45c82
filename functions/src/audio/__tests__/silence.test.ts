// ─── Test: telling silence from a message ────────────────────────────────────

import { CLIP_SAMPLE_RATE } from '#domain/model/audio';
import { isSilent } from '../silence';

const sound = (seconds: number, level: number) =>
  Array.from({ length: seconds * CLIP_SAMPLE_RATE }, (_, index) => level * Math.sin(index / 2));

test.each([
  ['nothing', [], true],
  ['two seconds of silence', sound(2, 0), true],
  ['a line’s hiss', sound(5, 60), true],
  ['silence and the click of a hang-up', [...sound(2, 0), ...sound(0.1, 20_000)], true],
  ['a faint voice', sound(1, 250), false],
  ['one word amid silence', [...sound(4, 0), ...sound(0.4, 3000), ...sound(4, 0)], false],
])('%s', (_what, samples, silent) => {
  expect(isSilent(Int16Array.from(samples))).toBe(silent);
});
