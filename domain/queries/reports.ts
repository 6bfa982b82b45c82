// ─── Queries: reports ────────────────────────────────────────────────────────

import type { Query } from '../collection';
import { callRecordsOf, type CallRecord } from '../model/callRecord';
import {
  monthTotalsOf,
  subjectTotalsOf,
  talliedCallsOf,
  type MonthTotals,
  type SubjectKind,
  type SubjectTotals,
  type TalliedCall,
} from '../model/report';
import { textsOf, type TextMessage, type TextStatus } from '../model/text';
import { USERS, type User } from '../model/user';
import { monthOf } from '../reports/periods';

export function untalliedRecords(): Query<CallRecord> {
  return { from: callRecordsOf('any'), everywhere: true, where: [['isTallied', '==', false]] };
}

export function monthsCovering(companyId: string, from: string, to: string): Query<MonthTotals> {
  return {
    from: monthTotalsOf(companyId),
    where: [
      ['id', '>=', monthOf(from)],
      ['id', '<=', monthOf(to)],
    ],
    orderBy: [['id', 'asc']],
  };
}

export function busiestSubjects(
  companyId: string,
  period: string,
  kind: SubjectKind,
): Query<SubjectTotals> {
  return {
    from: subjectTotalsOf(companyId),
    where: [
      ['period', '==', period],
      ['kind', '==', kind],
    ],
    orderBy: [['calls', 'desc']],
  };
}

export function callsTagged(
  companyId: string,
  tag: string,
  from: string,
  to: string,
): Query<TalliedCall> {
  return {
    from: talliedCallsOf(companyId),
    where: [
      ['tags', 'array-contains', tag],
      ['date', '>=', from],
      ['date', '<=', to],
    ],
    orderBy: [
      ['date', 'desc'],
      ['startedAt', 'desc'],
    ],
  };
}

export function earliestTalliedCalls(companyId: string): Query<TalliedCall> {
  return { from: talliedCallsOf(companyId), orderBy: [['date', 'asc']] };
}

/** Ordered by `parts` too, since Firestore sums only a field that is in the index. */
export function textsCarried(
  companyId: string,
  direction: TextMessage['direction'],
  from: number,
  before: number,
): Query<TextMessage> {
  const statuses: TextStatus[] = ['unconfirmed', 'sent', 'delivered'];
  return {
    from: textsOf(companyId),
    where: [
      ['direction', '==', direction],
      ['status', 'in', statuses],
      ['at', '>=', from],
      ['at', '<', before],
    ],
    orderBy: [
      ['at', 'asc'],
      ['parts', 'asc'],
    ],
  };
}

export function weeklyReportReaders(): Query<User> {
  return { from: USERS, where: [['getsWeeklyReport', '==', true]] };
}
