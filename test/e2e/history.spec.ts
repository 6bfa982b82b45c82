// ─── Browser test: a customer’s history, notes and search ────────────────────

import { setAirplaneMode } from '../support/airplaneMode';
import { button, field, inspect, row, tab, text } from '../support/app';
import { addTeam } from '../support/chat';
import { addCustomer } from '../support/customers';
import { hoursAgo, putCallLogs, putCallRecords, putNotes } from '../support/history';
import {
  addOffice,
  callScreen,
  CUSTOMER_NUMBER,
  incomingScreen,
  openPhone,
} from '../support/phoneApp';
import { expect, test, TONES } from '../support/telephony/fixtures';
import { addSharedBox, leaveMessage } from '../support/voicemail';
import { recordContact } from '#functions/src/history/lastContacts';

const MOBILE = '+447700900123';
const OLD_NOTE = 'Wants the green velvet samples by Friday.';

test('a caller is known while ringing, noted during the call, and found again', async ({
  openApp,
  trunk,
}) => {
  const { company, employee, direct } = await addOffice();
  const box = await addSharedBox('Sales', [employee]);
  const newerCalls = Array.from({ length: 60 }, (_, place) => ({
    remoteE164: `+4411349601${10 + place}`,
    startedAt: hoursAgo(1 + place),
  }));
  await Promise.all([
    addCustomer(company, { numbers: [CUSTOMER_NUMBER, MOBILE], organisation: 'Hartley & Finch' }),
    addTeam('Showroom', [employee]),
    putCallLogs(employee, [...newerCalls, { remoteE164: MOBILE, startedAt: hoursAgo(800) }]),
    putNotes(company.id, [{ number: MOBILE, text: OLD_NOTE, writtenAt: hoursAgo(48) }]),
    recordContact(company.id, {
      number: MOBILE,
      by: { id: 'left', name: 'Lee Former' },
      at: hoursAgo(49),
    }),
    leaveMessage(box, { fromE164: MOBILE, receivedAt: hoursAgo(70) }),
    putCallRecords(company.id, [{ outsideE164: MOBILE, boxId: box.id, startedAt: hoursAgo(71) }]),
  ]);
  const page = await openPhone(openApp, employee);

  await test.step('a search finds last month’s call, from before she was saved', async () => {
    await tab(page, 'Recent').click();
    for (const search of ['900 123', 'hartley']) {
      await page.getByRole('searchbox').fill('nobody');
      await expect(text(page, 'Check the spelling')).toBeVisible();
      await page.getByRole('searchbox').fill(search);
      await expect(row(page, 'Call Eleanor Hartley')).toBeVisible();
    }
  });

  await test.step('a note outlasts its call, and waits for a connection', async () => {
    const caller = await trunk.call(direct, { from: CUSTOMER_NUMBER, tone: TONES.high });
    await expect(incomingScreen(page)).toContainText(OLD_NOTE);
    await expect(incomingScreen(page)).toContainText(/Last spoke to\s*Lee Former/);
    await inspect(page, 'history-ringing');
    await button(page, 'Answer').click();
    await button(page, 'Add a note').click();
    await field(page, 'Note').fill('Chose the green.');
    await caller.hangUp();
    await expect(callScreen(page)).toBeHidden();

    await setAirplaneMode(page.context(), true);
    await button(page, 'Save note').click();
    await expect(text(page, 'Note not shared yet')).toBeVisible();
    await setAirplaneMode(page.context(), false);
    await expect(text(page, 'Note saved')).toBeVisible();
  });

  await test.step('the call becomes a task', async () => {
    await expect(row(page, 'Call Eleanor Hartley')).toHaveCount(2);
    await row(page, 'Details of the call with Eleanor').first().click();
    await button(page, 'Add a task').click();
    await row(page, 'Showroom').click();
    await expect(field(page, 'Title')).toHaveValue(/^Follow up the call with Eleanor Hartley/);
    await button(page, 'Add task').click();
    await expect(text(page, 'Task added')).toBeVisible();
  });

  await test.step('one timeline covers both her numbers, and the note can be changed', async () => {
    await button(page, 'History and notes').click();
    await expect(text(page, /^You · /)).toBeVisible();
    await expect(text(page, 'Note by Lee Former')).toBeVisible();

    await row(page, 'Chose the green.').click();
    await field(page, 'Note').fill('Chose the blue.');
    await button(page, 'Save note').click();
    await expect(row(page, 'Chose the blue.')).toContainText('Edited');
    await row(page, 'Chose the blue.').click();
    await button(page, 'Delete note').click();
    await button(page, 'Delete').click();
    await expect(text(page, 'Note deleted')).toBeVisible();
    await expect(row(page, 'Your note')).toBeHidden();

    await row(page, 'New voicemail').scrollIntoViewIfNeeded();
    await expect(text(page, 'Missed call')).toBeVisible();
    await expect(row(page, 'Outgoing call')).toBeVisible();
  });
});
