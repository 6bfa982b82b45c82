// ─── Test: text keeps WCAG AA contrast ───────────────────────────────────────

import { AVATAR_FILLS, DAY, FILLS, MIDNIGHT, NAVY } from '../palettes';

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function seenThrough(ground: string, rgba: string) {
  const [red, green, blue, alpha] = rgba.match(/[\d.]+/g)!.map(Number);
  const mixed = channels(ground).map((part, at) =>
    Math.round(part + alpha * ([red, green, blue][at] - part)),
  );
  return `#${Buffer.from(mixed).toString('hex')}`;
}

function luminance(hex: string) {
  const [red, green, blue] = channels(hex)
    .map((part) => part / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function tooFaint(texts: string[], grounds: string[]) {
  const pairs = texts.flatMap((text) => grounds.map((ground) => [text, ground]));
  return pairs.filter((pair) => {
    const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05) < 4.5;
  });
}

test.each(Object.entries({ DAY, MIDNIGHT, NAVY }))('every tone reads on %s', (_name, palette) => {
  const { ink, quiet, accent, danger, success, warning, sky, raised } = palette;
  const { glass, selected, fieldFill, marked } = palette;
  const layerings = [[], [glass], [selected], [fieldFill], [glass, fieldFill], [marked, fieldFill]];
  const grounds = sky.flatMap((stop) =>
    layerings.map((layers) => layers.reduce(seenThrough, stop)),
  );
  expect(tooFaint([ink, quiet, accent, danger, success, warning], [...grounds, raised])).toEqual(
    [],
  );
});

test('white reads on every fill', () => {
  expect(tooFaint([DAY.onFill], [...Object.values(FILLS).flat(), ...AVATAR_FILLS])).toEqual([]);
});
