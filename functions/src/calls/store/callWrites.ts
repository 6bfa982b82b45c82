// ─── Call store: the one atomic write that a change makes ────────────────────

import { isDeepStrictEqual } from 'node:util';

import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';

import type { Advance } from '#domain/callFlow/engine/advance';
import type { Effect } from '#domain/callFlow/flow/effects';
import type { OtherCall } from '#domain/callFlow/flow/flow';
import { PRESENCE_LISTS } from '#domain/callFlow/records/presence';
import { recordsOf, type CallRecords } from '#domain/callFlow/records/records';
import type { Call } from '#domain/callFlow/state/call';
import type { Collection, Identified } from '#domain/collection';
import { USAGE } from '#domain/destinationPolicy';
import { partyKeysFor } from '#domain/history/partySearch';
import { activeCallsOf, callLogsOf, type CallLog } from '#domain/model/call';
import { callRecordsOf } from '#domain/model/callRecord';
import { CALLS } from '#domain/model/callState';
import { extensionsOf } from '#domain/model/extension';
import type { Job } from '#domain/model/job';
import { queueTicketsOf, queueTurnsOf } from '#domain/model/queueState';
import { parkedCallsOf, ringingCallsOf } from '#domain/model/takeableCall';
import { refTo } from '../../core/database';
import { pathTo, type DocumentReader } from './documentReader';
import { addEffectJobs } from './effectWrites';
import { commitGuarded } from './guardedCommit';

interface Writer {
  batch: WriteBatch;
  reader: DocumentReader;
}

interface Writing extends Writer {
  call: Call;
  was: CallRecords;
  now: CallRecords;
}

function without<Item>(items: Item[], others: Item[]): Item[] {
  return items.filter((item) => !others.some((other) => isDeepStrictEqual(item, other)));
}

/** The whole batch fails if the document has changed since it was read. */
async function replaceUnchanged(
  { batch, reader }: Writer,
  path: string,
  fields: Record<string, unknown>,
): Promise<void> {
  const { ref, updateTime } = await reader.snapshotAt(path);
  if (updateTime) batch.update(ref, fields, { lastUpdateTime: updateTime });
  else batch.create(ref, fields);
}

/** With exclusive ids, the whole batch fails if another call has taken one meanwhile. */
async function removeUnchanged({ batch, reader }: Writer, path: string): Promise<void> {
  const { ref, updateTime } = await reader.snapshotAt(path);
  if (updateTime) batch.delete(ref, { lastUpdateTime: updateTime });
}

function mirror<Row extends Identified>(
  batch: WriteBatch,
  collection: Collection<Row>,
  was: Row[],
  now: Row[],
  ids?: 'exclusive',
): void {
  for (const row of without(now, was)) {
    const isClaim = ids === 'exclusive' && !was.some(({ id }) => id === row.id);
    if (isClaim) batch.create(refTo(collection, row.id), row);
    else batch.set(refTo(collection, row.id), row);
  }
  for (const { id } of was) {
    if (!now.some((row) => row.id === id)) batch.delete(refTo(collection, id));
  }
}

function searchable(row: CallLog): CallLog {
  return { ...row, searchKeys: partyKeysFor(row.remoteE164, row.remoteName) };
}

function writeRecords({ batch, call: { companyId }, was, now }: Writing): void {
  mirror(batch, activeCallsOf(companyId), was.activeCalls, now.activeCalls);
  mirror(batch, callLogsOf(companyId), was.callLogs.map(searchable), now.callLogs.map(searchable));
  mirror(batch, callRecordsOf(companyId), was.callRecords, now.callRecords);
  mirror(batch, ringingCallsOf(companyId), was.ringingCalls, now.ringingCalls);
  mirror(batch, parkedCallsOf(companyId), was.parkedCalls, now.parkedCalls, 'exclusive');
  mirror(batch, queueTicketsOf(companyId), was.tickets, now.tickets);
  // A queue's turn outlives the call that moved it on.
  mirror(batch, queueTurnsOf(companyId), [], without(now.turns, was.turns));
}

async function writePresence({ batch, reader, call, was, now }: Writing): Promise<void> {
  const extensions = extensionsOf(call.companyId);
  const changes = new Map<string, Record<string, FieldValue>>();
  for (const list of PRESENCE_LISTS) {
    for (const id of without(now.presence[list], was.presence[list])) {
      changes.set(id, { ...changes.get(id), [list]: FieldValue.arrayUnion(call.id) });
    }
    for (const id of without(was.presence[list], now.presence[list])) {
      changes.set(id, { ...changes.get(id), [list]: FieldValue.arrayRemove(call.id) });
    }
  }
  await Promise.all(
    [...changes].map(async ([id, lists]) => {
      // An extension can be deleted in the middle of a call.
      if (await reader.find(extensions, id)) batch.update(refTo(extensions, id), lists);
    }),
  );
}

async function writeUsage(writing: Writing, spent: Advance<unknown>['usage']): Promise<void> {
  const { batch, call, was, now } = writing;
  for (const [payerId, usage] of spent) {
    await replaceUnchanged(writing, pathTo(USAGE, payerId), { ...usage });
  }
  for (const payerId of new Set(without([...was.payerIds, ...spent.keys()], now.payerIds))) {
    const openCallIds = FieldValue.arrayRemove(call.id);
    batch.set(refTo(USAGE, payerId), { openCallIds }, { merge: true });
  }
}

async function writeCall(
  writer: Writer,
  { before, call }: OtherCall,
  usage: Advance<unknown>['usage'],
): Promise<void> {
  const writing = { ...writer, call, was: recordsOf(before), now: recordsOf(call) };
  const stored = { id: call.id, state: JSON.stringify(call), endedAt: call.endedAt };
  await replaceUnchanged(writer, pathTo(CALLS, call.id), stored);
  writeRecords(writing);
  await writePresence(writing);
  await writeUsage(writing, usage);
}

/** Stores the call, all that is derived from it, and its effects. Gives the jobs to try now. */
export function commitAdvance(
  reader: DocumentReader,
  before: Call,
  { call, effects, usage, writes, guards, otherCalls }: Advance<unknown>,
  awaitsFollowUp: (effect: Effect) => boolean,
): Promise<Job<Effect>[]> {
  return commitGuarded(reader, guards, async (batch) => {
    const writer = { batch, reader };
    await writeCall(writer, { before, call }, usage);
    for (const other of otherCalls) await writeCall(writer, other, new Map());
    for (const { collection, id, row } of writes) {
      if (row) await replaceUnchanged(writer, pathTo(collection, id), { ...row });
      else await removeUnchanged(writer, pathTo(collection, id));
    }

    return addEffectJobs(batch, call, effects, awaitsFollowUp);
  });
}
