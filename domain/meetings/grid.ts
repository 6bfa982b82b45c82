// ─── Meetings: fitting the tiles on the stage ────────────────────────────────

/** Faces crop best in a tile that is a little taller than it is wide. */
const BEST_SHAPE = 0.9;
const EMPTY_CELL_COST = 0.2;

export interface Grid {
  columns: number;
  rows: number;
}

export function gridFor(tiles: number, width: number, height: number): Grid {
  function costOf({ columns, rows }: Grid): number {
    const shape = width / columns / (height / rows);
    return Math.abs(Math.log(shape / BEST_SHAPE)) + (columns * rows - tiles) * EMPTY_CELL_COST;
  }

  let best: Grid = { columns: 1, rows: Math.max(1, tiles) };
  for (let columns = 2; columns <= tiles; columns += 1) {
    const grid = { columns, rows: Math.ceil(tiles / columns) };
    if (costOf(grid) < costOf(best)) best = grid;
  }
  return best;
}
