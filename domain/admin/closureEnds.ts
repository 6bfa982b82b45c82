// ─── Admin: the usual lengths of a closure ───────────────────────────────────

import { daysInWeek, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { daysAfter, instantOf, localTimeOf } from '../localTime';
import { ALWAYS_OPEN } from '../model/calendar';
import type { Company } from '../model/company';
import { addOpenMinutes } from '../openingHours';

export type ClosureLength = 'hour' | 'day' | 'week';

/** The rest of a day or a week lasts until the company would next have opened. */
export function closureEnds(
  { calendar = ALWAYS_OPEN, timeZone }: Pick<Company, 'calendar' | 'timeZone'>,
  now: number,
): Record<ClosureLength, number> {
  const today = localTimeOf(now, timeZone);

  function firstOpeningAfter(days: number): number {
    const midnight = instantOf({ date: daysAfter(today.date, days), time: '00:00' }, timeZone);
    return addOpenMinutes(midnight, 1, [calendar], timeZone) - millisecondsInMinute;
  }

  return {
    hour: now + millisecondsInHour,
    day: firstOpeningAfter(1),
    week: firstOpeningAfter(daysInWeek + 1 - today.day),
  };
}
