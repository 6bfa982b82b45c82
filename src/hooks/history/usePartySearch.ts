// ─── Hook: calls or messages, searched by name or number ─────────────────────

import type { Identified } from '#domain/collection';
import { matchesParty, partyKeyOf } from '#domain/history/partySearch';
import type { SearchedList } from '#domain/history/searchedLists';
import { shareOf } from '#domain/history/sources';
import { withoutRepeats } from '../../utils/withoutRepeats';
import type { LiveRows } from '../data/useLiveList';
import { statusOfAll } from '../data/useLiveSource';
import { useMergedList } from '../data/useMergedList';
import { THUMB_PAUSE_MS, useSettled } from '../data/useSettled';
import { useNumbersNamed } from './useNumbersNamed';

export interface FoundRows<Row> extends LiveRows<Row> {
  /** The search is too short or too common to reach every older row. */
  isVague: boolean;
}

/** For each of the two lookups. With the names behind them, a search reads at most 60 documents. */
const ROWS_A_LOOKUP = 12;

/** The rows at hand answer at once, and offline. The server finds the older ones. */
export function usePartySearch<Row extends Identified>(
  atHand: LiveRows<Row>,
  { withKey, withNumbers, factsOf }: SearchedList<Row>,
  search: string,
): FoundRows<Row> {
  const asked = useSettled(search, THUMB_PAUSE_MS);
  const named = useNumbersNamed(asked);
  const key = atHand.hasMore ? partyKeyOf(asked) : undefined;
  // Rows from before somebody was saved or renamed are found only by that person's numbers.
  const numberQueries =
    key && !named.loading && named.numbers.length > 0 ? withNumbers(named.numbers) : [];
  const keyQueries = key ? withKey(key) : [];
  const lookups = [
    useMergedList(keyQueries, shareOf(ROWS_A_LOOKUP, keyQueries.length)),
    useMergedList(numberQueries, shareOf(ROWS_A_LOOKUP, numberQueries.length)),
  ];

  const timeOf = (row: Row): number => factsOf(row).at;
  function matches(row: Row): boolean {
    const { number, text } = factsOf(row);
    return named.numbers.includes(number) || matchesParty(number, text, search);
  }

  const status = statusOfAll([atHand, named, ...lookups]);
  return {
    ...status,
    loading: status.loading || asked !== search,
    rows: withoutRepeats([atHand, ...lookups].flatMap(({ rows }) => rows))
      .filter(matches)
      .sort((a, b) => timeOf(b) - timeOf(a)),
    hasMore: lookups.some(({ hasMore }) => hasMore),
    loadMore: () => lookups.forEach((lookup) => lookup.loadMore()),
    isVague: named.isPartial || partyKeyOf(search) === undefined,
  };
}
