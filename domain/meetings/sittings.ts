// ─── Meetings: what becomes of one when everybody is sent away ───────────────

import type { Meeting } from '../model/meeting';

/** A meeting that is ended before its start still stands. */
export function afterSitting(meeting: Meeting, how: 'ended' | 'cancelled', now: number): Meeting {
  const over = { ...meeting, sittingEndedAt: now, lockedInIds: null };
  const cancelled = how === 'cancelled';
  if (!cancelled && meeting.listedAt > now) return { ...over, state: 'scheduled' };
  return { ...over, state: 'ended', cancelled, revision: meeting.revision + 1 };
}
