// ─── Hooks: the live totals behind the reports ───────────────────────────────

import {
  subjectTotalsOf,
  type MonthTotals,
  type SubjectKind,
  type SubjectTotals,
} from '#domain/model/report';
import { busiestSubjects, earliestTalliedCalls, monthsCovering } from '#domain/queries/reports';
import { periodAfter, type Period } from '#domain/reports/periods';
import { subjectTotalsId } from '#domain/reports/totals';
import { useAccount } from '../../context/AccountContext';
import { useLiveDocument, type LiveRow } from '../data/useLiveDocument';
import { useLiveList, type LiveRows } from '../data/useLiveList';

const MONTHS_IN_TWO_YEARS = 24;
const SUBJECTS_A_PAGE = 7;

/** Those of the period, and of the one before it. */
export function useMonthTotals(period: Period): LiveRows<MonthTotals> {
  const { company } = useAccount();
  const { from } = periodAfter(period, -1);
  return useLiveList(monthsCovering(company.id, from, period.to), MONTHS_IN_TWO_YEARS);
}

export function useBusiest(kind: SubjectKind, period: Period): LiveRows<SubjectTotals> {
  return useLiveList(busiestSubjects(useAccount().company.id, period.key, kind), SUBJECTS_A_PAGE);
}

export function useSubjectTotals(subject: string, period: Period): LiveRow<SubjectTotals> {
  const { company } = useAccount();
  return useLiveDocument(subjectTotalsOf(company.id), subjectTotalsId(period.key, subject));
}

/** The date of the first call that was counted. */
export function useCountedSince(): string | undefined {
  return useLiveList(earliestTalliedCalls(useAccount().company.id), 1).rows[0]?.date;
}
