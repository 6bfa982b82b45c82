// ─── Domain: when a company is open, and time counted only then ──────────────

import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { localTimeOf, scheduleCovers, type LocalTime } from './localTime';
import type { AutoReceptionist } from './model/callHandling';

export type Calendar = Pick<AutoReceptionist, 'openingHours' | 'holidays'>;

/** Clocks change only on the hour or half hour of UTC. */
const STEADY_CLOCK_MS = 30 * millisecondsInMinute;
const LOOK_AHEAD_MS = 366 * millisecondsInDay;

/** Why the company is closed then; undefined while it is open. */
export function closureAt(
  { openingHours, holidays }: Calendar,
  now: LocalTime,
): 'holiday' | 'hours' | undefined {
  if (holidays.includes(now.date)) return 'holiday';
  const isOpen =
    openingHours.length === 0 || openingHours.some((hours) => scheduleCovers(hours, now));
  return isOpen ? undefined : 'hours';
}

function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The next instant at which a calendar may open or close, or the clocks may change. */
function nextEdge(calendars: Calendar[], at: number, { time }: LocalTime): number {
  const now = minuteOfDay(time);
  const edges = calendars
    .flatMap(({ openingHours }) => openingHours)
    .flatMap(({ start, end }) => [minuteOfDay(start), minuteOfDay(end)]);
  const minutesLeft = Math.min(minutesInDay, ...edges.filter((edge) => edge > now)) - now;
  return Math.min(
    at - (at % millisecondsInMinute) + minutesLeft * millisecondsInMinute,
    at - (at % STEADY_CLOCK_MS) + STEADY_CLOCK_MS,
  );
}

/** Time counts while any of the calendars is open. With none, it always counts. */
export function addOpenMinutes(
  from: number,
  minutes: number,
  calendars: Calendar[],
  timeZone: string,
): number {
  let at = from;
  let leftMs = minutes * millisecondsInMinute;
  while (leftMs > 0 && at < from + LOOK_AHEAD_MS) {
    const local = localTimeOf(at, timeZone);
    const isOpen = calendars.length === 0 || calendars.some((each) => !closureAt(each, local));
    const stretchMs = Math.min(nextEdge(calendars, at, local) - at, isOpen ? leftMs : Infinity);
    at += stretchMs;
    if (isOpen) leftMs -= stretchMs;
  }
  return at;
}
