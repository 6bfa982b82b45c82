// ─── Fax conversion: grey into black and white dots ──────────────────────────

import type { GreyImage } from './paper';

const WHITE = 255;
const PAPER_LEVEL = 218;
const INK_LEVEL = 64;
const EDGE_CONTRAST = 56;

// prettier-ignore
const HALFTONE = [
  12, 5, 6, 13,
  4, 0, 1, 7,
  11, 3, 2, 8,
  15, 10, 9, 14,
].map((rank) => PAPER_LEVEL - ((PAPER_LEVEL - INK_LEVEL) * rank) / 15);

/**
 * As a fax machine's mixed mode does: an edge is cut at its own middle, which keeps pale or
 * coloured writing crisp, and an even tone becomes a halftone, which keeps pictures.
 */
export function toBlackAndWhite({ data, width, height }: GreyImage): GreyImage {
  const dots = new Uint8Array(data.length);

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = y * width + x;
      const grey = data[at] ?? WHITE;
      const left = data[at - 2] ?? grey;
      const right = data[at + 2] ?? grey;
      const above = data[at - 2 * width] ?? grey;
      const below = data[at + 2 * width] ?? grey;

      const lightest = Math.max(grey, left, right, above, below);
      const darkest = Math.min(grey, left, right, above, below);
      const isEdge = lightest - darkest >= EDGE_CONTRAST;
      const cut = isEdge ? (lightest + darkest) / 2 : (HALFTONE[(y % 4) * 4 + (x % 4)] ?? 0);
      dots[at] = grey > Math.max(cut, INK_LEVEL) ? WHITE : 0;
    }
  }
  return { data: dots, width, height };
}
