// ─── Queries: the company’s call records, newest first ───────────────────────

import type { Query } from '../collection';
import { callRecordsOf, type CallRecord } from '../model/callRecord';

/** Only admins may run it as it is. Others must narrow it to their own queues or boxes. */
export function recordsOfCompany(companyId: string): Query<CallRecord> {
  return { from: callRecordsOf(companyId), orderBy: [['startedAt', 'desc']] };
}
