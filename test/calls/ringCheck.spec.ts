// ─── Call tests: Will my phone ring? ─────────────────────────────────────────

import { performAs } from '../support/api';
import { button, inspect, text } from '../support/app';
import { expectToHear } from '../support/browserAudio';
import { addRule } from '../support/callHandling';
import { callLogOf, callRecordsOf, presenceOf } from '../support/callRecords';
import { addCompany, addEmployee } from '../support/company';
import { APP_TONE, incomingScreen, openPhone } from '../support/phoneApp';
import { addPushDevice } from '../support/push';
import { expect, test } from '../support/telephony/fixtures';

test('a test call passes Do Not Disturb and rules, echoes, and leaves no record', async ({
  openApp,
}) => {
  const company = await addCompany({ ceilings: { testCalls: 1 } });
  const employee = await addEmployee(company, '101');
  await addRule(employee, { name: 'On site', action: 'voicemail' });
  const otherPhone = await addPushDevice(employee);
  const page = await openPhone(openApp, employee);
  await performAs(employee, 'setCallHandling', { doNotDisturb: true });

  await button(page, /Do Not Disturb/).click();
  await button(page, 'Will my phone ring?').click();
  await expect(text(page, 'On, so real calls go to voicemail.')).toBeVisible();
  await expect(text(page, '“On site” sends your calls to voicemail.')).toBeVisible();
  await button(page, 'Ring me in 10 seconds').click();
  await expect(text(page, /^Calling you/)).toBeVisible();

  // The switch does the waiting, so the call outlives the app that asked for it.
  await page.reload();
  await expect(incomingScreen(page)).toContainText('Test call');
  await button(page, 'Answer').click();
  await expectToHear(page, APP_TONE);
  await expect(button(page, 'Transfer')).toBeDisabled();
  await expect.poll(() => presenceOf(employee)).toHaveLength(1);
  await button(page, 'Hang up').click();

  // It says so only if the wake-up push came too.
  await expect(text(page, 'It rang and connected')).toBeVisible();
  await expect.poll(() => presenceOf(employee)).toEqual([]);
  expect([await callLogOf(employee), await callRecordsOf(company)]).toEqual([[], []]);
  expect(otherPhone.received()).toEqual([]);

  await button(page, 'Turn off Do Not Disturb').click();
  await expect(text(page, /^Off\.$/)).toBeVisible();
  await inspect(page, 'ring-check');
  await button(page, 'Ring me in 10 seconds').click();
  await expect(text(page, 'test calls a day for each person')).toBeVisible();
});
