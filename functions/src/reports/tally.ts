// ─── Reports: counting new and changed call records into the totals ──────────

import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

import type { Collection, Identified } from '#domain/collection';
import { callRecordsOf, type CallRecord } from '#domain/model/callRecord';
import { COMPANIES } from '#domain/model/company';
import { monthTotalsOf, subjectTotalsOf, talliedCallsOf } from '#domain/model/report';
import { untalliedRecords } from '#domain/queries/reports';
import { monthOf } from '#domain/reports/periods';
import { talliedCallOf } from '#domain/reports/talliedCall';
import { applyCall, subjectTotalsFor, type Totals } from '#domain/reports/totals';
import { redoOnConflict } from '../core/conflicts';
import { database, refTo, requireRow, rowOf, rowsWithIds } from '../core/database';
import { forEachCompanyIn } from '../core/pages';

function snapshotsOf({ path }: Collection<unknown>, ids: string[]): Promise<DocumentSnapshot[]> {
  return database.getAll(...[...new Set(ids)].map((id) => database.collection(path).doc(id)));
}

function rowsById<Row>(snapshots: DocumentSnapshot[]): Map<string, Row> {
  const stored = snapshots.filter(({ exists }) => exists);
  return new Map(stored.map((snapshot) => [snapshot.id, rowOf<Row>(snapshot)]));
}

/** The whole batch fails if any of these documents has changed since it was read. */
function writeBack(
  batch: WriteBatch,
  read: DocumentSnapshot[],
  rows: Map<string, Identified>,
): void {
  for (const { id, ref, updateTime: lastUpdateTime } of read) {
    const row = rows.get(id);
    if (row && lastUpdateTime) batch.update(ref, { ...row }, { lastUpdateTime });
    else if (row) batch.create(ref, row);
    else if (lastUpdateTime) batch.delete(ref, { lastUpdateTime });
  }
}

/**
 * Replaces what each record added before with what it adds now, in the commit that marks it as
 * counted. It takes no lock, so a call's late news never waits for it.
 */
async function tallyRecords(companyId: string, ids: string[]): Promise<void> {
  const { timeZone } = await requireRow('company', COMPANIES, companyId);
  const records = await snapshotsOf(callRecordsOf(companyId), ids);
  const before = await rowsWithIds(talliedCallsOf(companyId), ids);
  const after = [...rowsById<CallRecord>(records).values()].map((record) =>
    talliedCallOf(record, before.find(({ id }) => id === record.id)?.timeZone ?? timeZone),
  );

  const calls = [...before, ...after];
  const monthIds = calls.map(({ date }) => monthOf(date));
  const subjectIds = calls.flatMap(subjectTotalsFor).map(({ id }) => id);
  const months = await snapshotsOf(monthTotalsOf(companyId), monthIds);
  const subjects =
    subjectIds.length > 0 ? await snapshotsOf(subjectTotalsOf(companyId), subjectIds) : [];

  const totals: Totals = { months: rowsById(months), subjects: rowsById(subjects) };
  for (const call of before) applyCall(totals, call, -1);
  for (const call of after) applyCall(totals, call, 1);

  const batch = database.batch();
  writeBack(batch, months, totals.months);
  writeBack(batch, subjects, totals.subjects);
  for (const call of after) batch.set(refTo(talliedCallsOf(companyId), call.id), call);
  for (const { ref, updateTime: lastUpdateTime } of records) {
    batch.update(ref, { isTallied: true }, { lastUpdateTime });
  }
  await batch.commit();
}

export function tallyNewRecords(): Promise<void> {
  return forEachCompanyIn('Counting calls', untalliedRecords(), (companyId, records) => {
    const ids = records.map(({ id }) => id);
    return redoOnConflict(() => tallyRecords(companyId, ids));
  });
}
