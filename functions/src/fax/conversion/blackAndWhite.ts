// ─── Fax conversion: grey into black and white dots ──────────────────────────

import type { GreyImage } from './paper';

const WHITE = 255;
const PAPER_LEVEL = 218;
const INK_LEVEL = 64;
const EDGE_CONTRAST = 56;
/** A tone this much darker than the paper is a mark, such as a watermark, and not a tint. */
const PALE_CONTRAST = 26;
/** Inks two dots in sixteen. */
const PALEST_MARK = 205;
const SAMPLES = 997;
const LINE_CONTRAST = 10;
/** In dots. A pale line is thinner than the one and longer than the other, which grain is not. */
const LINE_WIDTH = 6;
const LINE_LENGTH = 14;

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

/** Whether a line of this dot's tone, darker than both its sides, leads away from it. */
function startsLine(data: Uint8Array, at: number, along: number, across: number): boolean {
  for (let step = LINE_WIDTH; step <= LINE_LENGTH; step += 2) {
    const middle = neighbour(data, at, step * along);
    const before = neighbour(data, at, step * along - LINE_WIDTH * across);
    const after = neighbour(data, at, step * along + LINE_WIDTH * across);
    if (Math.min(before, after) - Math.max(middle, data[at] ?? WHITE) < LINE_CONTRAST) return false;
  }
  return true;
}

/** The middle tone of a sample of the page's dots. */
function paperTone({ data }: GreyImage): number {
  const sample = Uint8Array.from(
    { length: SAMPLES },
    (_, at) => data[Math.floor((at * data.length) / SAMPLES)] ?? WHITE,
  );
  return sample.sort()[Math.floor(SAMPLES / 2)] ?? WHITE;
}

/**
 * As a fax machine's mixed mode does: an edge is cut at its own middle, which keeps pale or
 * coloured writing crisp, and an even tone becomes a halftone, which keeps pictures.
 */
function isInk({ data, width }: GreyImage, at: number, grey: number, paper: number): boolean {
  const left = neighbour(data, at, -2);
  const right = neighbour(data, at, 2);
  const above = neighbour(data, at, -2 * width);
  const below = neighbour(data, at, 2 * width);

  const lightest = Math.max(grey, left, right, above, below);
  const darkest = Math.min(grey, left, right, above, below);
  if (lightest - darkest >= EDGE_CONTRAST) return grey <= (lightest + darkest) / 2;

  if (startsLine(data, at, 1, width) || startsLine(data, at, -1, width)) return true;
  if (startsLine(data, at, width, 1) || startsLine(data, at, -width, 1)) return true;

  const tone = grey <= paper - PALE_CONTRAST ? Math.min(grey, PALEST_MARK) : grey;
  const x = at % width;
  const y = (at - x) / width;
  return tone <= (HALFTONE[(y % 4) * 4 + (x % 4)] ?? 0);
}

export function toBlackAndWhite(image: GreyImage): GreyImage {
  const { data, width, height } = image;
  const paper = paperTone(image);
  const dots = new Uint8Array(data.length).fill(WHITE);

  for (let at = 0; at < data.length; at++) {
    const grey = data[at] ?? WHITE;
    // Most of a page is blank, and no neighbour turns white into ink.
    if (grey === WHITE) continue;
    if (grey <= INK_LEVEL || isInk(image, at, grey, paper)) dots[at] = 0;
  }
  return { data: dots, width, height };
}
