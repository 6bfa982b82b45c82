// ─── Meetings: what becomes of one when everybody is sent away ───────────────

import type { Meeting } from '../model/meeting';
import { nextOccurrence } from './repeats';

/** Such a meeting still stands after it has been ended for all. Only cancelling closes it. */
export function isStillToCome(meeting: Meeting, now: number): boolean {
  const { startsAt, listedAt } = meeting;
  return (startsAt !== null && listedAt > now) || nextOccurrence(meeting, now) !== undefined;
}

export function afterSitting(meeting: Meeting, how: 'ended' | 'cancelled', now: number): Meeting {
  const over = { ...meeting, sittingEndedAt: now, lockedInIds: null };
  const cancelled = how === 'cancelled';
  if (cancelled || !isStillToCome(meeting, now)) {
    return { ...over, state: 'ended', cancelled, revision: meeting.revision + 1 };
  }

  const next = meeting.listedAt <= now ? nextOccurrence(meeting, now) : undefined;
  return { ...over, ...next, state: 'scheduled' };
}

/** Undefined once the listed occurrence has begun, or if it is the last. */
export function afterSkipping(meeting: Meeting, now: number): Meeting | undefined {
  const { repeat, listedAt, revision, state } = meeting;
  const next = nextOccurrence(meeting, now);
  if (!repeat || !next || listedAt <= now || state !== 'scheduled') return undefined;

  const skipped = [...(repeat.skipped ?? []), listedAt];
  return { ...meeting, ...next, repeat: { ...repeat, skipped }, revision: revision + 1 };
}
