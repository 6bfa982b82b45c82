// ─── Hook: everything that has passed with some numbers ──────────────────────

import { useMemo } from 'react';

import { eachCallOnce, entryOf, type EntryKind, type HistoryEntry } from '#domain/history/entries';
import { historyPageSize, historyQueries, type HistoryQueries } from '#domain/history/sources';
import { queuesOfAgent } from '#domain/queries/queues';
import { useAccount } from '../../context/AccountContext';
import { mergePages } from '../../services/data/mergePages';
import { useIsConnected } from '../../stores/networkStore';
import { useLiveList, type LiveRows } from '../data/useLiveList';
import { statusOfAll } from '../data/useLiveSource';
import { useMergedList } from '../data/useMergedList';
import { useTextLines } from '../texts/useTextLines';
import { useMyBoxes } from '../voicemail/useMyBoxes';

const MOST_QUEUES = 100;

function useEntries<Kind extends EntryKind>(
  kind: Kind,
  queries: HistoryQueries | null,
): LiveRows<HistoryEntry<Kind>> {
  const list = useMergedList(queries ? queries[kind] : [], queries ? historyPageSize(queries) : 0);
  return useMemo(
    () => ({ ...list, rows: list.rows.map((row) => entryOf(kind, row)) }),
    [list, kind],
  );
}

/** Offline it has what is on the device, and is `loading` if that is not everything. */
export function useHistory(numbers: string[] | null): LiveRows<HistoryEntry> {
  const { companyId, extensionId, role } = useAccount().user;
  const connected = useIsConnected();
  const isAdmin = role === 'admin';
  const boxes = useMyBoxes();
  const textLines = useTextLines();
  const queues = useLiveList(
    extensionId && !isAdmin ? queuesOfAgent(companyId, extensionId) : null,
    MOST_QUEUES,
  );
  const reader = {
    companyId,
    extensionId,
    isAdmin,
    queueIds: queues.rows.map(({ id }) => id),
    boxIds: boxes.rows.map(({ id }) => id),
    sharedBoxIds: boxes.rows.filter(({ kind }) => kind === 'shared').map(({ id }) => id),
    textLineIds: textLines.rows.map(({ id }) => id),
  };
  const lines = [boxes, queues, textLines];
  const awaitsLines = connected && lines.some(({ loading }) => loading);
  const queries = awaitsLines || !numbers ? null : historyQueries(reader, numbers);

  const lists: LiveRows<HistoryEntry>[] = [
    useEntries('note', queries),
    useEntries('voicemail', queries),
    useEntries('fax', queries),
    useEntries('text', queries),
    useEntries('call', queries),
    useEntries('record', queries),
  ];
  const { rows, hasMore } = mergePages(lists, ({ at }) => at);
  const status = statusOfAll([...lines, ...lists]);

  return {
    ...status,
    // Shown all at once, so that no row moves under a finger.
    rows: connected && status.loading ? [] : eachCallOnce(rows, extensionId),
    hasMore,
    loadMore: () => lists.forEach((list) => list.loadMore()),
  };
}
