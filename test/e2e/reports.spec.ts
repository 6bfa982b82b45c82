// ─── E2E: a scripted day’s figures, and the calls behind them ────────────────

import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { callRecordsOf } from '#domain/model/callRecord';
import { FORMULA_NAME, IMPATIENT } from '#domain/reports/__tests__/scriptedDay';
import { DAY } from '#src/theme/palettes';
import { addOffice } from '../support/admin';
import { back, choose } from '../support/adminApp';
import { button, expect, row, test, text } from '../support/app';
import { addScriptedDay, tallyCalls } from '../support/reports';
import { refTo } from '../support/server';

const figure = (page: Page, name: string) => button(page, new RegExp(`^${name} `));
const loggedCalls = (page: Page) => button(page, /Mon 5 Jan, \d\d:\d\d/);

async function exported(page: Page) {
  const download = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();
  return (await readFile(await (await download).path(), 'utf8')).trimEnd().split('\r\n');
}

test('an admin reads a scripted day, opens the calls behind it and exports them', async ({
  openApp,
}) => {
  const { company, admin } = await addOffice();
  const { records, markRungBack } = await addScriptedDay(company);
  const weekBefore = {
    ...records.leftMenu,
    id: 'earlier',
    startedAt: Date.parse('2025-12-29T12:00Z'),
  };
  await refTo(callRecordsOf(company.id), weekBefore.id).set(weekBefore);
  await tallyCalls();

  const page = await openApp(admin, '/admin/reports?period=week_2026-01-05');
  await expect(figure(page, 'Rung back')).toHaveAccessibleName(/^Rung back 0 /);
  await markRungBack();
  await tallyCalls();

  await expect(text(page, 'Against 29 Dec – 4 Jan 2026')).toBeVisible();
  for (const words of [
    'Calls in 5 Up from 1',
    'Answered 2 Up from 0 40% of calls in',
    'Missed 3 Up from 1',
    'Rung back 1 Up from 0 33% of missed',
    'Time to ring back 30 min 100% within an hour',
    'Gave up 2',
    'Left a message 1',
    'Average wait 10 s',
    'Talk time 3 min 30 s',
    'Calls out 1',
    'Sales 1 of 2 answered, 1 gave up 8 s wait, 30 s talking',
    'Robin Hale 1 answered, 1 out 6 s wait, 2 min 20 s talking',
  ]) {
    await expect(row(page, words)).toBeVisible();
  }
  expect((await exported(page))[1]).toBe(
    '"Company","5 Jan – 11 Jan 2026",5,2,3,1,1800,2,2,1,10,210,1,0,',
  );

  await figure(page, 'Missed').click();
  await expect(loggedCalls(page)).toHaveCount(3);
  const [headings, , leftMenu, leftQueue] = await exported(page);
  expect(headings).toMatch(/^\uFEFF"Date"/);
  expect(leftMenu).toContain(`"'${FORMULA_NAME}"`);
  expect(leftQueue).toContain(`"=""${IMPATIENT}"""`);

  await choose(page, 'Whose calls', 'Sales');
  await expect(loggedCalls(page)).toHaveCount(1);
  await loggedCalls(page).click();
  await expect(text(page, 'Robin Hale, Mon 5 Jan 2026, 12:40')).toBeVisible();
  await back(page);
  await back(page);

  const missedByHour = page.getByRole('img', { name: 'by hour. Most: 12:00–12:59, 2 missed.' });
  // Forced, since the chart takes taps on a layer above its bars.
  await missedByHour
    .locator(`rect[fill="${DAY.danger}"]`)
    .filter({ visible: true })
    .first()
    .click({ force: true });
  await expect(loggedCalls(page)).toHaveCount(2);
  await back(page);
  await button(page, 'Show missed by hour as a list').click();
  await expect(row(page, '15:00–15:59 1 missed')).toBeVisible();

  const mondayMail = page.getByRole('switch', { name: 'Monday e-mail' });
  await mondayMail.click();
  await expect(mondayMail).toBeChecked();

  await row(page, 'Sam Reed 1 answered').click();
  await figure(page, 'Joined 1').click();
  await expect(loggedCalls(page)).toHaveText([/Answered by Robin Hale/]);
});
