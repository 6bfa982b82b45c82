// ─── Queries: a meeting’s guests ─────────────────────────────────────────────

import type { Query } from '../collection';
import { guestLinksOf, guestsOf, type Guest, type GuestLink } from '../model/guest';

export function waitingGuests(companyId: string, meetingId: string): Query<Guest> {
  return {
    from: guestsOf({ companyId, meetingId }),
    where: [['state', '==', 'waiting']],
    orderBy: [['askedAt', 'asc']],
  };
}

export function guestsInBrowsers(companyId: string, meetingId: string): Query<Guest> {
  return {
    from: guestsOf({ companyId, meetingId }),
    where: [
      ['via', '==', 'link'],
      ['state', 'in', ['waiting', 'admitted']],
    ],
  };
}

export function guestsWhoAskedBy(
  companyId: string,
  meetingId: string,
  instant: number,
): Query<Guest> {
  return { from: guestsOf({ companyId, meetingId }), where: [['askedAt', '<=', instant]] };
}

export function waitingGuestsUnseenSince(instant: number): Query<Guest> {
  return {
    from: guestsOf({ companyId: 'any', meetingId: 'any' }),
    everywhere: true,
    where: [
      ['state', '==', 'waiting'],
      ['seenAt', '<', instant],
    ],
    orderBy: [['seenAt', 'asc']],
  };
}

export function guestLinksWithSecret(secret: string): Query<GuestLink> {
  return {
    from: guestLinksOf('any'),
    everywhere: true,
    where: [['secrets', 'array-contains', secret]],
  };
}
