// ─── Model: people who must be admitted to a meeting ─────────────────────────

import { companyCollection } from '../collection';
import { meetingCollection, type MeetingOutline, type MeetingPlace } from './meeting';

/** Written by the server. One list holds guests in a browser and dial-in callers who must wait. */
export interface Guest extends MeetingPlace {
  /** The id of their sign-in, or the leg's for a caller. */
  id: string;
  name: string;
  via: 'link' | 'phone';
  state: 'waiting' | 'admitted' | 'denied' | 'removed';
  askedAt: number;
  /** When their page last said that they are still waiting. A caller has none. */
  seenAt?: number;
  denials?: number;
  /** A copy, since a guest may not read the meeting itself. A caller has none. */
  meeting?: MeetingOutline;
}

/** Server only. Its id is its meeting's. */
export interface GuestLink extends MeetingPlace {
  id: string;
  /** Only the first works. The others are kept to tell their holders that they were replaced. */
  secrets: string[];
}

export const guestsOf = meetingCollection<Guest>('guests');

export const guestLinksOf = companyCollection<GuestLink>('guestLinks');
