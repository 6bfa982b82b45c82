// ─── History: rows of every kind as entries of one timeline ──────────────────

import type { CallLog } from '../model/call';
import type { CallRecord } from '../model/callRecord';
import type { Fax } from '../model/fax';
import type { Note } from '../model/history';
import type { TextMessage } from '../model/text';
import type { Voicemail } from '../model/voicemail';

export interface HistoryRows {
  /** The user's own call. */
  call: CallLog;
  /** The company's record of a call, which may be a colleague's. */
  record: CallRecord;
  voicemail: Voicemail;
  fax: Fax;
  text: TextMessage;
  note: Note;
}

export type EntryKind = keyof HistoryRows;

export type HistoryEntry<Kinds extends EntryKind = EntryKind> = {
  [Kind in Kinds]: { id: string; kind: Kind; at: number; row: HistoryRows[Kind] };
}[Kinds];

const TIMES: { [Kind in EntryKind]: (row: HistoryRows[Kind]) => number } = {
  call: ({ startedAt }) => startedAt,
  record: ({ startedAt }) => startedAt,
  voicemail: ({ receivedAt }) => receivedAt,
  fax: ({ createdAt }) => createdAt,
  text: ({ at }) => at,
  note: ({ writtenAt }) => writtenAt,
};

export function entryOf<Kind extends EntryKind>(
  kind: Kind,
  row: HistoryRows[Kind],
): HistoryEntry<Kind> {
  return { id: `${kind}:${row.id}`, kind, at: TIMES[kind](row), row };
}

/** The user's own row stands for its call. It is never older than the record, so it loads first. */
export function eachCallOnce(entries: HistoryEntry[], extensionId: string | null): HistoryEntry[] {
  const ids = new Set(entries.map(({ id }) => id));
  return entries.filter(
    ({ kind, row }) => kind !== 'record' || !ids.has(`call:${row.id}-${extensionId}`),
  );
}
