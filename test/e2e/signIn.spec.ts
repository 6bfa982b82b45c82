// ─── Browser test: signing in ────────────────────────────────────────────────

import { putExtension } from '#dev/seed/builders';
import { setAirplaneMode } from '../support/airplaneMode';
import { button, expect, field, inspect, signIn, tab, test, text } from '../support/app';
import { addCompany, addEmployee, addPerson } from '../support/company';
import { latestMailTo, linkIn } from '../support/mail';

const SIGN_IN_REQUEST = /accounts:signInWithPassword/;

test('a wrong password and an unreachable service each show in place', async ({ newDevice }) => {
  const person = await addEmployee(await addCompany(), '101');
  const page = await newDevice();
  await page.goto('/');

  await button(page, 'Sign in').click();
  await expect(text(page, 'Enter your password.')).toBeVisible();

  await signIn(page, { ...person, password: 'not the password' });
  await expect(text(page, 'don’t match')).toBeVisible();
  await inspect(page, 'sign-in');

  await page.route(SIGN_IN_REQUEST, (route) => route.abort(), { times: 1 });
  await signIn(page, { ...person, email: ` ${person.email.toUpperCase()} ` });
  await expect(text(page, 'Can’t reach Dialfinch')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(tab(page, 'Calls')).toBeVisible();
});

test('a slow sign-in gives up after 15 s and offers Retry', async ({ newDevice }) => {
  const person = await addEmployee(await addCompany(), '101');
  const page = await newDevice();
  await page.clock.install();
  await page.goto('/');
  await page.route(SIGN_IN_REQUEST, () => undefined, { times: 1 });

  await signIn(page, person);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(text(page, 'taking too long')).toBeVisible({ timeout: 5000 });
  await button(page, 'Retry').click();
  await expect(tab(page, 'Calls')).toBeVisible();
});

test('the wait for an extension ends by itself, and the session outlives a restart offline', async ({
  openApp,
}) => {
  const person = await addPerson(await addCompany({ conferencing: true }));
  const page = await openApp(person);
  await expect(text(page, 'Ask your admin to assign an extension')).toBeVisible();
  await inspect(page, 'awaiting-extension');

  await putExtension(person, '204');
  await tab(page, 'Messages').click();
  await expect(tab(page, 'Voicemail')).toBeVisible();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('/extensions')),
  );

  await setAirplaneMode(page.context(), true);
  await page.reload();
  await expect(tab(page, 'Voicemail')).toBeVisible();
  await expect(text(page, 'Offline')).toBeVisible();
  await inspect(page, 'offline');
});

test('a forgotten password is reset from an e-mailed link, which works once', async ({
  newDevice,
}) => {
  const person = await addEmployee(await addCompany(), '101');
  const page = await newDevice();
  await page.goto('/');
  await field(page, 'Work e-mail').fill(person.email);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send link').click();
  await expect(text(page, 'the link is on its way')).toBeVisible();

  const link = linkIn(await latestMailTo(person.email));
  async function choosePassword() {
    await page.goto(link);
    await field(page, 'New password').fill('a brand new password');
    await button(page, 'Save and sign in').click();
  }
  await choosePassword();
  await expect(tab(page, 'Calls')).toBeVisible();
  await choosePassword();
  await expect(text(page, 'expired or was already used')).toBeVisible();
  await inspect(page, 'choose-password');
});
