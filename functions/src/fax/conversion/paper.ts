// ─── Fax conversion: the sheet that a fax machine prints ─────────────────────

/** Fine resolution, which every fax machine accepts. Its dots are not square. */
export const DOTS_PER_INCH = { across: 204, down: 196 } as const;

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

/** The largest size, in dots, at which an original keeps its proportions on the paper. */
export function fitOn(paper: Size, original: Size): Fit {
  const turned = original.width > original.height;
  const across = Math.min(original.width, original.height) * DOTS_PER_INCH.across;
  const down = Math.max(original.width, original.height) * DOTS_PER_INCH.down;
  const scale = Math.min(paper.width / across, paper.height / down);

  const width = Math.max(1, Math.round(across * scale));
  const height = Math.max(1, Math.round(down * scale));
  return turned ? { width: height, height: width, turned } : { width, height, turned };
}
