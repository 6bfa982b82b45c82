// ─── Tour: every screen and sheet, small and with large text ─────────────────

import { USERS } from '#domain/model/user';
import { ROUTE_PATHS } from '../../support/routePaths';
import { expect, EXPECTED_NOISE, signIn, test } from '../../support/app';
import { addCompany, addPerson } from '../../support/company';
import { refTo } from '../../support/server';
import { adminCalls } from './areas/adminCalls';
import { adminCompany } from './areas/adminCompany';
import { calls } from './areas/calls';
import { chat } from './areas/chat';
import { cover } from './areas/cover';
import { meetings } from './areas/meetings';
import { messages } from './areas/messages';
import { reports } from './areas/reports';
import { settings } from './areas/settings';
import { guideTo, type Area } from './guide';
import { addWordyCompany } from './wordyCompany';

const AREAS = {
  calls,
  messages,
  chat,
  meetings,
  settings,
  reports,
  adminCompany,
  adminCalls,
  cover,
};

test('the tour stops at every route', () => {
  const stops = Object.values(AREAS).flatMap((area) => Object.keys(area.stops));
  expect(ROUTE_PATHS.AdminPerson).toBe('admin/people/:id');
  expect(Object.keys(ROUTE_PATHS).filter((route) => !stops.includes(route))).toEqual([]);
});

for (const [name, { seed, stops }] of Object.entries(AREAS) as [string, Area][]) {
  test(`${name}: each screen is accessible and fits`, async ({ openApp }) => {
    test.slow();
    const company = await addWordyCompany();
    const seeded = await seed(company);
    const page = await openApp(company.staff.amara);
    for (const [stop, visit] of Object.entries(stops)) {
      await test.step(stop, () => visit(guideTo(page, stop), seeded));
    }
    const warnings = (await page.consoleMessages()).filter((line) => line.type() === 'warning');
    expect(
      warnings.map((line) => line.text()).filter((line) => !EXPECTED_NOISE.test(line)),
    ).toEqual([]);
  });
}

test('welcome: each screen is accessible and fits', async ({ newDevice }) => {
  const newcomer = await addPerson(await addCompany());
  const { page, see, press } = guideTo(await newDevice(), 'Welcome');

  await page.goto('/password?code=unused');
  await see('Choose a password');
  await press('Back to sign in', 'Your business line');
  await press('Use company sign-in', 'own sign-in page');
  await page.goto('/');
  await press('Forgot your password?', 'Reset your password');
  await page.goto('/');
  await signIn(page, newcomer);
  await see('Ask your admin');
  await refTo(USERS, newcomer.id).delete();
  await see('isn’t part of a company');
});
