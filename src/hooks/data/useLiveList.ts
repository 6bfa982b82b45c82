// ─── Hook: a live, paged list that is kept on the device ─────────────────────

import { useMemo } from 'react';

import type { Identified, Query } from '#domain/collection';
import type { Observer } from '../../services/data/documents';
import { watchPages, type PagedListener, type Pages } from '../../services/data/pagedListener';
import { useLiveSource, type LiveStatus } from './useLiveSource';

export interface LiveRows<Row> extends LiveStatus, Pages<Row> {
  loadMore(): void;
}

const PAGE_SIZE = 25;
const NO_PAGES: Pages<never> = { rows: [], hasMore: false };

function connect<Row extends Identified>(
  { query, pageSize }: { query: Query<Row>; pageSize: number },
  observer: Observer<Pages<Row>>,
): PagedListener {
  return watchPages(query, pageSize, observer);
}

/** A null query gives an empty list. */
export function useLiveList<Row extends Identified>(
  query: Query<Row> | null,
  pageSize: number = PAGE_SIZE,
): LiveRows<Row> {
  const source = useLiveSource(query && { query, pageSize }, connect<Row>);
  return useMemo(() => {
    const { value = NO_PAGES, ...status } = source;
    return { ...status, ...value };
  }, [source]);
}
