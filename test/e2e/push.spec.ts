// ─── Browser test: registering for pushes, and acting on them ────────────────

import type { Page } from '@playwright/test';

import { USERS } from '#domain/model/user';
import type { ReceivedPush } from '#src/services/push/pushService';
import { setAirplaneMode } from '../support/airplaneMode';
import { button, expect, field, inspect, signIn, tab, test, text } from '../support/app';
import { addCompany, addEmployee } from '../support/company';
import { registeredTokensOf, untilRegistered } from '../support/push';
import { findRow } from '../support/server';
import { boxOf, leaveMessage } from '../support/voicemail';

declare const localPushService: { permission: string; fire(push: ReceivedPush): void };

async function signOut(page: Page) {
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(field(page, 'Work e-mail')).toBeVisible();
}

test('an alert shows as a toast, and a tapped one opens its item', async ({ openApp }) => {
  const robin = await addEmployee(await addCompany(), '101');
  const earlier = await leaveMessage(boxOf(robin), { fromName: 'Pennine Freight' });
  const page = await openApp(robin);
  await untilRegistered(robin);

  const { id } = await leaveMessage(boxOf(robin), { fromName: 'Eleanor Hartley' });
  await expect(text(page, 'Voicemail from Eleanor Hartley')).toBeVisible();
  await button(page, 'Open').click();
  await expect(page).toHaveURL(`/voicemail/${id}`);

  const tapPushFor = (voicemailId: string) =>
    page.evaluate(
      (target) =>
        localPushService.fire({
          kind: 'alert',
          tapped: true,
          alert: { title: '', body: '', target },
        }),
      { opens: 'voicemail' as const, voicemailId },
    );
  await tapPushFor(earlier.id);
  await expect(text(page, 'Pennine Freight')).toBeVisible();
  await tapPushFor('purged');
  await expect(text(page, 'This message has gone')).toBeVisible();
});

test('each kind has a switch, and a denied permission a banner', async ({ openApp }) => {
  const robin = await addEmployee(await addCompany(), '101');
  const page = await openApp(robin, '/my-phone/notifications');

  await page.getByRole('switch', { name: 'Faxes' }).click();
  await expect
    .poll(async () => (await findRow(USERS, robin.id))?.preferences.mutedNotifications)
    .toEqual(['fax']);

  await expect(text(page, 'Notifications are turned off')).toBeHidden();
  await page.evaluate(() => {
    localPushService.permission = 'denied';
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(text(page, 'Notifications are turned off')).toBeVisible();
  await inspect(page, 'notifications');
});

test('a device stops reaching whoever signs out, even offline', async ({ openApp }) => {
  const company = await addCompany();
  const [robin, sam] = await Promise.all([
    addEmployee(company, '101'),
    addEmployee(company, '102'),
  ]);
  const page = await openApp(robin);
  const token = await untilRegistered(robin);

  await signOut(page);
  await expect.poll(() => registeredTokensOf(robin)).toEqual([]);
  await signIn(page, sam);
  expect(await untilRegistered(sam)).toBe(token);

  await setAirplaneMode(page.context(), true);
  await signOut(page);
  await setAirplaneMode(page.context(), false);
  await expect.poll(() => registeredTokensOf(sam)).toEqual([]);
});
