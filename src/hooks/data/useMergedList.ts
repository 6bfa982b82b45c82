// ─── Hook: several newest-first queries as one live list ─────────────────────

import type { Identified, Query } from '#domain/collection';
import { watchMerged } from '../../services/data/mergedListener';
import { useRowsOfSource, type LiveRows } from './useLiveList';
import { useLiveSource } from './useLiveSource';

/** With only the filters that they all have, so that it holds the rows of each. */
function covering<Row>([first, ...others]: Query<Row>[]): Query<Row> | null {
  if (!first) return null;
  const where = first.where?.filter((filter) =>
    others.every((other) => other.where?.some((its) => String(its) === String(filter))),
  );
  return { ...first, where };
}

/** The queries are of one collection, and each reads `pageSize` rows at a time. */
export function useMergedList<Row extends Identified>(
  queries: Query<Row>[],
  pageSize: number,
): LiveRows<Row> {
  const source = useLiveSource(queries.length > 0 ? { queries, pageSize } : null, watchMerged<Row>);
  return useRowsOfSource(covering(queries), source);
}
