// ─── Meetings: what only the host can do ─────────────────────────────────────

import { closureFor } from '#domain/meetings/admission';
import { isOfThisSitting } from '#domain/meetings/guests';
import { CONFERENCE_SEATS, ROOM_SEATS } from '#domain/meetings/limits';
import { isStillToCome } from '#domain/meetings/sittings';
import { meetingsOf, type Attendee, type Meeting } from '#domain/model/meeting';
import { attendeesIn } from '#domain/queries/meetings';
import { Refusal } from '#domain/refusal';
import { database, findRows, refTo, requireRow } from '../core/database';
import { inBatches } from '../core/inBatches';
import { controlOfLeg } from '../switch/switchControl';
import { closedBecause } from './access';
import { addPlanNotices, type Announce } from './invitations';
import { sendAway } from './leaving';
import { othersInRoom } from './seats';

/** Allows for seats that are taken but not yet dialled, or not yet cleared. */
const MOST_ATTENDEES = 2 * CONFERENCE_SEATS;

export function everybodyIn({ companyId, id }: Meeting): Promise<Attendee[]> {
  return findRows(attendeesIn(companyId, id), MOST_ATTENDEES);
}

/** Takes an attendee out of the meeting, or just off the switch, if they may no longer be there. */
export async function enforce(meeting: Meeting, attendee: Attendee): Promise<void> {
  const isLeftOver = !isOfThisSitting(meeting, attendee.joinedAt);
  const closure = isLeftOver ? 'ended' : closureFor(meeting, attendee);
  if (closure) await sendAway(attendee, closure);
  else if (meeting.e2eeOn && attendee.legId)
    await controlOfLeg(attendee.legId).hangUp(attendee.legId);
}

/** Whoever this misses is caught by the reconciler. */
export async function enforceOnAll(meeting: Meeting): Promise<void> {
  const attendees = await everybodyIn(meeting);
  await inBatches('Clearing a conference', attendees, (attendee) => enforce(meeting, attendee));
}

/** The invitation offers a dial-in that this closes, so it is sent again while it can still be used. */
function markEncrypted({ companyId, id }: Meeting): Promise<Announce | undefined> {
  const meetings = meetingsOf(companyId);
  return database.runTransaction(async (transaction) => {
    const before = await requireRow('meeting', meetings, id, transaction);
    if (before.e2eeOn) return undefined;

    const after = { ...before, e2eeOn: true, revision: before.revision + 1 };
    transaction.set(refTo(meetings, id), after);
    const isLate = before.state === 'scheduled' && before.endsAt > Date.now();
    if (!isLate && !isStillToCome(before, Date.now())) return undefined;
    return addPlanNotices(transaction, after, before);
  });
}

export async function encryptMeeting(meeting: Meeting): Promise<{ unsentMails: number }> {
  if (meeting.state === 'ended') throw closedBecause('ended');
  if ((await othersInRoom(meeting.hostId, meeting)).length >= ROOM_SEATS) {
    const message =
      'The video room is full, so encrypting would shut you out. Remove somebody first.';
    throw new Refusal('failed-precondition', message);
  }
  const announce = await markEncrypted(meeting);
  await enforceOnAll({ ...meeting, e2eeOn: true });
  return { unsentMails: (await announce?.()) ?? 0 };
}
