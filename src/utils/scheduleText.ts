// ─── Utility: a weekly schedule in words ─────────────────────────────────────

import { isAllDay } from '#domain/localTime';
import type { Schedule } from '#domain/schemas/fields';

export const DAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

const NAMED_SETS: Record<string, string> = {
  1234567: 'Every day',
  12345: 'Weekdays',
  67: 'Weekends',
};

function daysText(days: number[]): string {
  const sorted = [...days].sort();
  return (
    NAMED_SETS[sorted.join('')] ?? sorted.map((day) => DAY_NAMES[day - 1]?.slice(0, 3)).join(', ')
  );
}

export function scheduleText(schedule: Schedule): string {
  const { days, start, end } = schedule;
  if (isAllDay(schedule)) return `${daysText(days)}, all day`;
  const overnight = end <= start && end !== '00:00';
  return `${daysText(days)}, ${start}–${end}${overnight ? ' the next day' : ''}`;
}

/** Empty when there are none. */
export function openingHoursText(openingHours: Schedule[] = []): string {
  return openingHours.map(scheduleText).join('; ');
}
