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

/** Past the page there is only the dot itself. Reading there would slow every other read down. */
function neighbour(data: Uint8Array, at: number, step: number): number {
  const there = at + step;
  return data[there >= 0 && there < data.length ? there : at] ?? WHITE;
}

/**
 * As a fax machine's mixed mode does: an edge is cut at its own middle, which keeps pale or
 * coloured writing crisp, and an even tone becomes a halftone, which keeps pictures.
 */
function isInk({ data, width }: GreyImage, at: number, grey: number): boolean {
  const left = neighbour(data, at, -2);
  const right = neighbour(data, at, 2);
  const above = neighbour(data, at, -2 * width);
  const below = neighbour(data, at, 2 * width);

  const lightest = Math.max(grey, left, right, above, below);
  const darkest = Math.min(grey, left, right, above, below);
  if (lightest - darkest >= EDGE_CONTRAST) return grey <= (lightest + darkest) / 2;

  const x = at % width;
  const y = (at - x) / width;
  return grey <= (HALFTONE[(y % 4) * 4 + (x % 4)] ?? 0);
}

export function toBlackAndWhite(image: GreyImage): GreyImage {
  const { data, width, height } = image;
  const dots = new Uint8Array(data.length).fill(WHITE);

  for (let at = 0; at < data.length; at++) {
    const grey = data[at] ?? WHITE;
    // Most of a page is blank, and no neighbour turns white into ink.
    if (grey === WHITE) continue;
    if (grey <= INK_LEVEL || isInk(image, at, grey)) dots[at] = 0;
  }
  return { data: dots, width, height };
}
