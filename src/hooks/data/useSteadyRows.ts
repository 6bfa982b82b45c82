// ─── Hook: rows that stay the same objects until they change ─────────────────

import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { Identified } from '#domain/collection';

function newRowKeeper<Row extends Identified>(): (rows: Row[]) => Row[] {
  let kept = new Map<string, Row>();
  return (rows) => {
    kept = new Map(rows.map((row) => [row.id, replaceEqualDeep(kept.get(row.id), row)]));
    return [...kept.values()];
  };
}

/** The cache compares rows by their place, so one more at the top would redraw them all. */
export function useSteadyRows<Row extends Identified>(rows: Row[]): Row[] {
  const [keep] = useState(newRowKeeper<Row>);
  return useMemo(() => keep(rows), [keep, rows]);
}
