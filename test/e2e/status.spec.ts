// ─── Browser test: the pill on Calls, and quiet hours ────────────────────────

import { extensionsOf } from '#domain/model/extension';
import { USERS } from '#domain/model/user';
import { button, expect, field, inspect, row, test, text } from '../support/app';
import { addRule, changeExtension } from '../support/callHandling';
import { addOffice, openPhone } from '../support/phoneApp';
import { findRow } from '../support/server';

test('the pill says where calls go, changes it in two taps, and sees a status end', async ({
  openApp,
}) => {
  const { company, employee } = await addOffice();
  await addRule(employee, { name: 'On site', action: 'voicemail', priority: 1 });
  await addRule(employee, { name: 'Otherwise', action: 'ring_app', priority: 2 });
  const page = await openPhone(openApp, employee);

  await button(page, /Calls go to voicemail/).click();
  await inspect(page, 'status-sheet-rule');
  await button(page, 'Switch off this rule').click();
  await button(page, /Ready for calls/).click();
  await button(page, '1 hour').click();
  await expect(button(page, /Do Not Disturb.*Calls go to voicemail/)).toBeVisible();
  const stored = await findRow(extensionsOf(company.id), employee.extensionId);
  expect((stored!.doNotDisturbUntil! - Date.now()) / 3_600_000).toBeCloseTo(1, 1);

  await changeExtension(employee, { doNotDisturbUntil: Date.now() + 1500 });
  await button(page, /Ready for calls/).click();
  await button(page, 'Answering rules').click();
  await expect(text(page, 'Switched off, so calls skip it.')).toBeVisible();
  await inspect(page, 'rules-switched-off');
  await button(page, 'Switch On site on').click();
  await button(page, 'Back').click();
  await expect(text(page, 'Calls go to voicemail')).toBeVisible();
});

test('quiet hours are set under Notifications', async ({ openApp }) => {
  const { employee } = await addOffice();
  const page = await openApp(employee, '/my-phone/notifications');
  await row(page, 'Quiet hours').click();
  await page.getByRole('switch', { name: 'Keep quiet outside my hours' }).click();
  await field(page, 'Until').fill('17:30');
  await inspect(page, 'quiet-hours');
  await button(page, 'Save').click();

  await expect(text(page, 'Alerts only: Weekdays, 08:00–17:30')).toBeVisible();
  await expect
    .poll(async () => (await findRow(USERS, employee.id))?.preferences.quietHours)
    .toMatchObject({ on: true, except: { end: '17:30' } });
});
