// ─── Tests: mute all, an app that dies, and the end of a room’s messages ────

import '../support/environment';

import { attendeesOf, placeOfMeeting, presencesOf, roomMessagesOf } from '#domain/model/meeting';
import { muteEverybody } from '#functions/src/meetings/muting';
import { switchControl } from '#functions/src/switch/switchControl';
import { performAs } from '../support/api';
import { eventually } from '../support/eventually';
import {
  addMeeting,
  addMeetingCompany,
  attendees,
  pretendDialIn,
  pretendSeats,
  storedMessages,
  takeSeat,
} from '../support/meetings';
import { database, refTo } from '../support/server';

afterEach(() => jest.restoreAllMocks());

test('the host mutes everybody else, and is told of anybody who is still heard', async () => {
  const { host, guest, dialIn } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  await takeSeat(host, meeting);
  await takeSeat(guest, meeting);
  await (await pretendDialIn(dialIn, '+447700900001')).key(meeting.audioBridgeCode);
  const muted = async () =>
    (await attendees(meeting)).map(({ mutedByHostAt }) => mutedByHostAt !== null);
  const request = { meetingId: meeting.id };

  await expect(performAs(guest, 'muteEverybody', request)).rejects.toThrow('Only the host');

  const { legId } = (await attendees(meeting))[2];
  jest.spyOn(switchControl, 'muteInConference').mockResolvedValueOnce([legId!]);
  await expect(muteEverybody(meeting)).rejects.toThrow('One person couldn’t be muted');
  expect(await muted()).toEqual([false, true, false]);

  await performAs(host, 'muteEverybody', request);
  expect(await muted()).toEqual([false, true, true]);
});

test('an unreachable app loses its seat only when encrypted, and once its heartbeat is overdue', async () => {
  const { host } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const place = placeOfMeeting(meeting);
  const attendeeIds = ['Guest-0', 'Guest-1'];
  await pretendSeats(meeting).fill(2);
  const overdue = Date.now() - 30_000;
  for (const id of attendeeIds) await refTo(attendeesOf(place), id).update({ joinedAt: overdue });
  await refTo(presencesOf(place), 'Guest-0').update({ seenAt: overdue });

  async function seatedAfterReport() {
    await performAs(host, 'reportUnreachable', { meetingId: meeting.id, attendeeIds });
    return (await attendees(meeting)).map(({ id }) => id);
  }

  expect(await seatedAfterReport()).toEqual(attendeeIds);
  await performAs(host, 'setMeetingE2ee', { meetingId: meeting.id, on: true });
  expect(await seatedAfterReport()).toEqual(['Guest-1']);
});

test('ending a meeting deletes all of its messages', async () => {
  const { host } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const messages = database.collection(roomMessagesOf(placeOfMeeting(meeting)).path);
  const batch = database.batch();
  for (let count = 0; count < 401; count += 1) batch.set(messages.doc(), { sentAt: new Date() });
  await batch.commit();
  expect(await storedMessages(meeting)).not.toEqual([]);

  await performAs(host, 'endMeeting', { meetingId: meeting.id });
  await eventually(async () => (await storedMessages(meeting)).length === 0);
});
