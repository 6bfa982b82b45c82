// ─── Hook: a live list narrowed by what the user types ───────────────────────

import { useMemo } from 'react';

import type { Identified, Query } from '../../../domain/collection';
import { matchesSearch, searchKeyOf } from '../../../domain/search';
import { useLiveList, type LiveRows } from './useLiveList';
import { useSettled } from './useSettled';

export interface Searchable<Row> {
  all: Query<Row>;
  /** For collections with search keys, which can be too large to page through. */
  withKey?: (key: string) => Query<Row>;
  /** Must be stable. */
  textOf: (row: Row) => string;
}

export function useSearchedList<Row extends Identified>(
  { all, withKey, textOf }: Searchable<Row>,
  search: string,
): LiveRows<Row> {
  const whole = useLiveList(all);
  const key = useSettled(searchKeyOf(search));
  const narrowQuery = key && withKey && whole.hasMore ? withKey(key) : null;
  const narrowed = useLiveList(narrowQuery);

  // Until the server answers, as when offline, the rows at hand are searched.
  const source = narrowQuery && !narrowed.loading ? narrowed : whole;
  const awaitsServer = Boolean(withKey && searchKeyOf(search)) && source === whole && whole.hasMore;

  return useMemo(() => {
    const rows = search
      ? source.rows.filter((row) => matchesSearch(textOf(row), search))
      : source.rows;
    if (!awaitsServer) return { ...source, rows };
    return { ...source, rows, hasMore: false, loading: rows.length === 0 };
  }, [source, search, textOf, awaitsServer]);
}
