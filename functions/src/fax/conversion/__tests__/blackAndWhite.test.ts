// ─── Test: grey into black and white dots ────────────────────────────────────

import { toBlackAndWhite } from '../blackAndWhite';

const SIDE = 8;

function drawn(greyAt, side = SIDE) {
  const data = Uint8Array.from({ length: side * side }, (_, at) =>
    greyAt(at % side, Math.floor(at / side)),
  );
  const dots = toBlackAndWhite({ data, width: side, height: side }).data;
  return Array.from(dots, (dot) => (dot ? '.' : '#')).join('');
}

test.each([
  [255, 0],
  [219, 0],
  [140, 32],
  [64, 64],
])('an even grey of %i inks %i dots of 64, at the rim too', (grey, inked) => {
  expect(drawn(() => grey).replaceAll('.', '')).toHaveLength(inked);
});

test('a pale line on white paper comes out solid', () => {
  expect(drawn((x) => (x === 3 ? 190 : 255))).toBe('...#....'.repeat(SIDE));
});

test.each([221, 242])('a grid of %i comes out whole, to its corners', (grey) => {
  const isOnGrid = (x, y) =>
    Math.min(x, y) >= 10 && Math.max(x, y) <= 70 && (x % 30 === 10 || y % 30 === 10);
  const grid = (ink) => drawn((x, y) => (isOnGrid(x, y) ? ink : 255), 80);
  expect(grid(grey)).toBe(grid(0));
});

test('a pale watermark shows, and the grain of a scan does not', () => {
  expect(drawn((x) => (x < 20 ? 223 : 255), 80)).toContain('#');
  expect(drawn((x, y) => ((x * 7 + y * 13) % 11 ? 250 : 232), 80)).not.toContain('#');
});
