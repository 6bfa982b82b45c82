// ─── Utility: each row of a list once ────────────────────────────────────────

import type { Identified } from '#domain/collection';

/** A row keeps its first place, and takes its last content. */
export function withoutRepeats<Row extends Identified>(rows: Row[]): Row[] {
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}
