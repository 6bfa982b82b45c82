// ─── Hook: rows with the changes that the server has yet to confirm ──────────

import { useMemo } from 'react';

import type { Identified, Query } from '#domain/collection';
import { applyChanges } from '../../services/data/applyChanges';
import { useUnsentStore } from '../../stores/unsentStore';

const NO_ROWS: never[] = [];

/** `rows` are the server's answer to `query`, which is compared by value. */
export function useUnsentChanges<Row extends Identified>(
  query: Query<Row> | null,
  rows: Row[] = NO_ROWS,
): Row[] {
  const changes = useUnsentStore((state) => query && state.changes[query.from.path]);
  const json = changes && JSON.stringify(query);
  return useMemo(
    () => (changes && json ? applyChanges(JSON.parse(json) as Query<Row>, rows, changes) : rows),
    [json, rows, changes],
  );
}
