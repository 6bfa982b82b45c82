// ─── Tests: who gets into a meeting, and who stays ───────────────────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { meetingsOperations } from '#domain/api/meetings';
import { ROOM_SEATS } from '#domain/meetings/limits';
import { callRecordsOf } from '#domain/model/callRecord';
import { COMPANIES } from '#domain/model/company';
import { attendeesOf, meetingsOf, placeOfMeeting } from '#domain/model/meeting';
import { switchEventSchema } from '#domain/switchContract/events';
import { takeEvent } from '#functions/src/calls/takeEvent';
import { switchControl } from '#functions/src/switch/switchControl';
import { performAs } from '../support/api';
import { addDirectNumber, addEmployee, someMobile } from '../support/company';
import { firestoreTraffic } from '../support/firestoreTraffic';
import {
  addMeeting,
  addMeetingCompany,
  attendees,
  latest,
  planOf,
  pretendDialIn,
  pretendSeats,
  takeSeat,
} from '../support/meetings';
import { findRow, refTo, tidyMeetings } from '../support/server';
import { appAccountOf, dialFrom, newLegIds, switchClock } from '../support/switchEvents';

const saying = (prompt: string) => ({ sounds: expect.arrayContaining([prompt]) });

test('of those who race for the video room’s last seat, one gets it and the rest are offered audio', async () => {
  const { company, host } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const people = await Promise.all(
    Array.from({ length: ROOM_SEATS + 2 }, (_, index) => addEmployee(company, `${200 + index}`)),
  );
  for (const person of people.slice(0, ROOM_SEATS - 1)) await takeSeat(person, meeting);

  const race = await Promise.allSettled(
    people.slice(ROOM_SEATS - 1).map((person) => takeSeat(person, meeting)),
  );
  const offered = { reason: { details: { offersAudio: true } } };
  expect(race.filter(({ status }) => status === 'rejected')).toMatchObject([offered, offered]);

  expect(race.filter(({ status }) => status === 'fulfilled')).toMatchObject([
    { value: { lacksCameraLine: true } },
  ]);
  expect(await takeSeat(people[0], meeting)).toMatchObject({ lacksCameraLine: false });
  await takeSeat(host, meeting, 'audio');
  expect(await attendees(meeting)).toHaveLength(ROOM_SEATS + 1);
  await expect(
    performAs(host, 'setMeetingE2ee', { meetingId: meeting.id, on: true }),
  ).rejects.toThrow('shut you out');
}, 120_000);

test('the 16th seat has no camera line, until its holder comes back to a free one', async () => {
  const { host } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const others = pretendSeats(meeting);

  await others.fill(ROOM_SEATS - 1);
  expect(await takeSeat(host, meeting)).toMatchObject({ lacksCameraLine: true });
  expect(await takeSeat(host, meeting)).toMatchObject({ lacksCameraLine: true });
  await others.fill(ROOM_SEATS - 2);
  expect(await takeSeat(host, meeting)).toMatchObject({ lacksCameraLine: false });
});

test('only the host encrypts, for good, and that closes the audio conference', async () => {
  const { host, guest, dialIn } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const meetingId = meeting.id;
  await takeSeat(host, meeting);
  await takeSeat(guest, meeting, 'audio');

  await expect(performAs(guest, 'setMeetingE2ee', { meetingId, on: true })).rejects.toThrow(
    'Only the host',
  );
  await performAs(host, 'setMeetingE2ee', { meetingId, on: true });
  await expect(performAs(host, 'setMeetingE2ee', { meetingId, on: false as true })).rejects.toThrow(
    'can’t be turned off',
  );
  expect(await addMeeting(host, { meetingId, title: 'Edited' })).toMatchObject({ e2eeOn: true });

  expect(await attendees(meeting)).toMatchObject([{ id: host.id }]);
  await expect(takeSeat(guest, meeting, 'audio')).rejects.toThrow('end-to-end encrypted');
  expect(await takeSeat(guest, meeting)).toMatchObject({ e2eeOn: true });
  const caller = await pretendDialIn(dialIn, someMobile());
  expect(await caller.key(meeting.audioBridgeCode)).toMatchObject(saying('conf-locked'));
});

test('a removed person stays out, and an old visit cannot give up a newer one’s seat', async () => {
  const { host, guest } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const visitId = randomUUID();
  await takeSeat(guest, meeting, 'video', visitId);
  await takeSeat(guest, meeting);
  const oldVisit = { meetingId: meeting.id, visitId };
  await expect(
    performAs(guest, 'joinConference', { ...oldVisit, way: 'video', isRejoin: true }),
  ).rejects.toThrow('another device');
  await performAs(guest, 'leaveMeeting', oldVisit);
  expect(await attendees(meeting)).toHaveLength(1);

  const removal = { meetingId: meeting.id, attendeeId: guest.id };
  await expect(performAs(guest, 'removeAttendee', removal)).rejects.toThrow('Only the host');
  await performAs(host, 'removeAttendee', removal);
  expect(await attendees(meeting)).toEqual([]);
  await expect(takeSeat(guest, meeting)).rejects.toThrow('The host removed you');
});

test('a removed caller’s number and a removed colleague’s numbers are refused, and others wait', async () => {
  const { company, host, dialIn } = await addMeetingCompany();
  const [mobileNumber, pest] = [someMobile(), someMobile()];
  const colleague = await addEmployee(company, '103', { mobileNumber });
  const direct = await addDirectNumber(colleague);
  const [meeting, another] = await Promise.all([addMeeting(host), addMeeting(host)]);
  const call = async (from: string, { audioBridgeCode } = meeting) =>
    (await pretendDialIn(dialIn, from)).key(audioBridgeCode);
  const remove = (attendeeId: string) =>
    performAs(host, 'removeAttendee', { meetingId: meeting.id, attendeeId });

  for (const from of [pest, 'anonymous', mobileNumber]) await call(from);
  await takeSeat(colleague, meeting);
  const [pestsSeat, withheldSeat] = (await attendees(meeting)).filter(({ way }) => way === 'phone');
  await remove(pestsSeat.id);
  await remove(colleague.id);
  expect(await attendees(meeting)).toEqual([withheldSeat]);

  for (const from of [pest, mobileNumber, direct.e164]) {
    expect(await call(from)).toMatchObject(saying('conf-kicked'));
  }
  expect(await call('anonymous')).toMatchObject(saying('one-moment-please'));
  expect(await call(someMobile())).toMatchObject(saying('one-moment-please'));
  expect(await call(pest, another)).toMatchObject({ do: 'conference' });
  expect(JSON.stringify([pestsSeat, await latest(meeting)])).not.toContain('7700900');
});

test('only the host mutes, a mute outlasts a reconnection, and anybody may unmute themselves', async () => {
  const { host, guest } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const visit = { meetingId: meeting.id, visitId: randomUUID(), way: 'video' } as const;
  const mute = (by: typeof host, { id }: typeof host, muted: boolean) =>
    performAs(by, 'muteAttendee', { meetingId: meeting.id, attendeeId: id, muted });
  await takeSeat(host, meeting);
  await performAs(guest, 'joinConference', visit);

  await expect(mute(guest, host, true)).rejects.toThrow('Only the host');
  await expect(mute(guest, host, false)).rejects.toThrow('Only the host');
  await mute(host, guest, true);
  await performAs(guest, 'joinConference', { ...visit, isRejoin: true });
  expect((await attendees(meeting))[1].mutedByHostAt).not.toBeNull();
  await mute(guest, guest, false);
  expect((await attendees(meeting))[1].mutedByHostAt).toBeNull();
});

test('a caller gets three tries a call and ten in all, and another company’s code is wrong', async () => {
  const [ours, theirs] = await Promise.all([addMeetingCompany(), addMeetingCompany()]);
  const [meeting, foreign] = await Promise.all([addMeeting(ours.host), addMeeting(theirs.host)]);
  const guess = () => pretendDialIn(ours.dialIn, '+447700900001');

  const first = await guess();
  expect(await first.key(foreign.audioBridgeCode)).toMatchObject({
    do: 'gather',
    ...saying('conf-invalidpin'),
  });
  expect(await first.key('12*')).toMatchObject({ do: 'gather' });
  expect(await first.key('1')).toMatchObject({ do: 'play' });
  for (let tries = 3; tries < 10; tries += 1) await (await guess()).key('1');
  expect(await (await guess()).key(meeting.audioBridgeCode)).toMatchObject(
    saying('please-try-call-later'),
  );

  const other = await pretendDialIn(ours.dialIn, '+447700900002');
  expect(await other.key(meeting.audioBridgeCode)).toMatchObject({
    do: 'conference',
    room: meeting.roomName,
  });
  expect(await attendees(meeting)).toMatchObject([{ name: 'Caller ending 002' }]);
  await other.end();
  expect(await attendees(meeting)).toEqual([]);
});

test('a caller who joins just as the host encrypts is refused', async () => {
  const { host, dialIn } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const { callId, legId } = await pretendDialIn(dialIn, someMobile());
  jest.spyOn(switchControl, 'conferenceSize').mockImplementationOnce(async () => {
    await performAs(host, 'setMeetingE2ee', { meetingId: meeting.id, on: true });
    return 0;
  });

  const keyed = { type: 'finished', outcome: 'done', seq: 2, recording: '' } as const;
  const digits = meeting.audioBridgeCode;
  const step = await takeEvent({ ...keyed, callId, legId, digits, at: switchClock() });
  expect(step).toMatchObject(saying('conf-locked'));
  expect(await attendees(meeting)).toEqual([]);
});

test('joining a live meeting writes only the caller’s call and seat, and leaves a record', async () => {
  const { company, host, dialIn } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  await (await pretendDialIn(dialIn, someMobile())).key(meeting.audioBridgeCode);
  expect(await latest(meeting)).toMatchObject({ state: 'live' });

  const ids = { ...newLegIds(), at: switchClock() };
  const take = (fields: object) => takeEvent(switchEventSchema.parse({ ...ids, ...fields }));
  const cost = await firestoreTraffic(async () => {
    await take({ type: 'start', seq: 1, account: 'trunk', to: dialIn, from: someMobile() });
    return take({ type: 'finished', seq: 2, outcome: 'done', digits: meeting.audioBridgeCode });
  });
  expect(cost.result).toEqual({ do: 'conference', room: meeting.roomName, video: false });
  expect(cost).toMatchObject({ reads: 11, writes: 3 });

  expect(await take({ type: 'ended' })).toEqual({ do: 'nothing' });
  const record = await findRow(callRecordsOf(company.id), ids.callId);
  expect(record).toMatchObject({ kind: 'meeting', outcome: 'answered', businessE164: dialIn });
  expect(JSON.stringify(record)).not.toContain('7700900');
});

test('an app gets in on its own seat, with one leg, and gives the seat up by hanging up', async () => {
  const { host } = await addMeetingCompany();
  const [meeting, account] = await Promise.all([addMeeting(host), appAccountOf(host)]);
  const dial = () => dialFrom(account, '*82', { meetingId: meeting.id });
  expect((await dial()).step).toMatchObject({ do: 'hangUp' });

  await takeSeat(host, meeting);
  const { step, legId, end } = await dial();
  expect(step).toEqual({ do: 'conference', room: meeting.roomName, video: true });
  expect((await dial()).step).toMatchObject({ do: 'hangUp' });
  expect(await attendees(meeting)).toMatchObject([{ legId }]);

  await end();
  expect(await attendees(meeting)).toEqual([]);
});

test('with the plan flag off, every operation and every dial-in is refused', async () => {
  const { company, host, guest, dialIn } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  await takeSeat(guest, meeting);
  const early = await pretendDialIn(dialIn, someMobile());
  await refTo(COMPANIES, company.id).update({ conferencing: false });

  const input = {
    ...planOf({ meetingId: meeting.id, startsAt: Date.now() }),
    reference: meeting.audioBridgeCode,
    visitId: randomUUID(),
    attendeeId: guest.id,
    attendeeIds: [],
    way: 'video',
    muted: true,
    on: true,
  } as const;
  for (const name of Object.keys(meetingsOperations) as (keyof typeof meetingsOperations)[]) {
    await expect(performAs(host, name, input)).rejects.toThrow('plan doesn’t include meetings');
  }
  expect((await pretendDialIn(dialIn, someMobile())).step).toMatchObject({ do: 'hangUp' });
  expect(await early.key(meeting.audioBridgeCode)).toMatchObject(saying('conf-locked'));
});

test('a seat that nobody used is cleared, and a forgotten meeting ends', async () => {
  const { host } = await addMeetingCompany();
  const meeting = await addMeeting(host);
  const reconcile = () => tidyMeetings(new Set(), Date.now());
  await takeSeat(host, meeting);
  await reconcile();
  expect(await latest(meeting)).toMatchObject({ state: 'live' });

  await refTo(attendeesOf(placeOfMeeting(meeting)), host.id).update({ joinedAt: 1 });
  await reconcile();
  expect(await attendees(meeting)).toEqual([]);
  expect(await latest(meeting)).toMatchObject({ state: 'scheduled' });

  await refTo(meetingsOf(host.companyId), meeting.id).update({ endsAt: 1 });
  await reconcile();
  expect(await latest(meeting)).toMatchObject({ state: 'ended', cancelled: false });
});
