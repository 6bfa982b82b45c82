// ─── Tests: how sharp a picture a device may send ────────────────────────────

import { ROOM_SEATS } from '../limits';
import { pictureLimit, screenLimit } from '../picture';

test('pictures step down with the head count, sooner when direct, and on a poor link', () => {
  const lines = (isDirect: boolean) =>
    [2, 3, 4, 6, 16].map((people) => pictureLimit(people, isDirect, false).lines);
  expect(lines(false)).toEqual([720, 720, 540, 360, 180]);
  expect(lines(true)).toEqual([720, 540, 360, 180, 180]);
  expect(pictureLimit(2, false, true).lines).toBe(180);
});

test('at any head count, pictures take at most 3 Mbit/s down and 1.5 up', () => {
  for (let others = 1; others < ROOM_SEATS; others += 1) {
    const total = (isDirect: boolean) =>
      others * pictureLimit(others + 1, isDirect, false).bitsPerSecond;
    expect(total(false)).toBeLessThanOrEqual(3_000_000);
    expect(total(true)).toBeLessThanOrEqual(1_500_000);
  }
});

test('a shared screen gives up frames, and never pixels', () => {
  const limits = [
    screenLimit(16, false, false),
    screenLimit(3, true, false),
    screenLimit(16, true, false),
    screenLimit(2, false, true),
  ];
  expect(limits.map(({ framesPerSecond }) => framesPerSecond)).toEqual([10, 5, 2, 2]);
  expect(new Set(limits.map(({ lines }) => lines))).toEqual(new Set([1200]));
});
