// ─── Hook: a live list narrowed by what the user types ───────────────────────

import { useMemo, useState } from 'react';

import type { Identified, Query } from '#domain/collection';
import { foldText, keyCovers, matchesSearch, searchKeyOf } from '#domain/search';
import { withoutRepeats } from '../../utils/withoutRepeats';
import { useLiveList, type LiveRows } from './useLiveList';
import { useSettled } from './useSettled';

type KeyedQuery<Row> = (key: string) => Query<Row>;

interface Searchable<Row> {
  all: Query<Row>;
  /** For collections with search keys, which can be too large to page through. */
  withKey?: KeyedQuery<Row>;
  /** Must be stable. */
  textOf: (row: Row) => string;
}

interface Candidates<Row> {
  list: LiveRows<Row>;
  /** It has every match, or will as it is paged. Otherwise a better answer is on its way. */
  isFinal: boolean;
}

/** The server's last answer that still fits. Once one is complete, further letters ask nothing. */
function useAnswer<Row extends Identified>(
  withKey: KeyedQuery<Row> | undefined,
  search: string,
): Candidates<Row> | null {
  function queryFor(key: string | undefined): Query<Row> | null {
    return key && withKey && foldText(search).includes(key) ? withKey(key) : null;
  }

  const bestKey = searchKeyOf(search);
  const settledKey = useSettled(bestKey);
  const [answeredKey, setAnsweredKey] = useState<string>();

  const answered = queryFor(answeredKey);
  const list = useLiveList(answered);
  const isCovered = answered !== null && keyCovers(answeredKey ?? '', search);
  const isComplete = isCovered && !list.hasMore && !list.failure;

  const askedKey = isComplete ? answeredKey : settledKey;
  const asked = queryFor(askedKey);
  const { loading } = useLiveList(asked);
  if (asked && !loading && askedKey !== answeredKey) setAnsweredKey(askedKey);

  return answered && { list, isFinal: isComplete || answeredKey === bestKey };
}

export function useSearchedList<Row extends Identified>(
  { all, withKey, textOf }: Searchable<Row>,
  search: string,
): LiveRows<Row> {
  const whole = useLiveList(all);
  const serverSearch = whole.hasMore && searchKeyOf(search) ? withKey : undefined;
  // Until the server answers, as when offline, the rows at hand are searched.
  const atHand = { list: whole, isFinal: !serverSearch };
  const { list, isFinal } = useAnswer(serverSearch, search) ?? atHand;

  return useMemo(() => {
    const matches = (row: Row): boolean => matchesSearch(textOf(row), search);
    if (isFinal) return search ? { ...list, rows: list.rows.filter(matches) } : list;

    const rows = withoutRepeats([...whole.rows, ...list.rows]).filter(matches);
    return { ...list, rows, hasMore: false, loading: rows.length === 0 };
  }, [list, whole.rows, search, textOf, isFinal]);
}
