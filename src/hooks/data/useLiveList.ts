// ─── Hook: a live, paged list that is kept on the device ─────────────────────

import { useMemo } from 'react';

import type { Identified, Query } from '#domain/collection';
import type { Observer } from '../../services/data/documents';
import { watchPages, type PagedListener, type Pages } from '../../services/data/pagedListener';
import { useLiveSource, type LiveSource, type LiveStatus } from './useLiveSource';
import { useUnsentChanges } from './useUnsentChanges';

export interface LiveRows<Row> extends LiveStatus, Pages<Row> {
  loadMore(): void;
}

export const PAGE_SIZE = 25;

function connect<Row extends Identified>(
  { query, pageSize }: { query: Query<Row>; pageSize: number },
  observer: Observer<Pages<Row>>,
): PagedListener {
  return watchPages(query, pageSize, observer);
}

/** For a list with a listener of its own, whose rows together answer `query`. */
export function useRowsOfSource<Row extends Identified>(
  query: Query<Row> | null,
  source: LiveSource<Pages<Row>>,
): LiveRows<Row> {
  const rows = useUnsentChanges(query, source.value?.rows);
  return useMemo(() => {
    const { value, ...status } = source;
    return { ...status, rows, hasMore: value?.hasMore ?? false };
  }, [source, rows]);
}

/** A null query gives an empty list. */
export function useLiveList<Row extends Identified>(
  query: Query<Row> | null,
  pageSize: number = PAGE_SIZE,
): LiveRows<Row> {
  return useRowsOfSource(query, useLiveSource(query && { query, pageSize }, connect<Row>));
}
