// ─── Meetings: what only the host can do ─────────────────────────────────────

import { FieldValue } from 'firebase-admin/firestore';

import { closureFor, CLOSURES } from '../../../domain/meetings/admission';
import { CONFERENCE_SEATS } from '../../../domain/meetings/limits';
import {
  attendeesOf,
  meetingsOf,
  placeOfMeeting,
  type Attendee,
  type Meeting,
} from '../../../domain/model/meeting';
import { attendeesIn } from '../../../domain/queries/meetings';
import { Refusal } from '../../../domain/refusal';
import { findRow, findRows, refTo, requireRow } from '../core/database';
import { switchControl } from '../switch/switchControl';
import { inBatches } from './inBatches';
import { announceCancellation } from './invitations';
import { sendAway } from './leaving';
import { hasRoomFor } from './seats';
import { markEnded } from './state';

/** Allows for seats that are taken but not yet dialled, or not yet cleared. */
const MOST_ATTENDEES = 2 * CONFERENCE_SEATS;

/** Takes an attendee out of the meeting, or just off the switch, if they may no longer be there. */
export async function enforce(meeting: Meeting, attendee: Attendee): Promise<void> {
  const closure = closureFor(meeting, attendee);
  if (closure) await sendAway(attendee, closure);
  else if (meeting.e2eeOn && attendee.legId) await switchControl.hangUp(attendee.legId);
}

/** Whoever this misses is caught by the reconciler. */
async function enforceOnAll(meeting: Meeting): Promise<void> {
  const attendees = await findRows(attendeesIn(meeting.companyId, meeting.id), MOST_ATTENDEES);
  await inBatches('Clearing a conference', attendees, (attendee) => enforce(meeting, attendee));
}

export async function endMeeting(meeting: Meeting): Promise<void> {
  const ended = await markEnded(meeting);
  await enforceOnAll({ ...meeting, state: 'ended' });
  if (ended?.cancelled) await announceCancellation(ended);
}

export async function encryptMeeting(meeting: Meeting): Promise<void> {
  if (meeting.state === 'ended') throw new Refusal('failed-precondition', CLOSURES.ended);
  if (!(await hasRoomFor(meeting.hostId, meeting))) {
    const message =
      'The video room is full, so encrypting would shut you out. Remove somebody first.';
    throw new Refusal('failed-precondition', message);
  }
  await refTo(meetingsOf(meeting.companyId), meeting.id).update({ e2eeOn: true });
  await enforceOnAll({ ...meeting, e2eeOn: true });
}

/** A caller is muted on the switch. An app mutes itself, so that only its user can undo that. */
export async function muteAttendee(
  meeting: Meeting,
  attendeeId: string,
  muted: boolean,
): Promise<void> {
  const attendees = attendeesOf(placeOfMeeting(meeting));
  const { way, legId } = await requireRow('participant', attendees, attendeeId);
  if (way === 'phone' && legId)
    await switchControl.muteInConference(meeting.roomName, legId, muted);
  await refTo(attendees, attendeeId).update({ mutedByHostAt: muted ? Date.now() : null });
}

export async function removeAttendee(meeting: Meeting, attendeeId: string): Promise<void> {
  if (attendeeId === meeting.hostId)
    throw new Refusal('invalid-argument', 'The host can’t be removed.');
  const attendee = await findRow(attendeesOf(placeOfMeeting(meeting)), attendeeId);
  if (!attendee) return;

  const { userId } = attendee;
  if (userId && userId !== meeting.hostId) {
    await refTo(meetingsOf(meeting.companyId), meeting.id).update({
      removedIds: FieldValue.arrayUnion(userId),
    });
  }
  await sendAway(attendee, 'removed');
}
