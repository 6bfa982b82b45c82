// ─── Service: several newest-first lists as one ──────────────────────────────

import type { Pages } from './pagedListener';

/** Stops where the first unfinished list does, since its next page could belong before what follows. */
export function mergePages<Row>(lists: Pages<Row>[], timeOf: (row: Row) => number): Pages<Row> {
  const unfinished = lists.filter(({ hasMore }) => hasMore);
  const knownBackTo = Math.max(0, ...unfinished.flatMap(({ rows }) => rows.slice(-1).map(timeOf)));
  const rows = lists
    .flatMap((list) => list.rows)
    .filter((row) => timeOf(row) >= knownBackTo)
    .sort((a, b) => timeOf(b) - timeOf(a));
  return { rows, hasMore: unfinished.length > 0 };
}
