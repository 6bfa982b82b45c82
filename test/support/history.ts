// ─── Test support: a past with outside numbers ───────────────────────────────

import { randomUUID } from 'node:crypto';

import { partyKeysFor } from '#domain/history/partySearch';
import { callLogsOf, type CallLog } from '#domain/model/call';
import { callRecordsOf, type CallRecord } from '#domain/model/callRecord';
import { notesOf, type Note } from '#domain/model/history';
import { putRows } from './bulkRows';
import type { Employee } from './company';

export const hoursAgo = (hours: number) => Date.now() - hours * 3_600_000;

export const putCallLogs = (
  { companyId, extensionId }: Employee,
  calls: (Pick<CallLog, 'remoteE164' | 'startedAt'> & Partial<CallLog>)[],
) =>
  putRows(
    callLogsOf(companyId),
    calls.map((call) => ({
      id: randomUUID(),
      extensionId,
      direction: 'out',
      remoteName: null,
      callerIdUsed: null,
      mode: 'voip',
      durationSec: 60,
      searchKeys: partyKeysFor(call.remoteE164, call.remoteName),
      ...call,
    })),
  );

/** With only what a timeline shows of them. */
export const putCallRecords = (companyId: string, records: Partial<CallRecord>[]) =>
  putRows(
    callRecordsOf(companyId),
    records.map((record) => ({
      id: randomUUID(),
      kind: 'voice',
      direction: 'in',
      outcome: 'missed',
      participantIds: [],
      events: [],
      ...record,
    })),
  );

/** Unless one is given, their author has since left the company. */
export const putNotes = (
  companyId: string,
  notes: (Pick<Note, 'number' | 'text' | 'writtenAt'> & Partial<Note>)[],
) =>
  putRows(
    notesOf(companyId),
    notes.map((note) => ({
      id: randomUUID(),
      authorId: 'gone',
      authorName: 'Lee Former',
      ...note,
      writtenAt: new Date(note.writtenAt),
      edited: false,
    })),
  );

export async function addNote(companyId: string, fields: Partial<Note> = {}) {
  const note = { id: randomUUID(), number: '+447700900123', text: 'Rude', writtenAt: hoursAgo(1) };
  await putNotes(companyId, [{ ...note, ...fields }]);
  return note.id;
}
