// ─── Meetings: who may be in one ─────────────────────────────────────────────

import type { Attendee, Meeting, MeetingOutline, Way } from '../model/meeting';

export const CLOSURES = {
  notOnPlan: 'Your company’s plan doesn’t include meetings.',
  ended: 'This meeting has ended.',
  removed: 'The host removed you from this meeting.',
  locked: 'The host has locked this meeting, so nobody else can join.',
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

/** A lock stops only those who arrive after it, so it sends nobody away. */
export function isLockedAgainst({ lockedInIds, hostId }: Meeting, userId: string | null): boolean {
  if (!lockedInIds || userId === hostId) return false;
  return !lockedInIds.some((id) => id === userId);
}

/** Why this colleague could not join now, if they could not. */
export function closureOnArrival(meeting: Meeting, userId: string): Closure | undefined {
  const closure = closureFor(meeting, { userId, way: 'video' });
  return closure ?? (isLockedAgainst(meeting, userId) ? 'locked' : undefined);
}

/** What a dial-in caller is known by from one call to the next. */
export function callerKeyOf({ id, userId, numberMark }: Attendee): string {
  return userId ?? numberMark ?? id;
}
