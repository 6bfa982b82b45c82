// ─── Call test: what is set in My phone decides where calls go ───────────────

import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';

import { ALL_DAY } from '#domain/localTime';
import { recentCalls, rulesOfExtension } from '#domain/queries/calls';
import { button, inspect, row, text } from '../support/app';
import { stepsOf } from '../support/callRecords';
import { addCompany, addDirectNumber, addEmployee } from '../support/company';
import { eventually } from '../support/eventually';
import { addOffice, incomingScreen, toggle } from '../support/phoneApp';
import { addPushDevice } from '../support/push';
import { addRule, typeRule } from '../support/ruleEditor';
import { findRows } from '../support/server';
import { expect, test } from '../support/telephony/fixtures';

/** The server keeps real time, so the company is put wherever it is that hour now. */
function timeZoneAt(hour: number) {
  const ahead = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  return `Etc/GMT${ahead > 0 ? '-' : '+'}${Math.abs(ahead)}`;
}

const dayAfterTomorrow = () => getISODay(addDays(Date.now(), 2));

test('acceptance 8: with "weekdays 9–17 ring the app, else voicemail", a call at 20:00 goes straight to voicemail', async ({
  openApp,
  trunk,
}) => {
  const company = await addCompany({ timeZone: timeZoneAt(20) });
  const employee = await addEmployee(company, '101');
  const { e164 } = await addDirectNumber(employee);
  const sleepingPhone = await addPushDevice(employee);

  const page = await openApp(employee, '/my-phone');
  await row(page, 'Answering rules').click();
  await addRule(page, {
    name: 'Office hours',
    action: 'Ring the app',
    from: '09:00',
    until: '17:00',
  });
  await row(page, 'Otherwise').click();
  await expect(row(page, 'When a call comes')).toContainText('Send to voicemail');
  await button(page, 'Save').click();

  // A rule that is added later still comes before Otherwise.
  await typeRule(page, {
    name: 'Day off',
    action: 'Send to voicemail',
    days: [dayAfterTomorrow()],
  });
  await toggle(page, 'All day').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => findRows(rulesOfExtension(company.id, employee.extensionId), 5))
    .toMatchObject([{ name: 'Office hours' }, { schedule: ALL_DAY }, { name: 'Otherwise' }]);

  const call = await trunk.call(e164);
  await call.answered();
  await call.hearsSound();
  await expect(incomingScreen(page)).toBeHidden();
  await call.hangUp();

  const logged = await eventually(
    async () => (await findRows(recentCalls(company.id, employee.extensionId), 1))[0],
  );
  expect(stepsOf(logged).join(' → ')).toMatch(/Otherwise.* → voicemail/);
  expect(sleepingPhone.wakeUps()).toEqual([]);
});

test('a desk phone linked in Settings rings, until it is unlinked', async ({
  openApp,
  trunk,
  deskPhone,
}) => {
  const { employee, direct } = await addOffice();
  const page = await openApp(employee, '/my-phone/desk');
  await button(page, 'Link a desk phone').click();
  const username = await page.getByTestId('User name').innerText();
  const password = await page.getByTestId('Password').innerText();
  await expect(page.getByTestId('Transport')).toHaveText('UDP');

  const desk = await deskPhone({ username, password });
  await expect(text(page, 'Connected')).toBeVisible();
  await inspect(page, 'desk-phone');
  const call = await trunk.call(direct, { from: '+447700900321' });
  expect((await desk.nextCall()).callerNumber).toBe('+447700900321');
  await call.hangUp();

  await page.reload();
  await expect(text(page, 'Connected')).toBeVisible();
  await expect(text(page, password)).toBeHidden();
  await button(page, 'Unlink desk phone').click();
  await button(page, 'Unlink').click();
  await expect(text(page, 'No desk phone linked')).toBeVisible();
});
