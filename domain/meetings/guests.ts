// ─── Meetings: when a guest may ask to join, and may stay ────────────────────

import type { Guest } from '../model/guest';
import type { Meeting, MeetingOutline } from '../model/meeting';
import { Refusal } from '../refusal';

export const MAX_WAITING = 50;
/** A slip of the host's thumb must not shut a client out for good. */
export const MAX_DENIALS = 3;
/** How often a waiting guest's page says that it is still open. */
export const STILL_WAITING_EVERY_MS = 20_000;

export const GUEST_CLOSURES = {
  unknownLink: 'This link doesn’t open a meeting',
  replacedLink: 'This link has been replaced',
  notOnPlan: 'This meeting isn’t available',
  cancelled: 'This meeting was cancelled',
  ended: 'This meeting has ended',
  locked: 'This meeting is locked',
  denied: 'You weren’t let in',
  removed: 'You were removed from the meeting',
} as const;

export type GuestClosure = keyof typeof GUEST_CLOSURES;

export function closedToGuest(guestClosure: GuestClosure): Refusal {
  return new Refusal('permission-denied', `${GUEST_CLOSURES[guestClosure]}.`, { guestClosure });
}

export function outlineOf(meeting: Meeting): MeetingOutline {
  const { id, companyId, hostId, hostName, title, state, e2eeOn, removedIds } = meeting;
  return { id, companyId, hostId, hostName, title, state, e2eeOn, removedIds };
}

/** An admission ends with its sitting, even before it has been cleared away. */
export function isOfThisSitting({ sittingEndedAt = 0 }: Meeting, askedAt: number): boolean {
  return askedAt > sittingEndedAt;
}

/** `guest` is what they have asked before in this sitting. Once admitted, they need no link. */
export function guestClosureFor(
  meeting: Meeting,
  guest: Guest | undefined,
  isLinkReplaced: boolean,
): GuestClosure | undefined {
  if (meeting.state === 'ended') return meeting.cancelled ? 'cancelled' : 'ended';
  if (guest?.state === 'removed') return 'removed';
  if (guest?.state === 'admitted') return undefined;
  if (isLinkReplaced) return 'replacedLink';
  if (guest?.state === 'waiting') return undefined;
  if ((guest?.denials ?? 0) >= MAX_DENIALS) return 'denied';
  return meeting.lockedInIds ? 'locked' : undefined;
}
