// ─── Meetings: fitting the tiles on the stage ────────────────────────────────

/** Width over height. Faces crop best in a tile that leans the way that the stage does. */
const BEST_SHAPE = { upright: 0.9, wide: 1.4 };
const EMPTY_CELL_COST = 0.2;

export interface Grid {
  columns: number;
  rows: number;
}

export function gridFor(tiles: number, width: number, height: number): Grid {
  const bestShape = width > height ? BEST_SHAPE.wide : BEST_SHAPE.upright;

  function costOf({ columns, rows }: Grid): number {
    const shape = width / columns / (height / rows);
    return Math.abs(Math.log(shape / bestShape)) + (columns * rows - tiles) * EMPTY_CELL_COST;
  }

  let best: Grid = { columns: 1, rows: Math.max(1, tiles) };
  for (let columns = 2; columns <= tiles; columns += 1) {
    const grid = { columns, rows: Math.ceil(tiles / columns) };
    if (costOf(grid) < costOf(best)) best = grid;
  }
  return best;
}
