// ─── Queries: meetings and who is in them ────────────────────────────────────

import type { Query } from '../collection';
import {
  attendeesOf,
  meetingsOf,
  presencesOf,
  roomMessagesOf,
  signalsOf,
  type Attendee,
  type Meeting,
  type Presence,
  type RoomMessage,
  type Signal,
} from '../model/meeting';
import { PHONE_NUMBERS, type PhoneNumber } from '../model/phoneNumber';

const ALL_MEETINGS: Query<Meeting> = { from: meetingsOf('any'), everywhere: true };
const ALL_ATTENDEES: Query<Attendee> = {
  from: attendeesOf({ companyId: 'any', meetingId: 'any' }),
  everywhere: true,
};

export function comingMeetings(companyId: string, userId: string): Query<Meeting> {
  return {
    from: meetingsOf(companyId),
    where: [
      ['memberIds', 'array-contains', userId],
      ['state', 'in', ['scheduled', 'live']],
    ],
    orderBy: [['listedAt', 'asc']],
  };
}

export function pastMeetings(companyId: string, userId: string): Query<Meeting> {
  return {
    from: meetingsOf(companyId),
    where: [
      ['memberIds', 'array-contains', userId],
      ['state', '==', 'ended'],
    ],
    orderBy: [['listedAt', 'desc']],
  };
}

export function liveMeetings(): Query<Meeting> {
  return { ...ALL_MEETINGS, where: [['state', '==', 'live']], orderBy: [['endsAt', 'asc']] };
}

export function meetingsDueToEndBefore(instant: number): Query<Meeting> {
  return {
    ...ALL_MEETINGS,
    where: [
      ['state', '==', 'scheduled'],
      ['endsAt', '<', instant],
    ],
    orderBy: [['endsAt', 'asc']],
  };
}

export function dialInNumbers(companyId: string): Query<PhoneNumber> {
  return {
    from: PHONE_NUMBERS,
    where: [
      ['companyId', '==', companyId],
      ['route', '==', 'conference'],
    ],
  };
}

export function attendeesIn(companyId: string, meetingId: string): Query<Attendee> {
  return { from: attendeesOf({ companyId, meetingId }), orderBy: [['joinedAt', 'asc']] };
}

export function videoAttendees(companyId: string, meetingId: string): Query<Attendee> {
  return { from: attendeesOf({ companyId, meetingId }), where: [['way', '==', 'video']] };
}

/** Those who dialled in, or joined from the app with audio only. */
export function callersIn(companyId: string, meetingId: string): Query<Attendee> {
  return { ...attendeesIn(companyId, meetingId), where: [['way', 'in', ['audio', 'phone']]] };
}

export function attendeesSince(latestJoin: number): Query<Attendee> {
  return { ...ALL_ATTENDEES, where: [['joinedAt', '<', latestJoin]] };
}

export function attendancesOf(userId: string): Query<Attendee> {
  return { ...ALL_ATTENDEES, where: [['userId', '==', userId]] };
}

export function presencesIn(companyId: string, meetingId: string): Query<Presence> {
  return { from: presencesOf({ companyId, meetingId }) };
}

export function roomMessagesSince(
  companyId: string,
  meetingId: string,
  instant: number,
): Query<RoomMessage> {
  return {
    from: roomMessagesOf({ companyId, meetingId }),
    where: [['sentAt', '>=', { instant }]],
    orderBy: [['sentAt', 'desc']],
  };
}

export function roomMessagesUntil(
  companyId: string,
  meetingId: string,
  instant: number,
): Query<RoomMessage> {
  return { from: roomMessagesOf({ companyId, meetingId }), where: [['sentAt', '<=', { instant }]] };
}

export function signalsTo(
  companyId: string,
  meetingId: string,
  userId: string,
  visitId: string,
): Query<Signal> {
  return {
    from: signalsOf({ companyId, meetingId }),
    where: [
      ['toId', '==', userId],
      ['toVisitId', '==', visitId],
    ],
  };
}
