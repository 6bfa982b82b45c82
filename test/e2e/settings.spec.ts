// ─── Browser test: Settings and My phone ─────────────────────────────────────

import { extensionsOf } from '#domain/model/extension';
import { USERS } from '#domain/model/user';
import { rulesOfExtension } from '#domain/queries/calls';
import { setAirplaneMode } from '../support/airplaneMode';
import { button, expect, field, inspect, row, test, text } from '../support/app';
import { addCompany, addEmployee } from '../support/company';
import { latestMailTo } from '../support/mail';
import { addRule, typeRule } from '../support/ruleEditor';
import { findRow, findRows } from '../support/server';

test('profile, appearance and a support request; signing out leaves nothing behind', async ({
  openApp,
}) => {
  const supportDesk = { phone: '+443069990999', email: `desk-${Date.now()}@alder.example` };
  const company = await addCompany({ supportDesk });
  const page = await openApp(await addEmployee(company, '101', { role: 'admin' }), '/settings');

  await row(page, 'Robin Hale').click();
  await field(page, 'Your name').fill('  Robin  Featherstonehaugh-Cholmondeley ');
  await button(page, 'Back').click();
  await inspect(page, 'discard-question');
  await button(page, 'Keep editing').click();
  await inspect(page, 'profile');
  await button(page, 'Save').click();
  await expect(row(page, 'Robin Featherstonehaugh-Cholmondeley')).toBeVisible();
  await inspect(page, 'settings');

  await row(page, 'Support desk').click();
  await expect(page.getByText(supportDesk.email)).toBeVisible();
  await field(page, 'Subject').fill('No sound');
  await field(page, 'What happened?').fill('Callers can’t hear me <at all>.');
  await inspect(page, 'support');
  await button(page, 'Send request').click();
  const mail = await latestMailTo(supportDesk.email);
  expect(mail.text).toMatch(/hear me <at all>[^]*App version: \d[^]*Phone line: /);

  await row(page, 'Appearance').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );

  await setAirplaneMode(page.context(), true);
  await page.getByRole('switch', { name: 'Do Not Disturb' }).click();
  await row(page, 'Sign out').click();
  await expect(text(page, '1 item not sent yet')).toBeVisible();
  await button(page, 'Stay signed in').click();
  await setAirplaneMode(page.context(), false);
  await page.waitForFunction(() => !Object.keys(localStorage).join().includes(':queue:'));

  await row(page, 'Sign out').click();
  await expect(field(page, 'Work e-mail')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).sort()))
    .toEqual(['appearance', 'deviceId']);
});

test('changes made offline show at once and arrive on reconnecting', async ({ openApp }) => {
  const person = await addEmployee(await addCompany(), '101');
  const page = await openApp(person, '/my-phone');
  const screening = page.getByRole('switch', { name: 'Call screening' });
  await expect(screening).toBeVisible();
  await inspect(page, 'my-phone');

  await setAirplaneMode(page.context(), true);
  await screening.click();
  await expect(screening).toBeChecked();
  await row(page, 'Blocked numbers').click();
  await field(page, 'Number to block').fill('+44 (0)7700 900 666');
  await button(page, 'Block').click();
  await expect(button(page, 'Unblock 07700 900666')).toBeVisible();
  await field(page, 'Number to block').fill('07700900666');
  await button(page, 'Block').click();
  await expect(text(page, 'already blocked')).toBeVisible();
  await inspect(page, 'blocked-numbers');

  await setAirplaneMode(page.context(), false);
  await expect
    .poll(() => findRow(USERS, person.id))
    .toMatchObject({ preferences: { blockedNumbers: ['+447700900666'] } });
  await expect
    .poll(() => findRow(extensionsOf(person.companyId), person.extensionId))
    .toMatchObject({ screeningOn: true });
});

for (const editor of ['their owner', 'an admin']) {
  test(`rules are added, reordered and deleted by ${editor}`, async ({ openApp }) => {
    const company = await addCompany();
    const owner = await addEmployee(company, '101');
    const admin = await addEmployee(company, '102', { role: 'admin' });
    const page = await openApp(
      editor === 'an admin' ? admin : owner,
      `/rules/${owner.extensionId}`,
    );
    const stored = () => findRows(rulesOfExtension(company.id, owner.extensionId), 5);
    const monday = page.getByRole('img', { name: 'Monday' });

    await addRule(page, { name: 'Office hours', action: 'Ring the app' });
    await typeRule(page, {
      name: 'Lunch',
      action: 'Forward',
      from: '12:00',
      until: '14:00',
      number: '+1 202 555 0143',
    });
    await button(page, 'Save').click();
    await expect(text(page, 'An admin can change “Allowed countries”')).toBeVisible();
    await field(page, 'Phone number').fill('(0161) 496 0555');
    await button(page, 'Save').click();
    await expect(text(page, 'This rule would never apply')).toBeVisible();
    await button(page, 'Put this one first').click();

    await button(page, 'Move Office hours up').click();
    await expect(text(page, /Never applies.*“Office hours”/)).toBeVisible();
    await inspect(page, 'answering-rules');
    await button(page, 'Move Lunch up').click();
    await expect(monday).toHaveAccessibleName(
      /09:00 Office hours, from 12:00 Lunch, from 14:00 Office/,
    );
    await expect
      .poll(stored)
      .toMatchObject([{ name: 'Lunch', targetE164: '+441614960555' }, { action: 'ring_app' }]);

    await row(page, 'Forward to 0161 496 0555').click();
    await expect(field(page, 'Name')).toHaveValue('Lunch');
    await inspect(page, 'rule-editor');
    await button(page, 'Delete rule').click();
    await button(page, 'Delete').click();
    await expect(button(page, 'Add a rule')).toBeVisible();
    await expect.poll(stored).toMatchObject([{ name: 'Office hours' }]);
  });
}
