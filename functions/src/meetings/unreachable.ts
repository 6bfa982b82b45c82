// ─── Meetings: freeing the seat of an app that died while encrypted ─────────

import { HEARTBEAT_MS } from '#domain/meetings/limits';
import {
  attendeesOf,
  placeOfMeeting,
  presencesOf,
  type Meeting,
  type MeetingPlace,
} from '#domain/model/meeting';
import { findRow } from '../core/database';
import { sendAway } from './leaving';

/** How late a heartbeat may be. An app that was only cut off takes its seat again by itself. */
const GRACE_MS = 5000;

async function vacateIfSilent(place: MeetingPlace, id: string): Promise<void> {
  const [attendee, presence] = await Promise.all([
    findRow(attendeesOf(place), id),
    findRow(presencesOf(place), id),
  ]);
  if (attendee?.way !== 'video') return;

  const heardAt = Math.max(attendee.joinedAt, presence?.seenAt ?? 0);
  if (Date.now() - heardAt > HEARTBEAT_MS + GRACE_MS) await sendAway(attendee, 'ended');
}

/** With no leg on the switch, only the other apps can notice. Their word alone unseats nobody. */
export async function vacateUnreachable(meeting: Meeting, attendeeIds: string[]): Promise<void> {
  if (!meeting.e2eeOn) return;
  await Promise.all(attendeeIds.map((id) => vacateIfSilent(placeOfMeeting(meeting), id)));
}
