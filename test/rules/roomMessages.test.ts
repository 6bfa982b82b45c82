// ─── Tests: the rules for a meeting’s messages ──────────────────────────────

import { randomUUID } from 'node:crypto';

import { serverTimestamp, where } from 'firebase/firestore';

import { MAX_ROOM_MESSAGE_LENGTH } from '#domain/meetings/limits';
import {
  attendeesOf,
  placeOfMeeting,
  roomMessagesOf,
  type Attendee,
  type Meeting,
} from '#domain/model/meeting';
import { performAs } from '../support/api';
import { addMeeting, takeSeat } from '../support/meetings';
import { addCastGuests, castForFile } from '../support/rules';
import { refTo } from '../support/server';

const { cast, whoCanDelete, whoCanList, whoCanSet, whoCanUpdate } = castForFile();
const GUEST = { authorId: 'guest-admitted', authorName: 'Dana', isGuest: true };
let meeting: Meeting;
let guestJoinedAt: number;

const path = () => roomMessagesOf(placeOfMeeting(meeting)).path;

function whoCanWrite(changes = {}, id = randomUUID()) {
  const author = { authorId: cast.owner.id, authorName: cast.owner.displayName, isGuest: false };
  return whoCanSet(`${path()}/${id}`, {
    id,
    ...author,
    text: 'Hello',
    sentAt: serverTimestamp(),
    ...changes,
  });
}

beforeEach(async () => {
  meeting = await addMeeting(cast.owner);
  await takeSeat(cast.owner, meeting);
  await takeSeat(cast.colleague, meeting, 'audio');

  const place = placeOfMeeting(meeting);
  guestJoinedAt = Date.now();
  await addCastGuests(place);
  const seat = { ...place, name: 'Dana', isGuest: true, way: 'video', joinedAt: guestJoinedAt };
  await refTo(attendeesOf(place), GUEST.authorId).set(seat as Attendee);
});

test('a message is written once, by its author, under the name on their seat', async () => {
  const id = randomUUID();
  expect(await whoCanWrite({ text: 'a'.repeat(MAX_ROOM_MESSAGE_LENGTH) }, id)).toEqual(['owner']);
  expect(await whoCanUpdate(`${path()}/${id}`, { text: 'Changed' })).toEqual([]);
  expect(await whoCanDelete(`${path()}/${id}`)).toEqual([]);
  expect(await whoCanWrite(GUEST)).toEqual(['admittedGuest']);

  for (const changes of [
    { ...GUEST, isGuest: false },
    { ...GUEST, authorName: cast.owner.displayName },
    { authorId: cast.admin.id, authorName: cast.admin.displayName },
    { text: 'a'.repeat(MAX_ROOM_MESSAGE_LENGTH + 1) },
    { sentAt: new Date(0) },
  ]) {
    expect(await whoCanWrite(changes)).toEqual([]);
  }
});

test('those with a seat read messages, and a guest only from when they came in', async () => {
  const since = (instant: number) => whoCanList(path(), where('sentAt', '>=', new Date(instant)));
  expect(await since(guestJoinedAt - 1)).toEqual(['owner', 'colleague']);
  expect(await since(guestJoinedAt)).toEqual(['owner', 'colleague', 'admittedGuest']);
});

test('an encrypted meeting stores no message', async () => {
  await performAs(cast.owner, 'setMeetingE2ee', { meetingId: meeting.id, on: true });
  expect(await whoCanWrite()).toEqual([]);
});
