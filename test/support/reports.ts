// ─── Test support: a company with a scripted day of calls ────────────────────

import { callRecordsOf } from '#domain/model/callRecord';
import type { Company } from '#domain/model/company';
import { scriptedDay } from '#domain/reports/__tests__/scriptedDay';
import { putRows } from './bulkRows';
import { followCall, runScheduled } from './server';

export const tallyCalls = () => runScheduled('tallyCalls');

/** `markRungBack` lets the server learn that the caller who left the queue was rung back. */
export async function addScriptedDay(company: Company) {
  const { records } = await scriptedDay();
  await putRows(callRecordsOf(company.id), Object.values(records));
  const markRungBack = async () => {
    await followCall(company.id, records.leftQueue.id);
    await followCall(company.id, records.ringBack.id);
  };
  return { records, markRungBack };
}
