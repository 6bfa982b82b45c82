// ─── Call test: from an empty company to a working main number ───────────────

import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import { createCompanyAs, runOperator } from '../support/admin';
import {
  back,
  choose,
  chooseFile,
  opener,
  pickIn,
  rowTitled,
  save,
  sheet,
  tickAll,
} from '../support/adminApp';
import { button, field, inspect, tab, text } from '../support/app';
import { latestMailTo, linkIn } from '../support/mail';
import { toneWav } from '../support/media';
import { expectReady, incomingScreen, shown } from '../support/phoneApp';
import { refTo } from '../support/server';
import { expect, test } from '../support/telephony/fixtures';

const MAIN_NUMBER = '+448081570001';
const GREETING_TONE = 1400;
const FIRST_NAMES = [
  'Zoë',
  'Tom',
  'Priya',
  'José',
  'Mei',
  'Idris',
  'Hannah',
  'Callum',
  'Noor',
  'Åsa',
];
const SURNAMES = ['Baird', 'O’Rourke', 'Müller', 'Okoro', 'Montgomery-Featherstonehaugh'];

/** As a continental Excel saves it: semicolons, a title, and an empty row. */
function staffList(domain: string) {
  const people = SURNAMES.flatMap((surname) => FIRST_NAMES.map((first) => `${surname};${first}`));
  const rows = people.map((name, index) => `${name};p${index}@${domain};${201 + index}`);
  const lines = ['\uFEFFStaff, spring 2027;;;', ';;;', 'SURNAME;First name;E-Mail;Ext.', ...rows];
  return Buffer.from(lines.join('\r\n'));
}

async function acceptInvitation(page: Page, email: string) {
  await page.goto(linkIn(await latestMailTo(email)));
  await field(page, 'New password').fill(randomUUID());
  await button(page, 'Save and sign in').click();
}

async function importStaff(page: Page, domain: string) {
  await rowTitled(page, 'Invite your team').click();
  await button(page, 'Import a spreadsheet').click();
  await chooseFile(page, 'Choose a file', 'Staff.csv', staffList(domain));
  await button(page, 'Add and invite 50 people').click();
  await expect(text(page, '50 people added')).toBeVisible({ timeout: 60_000 });
  await button(page, 'Done').click();
  await back(page);
}

async function takeMainNumber(page: Page) {
  await rowTitled(page, 'Choose your main number').click();
  await tab(page, 'Freephone').click();
  await expect(rowTitled(page, shown(MAIN_NUMBER))).toBeVisible();
  await inspect(page, 'admin-free-numbers');
  await rowTitled(page, shown(MAIN_NUMBER)).click();
  await expect(field(page, 'What you call it')).toHaveValue('Main number');
  await inspect(page, 'admin-new-number');
  await save(page, 'Take this number');
}

async function addQueueFromMenu(page: Page) {
  await button(page, 'Add a choice').click();
  await tab(page, 'Team queue').click();
  await expect(text(page, 'No queues yet')).toBeVisible();
  await inspect(page, 'admin-destination');
  await button(page, 'Add a queue').click();

  await button(page, 'Add people').click();
  await tickAll(page, 'Who answers', ['Zoë Baird', 'Tom Okoro']);
  await field(page, 'Name').fill('Sales');
  await inspect(page, 'admin-queue');
  await button(page, 'Save').click();
  await pickIn(page, 'Pressing 1 goes to', 'Sales');
}

async function addMenu(page: Page) {
  await rowTitled(page, 'Decide how it’s answered').click();
  await expect(opener(page, 'Answers calls to')).toContainText(shown(MAIN_NUMBER));
  await addQueueFromMenu(page);

  await button(page, 'Record a new welcome greeting').click();
  await chooseFile(page, 'Choose a file', 'Welcome.wav', toneWav(GREETING_TONE, 5));
  await sheet(page, 'New greeting').getByRole('button', { name: 'Save' }).click();
  await expect(sheet(page, 'New greeting')).toBeHidden();
  await inspect(page, 'admin-receptionist');
  await button(page, 'Save').click();
  await expect(text(page, 'is in use (rings Morag Sinclair)')).toBeVisible();
  await button(page, 'Move it').click();
  await expect(button(page, 'Save')).toBeHidden();
}

test('an office manager sets up 50 people, and an outside call rings one of them', async ({
  newDevice,
  trunk,
}) => {
  test.slow();
  const domain = `${randomUUID().slice(0, 8)}.example`;
  await refTo(PHONE_NUMBERS, MAIN_NUMBER).delete();
  await Promise.all([
    createCompanyAs(`morag@${domain}`),
    runOperator('add-numbers', 'freephone', MAIN_NUMBER),
  ]);

  const manager = await newDevice();
  await acceptInvitation(manager, `morag@${domain}`);
  await button(manager, 'Open Admin').click();
  await rowTitled(manager, 'Give yourself an extension').click();
  await button(manager, 'Use extension 101').click();
  await save(manager);
  await expect(text(manager, '1 of 5 steps done')).toBeVisible();
  await inspect(manager, 'admin-checklist');

  await importStaff(manager, domain);
  await takeMainNumber(manager);
  await addMenu(manager);
  await expect(text(manager, 'Get your phones ringing')).toBeHidden();

  await rowTitled(manager, 'Try a call').click();
  await choose(manager, 'Someone calls', shown(MAIN_NUMBER));
  await field(manager, 'Keys they press (optional)').fill('1');
  await inspect(manager, 'admin-try-call');
  await button(manager, 'Show where it goes').click();
  await expect(sheet(manager, 'Where that call goes')).toContainText(/Menu 1.*Sales.*Voicemail/);
  await inspect(manager, 'admin-trial-path');

  const zoe = await newDevice();
  await acceptInvitation(zoe, `p0@${domain}`);
  await expectReady(zoe);

  const call = await trunk.call(MAIN_NUMBER);
  await call.hears(GREETING_TONE);
  await call.press('1');
  await expect(incomingScreen(zoe)).toBeVisible();
  await call.hangUp();
  await expect(incomingScreen(zoe)).toBeHidden();
});
