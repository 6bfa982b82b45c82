// ─── Utility: dates and durations as the app shows them ──────────────────────

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const CLOCK = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });

/** In the device's own 12- or 24-hour style. */
export function clockText(at: number): string {
  return CLOCK.format(at);
}

/** Never "Today", for words that are stored. */
export function dateText(at: number, now: number = Date.now()): string {
  return format(at, isSameYear(at, now) ? 'EEE d MMM' : 'd MMM yyyy');
}

export function dayText(at: number, now: number = Date.now()): string {
  const named = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }[differenceInCalendarDays(at, now)];
  return named ?? dateText(at, now);
}

export function momentText(at: number, now: number = Date.now()): string {
  return `${dayText(at, now)}, ${clockText(at)}`;
}

/** "17:00", "tomorrow, 09:00" or "Mon 11 Jan, 09:00". */
export function comingMomentText(at: number, now: number = Date.now()): string {
  const days = differenceInCalendarDays(at, now);
  if (days === 0) return clockText(at);
  return `${days === 1 ? 'tomorrow' : dateText(at, now)}, ${clockText(at)}`;
}

export function untilText(at: number, now: number = Date.now()): string {
  return `until ${comingMomentText(at, now)}`;
}

/** The time for today and the day for anything else, to fit at the end of a row. */
export function briefMomentText(at: number, now: number = Date.now()): string {
  return differenceInCalendarDays(at, now) === 0 ? clockText(at) : dayText(at, now);
}

function partsOf(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  const whole = Math.max(0, Math.floor(totalSeconds));
  return {
    hours: Math.floor(whole / 3600),
    minutes: Math.floor(whole / 60) % 60,
    seconds: whole % 60,
  };
}

/** 0:07, 12:30 or 1:02:45, for a running timer. */
export function durationText(totalSeconds: number): string {
  const { hours, minutes, seconds } = partsOf(totalSeconds);
  const padded = (count: number): string => String(count).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${padded(minutes)}` : minutes}:${padded(seconds)}`;
}

/** "7 s", "5 min 52 s" or "1 h 2 min", for wherever 5:52 could be read as a time of day. */
export function lengthInUnits(totalSeconds: number): string {
  const { hours, minutes, seconds } = partsOf(totalSeconds);
  const parts = hours > 0 ? { h: hours, min: minutes } : { min: minutes, s: seconds };
  const words = Object.entries(parts).flatMap(([unit, count]) => (count > 0 ? [count, unit] : []));
  return words.join('\u00a0') || '0\u00a0s';
}
