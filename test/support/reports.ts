// ─── Test support: a company with a scripted day of calls ────────────────────

import { callRecordsOf } from '#domain/model/callRecord';
import type { Company } from '#domain/model/company';
import { scriptedDay } from '#domain/reports/__tests__/scriptedDay';
import { putRows } from './bulkRows';
import { refTo, runScheduled } from './server';

export const tallyCalls = () => runScheduled('tallyCalls');

/** `markRungBack` is the late news that the caller who left the queue was rung back. */
export async function addScriptedDay(company: Company) {
  const { records, returned } = await scriptedDay();
  await putRows(callRecordsOf(company.id), Object.values(records));
  const markRungBack = () =>
    refTo(callRecordsOf(company.id), records.leftQueue.id).update({ returned, isTallied: false });
  return { records, markRungBack };
}
