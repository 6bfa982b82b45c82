// ─── Quiet hours: the times at which a user gets no alerts ───────────────────

import { tzOffset } from '@date-fns/tz';

import { localTimeOf, scheduleCovers } from './localTime';
import type { Schedule } from './schemas/fields';

export interface QuietHours {
  on: boolean;
  /** When alerts do come. Naming these makes one schedule enough for both nights and weekends. */
  except: Schedule;
  /** The device's when they were saved, since not everybody works in the company's. */
  timeZone: string;
}

export function isQuietAt(quietHours: QuietHours | undefined, now: number): boolean {
  if (!quietHours?.on) return false;
  const { except, timeZone } = quietHours;
  // One user's unknown zone must not fail an alert that colleagues share.
  if (Number.isNaN(tzOffset(timeZone, new Date(now)))) return false;
  return !scheduleCovers(except, localTimeOf(now, timeZone));
}
