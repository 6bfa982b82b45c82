// ─── Tests: guests, the waiting list and the lock ────────────────────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';

import type { GuestPass } from '#domain/api/guests';
import { MAX_DENIALS, MAX_WAITING, type GuestClosure } from '#domain/meetings/guests';
import { COMPANIES } from '#domain/model/company';
import { guestsOf } from '#domain/model/guest';
import { meetingsOf, placeOfMeeting, type Meeting } from '#domain/model/meeting';
import { findAccounts } from '#functions/src/calls/sipAccounts';
import { auth } from '#functions/src/core/database';
import { dismissAbsentGuests } from '#functions/src/meetings/guests/dismissing';
import { performAs, type Login } from '../support/api';
import { callRecordsOf } from '../support/callRecords';
import { addEmployee, someMobile } from '../support/company';
import { eventually } from '../support/eventually';
import { addGuest, answerGuest, guestLinkOf, newPass, waitingIn } from '../support/guests';
import {
  addMeeting,
  addMeetingCompany,
  attendees,
  latest,
  pretendDialIn,
  takeSeat,
} from '../support/meetings';
import { addPushDevice } from '../support/push';
import { database, findRow, refTo, tidyMeetings } from '../support/server';
import { dialFrom } from '../support/switchEvents';

const saying = (prompt: string) => ({ sounds: expect.arrayContaining([prompt]) });
const closed = (guestClosure: GuestClosure) => ({ details: { guestClosure } });
const ask = (pass: GuestPass, name = 'Dana Okoro') =>
  performAs(null, 'askToJoin', { ...pass, name });
const lineOf = (guest: Login) => performAs(guest, 'openLine', { deviceId: randomUUID() });
const stored = (meeting: Meeting, { id }: { id: string }) =>
  findRow(guestsOf(placeOfMeeting(meeting)), id);

async function addScene(startsAt: number | null = null) {
  const { guest: colleague, ...office } = await addMeetingCompany();
  const meeting = await addMeeting(office.host, { startsAt });
  async function call(from = someMobile()) {
    const leg = await pretendDialIn(office.dialIn, from);
    return { ...leg, id: leg.legId, step: await leg.key(meeting.audioBridgeCode) };
  }
  return { ...office, colleague, meeting, meetingId: meeting.id, call };
}

async function expectSignedOut({ id }: { id: string }) {
  expect(await findAccounts(id)).toEqual([]);
  await expect(auth.getUser(id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

test('a link hides 128 bits in its fragment, and shows no code or invitee', async () => {
  const { company, host, meeting } = await addScene();
  expect(await guestLinkOf(host, meeting)).toMatch(/\/guest#[\da-f]{32}$/);

  const pass = await newPass(host, meeting);
  const invitation = await performAs(null, 'openGuestLink', pass);
  expect(invitation).toMatchObject({ companyName: company.name, earlier: null });
  expect(JSON.stringify(invitation)).not.toMatch(new RegExp(`invitees|${meeting.audioBridgeCode}`));

  for (const secret of [meeting.audioBridgeCode, meeting.id, ''])
    await expect(ask({ ...pass, secret })).rejects.toMatchObject(closed('unknownLink'));
  await refTo(COMPANIES, company.id).update({ conferencing: false });
  await expect(ask(pass)).rejects.toMatchObject(closed('notOnPlan'));
});

test('a guest waits once however often they ask, and keeps the name that was admitted', async () => {
  const { host, colleague, meeting } = await addScene();
  const guest = await addGuest(host, meeting, 'waiting');
  await ask(guest.pass);
  expect(await waitingIn(meeting)).toMatchObject([{ name: 'Dana Okoro' }]);

  await answerGuest(colleague, meeting, guest);
  await answerGuest(host, meeting, guest, 'denied');
  await ask(guest.pass, 'Amara Whitlock');
  await takeSeat(guest, meeting);
  expect(await attendees(meeting)).toMatchObject([{ name: 'Dana Okoro', isGuest: true }]);
});

test('a guest’s account dials their own room and nothing else, and uses no carrier time', async () => {
  const { company, host, meeting, dialIn } = await addScene();
  const [guest, other] = await Promise.all([addGuest(host, meeting, 'admitted'), addMeeting(host)]);
  const { account } = await lineOf(guest);
  expect(await lineOf(guest)).toMatchObject({ account });
  await expect(takeSeat(guest, other)).rejects.toThrow('aren’t a guest of that meeting');
  await takeSeat(guest, meeting);

  for (const to of ['999', '101', '*97', dialIn, '+441614960321'])
    expect((await dialFrom(account, to)).step).toMatchObject({ do: 'hangUp' });
  const { step, end } = await dialFrom(account, '*82', { meetingId: other.id });
  expect(step).toEqual({ do: 'conference', room: meeting.roomName, video: true });
  await end();
  expect((await callRecordsOf(company)).map(({ carrierSec }) => carrierSec)).toEqual([{}]);
});

test('the host is told of a guest who waits outside an empty meeting that is due', async () => {
  const { host, meeting } = await addScene();
  const tomorrows = await addMeeting(host, { startsAt: Date.now() + 86_400_000 });
  const phone = await addPushDevice(host);

  await addGuest(host, tomorrows, 'waiting', 'Early Bird');
  await addGuest(host, meeting, 'waiting');
  await phone.latestAlert();
  expect(phone.alerts()).toMatchObject([{ body: 'Dana Okoro wants to join Spring range review' }]);
});

test('the host is told of a guest who waits while only other guests are inside', async () => {
  const { host, colleague, meeting, meetingId } = await addScene();
  const phone = await addPushDevice(host);
  const visit = { meetingId, visitId: randomUUID() };
  await takeSeat(colleague, meeting, 'video', visit.visitId);
  await takeSeat(await addGuest(host, meeting, 'admitted', 'First In'), meeting);
  await performAs(colleague, 'leaveMeeting', visit);

  await addGuest(host, meeting, 'waiting');
  await phone.latestAlert();
  expect(phone.alerts()).toMatchObject([{ body: 'Dana Okoro wants to join Spring range review' }]);
});

test('a guest is given the instant from which the rules let them read messages', async () => {
  const { host, meeting } = await addScene();
  const { seatedAt } = await takeSeat(await addGuest(host, meeting, 'admitted'), meeting, 'audio');
  expect(await attendees(meeting)).toMatchObject([{ joinedAt: seatedAt }]);
});

test('a denied guest may ask again, but not for ever', async () => {
  const { host, meeting } = await addScene();
  const guest = await addGuest(host, meeting, 'waiting');
  for (let denials = 0; denials < MAX_DENIALS; denials += 1) {
    await ask(guest.pass);
    await answerGuest(host, meeting, guest, 'denied');
  }
  await expect(takeSeat(guest, meeting)).rejects.toMatchObject(closed('denied'));
  await expect(ask(guest.pass)).rejects.toMatchObject(closed('denied'));
});

test('a removed guest loses seat, account and sign-in, and cannot ask again', async () => {
  const { host, meeting, meetingId } = await addScene();
  const guest = await addGuest(host, meeting, 'admitted');
  await Promise.all([lineOf(guest), takeSeat(guest, meeting)]);

  await performAs(host, 'removeAttendee', { meetingId, attendeeId: guest.id });
  expect(await attendees(meeting)).toEqual([]);
  await expectSignedOut(guest);
  await expect(ask(guest.pass)).rejects.toMatchObject(closed('removed'));
});

test('an admission and the lock end with the sitting, though the link lasts', async () => {
  const { host, meeting, meetingId } = await addScene(Date.now() + 86_400_000);
  const guest = await addGuest(host, meeting, 'admitted');
  await Promise.all([lineOf(guest), takeSeat(guest, meeting)]);
  await performAs(host, 'lockMeeting', { meetingId, locked: true });

  await performAs(host, 'endMeeting', { meetingId });
  await expectSignedOut(guest);
  await expect(takeSeat(guest, meeting)).rejects.toMatchObject(closed('ended'));
  await ask(guest.pass);
  expect(await waitingIn(meeting)).toHaveLength(1);

  await performAs(host, 'cancelMeeting', { meetingId });
  expect(await waitingIn(meeting)).toEqual([]);
  await expect(ask(guest.pass)).rejects.toMatchObject(closed('cancelled'));
});

test('they end too when everybody just leaves a meeting that is not due for hours', async () => {
  const { host, meeting, meetingId } = await addScene(Date.now() + 86_400_000);
  const guest = await addGuest(host, meeting, 'admitted');
  const visit = { meetingId, visitId: randomUUID() };
  await takeSeat(host, meeting, 'video', visit.visitId);
  await performAs(host, 'lockMeeting', { meetingId, locked: true });
  await performAs(host, 'leaveMeeting', visit);

  await tidyMeetings(new Set(), Date.now());
  expect(await latest(meeting)).toMatchObject({
    state: 'scheduled',
    listedAt: meeting.listedAt,
    lockedInIds: null,
  });
  await expect(takeSeat(guest, meeting)).rejects.toMatchObject(closed('ended'));
});

test('a guest who stays behind alone is sent away before the next occurrence', async () => {
  const { host } = await addMeetingCompany();
  const meeting = await addMeeting(host, { startsAt: Date.now(), repeatsEvery: 'day' });
  const guest = await addGuest(host, meeting, 'admitted');
  const visit = { meetingId: meeting.id, visitId: randomUUID() };
  await Promise.all([takeSeat(guest, meeting), takeSeat(host, meeting, 'video', visit.visitId)]);
  const startsAt = Date.now() - 4 * millisecondsInHour;
  await refTo(meetingsOf(meeting.companyId), meeting.id).update({
    startsAt,
    listedAt: startsAt,
    endsAt: startsAt + millisecondsInHour,
  });
  await tidyMeetings(new Set(), Date.now());
  expect(await attendees(meeting)).toHaveLength(2);

  await performAs(host, 'leaveMeeting', visit);
  await tidyMeetings(new Set(), Date.now());
  await expect(takeSeat(guest, meeting)).rejects.toMatchObject(closed('ended'));
  expect((await latest(meeting)).listedAt).toBeGreaterThan(Date.now());
});

test('replacing the link sends away those who wait, and keeps those who were admitted', async () => {
  const { host, colleague, meeting, meetingId } = await addScene();
  const waiting = await addGuest(host, meeting, 'waiting');
  const admitted = await addGuest(host, meeting, 'admitted');
  await expect(performAs(colleague, 'replaceGuestLink', { meetingId })).rejects.toThrow('host');

  await performAs(host, 'replaceGuestLink', { meetingId });
  expect(await waitingIn(meeting)).toEqual([]);
  await expect(ask(waiting.pass)).rejects.toMatchObject(closed('replacedLink'));
  await ask(admitted.pass);
  await ask(await newPass(host, meeting));
  expect(await waitingIn(meeting)).toHaveLength(1);
});

test('the waiting list is capped, and loses whoever has closed their page', async () => {
  const { host, meeting } = await addScene();
  const guest = await addGuest(host, meeting, 'waiting');
  const absent = { ...(await stored(meeting, guest))!, seenAt: 1 };
  const batch = database.batch();
  for (let index = 0; index < MAX_WAITING; index += 1) {
    const id = index === 0 ? guest.id : `guest-${randomUUID()}`;
    batch.set(refTo(guestsOf(absent), id), { ...absent, id });
  }
  await batch.commit();
  await expect(ask(await newPass(host, meeting))).rejects.toThrow('Too many people');

  await performAs(null, 'keepWaiting', guest.pass);
  await dismissAbsentGuests(Date.now());
  expect(await waitingIn(meeting)).toMatchObject([{ id: guest.id }]);
  await performAs(null, 'stopWaiting', guest.pass);
  expect(await waitingIn(meeting)).toEqual([]);
});

test('a guest is told when the meeting is encrypted, and joins it encrypted', async () => {
  const { host, meeting, meetingId } = await addScene();
  const guest = await addGuest(host, meeting, 'admitted');
  await performAs(host, 'setMeetingE2ee', { meetingId, on: true });
  expect(await takeSeat(guest, meeting)).toMatchObject({ e2eeOn: true });
  await eventually(async () => (await stored(meeting, guest))?.meeting?.e2eeOn);
});

test('a lock keeps out every newcomer, and lets those who were inside come back', async () => {
  const { company, host, colleague, meeting, meetingId, call } = await addScene();
  const late = await addEmployee(company, '103');
  const guest = await addGuest(host, meeting, 'admitted');
  const visitId = randomUUID();
  await takeSeat(colleague, meeting, 'video', visitId);
  const lock = (locked: boolean, by = host) => performAs(by, 'lockMeeting', { meetingId, locked });
  await expect(lock(true, colleague)).rejects.toThrow('Only the host');

  await lock(true);
  await performAs(colleague, 'leaveMeeting', { meetingId, visitId });
  await lock(true);
  for (const insider of [host, colleague, guest]) await takeSeat(insider, meeting);
  await expect(takeSeat(late, meeting)).rejects.toThrow('locked');
  await expect(ask(await newPass(host, meeting))).rejects.toMatchObject(closed('locked'));
  expect((await call()).step).toMatchObject(saying('conf-locked'));

  await lock(false);
  await takeSeat(late, meeting);
  expect(await attendees(meeting)).toHaveLength(4);
});

test('after a removal, a caller on any phone waits until a colleague answers', async () => {
  const { host, colleague, meeting, meetingId, call } = await addScene();
  await takeSeat(colleague, meeting);
  await performAs(host, 'removeAttendee', { meetingId, attendeeId: colleague.id });

  const [client, borrower, quitter] = [await call(), await call(), await call()];
  expect(await client.key('')).toMatchObject({ do: 'music' });
  await quitter.end();
  expect(await waitingIn(meeting)).toMatchObject([{ id: client.id }, { id: borrower.id }]);
  await expect(answerGuest(colleague, meeting, borrower)).rejects.toThrow('removed you');

  await answerGuest(host, meeting, client);
  await answerGuest(host, meeting, borrower, 'denied');
  expect(await client.key('')).toMatchObject({ do: 'conference' });
  const lateCommand = { type: 'commanded', commandId: 'waitIsOver', seq: 9 };
  expect(await client.send(lateCommand)).toMatchObject({ do: 'conference' });
  expect(await borrower.send(lateCommand)).toMatchObject(saying('conf-locked'));
  expect(await attendees(meeting)).toMatchObject([{ id: client.id }]);
  expect(await latest(meeting)).toMatchObject({ state: 'live' });
});

test('a muted caller who dials again is muted, until the host unmutes them', async () => {
  const { host, meetingId, call } = await addScene();
  const number = someMobile();
  async function redialAfter(caller: Awaited<ReturnType<typeof call>>, muted: boolean) {
    await performAs(host, 'muteAttendee', { meetingId, attendeeId: caller.id, muted });
    await caller.end();
    return call(number);
  }

  const second = await redialAfter(await call(number), true);
  expect(second.step).toMatchObject({ do: 'conference', muted: true });
  expect((await call()).step).not.toHaveProperty('muted');
  expect((await redialAfter(second, false)).step).not.toHaveProperty('muted');
});
