// ─── Reports: the company’s totals between two dates ─────────────────────────

import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import type { Counts, DayTotals, MonthTotals, Sums } from '../model/report';
import type { DateRange } from './periods';
import { sumOf } from './sums';

function daysIn(months: MonthTotals[], { from, to }: DateRange): [string, DayTotals][] {
  return months
    .flatMap(({ days }) => Object.entries(days))
    .filter(([date]) => date >= from && date <= to);
}

export function countsIn(months: MonthTotals[], range: DateRange): Counts {
  return sumOf(daysIn(months, range).map(([, { counts }]) => counts));
}

/** Without a weekday, on every day. */
export function missedByHourIn(months: MonthTotals[], range: DateRange, weekday?: string): Sums {
  return sumOf(
    daysIn(months, range)
      .filter(([date]) => !weekday || String(getISODay(parseISO(date))) === weekday)
      .map(([, { missedByHour }]) => missedByHour),
  );
}

export function timeZonesIn(months: MonthTotals[], range: DateRange): string[] {
  return Object.keys(sumOf(daysIn(months, range).map(([, day]) => day.callsByTimeZone)));
}
