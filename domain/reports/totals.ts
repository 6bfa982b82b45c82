// ─── Reports: putting a call into the totals, and taking it out ──────────────

import type { MonthTotals, SubjectTotals, TalliedCall } from '../model/report';
import { monthOf, periodAround, SPANS } from './periods';
import { added, type Sign } from './sums';
import { hourOf } from './talliedCall';

/** The stored totals that some calls bear on, by id. */
export interface Totals {
  months: Map<string, MonthTotals>;
  subjects: Map<string, SubjectTotals>;
}

export function subjectTotalsId(period: string, subject: string): string {
  return `${period}_${subject}`;
}

/** The rows that the call would make if it were the only one. */
export function subjectTotalsFor({ date, shares }: TalliedCall): SubjectTotals[] {
  return SPANS.map((span) => periodAround(date, span).key).flatMap((period) =>
    shares.map((share) => ({
      ...share,
      id: subjectTotalsId(period, share.subject),
      period,
      calls: 1,
    })),
  );
}

function monthWith(month: MonthTotals | undefined, call: TalliedCall, sign: Sign): MonthTotals {
  const day = month?.days[call.date];
  return {
    id: monthOf(call.date),
    carrierSec: added(month?.carrierSec, call.carrierSec, sign),
    faxPages: added(month?.faxPages, call.faxPages, sign),
    days: {
      ...month?.days,
      [call.date]: {
        counts: added(day?.counts, call.counts, sign),
        missedByHour: added(day?.missedByHour, { [hourOf(call)]: call.counts.missed }, sign),
        callsByTimeZone: added(day?.callsByTimeZone, { [call.timeZone]: 1 }, sign),
      },
    },
  };
}

export function applyCall({ months, subjects }: Totals, call: TalliedCall, sign: Sign): void {
  const month = monthWith(months.get(monthOf(call.date)), call, sign);
  months.set(month.id, month);

  for (const row of subjectTotalsFor(call)) {
    const counts = added(subjects.get(row.id)?.counts, row.counts, sign);
    if (counts.calls) subjects.set(row.id, { ...row, counts, calls: counts.calls });
    else subjects.delete(row.id);
  }
}
