// ─── Domain: when a company is open, and time counted only then ──────────────

import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { localTimeOf, minuteOfDay, scheduleCovers, type LocalTime } from './localTime';
import { ALWAYS_OPEN, daysOfHoliday, type Calendar, type ClosedReason } from './model/calendar';
import type { LineHours } from './model/callHandling';
import type { Company } from './model/company';

export type CalendarInForce = Calendar & Pick<Company, 'closure'>;

/** Clocks change only on the hour or half hour of UTC. */
const STEADY_CLOCK_MS = 30 * millisecondsInMinute;
const LOOK_AHEAD_MS = 366 * millisecondsInDay;

/** That of a receptionist or a queue; with neither, the company's. A closure overrides them all. */
export function calendarOf(
  { calendar = ALWAYS_OPEN, closure }: Company,
  line?: LineHours,
): CalendarInForce {
  const { openingHours, holidays } = !line || line.followsCompanyHours ? calendar : line;
  return { openingHours, holidays, closure };
}

/** Why it is closed then; undefined while it is open. `now` is `at` on the company's clock. */
export function closureAt(
  { openingHours, holidays, closure }: CalendarInForce,
  at: number,
  now: LocalTime,
): ClosedReason | undefined {
  if (closure && closure.from <= at && at < closure.until) return 'closure';
  if (
    holidays.map(daysOfHoliday).some(({ first, last }) => first <= now.date && now.date <= last)
  ) {
    return 'holiday';
  }
  const isOpen =
    openingHours.length === 0 || openingHours.some((hours) => scheduleCovers(hours, now));
  return isOpen ? undefined : 'hours';
}

/** The next instant at which a calendar may open or close, or the clocks may change. */
function nextEdge(calendars: CalendarInForce[], at: number, { time }: LocalTime): number {
  const now = minuteOfDay(time);
  const edges = calendars
    .flatMap(({ openingHours }) => openingHours)
    .flatMap(({ start, end }) => [minuteOfDay(start), minuteOfDay(end)]);
  const minutesLeft = Math.min(minutesInDay, ...edges.filter((edge) => edge > now)) - now;
  const closureEdges = calendars.flatMap(({ closure }) =>
    closure ? [closure.from, closure.until] : [],
  );
  return Math.min(
    ...closureEdges.filter((edge) => edge > at),
    at - (at % millisecondsInMinute) + minutesLeft * millisecondsInMinute,
    at - (at % STEADY_CLOCK_MS) + STEADY_CLOCK_MS,
  );
}

/** Time counts while any of the calendars is open. With none, it always counts. */
export function addOpenMinutes(
  from: number,
  minutes: number,
  calendars: CalendarInForce[],
  timeZone: string,
): number {
  let at = from;
  let leftMs = minutes * millisecondsInMinute;
  while (leftMs > 0 && at < from + LOOK_AHEAD_MS) {
    const local = localTimeOf(at, timeZone);
    const isOpen = calendars.length === 0 || calendars.some((each) => !closureAt(each, at, local));
    const stretchMs = Math.min(nextEdge(calendars, at, local) - at, isOpen ? leftMs : Infinity);
    at += stretchMs;
    if (isOpen) leftMs -= stretchMs;
  }
  return at;
}
