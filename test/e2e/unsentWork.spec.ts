// ─── Browser test: work that has not landed says so ──────────────────────────

import '../support/environment';

import type { Page, Route } from '@playwright/test';

import { functionUrl, localUrl } from '#dev/addresses';
import { TEST_NUMBERS } from '#dev/testNumbers';
import { USERS } from '#domain/model/user';
import { setAirplaneMode } from '../support/airplaneMode';
import { button, expect, field, inspect, test, text } from '../support/app';
import { addColleagues, addTeam } from '../support/chat';
import { bubble, say, ticks } from '../support/chatScreen';
import { addFaxOffice, newestFax } from '../support/fax/faxes';
import { recipientField, statusShown } from '../support/fax/screens';
import { findRow, refTo } from '../support/server';
import { boxOf, leaveMessage, messagesIn } from '../support/voicemail';

const unavailable = (route: Route) =>
  route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } });

/** Cuts the open streams, and ends every back-off, so the test waits none out. */
async function changeNetwork(page: Page) {
  await setAirplaneMode(page.context(), true);
  await expect(text(page, /^Offline/)).toBeVisible();
  await setAirplaneMode(page.context(), false);
}

test('while the server answers 503, nothing claims to be done', async ({ openApp }) => {
  const { robin, sam } = await addFaxOffice();
  const { id } = await leaveMessage(boxOf(sam));
  const page = await openApp(sam, `/voicemail/${id}`);
  await page.route(functionUrl('perform'), unavailable);

  await button(page, 'Forward').click();
  await button(page, /Robin Hale/).click();
  await expect(text(page, 'Not sent to Robin Hale yet')).toBeVisible();

  await page.goto('/my-phone');
  const doNotDisturb = page.getByRole('switch', { name: 'Do Not Disturb' });
  await doNotDisturb.click();
  await expect(doNotDisturb).toContainText('Not saved yet');
  await expect(text(page, 'Waiting to send 2 changes')).toBeVisible();
  await inspect(page, 'unsent-switch');

  await page.unrouteAll();
  await changeNetwork(page);
  await expect(doNotDisturb).not.toContainText('Not saved yet');
  await expect(doNotDisturb).toBeChecked();
  await expect.poll(() => messagesIn(boxOf(robin))).toHaveLength(1);
  await expect(text(page, 'Waiting to send')).toBeHidden();
});

test('servers that a connected device cannot reach count as offline', async ({ openApp }) => {
  const { ada, ben } = await addColleagues();
  const sales = await addTeam('Sales', [ada, ben]);
  const page = await openApp(ada, `/chat/${sales.id}`);
  await expect(text(page, 'Say hello')).toBeVisible();

  await page.route(`${localUrl('firestore')}/**`, (route) => route.abort());
  await changeNetwork(page);
  await say(page, 'Anyone there?');
  await expect(text(page, /^Offline/)).toBeVisible();
  await expect(bubble(page, 'Anyone there?')).toContainText('Queued');

  await page.unrouteAll();
  await changeNetwork(page);
  await expect(ticks(page, 'Anyone there?', 'Sent')).toBeVisible();
  await expect(text(page, /^Offline/)).toBeHidden();
});

test('a number blocked on another device stays blocked', async ({ openApp }) => {
  const { robin } = await addFaxOffice();
  const page = await openApp(robin, '/my-phone');
  await button(page, /^Blocked numbers/).click();
  await setAirplaneMode(page.context(), true);
  await field(page, 'Number to block').fill('020 7946 0001');
  await button(page, 'Block').click();
  await expect(text(page, 'Not saved yet')).toBeVisible();

  await refTo(USERS, robin.id).update({ 'preferences.blockedNumbers': ['+442079460002'] });
  await setAirplaneMode(page.context(), false);
  await expect(text(page, 'Not saved yet')).toBeHidden();
  await expect(button(page, 'Unblock 020 7946 0002')).toBeVisible();
  expect((await findRow(USERS, robin.id))?.preferences.blockedNumbers).toHaveLength(2);
});

test('a fax whose answer was lost is stopped by Discard, and a retry by Cancel', async ({
  openApp,
}) => {
  const { robin } = await addFaxOffice();
  const page = await openApp(robin, '/new-fax');
  await page.route(functionUrl('sendFax'), (route) => void route.fetch());
  await recipientField(page).fill(TEST_NUMBERS.noAnswer.e164);
  await field(page, 'Cover note').fill('Meant for someone else');
  await button(page, 'Send').click();
  await expect(text(page, 'Preparing the pages')).toBeVisible();
  await setAirplaneMode(page.context(), true);
  await newestFax(robin);

  await page.reload();
  await button(page, 'Discard').click();
  await expect(text(page, 'Dialfinch may already have it')).toBeVisible();
  await button(page, 'Discard fax').click();
  await expect(text(page, 'Fax not cancelled yet')).toBeVisible();

  await setAirplaneMode(page.context(), false);
  await page.goto(`/fax/${(await newestFax(robin)).id}`);
  await expect(statusShown(page, 'Cancelled')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(statusShown(page, 'Sending')).toBeVisible();
  await button(page, 'Cancel fax').click();
  await button(page, 'Stop sending').click();
  await expect(text(page, 'You cancelled it before any page was sent.')).toBeVisible();
  await inspect(page, 'fax-cancelled');
});
