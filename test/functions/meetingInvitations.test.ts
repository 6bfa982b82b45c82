// ─── Tests: guests’ invitations, repeats, and plans that change ──────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { MAX_INVITED_GUESTS } from '#domain/meetings/limits';
import { COMPANIES } from '#domain/model/company';
import { meetingsOf } from '#domain/model/meeting';
import { endSitting } from '#functions/src/meetings/ending';
import { guestLinkOf } from '#functions/src/meetings/guests/links';
import { performAs } from '../support/api';
import { addEmployee, someMobile } from '../support/company';
import { eventually } from '../support/eventually';
import { linkIn, mailsTo } from '../support/mail';
import {
  addMeeting,
  addMeetingCompany,
  attendees,
  latest,
  planOf,
  pretendDialIn,
  takeSeat,
} from '../support/meetings';
import { duringOutage } from '../support/outage';
import { refTo, runScheduled, tidyMeetings } from '../support/server';

const START = Date.UTC(2099, 5, 1, 9, 30);

const someClient = () => ({ email: `${randomUUID()}@client.example`, name: '' });
const newsFor = ({ email }: { email: string }) =>
  mailsTo(email).map(({ subject }) => subject.split(':')[0]);
const lastMail = ({ email }: { email: string }) => mailsTo(email).at(-1)!;
const lastCalendar = (person: { email: string }) =>
  atob(lastMail(person).attachments[0].base64)
    .replace(/\r?\n /g, '')
    .split(/\r?\n/);

async function addPlannedMeeting(changes: Parameters<typeof planOf>[0] = {}) {
  const { guest: colleague, ...office } = await addMeetingCompany();
  const client = someClient();
  const plan = planOf({
    startsAt: START,
    inviteeIds: [colleague.id],
    invitedGuests: [client],
    ...changes,
  });
  const meeting = await addMeeting(office.host, plan);
  return { ...office, colleague, client, plan, meeting, meetingId: meeting.id };
}

test('a guest is sent the guest link once, sees nobody else’s address, and is told when dropped', async () => {
  const { host, colleague, client, plan, meeting, dialIn } = await addPlannedMeeting();
  expect(linkIn(lastMail(client))).toBe(await guestLinkOf(meeting));
  expect(lastMail(client).text).toContain(dialIn);
  expect(linkIn(lastMail(colleague))).toBe(meeting.link);

  const other = someClient();
  const repeats = [other.email.toUpperCase(), colleague.email].map((email) => ({
    email,
    name: '',
  }));
  await addMeeting(host, { ...plan, invitedGuests: [client, other, ...repeats] });
  await addMeeting(host, { ...plan, invitedGuests: [other] });

  expect([client, other, colleague].map(newsFor)).toEqual([
    ['Invitation', 'Cancelled'],
    ['Invitation'],
    ['Invitation'],
  ]);
  expect(lastMail(client).text + lastCalendar(client)).not.toContain('http');
  const addresses = lastCalendar(other)
    .join(' ')
    .match(/(?<=mailto:)\S+/gi);
  expect(addresses).toEqual([host.email, other.email]);
});

test('a new guest link goes to the invited guests alone, within the day’s limit', async () => {
  const { company, host, colleague, client, meeting, meetingId } = await addPlannedMeeting();
  await refTo(COMPANIES, company.id).update({ ceilings: { guestInvitations: 2 } });
  await performAs(host, 'replaceGuestLink', { meetingId });

  const [first, second] = mailsTo(client.email).map(linkIn);
  expect(second).not.toBe(first);
  expect(second).toBe(await guestLinkOf(meeting));
  expect(lastCalendar(client)).toContain('SEQUENCE:1');
  expect(newsFor(colleague)).toEqual(['Invitation']);
  await expect(performAs(host, 'replaceGuestLink', { meetingId })).rejects.toThrow(
    'The limit is 2',
  );
});

test('invitations cannot be used to send bulk mail', async () => {
  const { company, host, guest: colleague } = await addMeetingCompany();
  const ceilings = {
    guestInvitations: 3,
    companyGuestInvitations: 4,
    guestInvitationsToOneAddress: 1,
  };
  await refTo(COMPANIES, company.id).update({ ceilings });
  const crowd = Array.from({ length: MAX_INVITED_GUESTS + 1 }, someClient);
  const invite = (by: typeof host, from: number, to?: number) =>
    addMeeting(by, { startsAt: START, invitedGuests: crowd.slice(from, to) });

  await expect(invite(host, 0)).rejects.toThrow('at most 30 guests');
  await invite(host, 0, 2);
  await expect(invite(colleague, 0, 1)).rejects.toThrow('to one meeting guest');
  await expect(invite(host, 2, 4)).rejects.toThrow('from each person');
  await expect(invite(colleague, 2, 5)).rejects.toThrow('from a company');
  expect(crowd.flatMap(newsFor)).toHaveLength(2);
});

test('an edit is charged for the guests whom it mails, though it names none', async () => {
  const { company, host, client, plan } = await addPlannedMeeting();
  await refTo(COMPANIES, company.id).update({ 'ceilings.guestInvitations': 1 });
  const from = { ...plan, invitedGuests: [] };
  const edit = { ...from, title: 'Renamed', edit: { from, overruled: [] } };
  await expect(performAs(host, 'saveMeeting', edit)).rejects.toThrow('from each person');
  expect(newsFor(client)).toEqual(['Invitation']);
});

test('a weekly meeting is one calendar entry in the company’s zone', async () => {
  const { company, host, client, plan, meeting } = await addPlannedMeeting();
  await refTo(COMPANIES, company.id).update({ timeZone: 'Europe/Amsterdam' });
  await addMeeting(host, { ...plan, repeatsEvery: 'week' });

  expect(newsFor(client)).toEqual(['Invitation', 'Updated']);
  expect(lastMail(client).text).toContain('11:30 (Europe/Amsterdam), and every week after that');
  expect(lastCalendar(client)).toEqual(
    expect.arrayContaining([
      `UID:${meeting.roomName}`,
      'TZID:Europe/Amsterdam',
      expect.stringMatching(/^DTSTAMP:\w+Z$/),
      'DTSTART;TZID=Europe/Amsterdam:20990601T113000',
      'DTEND;TZID=Europe/Amsterdam:20990601T120000',
      'RRULE:FREQ=WEEKLY',
    ]),
  );
});

test('a skipped occurrence and a last day reach the calendar, and a double tap skips one', async () => {
  const { host, colleague, client, plan, meeting, meetingId } = await addPlannedMeeting({
    repeatsEvery: 'week',
    lastDate: '2099-06-22',
  });
  const skipAs = (who: typeof host, startsAt = START) =>
    performAs(who, 'skipOccurrence', { meetingId, startsAt });
  await expect(skipAs(colleague)).rejects.toThrow('Only the host');
  await expect(skipAs(host, START + 1)).rejects.toThrow('has been changed');
  await skipAs(host);
  await skipAs(host);

  const { listedAt } = await latest(meeting);
  expect(listedAt).toBe(START + 7 * millisecondsInDay);
  expect(newsFor(client)).toEqual(['Invitation', 'Updated']);
  expect(lastMail(client).text).toMatch(/Not on Monday 1 June\. .* 8 June .* until 22 June 2099/);

  await addMeeting(host, { ...plan, startsAt: listedAt, lastDate: '2099-06-29' });
  expect(lastCalendar(client)).toEqual(
    expect.arrayContaining([
      'DTSTART;TZID=Europe/London:20990601T103000',
      'RRULE:FREQ=WEEKLY;UNTIL=20990629T225959Z',
      'EXDATE;TZID=Europe/London:20990601T103000',
    ]),
  );
  const tooEarly = { ...plan, startsAt: listedAt, lastDate: '2099-06-07' };
  await expect(addMeeting(host, tooEarly)).rejects.toThrow('on or after');
});

test('an occurrence that is ended or forgotten gives way to the next, with the same links and no mail', async () => {
  const startsAt = Date.now() - 1000;
  const { host, client, plan, meeting, meetingId, dialIn } = await addPlannedMeeting({
    startsAt,
    repeatsEvery: 'day',
  });
  const daysAhead = async () => ((await latest(meeting)).listedAt - startsAt) / millisecondsInDay;
  await takeSeat(host, meeting);
  await performAs(host, 'endMeeting', { meetingId });
  expect(await attendees(meeting)).toEqual([]);
  expect(await daysAhead()).toBeCloseTo(1, 1);

  const missed = startsAt - 4 * millisecondsInHour;
  await refTo(meetingsOf(host.companyId), meetingId).update({
    startsAt: missed,
    listedAt: missed,
    endsAt: missed + millisecondsInHour / 2,
  });
  await tidyMeetings(new Set(), Date.now());
  expect(await daysAhead()).toBeCloseTo(20 / 24, 1);

  const { listedAt } = await latest(meeting);
  expect(await addMeeting(host, { ...plan, startsAt: listedAt })).toMatchObject({
    state: 'scheduled',
    startsAt: missed,
    link: meeting.link,
  });
  expect(mailsTo(client.email).map(linkIn)).toEqual([await guestLinkOf(await latest(meeting))]);
  const caller = await pretendDialIn(dialIn, someMobile());
  expect(await caller.key(meeting.audioBridgeCode)).toMatchObject({ do: 'conference' });
});

test('a meeting that is tried early and ended for all, twice, still stands', async () => {
  const { host, colleague, meeting, meetingId } = await addPlannedMeeting();
  await takeSeat(host, meeting);
  const { seatedAt } = await takeSeat(colleague, meeting);
  await performAs(host, 'endMeeting', { meetingId });
  await performAs(host, 'endMeeting', { meetingId });

  const rejoin = { meetingId, visitId: randomUUID(), isRejoin: true, seatedAt };
  await expect(performAs(colleague, 'joinConference', { ...rejoin, way: 'video' })).rejects.toThrow(
    'has ended',
  );

  expect(await attendees(meeting)).toEqual([]);
  expect(await latest(meeting)).toMatchObject(meeting);
  expect(newsFor(colleague)).toEqual(['Invitation']);
  expect(await performAs(colleague, 'findMeeting', { reference: meeting.audioBridgeCode })).toEqual(
    { meetingId },
  );
});

test('encrypting beforehand sends one updated invitation with no dial-in, and during it none', async () => {
  const { host, colleague, client, meetingId, dialIn } = await addPlannedMeeting();
  await Promise.all([1, 2].map(() => performAs(host, 'setMeetingE2ee', { meetingId, on: true })));
  for (const person of [colleague, client]) {
    expect(newsFor(person)).toEqual(['Invitation', 'Updated']);
    expect(lastMail(person).text).toContain('nobody can dial in');
    expect(lastMail(person).text + lastCalendar(person)).not.toContain(dialIn);
    expect(lastCalendar(person)).toContain('SEQUENCE:1');
  }

  const begun = await addPlannedMeeting({ startsAt: Date.now() - 1000 });
  await takeSeat(begun.host, begun.meeting);
  await performAs(begun.host, 'setMeetingE2ee', { meetingId: begun.meetingId, on: true });
  expect(newsFor(begun.client)).toEqual(['Invitation']);
});

test('a cancellation that the mail server refuses is counted, and reaches the guest later', async () => {
  const { client, meeting } = await addPlannedMeeting();
  expect(await duringOutage('SMTP_URL', () => endSitting(meeting, 'cancelled'))).toBe(3);
  await runScheduled('retryJobs');
  await eventually(() => mailsTo(client.email)[1]);
  expect(newsFor(client)).toEqual(['Invitation', 'Cancelled']);
});

test('a removed host’s meeting passes to their successor, with a new code and guest link', async () => {
  const { company, host, colleague, client, meeting, meetingId, dialIn } =
    await addPlannedMeeting();
  const admin = await addEmployee(company, '103', { role: 'admin' });
  await performAs(admin, 'removePerson', { userId: host.id, successorId: colleague.extensionId });

  const after = await latest(meeting);
  expect(after).toMatchObject({
    state: 'scheduled',
    hostName: 'Tom Ferreira',
    memberIds: [colleague.id],
    invitees: [],
  });
  const caller = await pretendDialIn(dialIn, someMobile());
  expect(await caller.key(meeting.audioBridgeCode)).toMatchObject({ do: 'gather' });
  expect(await caller.key(after.audioBridgeCode)).toMatchObject({ do: 'conference' });

  const [oldLink, newLink] = mailsTo(client.email).map(linkIn);
  expect(newLink).not.toBe(oldLink);
  expect(newLink).toBe(await guestLinkOf(after));
  expect(lastMail(client).text).toContain('Hosted by Tom Ferreira');
  await performAs(colleague, 'cancelMeeting', { meetingId });
  expect(newsFor(client)).toEqual(['Invitation', 'Updated', 'Cancelled']);
});

test('with no successor it is cancelled in their name, and they are struck off other meetings', async () => {
  const { company, host, colleague, client, meeting } = await addPlannedMeeting({
    repeatsEvery: 'week',
  });
  const underWay = await addMeeting(host);
  await takeSeat(colleague, underWay);
  const others = await addMeeting(colleague, { startsAt: START, inviteeIds: [host.id] });
  const admin = await addEmployee(company, '103', { role: 'admin' });
  await performAs(admin, 'removePerson', { userId: host.id, successorId: null });

  expect(await latest(meeting)).toMatchObject({ state: 'ended', cancelled: true });
  expect(await latest(underWay)).toMatchObject({ state: 'ended', cancelled: false });
  expect(await attendees(underWay)).toEqual([]);
  expect(await latest(others)).toMatchObject({ state: 'scheduled', invitees: [] });
  expect(newsFor(client)).toEqual(['Invitation', 'Cancelled']);
  expect(lastCalendar(client).find((line) => line.startsWith('ORGANIZER'))).toContain(host.email);
});
