// ─── Meetings: the occurrences of one that repeats ───────────────────────────

import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';

import { localTimeOf } from '../localTime';
import type { Meeting, Repeat } from '../model/meeting';

const DAYS_APART: Record<Repeat['every'], number> = { day: 1, week: 7 };

export function isWithinSeries({ lastDate, timeZone }: Repeat, start: number): boolean {
  return !lastDate || localTimeOf(start, timeZone).date <= lastDate;
}

/** The first after the listed one that is not over by `now`, if there is one. */
export function nextOccurrence(
  { startsAt, listedAt, endsAt, repeat }: Meeting,
  now: number,
): Pick<Meeting, 'listedAt' | 'endsAt'> | undefined {
  if (!repeat) return undefined;
  const { every, timeZone } = repeat;
  const lengthMs = endsAt - listedAt;
  const after = Math.max(listedAt, now - lengthMs);
  // Counted from the first, so that an hour which the clocks skip moves only that occurrence.
  const first = startsAt ?? listedAt;
  const startOf = (index: number): number =>
    addDays(first, index * DAYS_APART[every], { in: tz(timeZone) }).getTime();

  let index = Math.floor((after - first) / (DAYS_APART[every] * millisecondsInDay));
  while (startOf(index) <= after) index += 1;
  const start = startOf(index);
  return isWithinSeries(repeat, start) ? { listedAt: start, endsAt: start + lengthMs } : undefined;
}
