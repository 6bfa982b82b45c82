// ─── Hook: a short live list, in the order of its names ──────────────────────

import { useMemo } from 'react';

import type { Identified, Query } from '#domain/collection';
import { MAX_CALL_HANDLERS } from '#domain/model/callHandling';
import { byName, matchesSearch } from '#domain/search';
import { useLiveList, type LiveRows } from './useLiveList';

/** Sorts on the device, since Firestore puts "Émile" after "Z". Long lists store a sort key. */
export function useNamedList<Row extends Identified & { name: string }>(
  query: Query<Row>,
  search: string = '',
): LiveRows<Row> {
  const list = useLiveList(query, MAX_CALL_HANDLERS);
  return useMemo(() => {
    const matches = list.rows.filter(({ name }) => matchesSearch(name, search));
    return { ...list, rows: matches.sort(byName) };
  }, [list, search]);
}
