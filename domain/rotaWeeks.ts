// ─── Domain: who is on call in which week ────────────────────────────────────

import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { daysAfter, instantOf, localTimeOf } from './localTime';
import type { RotaSettings } from './model/rota';

export type Turns = Pick<RotaSettings, 'turnExtensionIds' | 'startsOn' | 'handOverTime' | 'swaps'>;

export interface RotaWeek {
  startsOn: string;
  /** The day of the next hand-over. */
  endsOn: string;
  /** Who is on call. */
  extensionId: string | undefined;
  /** Whose turn it is, but for a swap. */
  usualId: string | undefined;
}

export interface Turn extends Pick<RotaWeek, 'extensionId'> {
  /** Null when nobody else has a week ahead. */
  until: number | null;
}

export const WEEKS_AHEAD = 54;

const DAYS_TO_MIDWEEK = 3;

function isIn({ startsOn, endsOn }: Pick<RotaWeek, 'startsOn' | 'endsOn'>, date: string): boolean {
  return startsOn <= date && date < endsOn;
}

/** Counts from 0. The first turn also covers any time before it, so that somebody is always on. */
function weekNumberAt({ startsOn, handOverTime }: Turns, at: number, timeZone: string): number {
  const { date } = localTimeOf(at, timeZone);
  const days = differenceInCalendarDays(parseISO(date), parseISO(startsOn));
  const wholeDays = at < instantOf({ date, time: handOverTime }, timeZone) ? days - 1 : days;
  return Math.max(0, Math.floor(wholeDays / daysInWeek));
}

/** The week that `at` is in, or the one `weeksLater`. */
export function weekAt(
  rota: Turns,
  at: number,
  timeZone: string,
  weeksLater: number = 0,
): RotaWeek {
  const number = weekNumberAt(rota, at, timeZone) + weeksLater;
  const startsOn = daysAfter(rota.startsOn, number * daysInWeek);
  const days = { startsOn, endsOn: daysAfter(startsOn, daysInWeek) };
  const usualId = rota.turnExtensionIds[number % rota.turnExtensionIds.length];
  const swap = rota.swaps.findLast(({ midweek }) => isIn(days, midweek));
  return { ...days, usualId, extensionId: swap?.extensionId ?? usualId };
}

/** Who is on call, until somebody else is. */
export function turnAt(rota: Turns, at: number, timeZone: string): Turn {
  const { extensionId } = weekAt(rota, at, timeZone);
  for (let later = 1; later < WEEKS_AHEAD; later++) {
    const week = weekAt(rota, at, timeZone, later);
    if (week.extensionId === extensionId) continue;
    return {
      extensionId,
      until: instantOf({ date: week.startsOn, time: rota.handOverTime }, timeZone),
    };
  }
  return { extensionId, until: null };
}

/** The swaps once that week is somebody's. Giving it back to its usual person undoes its swap. */
export function swapsGiving(
  swaps: Turns['swaps'],
  week: RotaWeek,
  extensionId: string,
): Turns['swaps'] {
  const others = swaps.filter(({ midweek }) => !isIn(week, midweek));
  if (extensionId === week.usualId) return others;
  return [...others, { midweek: daysAfter(week.startsOn, DAYS_TO_MIDWEEK), extensionId }];
}

/** The same rota, counted from the present week, so that adding a turn does not change who is on. */
export function fromThisWeek<Rota extends Turns>(rota: Rota, now: number, timeZone: string): Rota {
  const ids = rota.turnExtensionIds;
  const place = weekNumberAt(rota, now, timeZone) % ids.length;
  const { startsOn } = weekAt(rota, now, timeZone);
  return {
    ...rota,
    startsOn,
    turnExtensionIds: [...ids.slice(place), ...ids.slice(0, place)],
    swaps: rota.swaps.filter(({ midweek }) => midweek >= startsOn),
  };
}
