// ─── Service: several newest-first lists as one ──────────────────────────────

import type { Pages } from '../data/pagedListener';

/** Stops where the first unfinished list does, since its next page could belong before what follows. */
export function mergePages<Row extends { receivedAt: number }>(lists: Pages<Row>[]): Pages<Row> {
  const unfinished = lists.filter(({ hasMore }) => hasMore);
  const knownBackTo = Math.max(0, ...unfinished.map(({ rows }) => rows.at(-1)?.receivedAt ?? 0));
  const rows = lists
    .flatMap((list) => list.rows)
    .filter(({ receivedAt }) => receivedAt >= knownBackTo)
    .sort((a, b) => b.receivedAt - a.receivedAt);
  return { rows, hasMore: unfinished.length > 0 };
}
