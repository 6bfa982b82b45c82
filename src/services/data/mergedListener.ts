// ─── Service: one live list over several newest-first queries ────────────────

import type { Identified, Query } from '#domain/collection';
import { withoutRepeats } from '../../utils/withoutRepeats';
import type { Observer } from './documents';
import { mergePages } from './mergePages';
import { watchPages, type PagedListener, type Pages } from './pagedListener';

export interface MergedRequest<Row> {
  /** All sorted by the same time field. */
  queries: Query<Row>[];
  pageSize: number;
}

export function watchMerged<Row extends Identified>(
  { queries, pageSize }: MergedRequest<Row>,
  observer: Observer<Pages<Row>>,
): PagedListener {
  const timeField = queries[0]?.orderBy?.[0]?.[0] as keyof Row;
  const answers = new Map<Query<Row>, Pages<Row>>();

  function publish(): void {
    const { rows, hasMore } = mergePages([...answers.values()], (row) => Number(row[timeField]));
    observer.next({ rows: withoutRepeats(rows), hasMore });
  }

  const listeners = queries.map((query) =>
    watchPages(query, pageSize, {
      fail: observer.fail,
      next(pages) {
        answers.set(query, pages);
        if (answers.size === queries.length) publish();
      },
    }),
  );
  return {
    loadMore: () => listeners.forEach((listener) => listener.loadMore()),
    stop: () => listeners.forEach((listener) => listener.stop()),
  };
}
