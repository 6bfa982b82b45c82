// ─── Fax conversion: the sheet that a fax machine prints ─────────────────────

import { UnusableFile } from './unusableFile';

/** Fine resolution, which every fax machine accepts. Its dots are not square. */
export const DOTS_PER_INCH = { across: 204, down: 196 } as const;

export const POINTS_PER_INCH = 72;
/** About 5 mm, in dots: fax machines cannot print to the edge. */
export const EDGE = 40;

export interface Size {
  width: number;
  height: number;
}

/** One byte of grey for each dot. */
export interface GreyImage extends Size {
  data: Uint8Array;
}

export const A4: Size = { width: 1728, height: 2292 };
const LETTER: Size = { width: 1728, height: 2156 };

/** A page longer than the receiver's paper would be shrunk again, or cut in two. */
export function paperFor(recipientE164: string): Size {
  return recipientE164.startsWith('+1') ? LETTER : A4;
}

export interface Fit extends Size {
  /** A landscape original is drawn at this size and then turned to lie along the sheet. */
  turned: boolean;
}

/** Length over width. A phone's screen is within it, and a scrolling screenshot is not. */
const LONGEST_ON_ONE_SHEET = 2.5;
const MOST_SHEETS_FROM_ONE = 40;

/**
 * The largest size, in dots, at which an original keeps its proportions on the paper. A long one
 * runs on over several sheets instead of shrinking below the size that `unitsPerInch` gives it.
 */
export function fitOn(paper: Size, original: Size, unitsPerInch: number): Fit {
  const turned = original.width > original.height;
  const across = Math.min(original.width, original.height) * DOTS_PER_INCH.across;
  const down = Math.max(original.width, original.height) * DOTS_PER_INCH.down;
  const leastScale = down > across * LONGEST_ON_ONE_SHEET ? 1 / unitsPerInch : 0;
  const scale = Math.min(paper.width / across, Math.max(paper.height / down, leastScale));

  const width = Math.max(1, Math.round(across * scale));
  const height = Math.max(1, Math.round(down * scale));
  if (height > paper.height * MOST_SHEETS_FROM_ONE) throw new UnusableFile('tooComplex');
  return turned ? { width: height, height: width, turned } : { width, height, turned };
}
