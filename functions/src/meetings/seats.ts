// ─── Meetings: taking a seat from the app ────────────────────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import type { Admission } from '#domain/api/meetings';
import { closureFor, isLockedAgainst } from '#domain/meetings/admission';
import { isOfThisSitting } from '#domain/meetings/guests';
import { CONFERENCE_FULL, CONFERENCE_SEATS, ROOM_SEATS } from '#domain/meetings/limits';
import { isCameraLineFree } from '#domain/meetings/room';
import type { Guest } from '#domain/model/guest';
import {
  attendeesOf,
  meetingsOf,
  placeOfMeeting,
  presencesOf,
  type Attendee,
  type Meeting,
  type Way,
} from '#domain/model/meeting';
import { videoAttendees } from '#domain/queries/meetings';
import { Refusal } from '#domain/refusal';
import { iceServersFor } from '../calls/iceServers';
import { extensionIdOf, type Caller } from '../core/caller';
import { database, findRow, findRows, refTo, requireRow } from '../core/database';
import { isGuest, requireAdmitted } from '../core/guestCaller';
import { settings } from '../core/settings';
import { addressesOf, findRoomSwitchId } from '../switch/directory';
import { controlOfLeg, roomSize } from '../switch/switchControl';
import { closedBecause, requireMeeting } from './access';
import { showInEncryptedMeeting } from './encryptedPresence';
import { changeState } from './state';

interface JoinRequest {
  meetingId: string;
  visitId: string;
  way: Way;
  isRejoin: boolean;
  seatedAt?: number | null;
}

async function isConferenceFull(meeting: Meeting): Promise<boolean> {
  return (await roomSize(meeting)) >= CONFERENCE_SEATS;
}

export function peopleInRoom(
  { companyId, id }: Meeting,
  transaction?: Transaction,
): Promise<Attendee[]> {
  return findRows(videoAttendees(companyId, id), ROOM_SEATS, transaction);
}

export async function othersInRoom(
  userId: string,
  meeting: Meeting,
  transaction?: Transaction,
): Promise<Attendee[]> {
  return (await peopleInRoom(meeting, transaction)).filter(({ id }) => id !== userId);
}

export async function countParticipants(meeting: Meeting): Promise<number> {
  if (meeting.state !== 'live') return 0;
  if (meeting.e2eeOn) return (await peopleInRoom(meeting)).length;
  return roomSize(meeting);
}

async function claimTile(
  userId: string,
  meeting: Meeting,
  transaction: Transaction,
): Promise<{ hasCameraLine: boolean }> {
  // Encryption makes a whole room rejoin at once, and reading every seat would make them queue.
  const own = await findRow(attendeesOf(placeOfMeeting(meeting)), userId, transaction);
  if (own?.way === 'video' && !own.lacksCameraLine) return { hasCameraLine: true };

  const others = await othersInRoom(userId, meeting, transaction);
  if (others.length >= ROOM_SEATS) {
    const message = `The video room is full: it holds ${ROOM_SEATS} people.`;
    throw new Refusal('resource-exhausted', message, { offersAudio: !meeting.e2eeOn });
  }
  return { hasCameraLine: isCameraLineFree(others) };
}

function seat(attendee: Attendee): Promise<{ meeting: Meeting; lacksCameraLine: boolean }> {
  const { id, companyId, meetingId, way } = attendee;
  return database.runTransaction(async (transaction) => {
    const meeting = await requireRow('meeting', meetingsOf(companyId), meetingId, transaction);
    const closure = closureFor(meeting, attendee);
    if (closure) throw closedBecause(closure);
    if (attendee.isGuest) await requireAdmitted(attendee, id, transaction);
    else if (isLockedAgainst(meeting, id)) throw closedBecause('locked');

    const lacksCameraLine =
      way === 'video' && !(await claimTile(id, meeting, transaction)).hasCameraLine;
    if (meeting.e2eeOn) await showInEncryptedMeeting(transaction, attendee, true);
    transaction.set(refTo(attendeesOf(attendee), id), { ...attendee, lacksCameraLine });
    if (way !== 'video') transaction.delete(refTo(presencesOf(attendee), id));
    return { meeting, lacksCameraLine };
  });
}

export async function joinConference(
  { meetingId, visitId, way, isRejoin, seatedAt }: JoinRequest,
  caller: Caller | Guest,
): Promise<Admission> {
  // Before the meeting is read, so that a sitting which ends meanwhile takes this seat with it.
  const joinedAt = Date.now();
  const found = await requireMeeting(meetingId, caller);
  if (seatedAt && !isOfThisSitting(found, seatedAt)) throw closedBecause('ended');
  const relayUser = isGuest(caller) ? caller.id : extensionIdOf(caller);
  const place = placeOfMeeting(found);

  const earlier = await findRow(attendeesOf(place), caller.id);
  if (isRejoin && earlier && earlier.visitId !== visitId) {
    throw new Refusal('failed-precondition', 'You joined this meeting on another device.');
  }

  // Somebody who comes back, or changes device, takes over their own place.
  const earlierLegId = earlier?.legId;
  if (!earlierLegId && !found.e2eeOn && (await isConferenceFull(found))) {
    throw new Refusal('resource-exhausted', CONFERENCE_FULL);
  }

  const { meeting, lacksCameraLine } = await seat({
    ...place,
    id: caller.id,
    userId: caller.id,
    ...(isGuest(caller)
      ? { name: caller.name, isGuest: true }
      : { name: caller.displayName, signedInAt: caller.signedInAt }),
    way,
    visitId,
    // Encrypting hangs that leg up; it stays on record, so that a failure is tried again.
    legId: found.e2eeOn ? (earlierLegId ?? null) : null,
    joinedAt,
    mutedByHostAt: isRejoin && earlier ? earlier.mutedByHostAt : null,
  });
  if (earlierLegId && !meeting.e2eeOn) await controlOfLeg(earlierLegId).hangUp(earlierLegId);
  await changeState(meeting, 'scheduled', 'live');

  const { socketUrl } = await addressesOf(await findRoomSwitchId(meeting.companyId, meetingId));
  const { iceServers } = iceServersFor(relayUser, Date.now(), settings());
  return { seatedAt: joinedAt, e2eeOn: meeting.e2eeOn, lacksCameraLine, iceServers, socketUrl };
}
