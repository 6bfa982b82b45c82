// ─── Meetings: the host muting one person, or everybody ─────────────────────

import { GrpcStatus } from 'firebase-admin/firestore';

import { attendeesOf, placeOfMeeting, type Attendee, type Meeting } from '#domain/model/meeting';
import { Refusal } from '#domain/refusal';
import { refTo, requireRow } from '../core/database';
import { inBatches } from '../core/inBatches';
import { controlOfLeg } from '../switch/switchControl';
import { everybodyIn } from './hosting';
import { rememberMute } from './mutedCallers';

/** Gives the legs for which it failed. All of a room's legs are on one switch. */
async function muteOnSwitch(
  meeting: Meeting,
  attendees: Attendee[],
  muted: boolean,
): Promise<string[]> {
  const legIds = attendees.flatMap(({ legId }) => legId ?? []);
  const newest = legIds.at(-1);
  if (!newest || meeting.e2eeOn) return [];
  return controlOfLeg(newest).muteInConference(meeting.roomName, legIds, muted);
}

/** An app also mutes itself when it sees this, and only its user can undo that. */
async function markSeat(attendee: Attendee, muted: boolean): Promise<void> {
  await rememberMute(attendee, muted);
  await refTo(attendeesOf(attendee), attendee.id)
    .update({ mutedByHostAt: muted ? Date.now() : null })
    .catch((error: { code?: GrpcStatus }) => {
      // They may have left meanwhile.
      if (error.code !== GrpcStatus.NOT_FOUND) throw error;
    });
}

async function setMuted(meeting: Meeting, attendees: Attendee[], muted: boolean): Promise<void> {
  const failedLegIds = await muteOnSwitch(meeting, attendees, muted);
  const changed = attendees.filter(({ legId }) => !legId || !failedLegIds.includes(legId));
  const unmarked = await inBatches('Marking a mute', changed, (each) => markSeat(each, muted));

  const failures = failedLegIds.length + unmarked.length;
  if (failures > 0) {
    const who = failures === 1 ? 'One person' : `${failures} people`;
    throw new Refusal(
      'unavailable',
      `${who} couldn’t be ${muted ? 'muted' : 'unmuted'}. Try again.`,
    );
  }
}

export async function muteAttendee(
  meeting: Meeting,
  attendeeId: string,
  muted: boolean,
): Promise<void> {
  const attendees = attendeesOf(placeOfMeeting(meeting));
  await setMuted(meeting, [await requireRow('participant', attendees, attendeeId)], muted);
}

/** The host is left alone, also on a phone of their own that has dialled in. */
export async function muteEverybody(meeting: Meeting): Promise<void> {
  const heard = (await everybodyIn(meeting)).filter(
    ({ userId, mutedByHostAt }) => userId !== meeting.hostId && mutedByHostAt === null,
  );
  await setMuted(meeting, heard, true);
}
