// ─── Meetings: giving up a seat, or being sent away ──────────────────────────

import type { Closure } from '#domain/meetings/admission';
import { attendeesOf, presencesOf, type Attendee, type MeetingPlace } from '#domain/model/meeting';
import { attendancesOf } from '#domain/queries/meetings';
import { database, findRow, findRows, refTo } from '../core/database';
import { controlOfLeg } from '../switch/switchControl';
import { showInEncryptedMeeting } from './encryptedPresence';

const MOST_ATTENDANCES = 100;

/** Leaves the seat alone if its owner has joined again since `attendee` was read. */
export async function vacate(attendee: Attendee): Promise<void> {
  const attendees = attendeesOf(attendee);
  await database.runTransaction(async (transaction) => {
    const latest = await findRow(attendees, attendee.id, transaction);
    if (latest?.joinedAt !== attendee.joinedAt) return;
    await showInEncryptedMeeting(transaction, attendee, false);
    transaction.delete(refTo(attendees, attendee.id));
    transaction.delete(refTo(presencesOf(attendee), attendee.id));
  });
}

/** A caller is told why. The seat goes last, so that a failure here is found and tried again. */
export async function sendAway(attendee: Attendee, why: Closure): Promise<void> {
  const { legId, way } = attendee;
  if (legId && way === 'phone') await controlOfLeg(legId).redirect({ legId, commandId: why });
  else if (legId) await controlOfLeg(legId).hangUp(legId);
  await vacate(attendee);
}

export async function leaveMeeting(
  place: MeetingPlace,
  userId: string,
  visitId: string,
): Promise<void> {
  const attendee = await findRow(attendeesOf(place), userId);
  if (attendee?.visitId === visitId) await sendAway(attendee, 'ended');
}

export async function dropFromMeetings(
  userId: string,
  isMeant: (attendee: Attendee) => boolean = () => true,
): Promise<void> {
  const attendances = await findRows(attendancesOf(userId), MOST_ATTENDANCES);
  await Promise.all(attendances.filter(isMeant).map((attendee) => sendAway(attendee, 'removed')));
}
