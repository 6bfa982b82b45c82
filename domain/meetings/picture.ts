// ─── Meetings: how sharp a picture a device may send ─────────────────────────

export interface PictureLimit {
  /** Pixels on the shorter side. */
  lines: number;
  framesPerSecond: number;
  bitsPerSecond: number;
}

interface Rung extends PictureLimit {
  mostPeople: number;
  /** Lower, since a device then encodes and sends once for each viewer. */
  mostDirect: number;
}

export const SHARPEST: PictureLimit = { lines: 720, framesPerSecond: 24, bitsPerSecond: 1_500_000 };
const SMALLEST: PictureLimit = { lines: 180, framesPerSecond: 12, bitsPerSecond: 100_000 };

const LADDER: Rung[] = [
  { ...SHARPEST, mostPeople: 3, mostDirect: 2 },
  { lines: 540, framesPerSecond: 24, bitsPerSecond: 750_000, mostPeople: 5, mostDirect: 3 },
  { lines: 360, framesPerSecond: 24, bitsPerSecond: 375_000, mostPeople: 9, mostDirect: 4 },
];

export function pictureLimit(people: number, isDirect: boolean, isLinkPoor: boolean): PictureLimit {
  const rung = LADDER.find((each) => people <= (isDirect ? each.mostDirect : each.mostPeople));
  return rung && !isLinkPoor ? rung : SMALLEST;
}

const SHARPEST_SCREEN: PictureLimit = {
  lines: 1200,
  framesPerSecond: 10,
  bitsPerSecond: 1_500_000,
};
const SLOWEST_SCREEN: PictureLimit = {
  ...SHARPEST_SCREEN,
  framesPerSecond: 2,
  bitsPerSecond: 250_000,
};

/** Text must stay legible, so a shared screen gives up frames and never pixels. */
export function screenLimit(people: number, isDirect: boolean, isLinkPoor: boolean): PictureLimit {
  const copies = isDirect ? Math.max(1, people - 1) : 1;
  const bitsPerSecond = Math.round(SHARPEST_SCREEN.bitsPerSecond / copies);
  if (isLinkPoor || bitsPerSecond <= SLOWEST_SCREEN.bitsPerSecond) return SLOWEST_SCREEN;

  const framesPerSecond = Math.ceil(SHARPEST_SCREEN.framesPerSecond / copies);
  return { ...SHARPEST_SCREEN, framesPerSecond, bitsPerSecond };
}
