// ─── Reports: days, weeks, months and years of the calendar ──────────────────

import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

/** Dates are "yyyy-MM-dd" with no zone, and both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

const CALENDAR = {
  day: { startOf: startOfDay, add: addDays },
  week: { startOf: startOfISOWeek, add: addWeeks },
  month: { startOf: startOfMonth, add: addMonths },
  year: { startOf: startOfYear, add: addYears },
};

export type Span = keyof typeof CALENDAR;

export const SPANS = Object.keys(CALENDAR) as Span[];

export interface Period extends DateRange {
  span: Span;
  /** Names it in links and stored totals, as "week_2026-03-02". */
  key: string;
}

function dateOf(day: Date): string {
  return format(day, 'yyyy-MM-dd');
}

function moved(date: string, span: Span, count: number): string {
  return dateOf(CALENDAR[span].add(parseISO(date), count));
}

export function monthOf(date: string): string {
  return date.slice(0, 'yyyy-MM'.length);
}

export function periodAround(date: string, span: Span): Period {
  const from = dateOf(CALENDAR[span].startOf(parseISO(date)));
  return { span, from, to: moved(moved(from, span, 1), 'day', -1), key: `${span}_${from}` };
}

export function periodWithKey(key: string): Period | undefined {
  const [, name, date = ''] = /^([a-z]+)_(\d{4}-\d\d-\d\d)$/.exec(key) ?? [];
  const span = SPANS.find((known) => known === name);
  return span && isValid(parseISO(date)) ? periodAround(date, span) : undefined;
}

export function periodAfter({ from, span }: Period, count: number): Period {
  return periodAround(moved(from, span, count), span);
}

/** The period before. One that is still running is compared only as far as it has got. */
export function comparedRange(period: Period, today: string): DateRange {
  const { from, to } = periodAfter(period, -1);
  return { from, to: today < period.to ? moved(today, period.span, -1) : to };
}

export function periodsIn({ from, to }: DateRange, span: Span): Period[] {
  return eachDayOfInterval({ start: parseISO(from), end: parseISO(to) })
    .map(dateOf)
    .flatMap((date) => {
      const period = periodAround(date, span);
      return period.from === date ? period : [];
    });
}

export function dateText(date: string, pattern: string = 'EEE d MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

export function rangeText({ from, to }: DateRange): string {
  return from === to
    ? dateText(from)
    : `${dateText(from, 'd MMM')} – ${dateText(to, 'd MMM yyyy')}`;
}

export function periodText(period: Period): string {
  if (period.span === 'year') return dateText(period.from, 'yyyy');
  return period.span === 'month' ? dateText(period.from, 'MMMM yyyy') : rangeText(period);
}
