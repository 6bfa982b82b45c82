// ─── Browser tests: the outside-phone page ───────────────────────────────────

import type { Page } from '@playwright/test';

import { localUrl } from '#dev/addresses';
import { displayNumber } from '#domain/phoneDisplay';
import { performAs } from '../support/api';
import { button, expect, field, inspect, test, text } from '../support/app';
import { expectToHear, speaking } from '../support/browserAudio';
import {
  addCompany,
  addDirectNumber,
  addEmployee,
  addNumber,
  someMobile,
} from '../support/company';

const DESK_HZ = 1000;
const PAGE_TONE_HZ = 600;

const shown = (e164: string) => displayNumber(e164, 'GB');

async function openAs(page: Page, role: string, details: Record<string, string>) {
  await page.goto(localUrl('outsidePhone'));
  await page.getByRole('radio', { name: role }).check();
  for (const [label, value] of Object.entries(details)) await field(page, label).fill(value);
  await button(page, 'Connect').click();
  await expect(text(page, /^Ready\./)).toBeVisible();
  return page;
}

async function dial(page: Page, number: string, action = 'Call') {
  await field(page, 'Number to dial').fill(shown(number));
  await button(page, action).click();
}

test('the outside phone plays a caller, a desk phone and a mobile', async ({ newDevice }) => {
  const employee = await addEmployee(await addCompany(), '101');
  const direct = await addDirectNumber(employee);
  const { account, password } = await performAs(employee, 'linkDeskPhone', {});
  const desk = await openAs(await newDevice(speaking(DESK_HZ)), 'Desk phone', {
    'SIP username': account,
    'SIP password': password,
  });
  await inspect(desk, 'outside-desk');

  const outside = await openAs(await newDevice(speaking(0)), 'Caller', {});
  await field(outside, 'Withhold my number').check();
  await field(outside, 'Send a tone in place of my voice').check();
  await inspect(outside, 'outside-caller');
  await dial(outside, direct.e164);
  await expect(desk.getByRole('heading', { name: 'Withheld' })).toBeVisible();
  await button(desk, 'Answer').click();
  await expectToHear(desk, PAGE_TONE_HZ);
  await expectToHear(outside, DESK_HZ);

  for (const key of '4#') await button(outside, key).click();
  await expect(text(desk, 'They pressed 4#')).toBeVisible();
  await inspect(desk, 'outside-talking');
  await button(outside, 'Hang up').click();
  await expect(text(desk, 'The call has ended.')).toBeVisible();

  const mobile = someMobile();
  await openAs(outside, 'Mobile', { 'Mobile number': shown(mobile) });
  await dial(desk, mobile);
  await expect(outside.getByRole('heading', { name: shown(direct.e164) })).toBeVisible();
  await inspect(outside, 'outside-ringing');
  await button(outside, 'Hang up').click();
  await expect(desk.getByRole('dialog')).toBeHidden();
});

test('the outside phone sends its sample fax', async ({ newDevice }) => {
  const company = await addCompany();
  const { extensionId } = await addEmployee(company, '101');
  const line = await addNumber({ companyId: company.id, route: 'fax', assignedTo: extensionId });

  const outside = await openAs(await newDevice(), 'Caller', {});
  await dial(outside, line.e164, 'Fax');
  await expect(text(outside, 'Delivered 2 pages.')).toBeVisible();
});
