// ─── Domain: an instant on a company's own clock and calendar ────────────────

import { tz, TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Schedule } from './schemas/fields';

export interface LocalTime {
  /** "yyyy-MM-dd" */
  date: string;
  /** Monday is 1. */
  day: number;
  /** "HH:mm" */
  time: string;
}

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const ALL_DAY = { start: '00:00', end: '00:00' };

export function isAllDay({ start, end }: Schedule): boolean {
  return start === ALL_DAY.start && end === ALL_DAY.end;
}

export function localTimeOf(at: Date | number, timeZone: string): LocalTime {
  const local = new TZDate(Number(at), timeZone);
  return {
    date: lightFormat(local, 'yyyy-MM-dd'),
    day: getISODay(local),
    time: lightFormat(local, 'HH:mm'),
  };
}

export function instantOf({ date, time }: Omit<LocalTime, 'day'>, timeZone: string): number {
  return parseISO(`${date}T${time}`, { in: tz(timeZone) }).getTime();
}

/** Takes "HH:mm". */
export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function daysAfter(date: string, days: number): string {
  return lightFormat(addDays(parseISO(date), days), 'yyyy-MM-dd');
}

/** Goes by the wall clock, so an hour that a clock change repeats is covered both times. */
export function scheduleCovers(
  { days, start, end }: Schedule,
  { day, time }: Pick<LocalTime, 'day' | 'time'>,
): boolean {
  const startedToday = days.includes(day) && time >= start;
  if (start < end) return startedToday && time < end;

  const yesterday = day === 1 ? 7 : day - 1;
  return startedToday || (days.includes(yesterday) && time < end);
}
