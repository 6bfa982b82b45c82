// ─── Browser test: company single sign-on ────────────────────────────────────

import type { Page } from '@playwright/test';

import { localUrl } from '#dev/addresses';
import { emailOf, TEST_PASSWORD } from '#dev/seed/cast';
import type { Company } from '#domain/model/company';
import { SSO_KINDS } from '#domain/model/ssoConnection';
import { USERS } from '#domain/model/user';
import { button, expect, field, inspect, tab, test, text } from '../support/app';
import { addCompany, addEmployee } from '../support/company';
import { auth, refTo } from '../support/server';
import { connectProvider } from '#dev/seed/areas/sso';

let company: Company;
let page: Page;

test.beforeEach(async ({ newDevice }) => {
  company = await addCompany();
  await connectProvider(company.id, 'openid');
  page = await newDevice();
  await page.goto('/');
  await button(page, 'Use company sign-in').click();
});

/** The provider knows only a few addresses, so an earlier test may have used this one. */
async function employ(employer: Company, email: string) {
  const { users } = await auth.getUsers([{ email }]);
  for (const { uid } of users)
    await Promise.all([auth.deleteUser(uid), refTo(USERS, uid).delete()]);
  await addEmployee(employer, '101', { email });
}

async function openProvider(email: string) {
  await field(page, 'Work e-mail').fill(email);
  const popup = page.waitForEvent('popup');
  await button(page, 'Continue').click();
  return popup;
}

async function logInAtProvider(email: string) {
  const provider = await openProvider(email);
  await field(provider, 'E-mail').fill(email);
  await field(provider, 'Password').fill(TEST_PASSWORD);
  await button(provider, 'Log in').click({ noWaitAfter: true });
}

for (const kind of SSO_KINDS) {
  test(`an invited employee signs in through a real redirect: ${kind}`, async () => {
    await connectProvider(company.id, kind);
    await employ(company, emailOf('tom'));
    await logInAtProvider(emailOf('tom'));
    await expect(tab(page, 'Calls')).toBeVisible();
  });
}

test("the provider cannot sign in another company's user, or someone never invited", async () => {
  await employ(await addCompany(), emailOf('priya'));
  for (const name of ['priya', 'visitor']) {
    await logInAtProvider(emailOf(name));
    await expect(text(page, 'Ask your admin to invite you')).toBeVisible();
    expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('authUser');
  }
});

test('an unknown domain, a cancel and a provider that is down each say so', async () => {
  await field(page, 'Work e-mail').fill('sam@elsewhere.example');
  await button(page, 'Continue').click();
  await expect(text(page, 'isn’t set up for elsewhere.example')).toBeVisible();

  await button(await openProvider(emailOf('tom')), 'Cancel').click({ noWaitAfter: true });
  await expect(text(page, 'Company sign-in was cancelled.')).toBeVisible();

  await (await openProvider(emailOf('tom'))).close();
  await expect(text(page, 'Company sign-in was cancelled.')).toBeVisible();

  await page.route(`${localUrl('sso')}/**`, (route) => route.abort());
  await button(page, 'Continue').click();
  await expect(text(page, 'isn’t answering')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await inspect(page, 'company-sign-in');
});
