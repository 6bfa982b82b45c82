// ─── Status: the usual times for one to end ──────────────────────────────────

import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

const MORNING_HOUR = 8;

export function morningOf(day: Date): number {
  return setHours(startOfDay(day), MORNING_HOUR).getTime();
}

export interface Length {
  label: string;
  endFrom(now: number): number | null;
}

export const DO_NOT_DISTURB_LENGTHS: Length[] = [
  { label: '30 minutes', endFrom: (now) => now + millisecondsInHour / 2 },
  { label: '1 hour', endFrom: (now) => now + millisecondsInHour },
  { label: '2 hours', endFrom: (now) => now + 2 * millisecondsInHour },
  { label: 'Until tomorrow', endFrom: (now) => morningOf(addDays(now, 1)) },
  { label: 'Until I turn it off', endFrom: () => null },
];
