// ─── Tests: scheduling a meeting, and finding it ─────────────────────────────

import { performAs } from '../support/api';
import { addEmployee } from '../support/company';
import { mailsTo } from '../support/mail';
import { addMeeting, addMeetingCompany, latest, planOf } from '../support/meetings';
import { addPushDevice } from '../support/push';

const START = Date.UTC(2099, 5, 1, 9, 30);

const subjectsFor = ({ email }: { email: string }) => mailsTo(email).map(({ subject }) => subject);

test('invitees hear once of a plan, of its change and of its cancelling', async () => {
  const { company, host, guest, dialIn } = await addMeetingCompany();
  const late = await addEmployee(company, '103');
  const { host: stranger } = await addMeetingCompany();
  const phone = await addPushDevice(guest);

  const plan = planOf({ title: 'Budget', startsAt: START, inviteeIds: [guest.id, stranger.id] });
  const meeting = await addMeeting(host, plan);
  expect(await addMeeting(host, plan)).toEqual(meeting);
  expect(meeting).toMatchObject({
    state: 'scheduled',
    audioBridgeCode: expect.stringMatching(/^\d{8}$/),
    memberIds: [host.id, guest.id],
  });

  const [invitation] = mailsTo(guest.email);
  expect(invitation.text).toMatch(/1 June 2099 at 10:30 \(Europe\/London\)/);
  expect(invitation.text).toContain(meeting.link);
  expect(invitation.text).toContain(dialIn);
  expect(invitation.attachments).toMatchObject([{ filename: 'meeting.ics' }]);
  expect((await phone.latestAlert()).target).toEqual({ opens: 'meeting', meetingId: meeting.id });

  const edit = { ...plan, title: 'Budget 2', inviteeIds: [guest.id, late.id] };
  await expect(addMeeting(guest, edit)).rejects.toThrow('Only the host');
  expect((await addMeeting(host, edit)).audioBridgeCode).toBe(meeting.audioBridgeCode);

  await performAs(host, 'cancelMeeting', { meetingId: meeting.id });
  await performAs(host, 'cancelMeeting', { meetingId: meeting.id });
  expect(await latest(meeting)).toMatchObject({ state: 'ended', cancelled: true });
  expect(subjectsFor(guest)).toEqual([
    'Invitation: Budget',
    'Updated: Budget 2',
    'Cancelled: Budget 2',
  ]);
  expect(subjectsFor(late)).toEqual(['Invitation: Budget 2', 'Cancelled: Budget 2']);
  expect(subjectsFor(stranger)).toEqual([]);
});

test('edits on a host’s two devices both stay, and a clash is put to the host', async () => {
  const { host, guest } = await addMeetingCompany();
  const from = planOf({ title: 'Budget', startsAt: START });
  const meeting = await addMeeting(host, from);
  const save = (changes: object, overruled: string[] = []) =>
    performAs(host, 'saveMeeting', { ...from, ...changes, edit: { from, overruled } });

  await save({ title: 'Budget review', inviteeIds: [guest.id] });
  await save({ minutes: 60 });
  expect(await latest(meeting)).toMatchObject({
    title: 'Budget review',
    memberIds: [host.id, guest.id],
    endsAt: START + 3_600_000,
  });

  await expect(save({ title: 'Costs' })).rejects.toThrow('name (now “Budget review”)');
  await save({ title: 'Costs' }, ['name (now “Budget review”)']);
  expect(subjectsFor(guest).at(-1)).toBe('Updated: Costs');
});

test('a meeting cannot be planned for the past', async () => {
  const { host } = await addMeetingCompany();
  await expect(addMeeting(host, { startsAt: Date.UTC(2020, 0) })).rejects.toThrow('still to come');
});

test('a meeting is found by its ID or its link, until too many wrong IDs are tried', async () => {
  const { host, guest } = await addMeetingCompany();
  const { id, link, audioBridgeCode: code } = await addMeeting(host);
  const find = (reference: string) => performAs(guest, 'findMeeting', { reference });

  expect(await find(` ${code.slice(0, 4)} ${code.slice(4)}`)).toEqual({ meetingId: id });
  expect(await find(`Join us: ${link}, thanks`)).toEqual({ meetingId: id });
  await expect(find('1234')).rejects.toThrow('8-digit');

  for (let tries = 0; tries < 10; tries += 1)
    await expect(find('00000000')).rejects.toThrow('No meeting');
  await expect(find(code)).rejects.toThrow('Too many wrong IDs');
});
