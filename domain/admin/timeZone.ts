// ─── Admin: a company's time zone ────────────────────────────────────────────

import { z } from 'zod';

/** A fixed offset would ignore clock changes, so only names count. */
function isNamedZone(timeZone: string): boolean {
  if (!/^(UTC|[A-Z]\w+(\/[A-Z][\w+-]*)+)$/.test(timeZone)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone }).format(0);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneField = z.string().refine(isNamedZone, 'Use a time zone like Europe/London.');

/** "America/New_York" gives "New York". */
export function zoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
