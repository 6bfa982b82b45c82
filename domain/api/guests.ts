// ─── API: guests, the waiting list and the lock ──────────────────────────────

import { z } from 'zod';

import type { Guest } from '../model/guest';
import type { MeetingOutline } from '../model/meeting';
import { idField, nameField } from '../schemas/fields';
import { returns, type Operations } from './operation';

export const MOST_ANSWERED_AT_ONCE = 100;

/** What a guest link shows to whoever holds it. */
export interface GuestInvitation {
  guestId: string;
  companyName: string;
  startsAt: number | null;
  meeting: MeetingOutline;
  /** What this browser has asked already, in this sitting. */
  earlier: Pick<Guest, 'name' | 'state'> | null;
}

const oneMeeting = z.object({ meetingId: idField });

const guestPassSchema = z.object({
  secret: z.string().max(100),
  /** Chosen and kept by the browser, so that a reload or a second tap is the same guest. */
  browserKey: z.uuid(),
});
export type GuestPass = z.infer<typeof guestPassSchema>;

export const guestNameSchema = z.object({ name: nameField });

export const guestsOperations = {
  getGuestLink: { access: 'member', input: oneMeeting, output: returns<{ link: string }>() },
  /** Sends away those who are waiting. Those who were admitted stay. */
  replaceGuestLink: {
    access: 'member',
    input: oneMeeting,
    output: returns<{ link: string; unsentMails: number }>(),
  },
  openGuestLink: { access: 'public', input: guestPassSchema, output: returns<GuestInvitation>() },
  /** Gives a Firebase custom token. Asking again keeps a guest's place, or their admission. */
  askToJoin: {
    access: 'public',
    input: guestPassSchema.extend(guestNameSchema.shape),
    output: returns<{ token: string }>(),
  },
  keepWaiting: { access: 'public', input: guestPassSchema },
  stopWaiting: { access: 'public', input: guestPassSchema },
  /** The first colleague's answer stands. */
  answerGuests: {
    access: 'member',
    input: oneMeeting.extend({
      guestIds: z.array(idField).max(MOST_ANSWERED_AT_ONCE),
      answer: z.enum(['admitted', 'denied']),
    }),
  },
  lockMeeting: { access: 'member', input: oneMeeting.extend({ locked: z.boolean() }) },
} satisfies Operations;
