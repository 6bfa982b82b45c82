// ─── Utility: dates and durations as the app shows them ──────────────────────

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const CLOCK = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });

/** In the device's own 12- or 24-hour style. */
export function clockText(at: number): string {
  return CLOCK.format(at);
}

export function dayText(at: number, now: number = Date.now()): string {
  const named = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }[differenceInCalendarDays(at, now)];
  return named ?? format(at, isSameYear(at, now) ? 'EEE d MMM' : 'd MMM yyyy');
}

export function momentText(at: number, now: number = Date.now()): string {
  return `${dayText(at, now)}, ${clockText(at)}`;
}

/** The time for today and the day for anything else, to fit at the end of a row. */
export function briefMomentText(at: number, now: number = Date.now()): string {
  return differenceInCalendarDays(at, now) === 0 ? clockText(at) : dayText(at, now);
}

/** 0:07, 12:30 or 1:02:45. */
export function durationText(totalSeconds: number): string {
  const whole = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(whole / 3600);
  const minutes = String(Math.floor(whole / 60) % 60);
  const seconds = String(whole % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
