// ─── Model: Meeting, and who is in one ───────────────────────────────────────

import { companyCollection, type Collection } from '../collection';

export interface Meeting {
  id: string;
  companyId: string;
  hostId: string;
  hostName: string;
  /** Kept once the host has left the company, since a calendar obeys only an entry's organiser. */
  formerHostEmail?: string;
  title: string;
  /** Null for a meeting that was started on the spot. For one that repeats, its first start. */
  startsAt: number | null;
  /** When it next starts, or when it was made. Lists are in this order. */
  listedAt: number;
  /** When it is planned to end. It runs on for as long as somebody is in it. */
  endsAt: number;
  repeat?: Repeat | null;
  roomName: string;
  e2eeOn: boolean;
  /** Eight digits: the access code on a phone, and the meeting ID in the app. */
  audioBridgeCode: string;
  link: string;
  state: 'scheduled' | 'live' | 'ended';
  cancelled: boolean;
  /** When everybody was last sent away. A meeting that repeats, or was tried early, sits again. */
  sittingEndedAt?: number;
  invitees: Invitee[];
  invitedGuests?: InvitedGuest[];
  /** Whose Meetings tab lists it: the host and the invitees. */
  memberIds: string[];
  /** The ids of removed users, and the marks of the numbers that may no longer dial in. */
  removedIds: string[];
  /** While it is locked: the colleagues who were in it then, and so may come back. */
  lockedInIds?: string[] | null;
  /** Counts edits, so that a calendar replaces its older copy. */
  revision: number;
}

/** What the room needs of a meeting, and all that a guest is told of it. */
export type MeetingOutline = Pick<
  Meeting,
  'id' | 'companyId' | 'hostId' | 'hostName' | 'title' | 'state' | 'e2eeOn' | 'removedIds'
>;

export interface Invitee {
  id: string;
  name: string;
}

/** Somebody outside the company, who is e-mailed the guest link. */
export interface InvitedGuest {
  email: string;
  /** A customer's. Empty for an address that was typed. */
  name: string;
}

export interface Repeat {
  every: 'day' | 'week';
  /** Every occurrence starts at the same time on this zone's clocks. */
  timeZone: string;
  /** Nothing starts after this day in that zone. Without one, it repeats until it is cancelled. */
  lastDate?: string | null;
  /** The starts of the occurrences that the host called off. */
  skipped?: number[];
}

export interface MeetingPlace {
  companyId: string;
  meetingId: string;
}

/** In the video room, in the audio conference from the app, or dialled in. */
export type Way = 'video' | 'audio' | 'phone';

/** Written by the server, one each, so that joins never queue for a document. */
export interface Attendee extends MeetingPlace {
  /** The user's or the guest's id, or the leg's for a dial-in caller. */
  id: string;
  userId: string | null;
  name: string;
  /** They have no account, and typed that name themselves. */
  isGuest?: boolean;
  way: Way;
  /** Chosen by the app when its user joins, so that a second device replaces the first. */
  visitId: string | null;
  /** Null until the app has dialled, which it never does once the meeting is encrypted. */
  legId: string | null;
  joinedAt: number;
  /** The sign-in that an app's seat ends with. */
  signedInAt?: number;
  mutedByHostAt: number | null;
  /** Stands for an outside caller's number, which it does not give away. */
  numberMark?: string;
  /** The switch had no line left for this camera, so nobody sees it unless the meeting is encrypted. */
  lacksCameraLine?: boolean;
}

/** Written by its owner, while in the video room. */
export interface Presence {
  id: string;
  micOn: boolean;
  /** Null while the camera is off. The lowest turns keep their cameras when only six may. */
  cameraTurn: number | null;
  /** The highest is the active speaker. Turns are counted, since phones' clocks disagree. */
  speakingTurn: number;
  /** Set while a screen is sent in the camera's place. Only the lowest turn goes on sharing. */
  screenTurn?: number | null;
  /** Set while a hand is raised. The lowest has waited longest. */
  handTurn?: number | null;
  /** Asks the others for small pictures. */
  hasPoorLink?: boolean;
  seenAt: number;
}

/** Written by its author, and deleted with the sitting. An encrypted meeting stores none. */
export interface RoomMessage {
  id: string;
  authorId: string;
  authorName: string;
  isGuest: boolean;
  text: string;
  sentAt: number;
}

/** One side of a direct connection, written by its sender. */
export interface Signal {
  id: string;
  fromId: string;
  toId: string;
  toVisitId: string;
  /** Names one attempt to connect. An answer repeats its offer's. */
  attemptId: string;
  sdp: string;
  candidates: string[];
}

/** Server only. Keyed by access code, which keeps codes unique and finds one in a single read. */
export interface MeetingCode extends MeetingPlace {
  id: string;
}

export const MEETING_CODES: Collection<MeetingCode> = { path: 'meetingCodes' };

export const meetingsOf = companyCollection<Meeting>('meetings');

export function meetingCollection<Row>(name: string): (place: MeetingPlace) => Collection<Row> {
  return ({ companyId, meetingId }) => ({
    path: `${meetingsOf(companyId).path}/${meetingId}/${name}`,
  });
}

export const attendeesOf = meetingCollection<Attendee>('attendees');
export const presencesOf = meetingCollection<Presence>('presences');
export const roomMessagesOf = meetingCollection<RoomMessage>('roomMessages');
export const signalsOf = meetingCollection<Signal>('signals');
/** Server only. Outlasts a seat, so that a muted caller who dials again is still muted. */
export const mutedCallersOf = meetingCollection<{ id: string }>('mutedCallers');

export function placeOfMeeting({ id, companyId }: MeetingOutline): MeetingPlace {
  return { companyId, meetingId: id };
}
