// ─── Call test: a lost phone stops working ───────────────────────────────────

import type { Page } from '@playwright/test';

import { functionUrl } from '#dev/addresses';
import { accountsOfUser } from '#domain/queries/calls';
import { addOffice } from '../support/admin';
import { performAs } from '../support/api';
import { button, field, inspect, row, signIn, tab, text } from '../support/app';
import { addDirectNumber } from '../support/company';
import { latestMailTo, linkIn } from '../support/mail';
import { CUSTOMER_NUMBER, dial, expectReady, incomingScreen, openPhone } from '../support/phoneApp';
import { registeredTokensOf, untilRegistered } from '../support/push';
import { findRows } from '../support/server';
import { expect, test, TONES } from '../support/telephony/fixtures';
import { openDeskPhone } from '../support/telephony/phone';

async function expectShutOut(page: Page, why: string) {
  await expect(text(page, why)).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(row(page, 'Emergency call')).toBeVisible();
  const userData = () => Object.keys(localStorage).filter((key) => key.startsWith('user:'));
  await expect.poll(() => page.evaluate(userData)).toEqual([]);
}

test('a password reset ends the other phone’s call, line and pushes', async ({
  openApp,
  trunk,
}) => {
  const { tom, changeLog } = await addOffice();
  const { e164: direct } = await addDirectNumber(tom);
  const lost = await openPhone(openApp, tom);
  const pushToken = await untilRegistered(tom);
  const [account] = await findRows(accountsOfUser(tom.id), 1);

  const spare = await openApp(tom);
  await performAs(null, 'requestPasswordReset', { email: tom.email });
  await spare.goto(linkIn(await latestMailTo(tom.email)));
  await field(spare, 'New password').fill('a brand new password');
  await dial(lost, CUSTOMER_NUMBER);
  const customer = (await trunk.nextCall(CUSTOMER_NUMBER)).answer(TONES.low);
  // The app is kept from learning of it, so that only the server can have ended the call.
  const hungUp = customer.ended();
  await lost.route(functionUrl('perform'), (route) => hungUp.then(() => route.fallback()));
  await button(spare, 'Save and sign in').click();

  await hungUp;
  await expectShutOut(lost, 'your password was changed');
  await inspect(lost, 'signed-out');
  expect(await registeredTokensOf(tom)).not.toContain(pushToken);
  const sipClient = await openDeskPhone({ username: account.id, password: account.password });
  expect(await sipClient.register()).not.toBe(200);
  await sipClient.close();
  expect(await changeLog()).toEqual(['Tom Ferreira reset their password']);

  await expectReady(spare);
  await trunk.call(direct);
  await expect(incomingScreen(spare)).toBeVisible();
});

test('a device is signed out by its owner, by an admin, and by a removal', async ({ openApp }) => {
  const { admin, tom, act } = await addOffice();
  const lost = await openApp(tom);
  await expectReady(lost);

  const page = await openApp(tom, '/settings');
  await row(page, 'Devices').click();
  await expect(button(page, 'Sign out Web browser')).toBeVisible();
  await inspect(page, 'devices');
  await button(page, 'Sign out Web browser').click();
  await button(page, 'Sign it out').click();
  await expectShutOut(lost, 'from another of yours');
  await expect(button(page, 'Sign out Web browser')).toBeHidden();
  await expect(text(page, 'This device')).toBeVisible();

  await signIn(lost, tom);
  await expect(tab(lost, 'Calls')).toBeVisible();
  const adminPage = await openApp(admin, `/admin/people/${tom.id}`);
  await button(adminPage, 'Sign out everywhere').click();
  await button(adminPage, 'Sign them out').click();
  await expectShutOut(lost, 'An admin signed you out');

  await signIn(lost, tom);
  await expectReady(lost);
  await act('removePerson', { userId: tom.id });
  await expectShutOut(lost, 'has been removed');
});
