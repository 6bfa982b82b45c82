// ─── Browser tests: the dialpad, and calls that fail ─────────────────────────

import { functionUrl } from '#dev/addresses';
import { TEST_NUMBERS } from '#dev/testNumbers';
import { callableFor } from '#domain/api/callables';
import { accountsOfUser } from '#domain/queries/calls';
import { button, expect, field, inspect, signIn, tab, test, text } from '../support/app';
import { expectToHear, openMicrophones } from '../support/browserAudio';
import { addEmployee } from '../support/company';
import {
  addOffice,
  APP_TONE,
  callScreen,
  dial,
  expectReady,
  openPhone,
  toggle,
} from '../support/phoneApp';
import { findRows } from '../support/server';

test('the keys dial the echo number, which returns the caller’s own voice', async ({ openApp }) => {
  const { employee } = await addOffice();
  const page = await openPhone(openApp, employee);
  await inspect(page, 'dialpad-empty');

  for (const key of '020794609005') await button(page, key).click();
  await button(page, 'Delete').click();
  await expect(field(page, 'Number to call')).toHaveValue('020 7946 0900');
  expect(await openMicrophones(page)).toBe(0);

  await button(page, 'Dial').click();
  await expectToHear(page, APP_TONE);
  await expect(text(page, 'Good connection')).toBeVisible();
  await toggle(page, 'Mute').click();
  await expectToHear(page);
  await inspect(page, 'call-active');

  await button(page, 'Minimise').click();
  await tab(page, 'Recent').click();
  await expect(text(page, 'No calls yet')).toBeVisible();
  await inspect(page, 'call-minimised');

  const card = page.getByRole('region', { name: 'Minimised call' });
  await card.hover();
  await page.mouse.down();
  await page.mouse.move(120, 400, { steps: 8 });
  await page.mouse.up();
  await expect.poll(async () => (await card.boundingBox())?.x).toBeLessThan(20);

  await button(page, 'Hang up').click();
  await expect(button(page, /^Call 020 7946 0900\. Outgoing/)).toBeVisible();
  expect(await openMicrophones(page)).toBe(0);
});

test('the dialpad pastes, suggests colleagues and fits a small phone', async ({ openApp }) => {
  const { company, employee } = await addOffice();
  await addEmployee(company, '102', { displayName: 'Priyanka Raghunathan-Whitcombe' });
  const page = await openPhone(openApp, employee, (context) =>
    context.grantPermissions(['clipboard-read', 'clipboard-write']),
  );
  const number = field(page, 'Number to call');

  await page.evaluate(() => navigator.clipboard.writeText('Tel: +44 (0)20 7946 0123 ext. 45'));
  await button(page, 'Paste').click();
  await expect(number).toHaveValue('+442079460123,45');
  await button(page, 'Delete').click({ delay: 900 });
  await button(page, '0').click({ delay: 900 });
  await expect(number).toHaveValue('+');

  await number.fill('7749');
  await expect(button(page, 'Call Priyanka Raghunathan-Whitcombe, Ext. 102')).toBeVisible();
  await inspect(page, 'dialpad-suggestion');

  await page.setViewportSize({ width: 320, height: 640 });
  await expect(button(page, /^Caller ID/)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Dial')).toBeInViewport({ ratio: 1 });
});

test('a call that fails says why, and what to do', async ({ openApp }) => {
  const { employee } = await addOffice();
  const page = await openPhone(openApp, employee);

  await dial(page, '020 7946');
  await expect(text(page, 'too few or too many digits')).toBeVisible();

  await dial(page, TEST_NUMBERS.busy.e164);
  await expect(callScreen(page)).toContainText('Line busy');
  await button(page, 'Close').click();

  await dial(page, '0909 879 0123');
  await expect(callScreen(page)).toContainText('Premium-rate numbers');
  await inspect(page, 'call-refused');
  await button(page, 'Close').click();

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await dial(page, TEST_NUMBERS.echo.e164);
  await expect(callScreen(page)).toContainText('Microphone blocked');
  await expect(callScreen(page)).toContainText('Allow it in your browser’s site settings');
});

test('the line registers from its stored login, and signing out revokes it', async ({
  openApp,
}) => {
  const { employee } = await addOffice();
  const page = await openPhone(openApp, employee);
  const accounts = () => findRows(accountsOfUser(employee.id), 2);

  await page.route(functionUrl(callableFor('openLine')), (route) => route.abort());
  await page.reload();
  await expectReady(page);
  await page.unrouteAll();
  expect(await accounts()).toHaveLength(1);

  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect.poll(accounts).toEqual([]);

  await signIn(page, employee);
  await tab(page, 'Calls').click();
  await expectReady(page);
});

test('a pasted number with words in it is shown as digits before it is dialled', async ({
  openApp,
}) => {
  const page = await openApp((await addOffice()).employee);
  const entry = field(page, 'Number to call');

  await entry.fill('1-800-EXAMPLE');
  await expect(entry).toHaveValue('+1 800 392 6753');
  await entry.fill('020 7946 0123 (mobile)');
  await expect(entry).toHaveValue('+44 20 7946 0123');
});
