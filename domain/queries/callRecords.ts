// ─── Queries: the company’s call records, newest first ───────────────────────

import type { Filter, Query } from '../collection';
import { callRecordsOf, type CallRecord } from '../model/callRecord';

function newestFirst(companyId: string, ...where: Filter<CallRecord>[]): Query<CallRecord> {
  return { from: callRecordsOf(companyId), where, orderBy: [['startedAt', 'desc']] };
}

/** Only admins may run this one. Anybody may run those below for what they hold or belong to. */
export function recordsOfCompany(companyId: string): Query<CallRecord> {
  return newestFirst(companyId);
}

export function recordsOfExtension(companyId: string, extensionId: string): Query<CallRecord> {
  return newestFirst(companyId, ['participantIds', 'array-contains', extensionId]);
}

export function recordsOfQueue(companyId: string, queueId: string): Query<CallRecord> {
  return newestFirst(companyId, ['queueId', '==', queueId]);
}

export function recordsOfBox(companyId: string, boxId: string): Query<CallRecord> {
  return newestFirst(companyId, ['boxId', '==', boxId]);
}
