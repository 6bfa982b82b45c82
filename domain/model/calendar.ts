// ─── Model: opening hours, holidays and an unplanned closure ─────────────────

import type { Schedule } from '../schemas/fields';

export const MAX_OPENING_PERIODS = 14;
export const MAX_HOLIDAYS = 100;
export const MAX_CLOSURE_DAYS = 90;

export interface Calendar {
  openingHours: Schedule[];
  holidays: string[];
}

export const ALWAYS_OPEN: Calendar = { openingHours: [], holidays: [] };

export function isEverClosed({ openingHours, holidays }: Calendar): boolean {
  return openingHours.length > 0 || holidays.length > 0;
}

/** Both are closed. */
export interface HolidayDays {
  first: string;
  last: string;
}

export function daysOfHoliday(holiday: string): HolidayDays {
  const [first = '', last = first] = holiday.split('/');
  return { first, last };
}

export function holidayOn({ first, last }: HolidayDays): string {
  return first === last ? first : `${first}/${last}`;
}

export function inDateOrder(holidays: string[]): string[] {
  return [...new Set(holidays)].sort();
}

/** "Close now until". It is kept once it has ended, since ring-back deadlines leave its time out. */
export interface Closure {
  from: number;
  until: number;
  greetingId: string | null;
}

export type ClosedReason = 'closure' | 'holiday' | 'hours';

export function unlessEnded(closure: Closure | undefined, now: number): Closure | undefined {
  return closure && closure.until > now ? closure : undefined;
}
