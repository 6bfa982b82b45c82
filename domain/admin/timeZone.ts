// ─── Admin: a company's time zone ────────────────────────────────────────────

import { getTimezone } from 'countries-and-timezones';
import { z } from 'zod';

/**
 * A fixed offset would ignore clock changes, so only names count. They come from a list, because a
 * phone's Intl refuses some that the server knows, such as Asia/Kolkata.
 */
function isNamedZone(timeZone: string): boolean {
  return (timeZone === 'UTC' || timeZone.includes('/')) && getTimezone(timeZone) !== null;
}

export const timeZoneField = z.string().refine(isNamedZone, 'Use a time zone like Europe/London.');

/** "America/New_York" gives "New York". */
export function zoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
