// ─── Meetings: removing somebody for the rest of the meeting ─────────────────

import { FieldValue } from 'firebase-admin/firestore';

import { guestsOf } from '#domain/model/guest';
import { attendeesOf, meetingsOf, placeOfMeeting, type Meeting } from '#domain/model/meeting';
import { USERS } from '#domain/model/user';
import { directNumbers } from '#domain/queries/directory';
import { Refusal } from '#domain/refusal';
import { findRow, findRows, refTo } from '../core/database';
import { dismissGuest } from './guests/dismissing';
import { everybodyIn } from './hosting';
import { sendAway } from './leaving';
import { markOfNumber } from './numberMark';

const MOST_DIRECT_NUMBERS = 50;

async function knownNumbersOf(userId: string): Promise<string[]> {
  const user = await findRow(USERS, userId);
  const direct = user?.extensionId
    ? await findRows(directNumbers(user.companyId, user.extensionId), MOST_DIRECT_NUMBERS)
    : [];
  return direct.map(({ e164 }) => e164).concat(user?.mobileNumber ?? []);
}

async function bar({ companyId, id }: Meeting, ids: string[]): Promise<void> {
  await refTo(meetingsOf(companyId), id).update({ removedIds: FieldValue.arrayUnion(...ids) });
}

/** They may be there more than once: in the app, on a desk phone and on their mobile. */
async function removePerson(meeting: Meeting, userId: string): Promise<void> {
  const numbers = await knownNumbersOf(userId);
  const ids = [userId, ...numbers.map((number) => markOfNumber(meeting, number))];
  await bar(meeting, ids);

  const everybody = await everybodyIn(meeting);
  const theirs = everybody.filter((each) => ids.includes(each.userId ?? each.numberMark ?? ''));
  await Promise.all(theirs.map((attendee) => sendAway(attendee, 'removed')));
}

export async function removeAttendee(meeting: Meeting, attendeeId: string): Promise<void> {
  if (attendeeId === meeting.hostId) {
    throw new Refusal('invalid-argument', 'The host can’t be removed.');
  }
  const place = placeOfMeeting(meeting);
  const [attendee, guest] = await Promise.all([
    findRow(attendeesOf(place), attendeeId),
    findRow(guestsOf(place), attendeeId),
  ]);
  // A guest who has just dropped out has no seat, but could come straight back.
  if (guest?.via === 'link') {
    await Promise.all([dismissGuest(guest, 'removed'), removePerson(meeting, guest.id)]);
    return;
  }
  if (!attendee) return;

  const { userId, numberMark } = attendee;
  if (userId && userId !== meeting.hostId) return removePerson(meeting, userId);
  // Others who have called from the same switchboard stay.
  if (numberMark) await bar(meeting, [numberMark]);
  await sendAway(attendee, 'removed');
}
