// ─── Hook: the rows that pass a test, or have since the screen opened ────────

import { useState } from 'react';

import type { Identified } from '#domain/collection';

/** So that a row which is ticked off stays under the finger, and the tick can be undone. */
export function useLingering<Row extends Identified>(
  rows: Row[],
  passes: (row: Row) => boolean,
): Row[] {
  const [shownIds, setShownIds] = useState<string[]>([]);
  const shown = rows.filter((row) => passes(row) || shownIds.includes(row.id));
  if (shown.some(({ id }) => !shownIds.includes(id))) setShownIds(shown.map(({ id }) => id));
  return shown;
}
