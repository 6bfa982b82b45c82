// ─── Migration: search keys and last contacts for older rows ─────────────────────

import { partyKeysFor, type Searchable } from '#domain/history/partySearch';
import { callLogsOf, type CallLog } from '#domain/model/call';
import { extensionsOf, type Extension } from '#domain/model/extension';
import { faxesOf } from '#domain/model/fax';
import { voicemailsOf } from '#domain/model/voicemail';
import { recentCalls } from '#domain/queries/calls';
import { resumePages, resumeRows } from '../core/bookmarks';
import { rowOf } from '../core/database';
import { recordContact } from '../history/lastContacts';
import { updateEach } from './rows';

function keysIfDue(row: Searchable, number: string, name?: string | null): Searchable | undefined {
  return row.searchKeys ? undefined : { searchKeys: partyKeysFor(number, name) };
}

export async function addPartyKeys(companyId: string, task: string): Promise<void> {
  await updateEach({ from: voicemailsOf(companyId) }, (row) =>
    keysIfDue(row, row.fromE164, row.fromName),
  );
  await updateEach({ from: faxesOf(companyId) }, (row) => keysIfDue(row, row.remoteE164));
  await updateEach(
    { from: callLogsOf(companyId) },
    (row) => keysIfDue(row, row.remoteE164, row.remoteName),
    task,
  );
}

async function addContactsOf(
  companyId: string,
  { id, name }: Extension,
  task: string,
): Promise<void> {
  const recorded = new Set<string>();
  for await (const page of resumePages(`${task}-${id}`, recentCalls(companyId, id))) {
    const writes: Promise<void>[] = [];
    for (const { remoteE164: number, durationSec, startedAt } of page.map(rowOf<CallLog>)) {
      if (durationSec === 0 || !number.startsWith('+') || recorded.has(number)) continue;
      recorded.add(number);
      writes.push(recordContact(companyId, { number, by: { id, name }, at: startedAt }));
    }
    await Promise.all(writes);
  }
}

/** The first release kept no call records, so each extension's own log is gone through. */
export async function addLastContacts(companyId: string, task: string): Promise<void> {
  for await (const extension of resumeRows(task, { from: extensionsOf(companyId) })) {
    await addContactsOf(companyId, extension, task);
  }
}
