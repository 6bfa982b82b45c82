// ─── Meetings: the occurrences of one that repeats ───────────────────────────

import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';

import type { Meeting, Repeat } from '../model/meeting';

const DAYS_APART: Record<Repeat['every'], number> = { day: 1, week: 7 };

/** The first after the listed one that is not over by `now`. */
export function nextOccurrence(
  { startsAt, listedAt, endsAt }: Meeting,
  { every, timeZone }: Repeat,
  now: number,
): Pick<Meeting, 'listedAt' | 'endsAt'> {
  const lengthMs = endsAt - listedAt;
  const after = Math.max(listedAt, now - lengthMs);
  // Counted from the first, so that an hour which the clocks skip moves only that occurrence.
  const first = startsAt ?? listedAt;
  const startOf = (index: number): number =>
    addDays(first, index * DAYS_APART[every], { in: tz(timeZone) }).getTime();

  let index = Math.floor((after - first) / (DAYS_APART[every] * millisecondsInDay));
  while (startOf(index) <= after) index += 1;
  return { listedAt: startOf(index), endsAt: startOf(index) + lengthMs };
}
