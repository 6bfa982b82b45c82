// ─── API: meetings and conferences ───────────────────────────────────────────

import { z } from 'zod';

import { editable } from '../admin/edit';
import { readMeetingReference } from '../meetings/joining';
import { MAX_INVITED_GUESTS, MAX_INVITEES, ROOM_SEATS } from '../meetings/limits';
import { MAX_NAME_LENGTH } from '../model/user';
import { emailField, idField, instantField, lineField, nameField } from '../schemas/fields';
import type { IceServer } from './calls';
import { returns, type Operations } from './operation';

const LATEST_START = Date.UTC(2100, 0);
const LONGEST_MINUTES = 24 * 60;

export interface Admission {
  /** The seat's `joinedAt`, which tells which sitting it is in. */
  seatedAt: number;
  e2eeOn: boolean;
  lacksCameraLine: boolean;
  /** For direct connections. */
  iceServers: IceServer[];
  /** The switch that has the room. Pictures do not cross the link between two switches. */
  socketUrl: string;
}

const oneMeeting = z.object({ meetingId: idField });
const oneVisit = oneMeeting.extend({ visitId: z.uuid() });
const oneAttendee = oneMeeting.extend({ attendeeId: idField });
/** For a change that is e-mailed to those invited. What could not be sent is tried again. */
const withUnsentMails = returns<{ unsentMails: number }>();

export const meetingPlanSchema = z.object({
  meetingId: z.uuid(),
  title: nameField,
  startsAt: instantField.max(LATEST_START, 'Choose an earlier date.').nullable(),
  minutes: z.number().int().min(5).max(LONGEST_MINUTES),
  inviteeIds: z.array(idField).max(MAX_INVITEES, `Invite at most ${MAX_INVITEES} people.`),
  invitedGuests: z
    .array(z.object({ email: emailField, name: lineField(MAX_NAME_LENGTH) }))
    .max(
      MAX_INVITED_GUESTS,
      `Invite at most ${MAX_INVITED_GUESTS} guests. Send the rest the guest link yourself.`,
    ),
  repeatsEvery: z.enum(['day', 'week']).nullable(),
  lastDate: z.iso.date('Choose a date.').nullable(),
});
export type MeetingPlan = z.infer<typeof meetingPlanSchema>;

export const meetingLookupSchema = z.object({
  reference: z
    .string()
    .max(2000)
    .refine(readMeetingReference, 'Enter the 8-digit meeting ID, or paste the link.'),
});

export const meetingsOperations = {
  /** Makes or edits. The app chooses the id, so a repeated request makes nothing twice. */
  saveMeeting: {
    access: 'member',
    input: editable(meetingPlanSchema),
    output: withUnsentMails,
  },
  /** Sends everybody away. A meeting that has yet to start, or that repeats, still stands. */
  endMeeting: { access: 'member', input: oneMeeting },
  cancelMeeting: {
    access: 'member',
    input: oneMeeting,
    output: withUnsentMails,
  },
  /** Calls off a series' next occurrence. Its start is named, so that a repeated request skips no other. */
  skipOccurrence: {
    access: 'member',
    input: oneMeeting.extend({ startsAt: instantField }),
    output: withUnsentMails,
  },
  findMeeting: {
    access: 'member',
    input: meetingLookupSchema,
    output: returns<{ meetingId: string }>(),
  },
  /** A full video room refuses with the detail `offersAudio`. */
  joinConference: {
    access: 'memberOrGuest',
    input: oneVisit.extend({
      way: z.enum(['video', 'audio']),
      /** The app is reconnecting by itself, so it must not take the seat from another device. */
      isRejoin: z.boolean().default(false),
      /** From the visit's last admission, so that reconnecting cannot reopen an ended sitting. */
      seatedAt: instantField.nullish(),
    }),
    output: returns<Admission>(),
  },
  leaveMeeting: { access: 'memberOrGuest', input: oneVisit },
  countParticipants: {
    access: 'memberOrGuest',
    input: oneMeeting,
    output: returns<{ count: number }>(),
  },
  setMeetingE2ee: {
    access: 'member',
    input: oneMeeting.extend({ on: z.literal(true, 'Encryption can’t be turned off.') }),
    output: withUnsentMails,
  },
  /** The host's, except that anybody may unmute themselves. */
  muteAttendee: { access: 'memberOrGuest', input: oneAttendee.extend({ muted: z.boolean() }) },
  /** All but the host. Those who come later are not muted. */
  muteEverybody: { access: 'member', input: oneMeeting },
  /** In an encrypted meeting: frees the seats of those whom the server has not heard from either. */
  reportUnreachable: {
    access: 'memberOrGuest',
    input: oneMeeting.extend({ attendeeIds: z.array(idField).max(ROOM_SEATS) }),
  },
  removeAttendee: { access: 'member', input: oneAttendee },
} satisfies Operations;
