// ─── Meetings: what becomes of one when everybody is sent away ───────────────

import type { Meeting } from '../model/meeting';
import { nextOccurrence } from './repeats';

/** Such a meeting still stands after it has been ended for all. Only cancelling closes it. */
export function isStillToCome({ repeat, startsAt }: Meeting, now: number): boolean {
  return Boolean(repeat) || (startsAt !== null && startsAt > now);
}

export function afterSitting(meeting: Meeting, how: 'ended' | 'cancelled', now: number): Meeting {
  const over = { ...meeting, sittingEndedAt: now, lockedInIds: null };
  const cancelled = how === 'cancelled';
  if (cancelled || !isStillToCome(meeting, now)) {
    return { ...over, state: 'ended', cancelled, revision: meeting.revision + 1 };
  }

  const { repeat, listedAt } = meeting;
  const next = repeat && listedAt <= now ? nextOccurrence(meeting, repeat, now) : {};
  return { ...over, ...next, state: 'scheduled' };
}
