// ─── Meetings: who may be in one ─────────────────────────────────────────────

import type { Meeting, MeetingOutline, Way } from '../model/meeting';

export const CLOSURES = {
  notOnPlan: 'Your company’s plan doesn’t include meetings.',
  ended: 'This meeting has ended.',
  removed: 'The host removed you from this meeting.',
  encrypted: 'This meeting is end-to-end encrypted, so its audio conference is closed.',
} as const;

export type Closure = keyof typeof CLOSURES;

/** Why the meeting is closed to this person, if it is. */
export function closureFor(
  meeting: MeetingOutline,
  { userId, way }: { userId: string | null; way: Way },
): Closure | undefined {
  if (meeting.state === 'ended') return 'ended';
  if (userId && meeting.removedIds.includes(userId)) return 'removed';
  return meeting.e2eeOn && way !== 'video' ? 'encrypted' : undefined;
}

/** Ending such a meeting cancels it. */
export function isStillToCome({ state, listedAt }: Meeting, now: number): boolean {
  return state === 'scheduled' && listedAt > now;
}
