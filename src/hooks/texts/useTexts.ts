// ─── Hooks: texts and threads on the user’s lines ────────────────────────────

import { useMemo } from 'react';

import type { Identified, Query } from '#domain/collection';
import { lineGroups } from '#domain/history/sources';
import {
  textRecipientsOf,
  type TextMessage,
  type TextThread,
  type ThreadEnds,
} from '#domain/model/text';
import { textsWith, threadsOnLines, threadsWith, unreadThreads } from '#domain/queries/texts';
import { useAccount } from '../../context/AccountContext';
import { MOST_COUNTED } from '../../utils/badgeCount';
import { useLiveDocument } from '../data/useLiveDocument';
import { PAGE_SIZE, useLiveList, type LiveRows } from '../data/useLiveList';
import { useMergedList } from '../data/useMergedList';
import { useTextLines } from './useTextLines';

function useAcrossLines<Row extends Identified>(
  queryOf: (companyId: string, lineIds: string[]) => Query<Row>,
  pageSize: number = PAGE_SIZE,
): LiveRows<Row> {
  const companyId = useAccount().company.id;
  const lines = useTextLines();
  const lineIds = lines.rows.map(({ id }) => id);
  const list = useMergedList(
    lineGroups(lineIds).map((group) => queryOf(companyId, group)),
    pageSize,
  );
  return useMemo(() => (lines.rows.length > 0 ? list : { ...lines, rows: [] }), [lines, list]);
}

export function useTextThreads(): LiveRows<TextThread> {
  return useAcrossLines(threadsOnLines);
}

export function useThreadsWith(outsideNumber: string): LiveRows<TextThread> {
  return useAcrossLines((companyId, lineIds) => threadsWith(companyId, lineIds, outsideNumber));
}

export function useUnreadTextCount(): number {
  const { rows } = useAcrossLines(unreadThreads, MOST_COUNTED);
  return rows.reduce((sum, { receivedCount, readCount }) => sum + receivedCount - readCount, 0);
}

/** Newest first. */
export function useThreadTexts({ businessE164, outsideNumber }: ThreadEnds): LiveRows<TextMessage> {
  return useLiveList(textsWith(useAccount().company.id, [businessE164], [outsideNumber]));
}

export function useHasStoppedTexts(outsideNumber: string): boolean {
  const { row } = useLiveDocument(textRecipientsOf(useAccount().company.id), outsideNumber);
  return row?.consent?.isStopped ?? false;
}
