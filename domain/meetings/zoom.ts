// ─── Meetings: zooming and moving a shared screen ───────────────────────────

export const MOST_ZOOM = 6;

export interface Size {
  width: number;
  height: number;
}

/** Measured from the middle of the frame. */
export interface Point {
  x: number;
  y: number;
}

/** Where the picture's middle is, and its size as a multiple of the size that fits the frame. */
export interface Zoom extends Point {
  scale: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };

function within(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

/** Grows the picture by `factor`, and moves the spot that was under `from` to `to`. */
export function zoomed(zoom: Zoom, factor: number, from: Point, to: Point = from): Zoom {
  const scale = within(zoom.scale * factor, 1, MOST_ZOOM);
  const growth = scale / zoom.scale;
  return { scale, x: to.x + (zoom.x - from.x) * growth, y: to.y + (zoom.y - from.y) * growth };
}

/** Stops the picture at its edges, and centres it where it is smaller than the frame. */
export function keptInFrame({ scale, x, y }: Zoom, picture: Size, frame: Size): Zoom {
  const shown = scale * Math.min(frame.width / picture.width, frame.height / picture.height);
  const spareX = Math.max(0, picture.width * shown - frame.width) / 2;
  const spareY = Math.max(0, picture.height * shown - frame.height) / 2;
  return { scale, x: within(x, -spareX, spareX), y: within(y, -spareY, spareY) };
}
