// ─── Functions test: Away, Do Not Disturb and quiet hours ────────────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { presenceOf } from '#domain/contacts/presence';
import { localTimeOf } from '#domain/localTime';
import { answeringRulesOf } from '#domain/model/answeringRule';
import { extensionsOf, type Away } from '#domain/model/extension';
import { USERS } from '#domain/model/user';
import type { Audience } from '#domain/push';
import { WHOLE_WEEK } from '#domain/ruleEditing';
import { NO_STATUS } from '#domain/status';
import { sendAlert } from '#functions/src/push/send';
import { performAs } from '../support/api';
import { addToneGreeting } from '../support/callHandling';
import { ruleFor } from '../support/callHandlingRows';
import { addCompany, addEmployee, type Employee } from '../support/company';
import { addMeeting, addMeetingCompany, takeSeat } from '../support/meetings';
import { addPushDevice } from '../support/push';
import { findRow, refTo } from '../support/server';
import { appAccountOf, dialFrom } from '../support/switchEvents';

async function addOffice() {
  const company = await addCompany();
  const robin = await addEmployee(company, '101', { displayName: 'Robin Hale' });
  const admin = await addEmployee(company, '102', { role: 'admin' });
  return { company, robin, admin };
}

const inDays = (days: number) => Date.now() + days * millisecondsInDay;
const statusOf = ({ companyId, extensionId }: Employee) =>
  findRow(extensionsOf(companyId), extensionId);

function goAway(employee: Employee, details: Partial<Away> = {}) {
  const away = { until: inDays(3), coverId: null, greetingId: null, ...details };
  return performAs(employee, 'setCallHandling', { away });
}

/** Which of an ordinary, a duty and an urgent alert reach a new phone of theirs. */
async function alertsReaching(employee: Employee) {
  const phone = await addPushDevice(employee);
  const kinds: Audience['kind'][] = ['fax', 'duty', null];
  for (const kind of kinds) {
    const target = { opens: 'fax', faxId: 'one' } as const;
    await sendAlert(
      [employee.id],
      kind,
      { title: kind ?? 'urgent', body: 'x', target },
      randomUUID(),
    );
  }
  return phone.alerts().map(({ title }) => title);
}

test('the cover is told once, and removing the person clears their status', async () => {
  const { robin, admin } = await addOffice();
  const phone = await addPushDevice(admin);
  const away = { until: inDays(3), coverId: admin.extensionId };
  await goAway(robin, away);
  await goAway(robin, away);
  expect(await statusOf(robin)).toMatchObject({ away });
  expect(phone.alerts()).toMatchObject([{ title: 'You’re covering for Robin Hale' }]);

  await performAs(admin, 'removePerson', { userId: robin.id });
  expect(await statusOf(robin)).toMatchObject(NO_STATUS);
});

test('a wrong cover, somebody else’s greeting or too late an end is refused', async () => {
  const { company, robin } = await addOffice();
  const outsider = await addEmployee(await addCompany(), '101');
  const greetingId = await addToneGreeting(company, 'voicemail', 600, 1);

  for (const { extensionId } of [robin, outsider]) {
    await expect(goAway(robin, { coverId: extensionId })).rejects.toThrow('another colleague');
  }
  await expect(goAway(robin, { greetingId })).rejects.toThrow('greeting that you made');
  await expect(goAway(robin, { until: inDays(400) })).rejects.toThrow('within a year');
  expect(await statusOf(robin)).not.toHaveProperty('away');
});

test('Do Not Disturb with no length does not inherit the last one’s', async () => {
  const { robin } = await addOffice();
  await performAs(robin, 'setCallHandling', { doNotDisturb: true, doNotDisturbUntil: inDays(-1) });
  await performAs(robin, 'setCallHandling', { doNotDisturb: true });
  expect(await statusOf(robin)).toMatchObject({ doNotDisturb: true, doNotDisturbUntil: null });
});

test('only urgent alerts reach somebody who is away, until that ends', async () => {
  const { robin } = await addOffice();
  await goAway(robin);
  expect(await alertsReaching(robin)).toEqual(['urgent']);
  await goAway(robin, { until: Date.now() });
  expect(await alertsReaching(robin)).toEqual(['fax', 'duty', 'urgent']);
});

test('an Away that is booked ahead changes nothing until it starts', async () => {
  const { robin, admin } = await addOffice();
  const coversPhone = await addPushDevice(admin);
  const from = inDays(1);
  await expect(goAway(robin, { from: inDays(4) })).rejects.toThrow('after you leave');
  await goAway(robin, { from, coverId: admin.extensionId });

  expect(await alertsReaching(robin)).toEqual(['fax', 'duty', 'urgent']);
  expect(coversPhone.alerts()[0].body).toMatch(/^Their calls ring you from .+ until .+\.$/);
  const extension = (await statusOf(robin))!;
  expect(presenceOf(extension, from - 1)).not.toBe('away');
  expect(presenceOf(extension, from)).toBe('away');
});

test('only urgent alerts come in quiet hours', async () => {
  const { robin } = await addOffice();
  const allow = (days: number[]) =>
    refTo(USERS, robin.id).update({
      'preferences.quietHours': { on: true, except: { ...WHOLE_WEEK, days }, timeZone: 'UTC' },
    });
  await allow([localTimeOf(inDays(3), 'UTC').day]);
  expect(await alertsReaching(robin)).toEqual(['urgent']);
  await allow(WHOLE_WEEK.days);
  expect(await alertsReaching(robin)).toEqual(['fax', 'duty', 'urgent']);
});

test('a rule that an admin switches off stays off when another renames it', async () => {
  const { company, robin, admin } = await addOffice();
  const rule = ruleFor(robin.extensionId);
  const change = (details: object) =>
    performAs(admin, 'changeAnsweringRules', {
      extensionId: robin.extensionId,
      put: [],
      remove: [],
      ...details,
    });
  await change({ put: [rule] });
  await change({ patch: [{ id: rule.id, switchedOff: true }] });
  await change({ put: [{ ...rule, name: 'Lunch' }], edit: { from: rule, overruled: [] } });
  expect(await findRow(answeringRulesOf(company.id), rule.id)).toEqual({
    ...rule,
    name: 'Lunch',
    switchedOff: true,
  });
});

test('a meeting shows in presence, through the switch or encrypted', async () => {
  const { host } = await addMeetingCompany();
  const [meeting, account] = await Promise.all([addMeeting(host), appAccountOf(host)]);
  const meetingId = meeting.id;
  const isInMeeting = async () => presenceOf((await statusOf(host))!, Date.now()) === 'inMeeting';

  await takeSeat(host, meeting);
  const { end } = await dialFrom(account, '*82', { meetingId });
  expect(await isInMeeting()).toBe(true);
  await end();
  expect(await isInMeeting()).toBe(false);

  const visitId = randomUUID();
  await takeSeat(host, meeting, 'video', visitId);
  await performAs(host, 'setMeetingE2ee', { meetingId, on: true });
  await takeSeat(host, meeting, 'video', visitId);
  expect(await isInMeeting()).toBe(true);
  await performAs(host, 'leaveMeeting', { meetingId, visitId });
  expect(await isInMeeting()).toBe(false);
});
