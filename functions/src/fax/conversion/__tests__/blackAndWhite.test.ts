// ─── Test: grey into black and white dots ────────────────────────────────────

import { toBlackAndWhite } from '../blackAndWhite';

const SIDE = 8;

function drawn(greyAt) {
  const data = Uint8Array.from({ length: SIDE * SIDE }, (_, at) => greyAt(at % SIDE));
  const dots = toBlackAndWhite({ data, width: SIDE, height: SIDE }).data;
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
