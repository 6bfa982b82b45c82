// ─── Hooks: rows at hand, in the shape of a live list ────────────────────────

import type { LiveRows } from './useLiveList';

export function nothingToFetch(): void {}

export function fixedList<Row>(rows: Row[]): LiveRows<Row> {
  return {
    rows,
    hasMore: false,
    loading: false,
    failure: undefined,
    loadMore: nothingToFetch,
    retry: nothingToFetch,
  };
}
