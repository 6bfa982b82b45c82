// ─── Test: cutting a message at its pauses ───────────────────────────────────

import { passagesIn } from '../recognition/passages';

const speech = (frames: number) => Array(frames).fill(0.95);
const quiet = (frames: number) => Array(frames).fill(0.02);

test('a click is no passage', () => {
  expect(passagesIn([...quiet(50), ...speech(3), ...quiet(50)])).toEqual([]);
});

test('a long pause is left out', () => {
  expect(passagesIn([...speech(50), ...quiet(200), ...speech(50)])).toEqual([
    { start: 0, end: 56 },
    { start: 244, end: 300 },
  ]);
});

test('five minutes with only breaths are cut at the breaths, and nothing is lost', () => {
  const chances = Array(90)
    .fill([...speech(100), ...quiet(5)])
    .flat();
  const passages = passagesIn(chances);
  const ends = passages.map(({ end }) => end);

  expect([...passages.map(({ start }) => start), chances.length]).toEqual([0, ...ends]);
  expect(passages.filter(({ start, end }) => end - start > 375)).toEqual([]);
  expect(ends.filter((end) => !chances.slice(end - 2, end + 2).includes(0.02))).toEqual([]);
});
